import {
  findDoorwayByGateNumber,
  getDoorway,
  MOSQUE_IDS,
} from '@gate-finder/common/gates';
import {toWesternDigits} from '@gate-finder/common/text';
import {isGateMapped, type Gate} from './gate';

/** The last group allows the punctuation that a messaging app includes in a link. */
const LINK_PATTERN =
  /^gatefinder:\/\/gate\/([a-z]{1,20})\/([1-9]\d{0,2})\/?(?:\?near=([1-9]\d{0,2}))?[.,)]?$/;

export type GateLinkResult =
  {kind: 'gate'; gate: Gate} | {kind: 'malformed' | 'unknownGate'};

/** Returns `gatefinder://gate/makkah/79`, or `…/50?near=45` for an unmapped gate. */
export function formatGateLink(gate: Gate): string {
  const {mosqueId, gateNumbers} = getDoorway(gate.doorwayId);
  const query = isGateMapped(gate) ? '' : `?near=${gateNumbers[0]}`;
  return `gatefinder://gate/${mosqueId}/${gate.gateNumber}${query}`;
}

export function parseGateLink(url: string): GateLinkResult {
  const match = LINK_PATTERN.exec(toWesternDigits(url).trim().toLowerCase());
  if (!match) {
    return {kind: 'malformed'};
  }
  const [, mosqueText, numberText, nearNumberText] = match;
  const mosqueId = MOSQUE_IDS.find(id => id === mosqueText);
  const gateNumber = Number(numberText);
  // This phone's dataset may map a number that the sender's dataset lacked.
  const doorway =
    mosqueId &&
    (findDoorwayByGateNumber(mosqueId, gateNumber) ??
      findDoorwayByGateNumber(mosqueId, Number(nearNumberText)));

  return doorway
    ? {kind: 'gate', gate: {doorwayId: doorway.id, gateNumber}}
    : {kind: 'unknownGate'};
}
