import {
  visitCalendar,
  visitFailures,
  visitSettings,
  visitStorageError,
} from './appStops';
import {visitGateDetails, visitPick, visitScan} from './gateStops';
import {
  visitGuidance,
  visitManualPosition,
  visitOtherGates,
} from './guidanceStops';
import {
  visitEmptyFeed,
  visitFoundItem,
  visitFoundPost,
  visitLostEdit,
  visitLostPost,
} from './itemStops';
import {openTour, type Tour, type TourOptions} from './openTour';
import {
  visitGateLimit,
  visitLostCard,
  visitPaywall,
  visitReminders,
  visitSavedGates,
  visitWithoutGate,
} from './paidStops';

async function visitFirstLaunch({phone, language, recordStop}: Tour) {
  await recordStop('welcome', /^English$/);
  await phone.chooseLanguage(language);
  await recordStop('home-empty', 'gates.emptyTitle');
}

/** A reinstall makes a new account, to which the earlier post is a stranger's. */
async function switchAccount({phone, language}: Tour) {
  await phone.reinstall();
  await phone.chooseLanguage(language);
}

/** Each step starts from the screen and the data that the previous one left. */
const STEPS = [
  visitFirstLaunch,
  visitEmptyFeed,
  visitSettings,
  visitCalendar,
  visitFoundPost,
  switchAccount,
  visitScan,
  visitPick,
  visitGateDetails,
  visitGuidance,
  visitManualPosition,
  visitOtherGates,
  visitPaywall,
  visitLostCard,
  visitSavedGates,
  visitReminders,
  visitLostPost,
  visitFoundItem,
  visitLostEdit,
  visitFailures,
  visitWithoutGate,
  visitGateLimit,
  visitStorageError,
];

/** Visits every screen and state, and returns the violations that it found. */
export async function runTour(options: TourOptions): Promise<string[]> {
  const tour = await openTour(options);
  try {
    for (const runStep of STEPS) {
      await runStep(tour);
    }
    return tour.violations;
  } finally {
    await tour.phone.close();
  }
}
