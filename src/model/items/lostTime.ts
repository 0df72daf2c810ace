import {addHours} from 'date-fns/addHours';
import {getMakkahIsoDate, getMakkahMidnight} from '../calendar/makkahTime';

export const LOST_TIME_PRESETS = ['hourAgo', 'today', 'yesterday'] as const;
export type LostTimePreset = (typeof LOST_TIME_PRESETS)[number];

/**
 * A day gives its earliest instant, so that no item found that day is missed.
 * Days are the mosques' own, since a visitor's phone may keep its home time zone.
 */
export function computeLostTime(preset: LostTimePreset, now: Date): Date {
  if (preset === 'hourAgo') {
    return addHours(now, -1);
  }
  const instant = preset === 'today' ? now : addHours(now, -24);
  const isoDate = getMakkahIsoDate(instant);
  return isoDate ? getMakkahMidnight(isoDate) : instant;
}
