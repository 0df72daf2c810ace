import type {SampleImageName} from '../dev/preview/sampleImages';
import {openPhone, type Phone} from './support/openPhone';

let phone: Phone;

beforeAll(async () => {
  phone = await openPhone({language: null});
});

afterEach(() => {
  expect(phone.consoleErrors).toEqual([]);
});

async function recognizeSample(name: SampleImageName) {
  await phone.setCameraImage(name);
  return phone.page.evaluate(async () => {
    const {photoPicker, textRecognizer} = window.phoneServices!;
    const photoUri = await photoPicker.pickPhoto('camera');
    const lines = await textRecognizer.recognizeLines(photoUri!);
    return lines.map(line => line.text);
  });
}

async function countFacesInSample(name: SampleImageName) {
  await phone.setCameraImage(name);
  return phone.page.evaluate(async () => {
    const {faceDetector, photoPicker, photoResizer} = window.phoneServices!;
    const photoUri = await photoPicker.pickPhoto('library');
    const resizedUri = await photoResizer.resizePhoto(photoUri!, 1280);
    return faceDetector.countFaces(resizedUri);
  });
}

describe('text recognition', () => {
  it.each([
    ['makkah79', ['King Fahd Gate', '79']],
    ['makkah25', ['Al-Marwah Gate', '25']],
    ['madinah38', ['Bilal Gate', '38']],
    ['bare21', ['21']],
    ['unmapped50', ['Gate', '50']],
    ['toilets', ['Toilets', '14']],
  ] as const)('reads the sample sign %s', async (name, expectedLines) => {
    expect(await recognizeSample(name)).toEqual(expectedLines);
  });
});

describe('face detection', () => {
  it('finds one face in the sample portrait', async () => {
    expect(await countFacesInSample('face')).toBe(1);
  });

  it('finds no face in the sample object photo', async () => {
    expect(await countFacesInSample('object')).toBe(0);
  });
});
