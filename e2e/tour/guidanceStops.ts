import {pickGate} from './gateStops';
import type {Label, Tour} from './openTour';

/** At 100 % text, Home must not scroll on a screen of this size. */
const REFERENCE_SIZE = {width: 390, height: 844};

function measureScrollRangePx({phone}: Tour): Promise<number> {
  return phone.page.evaluate(() =>
    Math.max(
      ...Array.from(document.querySelectorAll('div'))
        .filter(element => getComputedStyle(element).overflowY === 'auto')
        .map(element => element.scrollHeight - element.clientHeight),
    ),
  );
}

async function recordHomeStop(tour: Tour, name: string, expectedText: Label) {
  await tour.recordStop(name, expectedText);
  const {width, height} = tour.phone.page.viewportSize()!;
  const mustFit =
    width >= REFERENCE_SIZE.width &&
    height >= REFERENCE_SIZE.height &&
    tour.fontScale === 1;
  const scrollRangePx = await measureScrollRangePx(tour);
  if (mustFit && scrollRangePx > 0) {
    tour.violations.push(`${name}: Home has scrollRangePx=${scrollRangePx}`);
  }
}

export async function visitGuidance(tour: Tour) {
  const {phone} = tour;

  await recordHomeStop(tour, 'home-arrived', 'guidance.arrived');
  for (const [name, position, expectedText] of [
    ['home-close', 'mk-80', 'guidance.lookForSign'],
    ['home-en-route', 'mk-3', 'guidance.followRing.right'],
    ['home-between-rings', 'mk-170', 'guidance.total'],
    ['home-near-kaaba', 'kaaba', 'guidance.leaveTawaf'],
    ['home-outside', 'outside', 'guidance.outsideMosque'],
    ['home-other-mosque', 'md-7', 'guidance.otherMosque'],
  ] as const) {
    await phone.setPosition(position);
    await recordHomeStop(tour, name, expectedText);
  }

  await phone.setAccuracy(80);
  await phone.setPosition('mk-79');
  await recordHomeStop(tour, 'home-approximate', 'guidance.approximate');
  await phone.setAccuracy(8);

  for (const status of ['requestable', 'blocked', 'approximate'] as const) {
    await phone.setPermission('location', status);
    await recordHomeStop(
      tour,
      `home-location-${status}`,
      `gates.locationAdvice.${status}`,
    );
  }
  await phone.setPosition('noFix');
  await phone.setPermission('location', 'granted');
  // The restart drops the last fix.
  await phone.restart();
  await recordHomeStop(tour, 'home-no-fix', 'gates.locationAdvice.unavailable');
}

async function replaceGate({phone, pressControls}: Tour, linkPath: string) {
  await phone.openLink(`gatefinder://gate/${linkPath}`);
  await pressControls('common.save', 'gates.replace');
}

/** Ends with gate 79 saved again. */
export async function visitOtherGates(tour: Tour) {
  await tour.phone.setPosition('md-31');
  await replaceGate(tour, 'madinah/38');
  await recordHomeStop(tour, 'home-madinah', 'guidance.madinahGap');
  await tour.phone.setPosition('mk-45');
  await replaceGate(tour, 'makkah/50?near=45');
  await recordHomeStop(tour, 'home-unmapped', 'guidance.followSigns');
  await replaceGate(tour, 'makkah/79');
}

export async function visitManualPosition(tour: Tour) {
  const {pressControls, recordStop} = tour;

  await pressControls('gates.manualPosition.title');
  await recordStop('manual-position', 'gates.manualPosition.explanation');
  await pressControls('gates.manualPosition.scan');
  await recordStop('scan-position', 'gates.scan.hint');
  await pressControls('gates.pickFromList', 'gates.manualPosition.marwah');
  await recordHomeStop(tour, 'home-manual', 'guidance.useGps');
  await pressControls('gates.manualPosition.title');
  await pickGate(tour, 170);
  await recordHomeStop(tour, 'home-manual-between-rings', 'guidance.total');
  await pressControls('guidance.useGps');
}
