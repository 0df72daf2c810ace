import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import type {IconName} from '../assets/icons';
import {radii, type ColorName} from '../utils/theme';
import {Icon} from './Icon';
import {Touchable} from './Touchable';

interface IconButtonProps {
  icon: IconName;
  accessibilityLabel: string;
  color?: ColorName;
  onPress(): void;
}

export function IconButton({
  icon,
  accessibilityLabel,
  color,
  onPress,
}: IconButtonProps): ReactElement {
  return (
    <Touchable
      accessibilityLabel={accessibilityLabel}
      onPress={onPress}
      style={styles.button}>
      <Icon name={icon} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});
