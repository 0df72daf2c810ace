import type {ReactElement} from 'react';
import {StyleSheet, View, type ViewProps} from 'react-native';
import {colors, radii, spacing} from '../utils/theme';

export function Card({style, ...viewProps}: ViewProps): ReactElement {
  return (
    <View
      {...viewProps}
      style={[cardStyles.surface, cardStyles.content, style]}
    />
  );
}

export const cardStyles = StyleSheet.create({
  surface: {
    backgroundColor: colors.surface,
    borderRadius: radii.lg,
    borderWidth: 1,
    borderColor: colors.border,
  },
  highlighted: {borderWidth: 2, borderColor: colors.primary},
  content: {padding: spacing.md, gap: spacing.sm},
  hero: {flexGrow: 1, padding: 12, borderRadius: radii.hero},
});
