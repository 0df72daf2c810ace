import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText} from '../components/AppText';
import {CalendarCards} from '../components/calendar/CalendarCards';
import {Card, cardStyles} from '../components/Card';
import {EmptyState} from '../components/EmptyState';
import {
  IllustratedScreen,
  MAX_HEADER_FONT_SCALE,
} from '../components/layout/IllustratedScreen';
import {useNowMs} from '../hooks/useNowMs';
import {
  computeCalendar,
  FIRST_HIJRI_YEAR,
  LAST_HIJRI_YEAR,
} from '../model/hijriCalendar';

const REFRESH_INTERVAL_MS = 5000;

export function CalendarScreen(): ReactElement {
  const {t} = useTranslation();
  const calendar = computeCalendar(new Date(useNowMs(REFRESH_INTERVAL_MS)));

  return (
    <IllustratedScreen
      pillLabel={t('calendar.makkahTime')}
      caption={
        <AppText
          variant="caption"
          maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}>
          {t('calendar.ummAlQura')}
        </AppText>
      }>
      {calendar.state === 'available' ? (
        <CalendarCards calendar={calendar} />
      ) : (
        <Card style={cardStyles.hero}>
          <EmptyState
            icon="clock"
            title={t('calendar.clockOutOfRangeTitle')}
            message={t('calendar.clockOutOfRangeMessage', {
              firstYear: FIRST_HIJRI_YEAR,
              lastYear: LAST_HIJRI_YEAR,
            })}
          />
        </Card>
      )}
    </IllustratedScreen>
  );
}
