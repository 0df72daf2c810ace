import type {Tour} from './openTour';
import {setSignText} from './serviceOverrides';

/** Searches the open gate list for `gateNumber`, and presses its row. */
export async function pickGate(tour: Tour, gateNumber: number) {
  await tour.fillField('gates.searchLabel', String(gateNumber));
  await tour.pressControls(new RegExp(`\\b${gateNumber}\\b`));
}

export async function visitScan(tour: Tour) {
  const {phone, pressControls, recordStop} = tour;

  async function scanSign(text: string | null) {
    await setSignText(tour, text);
    await pressControls('gates.scan.read');
  }

  await phone.setPosition('mk-79');
  await phone.setCameraImage('makkah79');
  await phone.setPermission('camera', 'blocked');
  await pressControls('gates.scanAction');
  await recordStop('scan-denied', 'gates.scan.cameraTitle');
  await phone.setPermission('camera', 'granted');
  await recordStop('scan', 'gates.scan.hint');

  for (const [name, text, title] of [
    ['scan-match', 'King Fahd Gate 79', 'gates.scan.matchTitle'],
    ['scan-no-match', 'Toilets 14', 'gates.scan.noMatchTitle'],
    ['scan-failed', null, 'gates.scan.failedTitle'],
  ] as const) {
    await scanSign(text);
    await recordStop(name, title);
    await pressControls('gates.scan.again');
  }

  await scanSign('Gate 50');
  await recordStop('scan-unmapped', 'gates.scan.unmappedCanSave');
  await pressControls('gates.saveNumber');
  await recordStop('unmapped-gate', 'gates.tieByDistance');

  await phone.setPermission('location', 'blocked');
  await pressControls('common.back', 'gates.scan.again');
  await scanSign('21');
  await recordStop('scan-which-mosque', 'gates.scan.mosqueTitle');
  await pressControls('common.back');
}

/** Starts without the location permission, and ends with gate 79 saved. */
export async function visitPick(tour: Tour) {
  const {phone, pressControls, fillField, recordStop} = tour;

  await pressControls('gates.pickAction');
  await recordStop('pick-denied', 'gates.locationAdvice.blocked');
  await phone.setPermission('location', 'granted');
  await recordStop('pick', /^79$/);
  await fillField('gates.searchLabel', 'zzz');
  await recordStop('pick-no-results', 'gates.noResultsTitle');
  await fillField('gates.searchLabel', '50');
  await recordStop('pick-unmapped', 'gates.notOnMap');
  await pickGate(tour, 79);
}

export async function visitGateDetails(tour: Tour) {
  const {phone, pressControls, fillField, recordStop} = tour;

  await pressControls(/79/);
  await recordStop('gate-details', 'gates.detailsPrivacy');
  await pressControls('gates.share.title');
  await recordStop('share', 'gates.share.send');
  await pressControls('common.back');
  await fillField('gates.shoeRackLabel', '12');
  await pressControls('gates.deleteGate');
  await recordStop('delete-gate-dialog', 'gates.deleteMessage');
  await pressControls('common.cancel');
  await recordStop('gate-details-end', 'gates.deleteGate');
  await pressControls('common.back', 'help.title');
  await recordStop('help', 'help.askMessage');
  await pressControls('common.back');

  await phone.openLink('gatefinder://gate/makkah');
  await recordStop('link-failed-dialog', 'gates.link.malformed');
  await phone.openLink('gatefinder://gate/makkah/1');
  await recordStop('link-dialog', 'gates.link.saveTitle');
  await pressControls('common.save');
  await recordStop('replace-dialog', 'gates.replaceTitle');
  await setSignText(tour, 'Umrah Gate 62');
  await pressControls('common.cancel', 'gates.saveGate', 'gates.scan.read');
  await recordStop('scan-replace', 'gates.scan.matchTitle');
  await pressControls('common.back');
}
