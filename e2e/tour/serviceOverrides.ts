import {getMosqueDoorways} from '@gate-finder/common/gates';
import {createGate} from '../../src/model/gate';
import {MAX_SAVED_GATE_COUNT, type SavedGate} from '../../src/model/savedGates';
import type {Tour} from './openTour';

// Each override lasts until the next restart. Fixed results for signs and faces
// reach every state, and save the seconds that the preview's engines take.

/** With null, the recogniser fails. */
export function setSignText({phone}: Tour, signText: string | null) {
  return phone.page.evaluate(text => {
    window.phoneServices!.textRecognizer.recognizeLines = () =>
      text === null
        ? Promise.reject(new Error('Simulated recogniser failure'))
        : Promise.resolve([{text, heightPx: 80}]);
  }, signText);
}

export function setFaceCount({phone}: Tour, faceCount: number) {
  return phone.page.evaluate(count => {
    window.phoneServices!.faceDetector.countFaces = () =>
      Promise.resolve(count);
  }, faceCount);
}

export function failStorageWrites({phone}: Tour) {
  return phone.page.evaluate(() => {
    window.phoneServices!.storage.setItem = () =>
      Promise.reject(new Error('Simulated write failure'));
  });
}

export function failCameraRender({phone}: Tour) {
  return phone.page.evaluate(() => {
    window.phoneServices!.CameraPreview = () => {
      throw new Error('Simulated render error');
    };
  });
}

/** Takes effect at the next restart, and lasts for as long as the phone is open. */
export function failStorageReads({phone}: Tour) {
  return phone.page.addInitScript(() => {
    const getItem = localStorage.getItem.bind(localStorage);
    Storage.prototype.getItem = key => {
      if (key.includes('storage/')) {
        throw new Error('Simulated read failure');
      }
      return getItem(key);
    };
  });
}

export function fillSavedGates({phone}: Tour) {
  const savedGates = getMosqueDoorways('madinah')
    .slice(0, MAX_SAVED_GATE_COUNT)
    .map((doorway, index): SavedGate => ({
      ...createGate(doorway),
      id: doorway.id,
      savedAt: new Date().toISOString(),
      method: 'pick',
      active: index === 0,
      floor: null,
      shoeRack: '',
      photoFileName: null,
    }));
  return phone.page.evaluate(
    text => window.phoneServices!.storage.setItem('savedGates', text),
    JSON.stringify({version: 1, value: savedGates}),
  );
}

export function corruptSavedGates({phone}: Tour) {
  return phone.page.evaluate(() =>
    Object.keys(localStorage)
      .filter(key => key.endsWith('storage/savedGates'))
      .forEach(key => localStorage.setItem(key, '{')),
  );
}

/** Lasts until `page.unrouteAll` is called. */
export function refuseRequests(
  {phone}: Tour,
  url: RegExp,
  status: number,
  code: string,
) {
  return phone.page.route(url, async route => {
    // In a browser, FlashList throws if it loses a row that is being measured.
    await phone.waitForStableScreen();
    await route.fulfill({
      status,
      json: {error: {code, message: 'Simulated refusal'}},
    });
  });
}
