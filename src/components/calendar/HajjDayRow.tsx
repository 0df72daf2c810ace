import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {formatCountdown, formatFullDate} from '../../i18n/formatDate';
import type {HajjDayEntry} from '../../model/hijriCalendar';
import {colors, radii, spacing} from '../../utils/theme';
import {AppText} from '../AppText';

const MAX_BADGE_FONT_SCALE = 1.4;

interface HajjDayRowProps {
  entry: HajjDayEntry;
  isToday: boolean;
}

export function HajjDayRow({entry, isToday}: HajjDayRowProps): ReactElement {
  const {t} = useTranslation();
  const {day, isOptional, next} = entry;
  const name = t(`calendar.hajjDays.day${day}`);

  return (
    <View accessible style={styles.row}>
      <View style={[styles.badge, isToday && styles.todayBadge]}>
        <AppText
          language="en"
          variant="bodyStrong"
          color={isToday ? 'onAccent' : 'text'}
          maxFontSizeMultiplier={MAX_BADGE_FONT_SCALE}>
          {day}
        </AppText>
      </View>
      <View style={styles.texts}>
        <AppText variant="bodyStrong">
          {isOptional ? t('calendar.optionalDay', {name}) : name}
        </AppText>
        {isToday && (
          <AppText variant="captionStrong" color="primary">
            {t('calendar.today')}
          </AppText>
        )}
        {!isToday && next && (
          <>
            <AppText variant="caption" color="textSecondary">
              {formatFullDate(t, next.gregorianDate)}
            </AppText>
            <AppText variant="caption">
              {formatCountdown(t, next.countdown)}
            </AppText>
          </>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingTop: spacing.sm,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
  badge: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 40,
    height: 40,
    borderRadius: radii.pill,
    backgroundColor: colors.header,
  },
  todayBadge: {backgroundColor: colors.primary},
  texts: {flex: 1},
});
