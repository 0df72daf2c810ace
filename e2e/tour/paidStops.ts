import {pickGate} from './gateStops';
import type {Tour} from './openTour';
import {fillSavedGates} from './serviceOverrides';

/** Ends on the Lost Card, with Pro unlocked. */
export async function visitPaywall({phone, pressControls, recordStop}: Tour) {
  await phone.setStoreOutcome('unreachable');
  await pressControls('paid.lostCard.tile');
  await recordStop('paywall-offline', 'paid.priceUnavailable');
  await pressControls('paid.buy');
  await recordStop('store-dialog', 'paid.problem.storeUnreachable.title');
  await phone.setStoreOutcome('pending');
  await pressControls('common.ok', 'common.retry');
  await recordStop('paywall', 'paid.payOnce');
  await pressControls('paid.buy');
  await recordStop('pending-dialog', 'paid.problem.pending.title');
  await pressControls('common.ok');
  await phone.completePendingPurchase();
  await recordStop('paywall-unlocked', 'paid.unlockedMessage');
  await pressControls('paid.continue');
}

export async function visitLostCard(tour: Tour) {
  const {pressControls, fillField, recordStop} = tour;

  await recordStop('lost-card', 'paid.lostCard.line');
  await pressControls('paid.lostCard.editDetails');
  await fillField('paid.lostCard.leaderContact', 'Ahmad +966 50 000 0000');
  await fillField('paid.lostCard.hotel', 'Al Noor Hotel, Ajyad');
  await recordStop('lost-card-form', 'paid.lostCard.willDial');
  await pressControls('common.back');
  await recordStop('discard-dialog', 'common.discardTitle');
  await pressControls('common.keepEditing', 'common.save');
  await recordStop('lost-card-contacts', 'paid.lostCard.line');
  await pressControls('common.close');
}

export async function visitSavedGates(tour: Tour) {
  const {pressControls, recordStop} = tour;

  await pressControls('gates.saveGate', 'gates.pickFromList');
  await pickGate(tour, 1);
  await recordStop('home-pro', 'gates.yourGate');
  await pressControls('gates.switchGate');
  await recordStop('saved-gates', 'gates.savedGatesHint');
  await pressControls(/79/);
}

export async function visitReminders(tour: Tour) {
  const {phone, pressControls, pressTab, recordStop} = tour;

  await pressTab('Settings');
  await pressControls('paid.reminders.title');
  await recordStop('reminders-empty', 'paid.reminders.emptyTitle');
  await pressControls('paid.reminders.add', 'common.save');
  await recordStop('reminder-form', 'paid.reminders.timeMissing');
  await pressControls('paid.reminders.inTwoHours', 'common.save');
  await recordStop('reminders', 'paid.reminders.deliveryNote');
  await phone.setPermission('notifications', 'blocked');
  await recordStop('reminders-denied', 'paid.reminders.notificationsOff');
  await phone.setPermission('notifications', 'granted');
  await phone.setPermission('exactAlarms', 'requestable');
  await recordStop('reminders-inexact', 'paid.reminders.exactAlarmsOff');
  await pressControls(new RegExp(`^${tour.t('common.delete')}:`));
  await recordStop('delete-reminder-dialog', 'paid.reminders.deleteTitle');
  await pressControls('common.cancel', 'common.back');
}

export async function visitWithoutGate(tour: Tour) {
  const {pressControls, pressTab, recordStop} = tour;

  await pressControls('help.title');
  await recordStop('help-no-gate', 'help.askMessageNoGate');
  await pressControls('common.back', 'paid.lostCard.tile');
  await recordStop('lost-card-no-gate', 'paid.lostCard.lineWithoutGate');
  await pressControls('common.close');
  await pressTab('Settings');
  await pressControls('paid.reminders.title');
  await recordStop('reminders-no-gate', 'paid.reminders.needsGate');
}

export async function visitGateLimit(tour: Tour) {
  await fillSavedGates(tour);
  await tour.phone.restart({link: 'gatefinder://gate/makkah/79'});
  await tour.pressControls('common.save');
  await tour.recordStop('gate-limit-dialog', 'gates.chooseReplacementTitle');
}
