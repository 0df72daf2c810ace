import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  COUNTDOWN_UNITS,
  formatCountdown,
  formatTwoDigits,
} from '../../i18n/formatDate';
import type {Countdown} from '../../model/hijriCalendar';
import {spacing} from '../../utils/theme';
import {AppText} from '../AppText';

/** Three labels share one row of a 320 dp screen. */
const MAX_UNIT_FONT_SCALE = 1.4;

interface CountdownDigitsProps {
  countdown: Countdown;
}

export function CountdownDigits({
  countdown,
}: CountdownDigitsProps): ReactElement {
  const {t} = useTranslation();
  return (
    <View
      accessible
      role="timer"
      accessibilityLabel={formatCountdown(t, countdown)}
      style={styles.row}>
      {COUNTDOWN_UNITS.map(unit => (
        <View key={unit} style={styles.column}>
          <AppText language="en" variant="display" isCentered>
            {formatTwoDigits(countdown[unit])}
          </AppText>
          <AppText
            variant="caption"
            color="textSecondary"
            isCentered
            maxFontSizeMultiplier={MAX_UNIT_FONT_SCALE}>
            {t(`calendar.unit.${unit}`, {count: countdown[unit]})}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', paddingBottom: spacing.xs},
  column: {flexGrow: 1, minWidth: 76},
});
