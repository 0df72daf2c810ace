import {getDoorway} from '@gate-finder/common/gates';
import type {TFunction} from 'i18next';
import type {Gate} from '../model/gate';
import type {Reminder} from '../model/reminders';
import {formatGateLabel} from './formatGate';

export function formatReminderTitle(t: TFunction, {label}: Reminder): string {
  return label || t('paid.reminders.defaultLabel');
}

/** Returns "King Fahd Gate 79 · Makkah", since the mosques share names and numbers. */
export function formatReminderGate(t: TFunction, gate: Gate): string {
  const {mosqueId} = getDoorway(gate.doorwayId);
  return `${formatGateLabel(t, gate)} · ${t(`gates.city.${mosqueId}`)}`;
}
