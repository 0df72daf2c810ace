import {getDoorway} from '@gate-finder/common/gates';
import type {TFunction} from 'i18next';
import {isGateMapped, type Gate} from '../model/gate';
import {findPhoneNumbers} from '../model/phoneNumber';
import {isolateLeftToRight, isolateUserText} from './bidi';
import {formatMosqueName, formatNumberedName} from './formatGate';

const DIGIT_GROUPS = /[+(]*\d[\d ().-]*\d/g;

/** Returns the mosque, after the gate's number group or the doorway it is near. */
export function formatGateLocation(t: TFunction, gate: Gate): string {
  const {gateNumbers, hasProperName} = getDoorway(gate.doorwayId);
  const numberedName = formatNumberedName(t, gateNumbers);
  const mosqueName = formatMosqueName(t, gate);
  if (!isGateMapped(gate)) {
    return `${t('gates.nearDoorway', {name: numberedName})} · ${mosqueName}`;
  }
  return hasProperName && gateNumbers.length > 1
    ? `${numberedName} · ${mosqueName}`
    : mosqueName;
}

/** Keeps "050 123 4567" in order beside an Arabic name, which would reverse its groups. */
export function formatContactText(text: string): string {
  return isolateUserText(text.replace(DIGIT_GROUPS, isolateLeftToRight));
}

/** Says which numbers the card will dial for `leaderContact`, or why it will dial none. */
export function formatContactHint(t: TFunction, leaderContact: string): string {
  const phoneNumbers = findPhoneNumbers(leaderContact);
  if (phoneNumbers.length > 0) {
    return t('paid.lostCard.willDial', {
      phoneNumbers: phoneNumbers
        .map(isolateLeftToRight)
        .join(t('common.listSeparator')),
    });
  }
  return t(
    leaderContact.trim() === ''
      ? 'paid.lostCard.leaderContactHint'
      : 'paid.lostCard.noPhoneNumber',
  );
}
