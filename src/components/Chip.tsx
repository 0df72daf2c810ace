import type {PropsWithChildren, ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {colors, radii, spacing} from '../utils/theme';
import {AppText} from './AppText';
import {Icon} from './Icon';
import {Touchable} from './Touchable';

interface ChipProps {
  label: string;
  isSelected: boolean;
  /** `button` is for a chip that opens a chooser. */
  role?: 'radio' | 'button';
  /** An icon or swatch. A selected chip without one shows a check mark. */
  leading?: ReactNode;
  onPress(): void;
}

export function Chip({
  label,
  isSelected,
  role = 'radio',
  leading,
  onPress,
}: ChipProps): ReactElement {
  return (
    <Touchable
      role={role}
      accessibilityLabel={label}
      aria-checked={role === 'radio' ? isSelected : undefined}
      onPress={onPress}
      style={[styles.chip, isSelected && styles.selected]}>
      {leading ??
        (isSelected && <Icon name="check" size={18} color="onAccent" />)}
      <AppText
        variant="bodyStrong"
        color={isSelected ? 'onAccent' : 'text'}
        style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

export function ChipRow({children}: PropsWithChildren): ReactElement {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    maxWidth: '100%',
    paddingHorizontal: spacing.md,
    borderRadius: radii.xl,
    borderWidth: 1,
    borderColor: colors.border,
  },
  selected: {backgroundColor: colors.primary, borderColor: colors.primary},
  label: {flexShrink: 1},
  row: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
});
