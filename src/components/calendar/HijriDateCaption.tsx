import {millisecondsInMinute} from 'date-fns/constants';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useNowMs} from '../../hooks/useNowMs';
import {formatHijriDate} from '../../i18n/formatDate';
import {getHijriDate} from '../../model/hijriCalendar';
import {AppText} from '../AppText';
import {MAX_HEADER_FONT_SCALE} from '../layout/IllustratedScreen';

/** Renders nothing when the phone's clock is outside the calendar's range. */
export function HijriDateCaption(): ReactElement | null {
  const {t} = useTranslation();
  const hijriDate = getHijriDate(new Date(useNowMs(millisecondsInMinute)));
  return (
    hijriDate && (
      <AppText variant="caption" maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}>
        {formatHijriDate(t, hijriDate)}
      </AppText>
    )
  );
}
