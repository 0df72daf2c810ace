import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {formatGateNumbers} from '../../i18n/formatGate';
import {colors, radii, spacing} from '../../utils/theme';
import {AppText} from '../AppText';

/** The digits are already large, and the gate's name needs the rest of the row. */
const MAX_FONT_SCALES = {small: 1.4, large: 1};

interface GateBadgeProps {
  gateNumbers: number[];
  size?: 'small' | 'large';
  /** Gold marks the gate that the user is going to. */
  isTarget?: boolean;
}

export function GateBadge({
  gateNumbers,
  size = 'small',
  isTarget = false,
}: GateBadgeProps): ReactElement {
  return (
    <View style={[styles.badge, styles[size], isTarget && styles.target]}>
      <AppText
        language="en"
        variant={size === 'large' ? 'display' : 'subtitle'}
        color={isTarget ? 'onAccent' : 'text'}
        maxFontSizeMultiplier={MAX_FONT_SCALES[size]}
        style={size === 'large' && styles.largeDigits}>
        {formatGateNumbers(gateNumbers)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    backgroundColor: colors.header,
  },
  small: {minWidth: 64, minHeight: 48, borderRadius: radii.md},
  large: {minWidth: 84, minHeight: 68, borderRadius: radii.lg},
  target: {backgroundColor: colors.gold},
  largeDigits: {fontSize: 44, lineHeight: 56},
});
