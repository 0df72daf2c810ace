import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {formatFullDate, formatHijriDate} from '../../i18n/formatDate';
import {getNearestSeason} from '../../model/calendar/season';
import type {AvailableCalendar} from '../../model/hijriCalendar';
import {radii, spacing} from '../../utils/theme';
import {AppText} from '../AppText';
import {Card} from '../Card';
import {CountdownCard} from './CountdownCard';
import {HajjDayRow} from './HajjDayRow';

/** "Cemaziyelevvel" must fit one line of a 320 dp screen. */
const MAX_DATE_FONT_SCALE = 1.2;

interface CalendarCardsProps {
  calendar: AvailableCalendar;
}

export function CalendarCards({calendar}: CalendarCardsProps): ReactElement {
  const {t} = useTranslation();
  const {currentRamadanDay, currentHajjDay} = calendar;
  const nearestSeason = getNearestSeason(calendar);

  return (
    <>
      <Card accessible style={styles.today}>
        <AppText
          variant="title"
          isCentered
          maxFontSizeMultiplier={MAX_DATE_FONT_SCALE}>
          {formatHijriDate(t, calendar.hijriDate)}
        </AppText>
        <AppText color="textSecondary" isCentered>
          {formatFullDate(t, calendar.gregorianDate)}
        </AppText>
      </Card>
      <CountdownCard
        title={t('calendar.ramadan')}
        status={
          currentRamadanDay === null
            ? null
            : t('calendar.ramadanToday', {day: currentRamadanDay})
        }
        next={calendar.nextRamadan}
        formatCaption={date =>
          currentRamadanDay === null ? date : t('calendar.nextRamadan', {date})
        }
        isHighlighted={nearestSeason === 'ramadan'}
      />
      <CountdownCard
        title={t('calendar.hajj')}
        status={
          currentHajjDay &&
          t('calendar.hajjToday', {
            name: t(`calendar.hajjDays.day${currentHajjDay}`),
          })
        }
        next={calendar.nextHajjDay}
        formatCaption={date =>
          t(currentHajjDay ? 'calendar.nextHajjDay' : 'calendar.hajjStart', {
            date,
          })
        }
        isHighlighted={nearestSeason === 'hajj'}>
        {calendar.hajjDays.map(entry => (
          <HajjDayRow
            key={entry.day}
            entry={entry}
            isToday={entry.day === currentHajjDay}
          />
        ))}
      </CountdownCard>
      <AppText variant="caption" color="textSecondary" isCentered>
        {t('calendar.moonSightingNote')}
      </AppText>
      <AppText variant="caption" color="textSecondary" isCentered>
        {t('calendar.midnightNote')}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  today: {
    gap: spacing.xs,
    paddingVertical: spacing.lg,
    borderRadius: radii.hero,
  },
});
