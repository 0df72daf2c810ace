import type {ReactElement} from 'react';
import {StyleSheet, type StyleProp, type ViewStyle} from 'react-native';
import {ActivityIndicator} from 'react-native-paper';
import type {IconName} from '../assets/icons';
import {colors, radii, spacing, type ColorName} from '../utils/theme';
import {AppText} from './AppText';
import {Icon} from './Icon';
import {Touchable} from './Touchable';

type ButtonVariant = 'primary' | 'secondary' | 'danger' | 'link';

const CONTENT_COLORS: Record<ButtonVariant, ColorName> = {
  primary: 'onAccent',
  secondary: 'text',
  danger: 'error',
  link: 'primary',
};

interface AppButtonProps {
  label: string;
  /** Defaults to `label`. */
  accessibilityLabel?: string;
  icon?: IconName;
  variant?: ButtonVariant;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
  onPress(): void;
}

export function AppButton({
  label,
  accessibilityLabel = label,
  icon,
  variant = 'primary',
  isBusy = false,
  style,
  onPress,
}: AppButtonProps): ReactElement {
  const contentColor = CONTENT_COLORS[variant];
  return (
    <Touchable
      accessibilityLabel={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isBusy}
      onPress={onPress}
      style={[styles.button, styles[variant], style]}>
      {isBusy && <ActivityIndicator size={22} color={colors[contentColor]} />}
      {!isBusy && icon && <Icon name={icon} size={22} color={contentColor} />}
      <AppText
        variant="bodyStrong"
        color={contentColor}
        isCentered
        style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.md,
  },
  primary: {minHeight: 56, backgroundColor: colors.primary},
  secondary: {
    minHeight: 56,
    backgroundColor: colors.surface,
    borderWidth: 1,
    borderColor: colors.border,
  },
  danger: {minHeight: 56, borderWidth: 1, borderColor: colors.error},
  link: {paddingHorizontal: spacing.sm},
  label: {flexShrink: 1},
});
