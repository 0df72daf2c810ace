import {getDoorway, type Doorway} from '@gate-finder/common/gates';
import type {TFunction} from 'i18next';
import {getMosqueId, isGateMapped, type Gate} from '../model/gate';
import type {GateDetails} from '../model/savedGates';
import {isolateLeftToRight} from './bidi';

/** Returns "79", or "81–83" or "12, 14" isolated left-to-right. */
export function formatGateNumbers(gateNumbers: number[]): string {
  const firstNumber = gateNumbers[0];
  const lastNumber = gateNumbers[gateNumbers.length - 1];
  if (gateNumbers.length === 1) {
    return String(firstNumber);
  }
  const isRange = lastNumber - firstNumber === gateNumbers.length - 1;
  return isolateLeftToRight(
    isRange ? `${firstNumber}–${lastNumber}` : gateNumbers.join(', '),
  );
}

/** Returns "Gate 84" or "Gates 81, 82, 83". */
export function formatNumberedName(
  t: TFunction,
  gateNumbers: number[],
): string {
  return t('gates.numberedName', {
    count: gateNumbers.length,
    numbers: gateNumbers.join(t('common.listSeparator')),
  });
}

/** Returns "King Fahd Gate", or the numbered name of a doorway that has no other. */
export function formatDoorwayName(t: TFunction, doorway: Doorway): string {
  return doorway.hasProperName
    ? t('gates.properName', {nameAr: doorway.nameAr, nameEn: doorway.nameEn})
    : formatNumberedName(t, doorway.gateNumbers);
}

/** Returns a name that always has the number: "King Fahd Gate 79" or "Gate 84". */
export function formatDoorwayLabel(t: TFunction, doorway: Doorway): string {
  const name = formatDoorwayName(t, doorway);
  return doorway.hasProperName
    ? `${name} ${doorway.gateNumbers.join(t('common.listSeparator'))}`
    : name;
}

/** An unmapped gate is named by its own number, never by the doorway it is tied to. */
export function formatGateName(t: TFunction, gate: Gate): string {
  return isGateMapped(gate)
    ? formatDoorwayName(t, getDoorway(gate.doorwayId))
    : formatNumberedName(t, [gate.gateNumber]);
}

/** Returns a name with the gate's one number: "King Saud Gate 8" or "Gate 82". */
export function formatGateLabel(t: TFunction, gate: Gate): string {
  return isGateMapped(gate) && getDoorway(gate.doorwayId).hasProperName
    ? `${formatGateName(t, gate)} ${gate.gateNumber}`
    : formatNumberedName(t, [gate.gateNumber]);
}

export function formatMosqueName(t: TFunction, gate: Gate): string {
  return t(`gates.mosque.${getMosqueId(gate)}`);
}

export function formatCityName(t: TFunction, gate: Gate): string {
  return t(`gates.city.${getMosqueId(gate)}`);
}

/** Returns "Your gate · Ground floor · Shoe rack 12", without the parts that are unset. */
export function formatSavedGateCaption(
  t: TFunction,
  {floor, shoeRack}: GateDetails,
): string {
  return [
    t('gates.yourGate'),
    floor && t(`gates.floor.${floor}`),
    shoeRack && t('gates.shoeRackValue', {shoeRack}),
  ]
    .filter(Boolean)
    .join(' · ');
}
