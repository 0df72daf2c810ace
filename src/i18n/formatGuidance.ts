import type {Doorway} from '@gate-finder/common/gates';
import type {TFunction} from 'i18next';
import type {Gate} from '../model/gate';
import type {
  Guidance,
  GuidanceOf,
  Instruction,
  Leg,
  PositionSource,
} from '../model/guidance';
import type {StraightLine} from '../model/geometry';
import type {PermissionStatus} from '../types/device';
import {
  formatCityName,
  formatGateNumbers,
  formatMosqueName,
} from './formatGate';
import {formatDistance} from './formatMeasure';

export interface GuidanceText {
  /** The state, or the distance and direction of the current leg. */
  headline: string;
  /** The one thing to do now. */
  instruction: string;
  /** Facts about the rest of the route. */
  notes: string[];
}

export interface GuidanceTarget extends Gate {
  /** Only a saved gate is called "your gate". */
  isSaved: boolean;
}

function formatTargetLine(
  t: TFunction,
  key: 'arrived' | 'lookForSign',
  {gateNumber, isSaved}: GuidanceTarget,
): string {
  return t(isSaved ? `guidance.${key}` : `guidance.unsavedGate.${key}`, {
    number: gateNumber,
  });
}

/** Returns "Gate 5" or "Gate 81–83". */
function formatShortName(t: TFunction, doorway: Doorway): string {
  return t('gates.numberedName', {
    count: 1,
    numbers: formatGateNumbers(doorway.gateNumbers),
  });
}

export function formatPositionSource(
  t: TFunction,
  source: PositionSource,
): string {
  if (source.kind === 'manual') {
    return t('guidance.fromGate', {name: formatShortName(t, source.doorway)});
  }
  const distance = formatDistance(t, source.accuracyM);
  if (!source.isApproximate) {
    return t('guidance.accuracy', {distance});
  }
  // This line wraps in the dial's centre, and must keep a number with its unit.
  return t('guidance.approximate', {distance: distance.replace(' ', '\u00a0')});
}

function getLineValues(
  t: TFunction,
  line: StraightLine,
): {distance: string; direction: string} {
  return {
    distance: formatDistance(t, line.distanceM),
    direction: t(`guidance.compass.${line.compassDirection}`),
  };
}

function formatLeg(t: TFunction, leg: Leg): string {
  if (leg.kind === 'openGround') {
    return t('guidance.openGroundLine', getLineValues(t, leg));
  }
  return [
    formatDistance(t, leg.distanceM),
    t('guidance.gatesAlong', {count: leg.gateCount}),
    t(`guidance.${leg.direction}`),
  ].join(' · ');
}

function formatInstruction(
  t: TFunction,
  instruction: Instruction,
  gate: GuidanceTarget,
): string {
  switch (instruction.kind) {
    case 'leaveTawaf':
      return t('guidance.leaveTawaf');
    case 'lookForSign':
      return formatTargetLine(t, 'lookForSign', gate);
    case 'followRing':
      return t(`guidance.followRing.${instruction.mosqueSide}`);
    case 'goToStart':
    case 'walkStraight':
      return t(`guidance.${instruction.kind}`, {
        name: formatShortName(t, instruction.doorway),
        ...getLineValues(t, instruction),
      });
  }
}

function formatRouteNotes(
  t: TFunction,
  guidance: GuidanceOf<'enRoute'>,
): string[] {
  const notes: string[] = [];
  if (guidance.isNearKaaba) {
    // The direction holds only for a user who leaves by this doorway.
    notes.push(
      t('guidance.fromGate', {
        name: formatShortName(t, guidance.currentDoorway),
      }),
    );
  }
  if (guidance.laterLegs.length > 0) {
    notes.push(
      t('guidance.total', {
        name: formatShortName(t, guidance.leg.to),
        distance: formatDistance(t, guidance.totalDistanceM),
      }),
    );
  }
  if (guidance.isThroughMadinahGap) {
    notes.push(t('guidance.madinahGap'));
  }
  return notes;
}

function createText(
  headline: string,
  instruction: string,
  notes: string[] = [],
): GuidanceText {
  return {headline, instruction, notes};
}

export function formatGuidance(
  t: TFunction,
  guidance: Guidance,
  gate: GuidanceTarget,
  locationAccess: PermissionStatus,
): GuidanceText {
  switch (guidance.state) {
    case 'positionUnknown':
      return createText(
        t('gates.positionUnknown'),
        t(`gates.locationAdvice.${locationAccess}`),
      );
    case 'outsideMosque':
      return createText(
        t('guidance.outsideMosque'),
        t('guidance.distanceToGate', getLineValues(t, guidance.targetLine)),
      );
    case 'otherMosque':
      return createText(
        t('guidance.otherMosque', {
          mosque: formatMosqueName(t, gate),
          city: formatCityName(t, gate),
        }),
        t('guidance.currentMosque', {
          mosque: t(`gates.mosque.${guidance.currentMosqueId}`),
        }),
      );
    case 'arrived':
      return createText(
        formatTargetLine(t, 'arrived', gate),
        t('guidance.checkSign', {number: gate.gateNumber}),
      );
    case 'followSigns':
      return createText(
        t('gates.nearDoorway', {
          name: formatShortName(t, guidance.currentDoorway),
        }),
        t('guidance.followSigns', {
          number: gate.gateNumber,
          mappedNumber: formatGateNumbers(guidance.currentDoorway.gateNumbers),
        }),
      );
    case 'approaching':
      return createText(
        t('guidance.straightLine', getLineValues(t, guidance.targetLine)),
        formatInstruction(t, guidance.instruction, gate),
      );
    case 'enRoute':
      return createText(
        formatLeg(t, guidance.leg),
        formatInstruction(t, guidance.instruction, gate),
        formatRouteNotes(t, guidance),
      );
  }
}
