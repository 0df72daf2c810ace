import type {ReactElement, ReactNode} from 'react';
import {
  StyleSheet,
  type AccessibilityProps,
  type Role,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {TouchableRipple} from 'react-native-paper';
import {colors, MIN_TOUCH_TARGET_DP} from '../utils/theme';

interface TouchableProps extends AccessibilityProps {
  accessibilityLabel: string;
  role?: Role;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
  onPress(): void;
  children: ReactNode;
}

/** The base of every control: a role, a label, a 48 dp target and press feedback. */
export function Touchable({
  role = 'button',
  style,
  onPress,
  children,
  ...props
}: TouchableProps): ReactElement {
  return (
    <TouchableRipple
      {...props}
      role={role}
      borderless
      rippleColor={colors.ripple}
      underlayColor={colors.ripple}
      onPress={() => onPress()}
      style={[styles.target, style]}>
      <>{children}</>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  target: {minWidth: MIN_TOUCH_TARGET_DP, minHeight: MIN_TOUCH_TARGET_DP},
});
