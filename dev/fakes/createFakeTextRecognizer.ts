import type {SignLine} from '../../src/model/signMatch';
import type {TextRecognizer} from '../../src/types/device';

export interface FakeTextRecognizer extends TextRecognizer {
  setLines(lines: SignLine[]): void;
  setFailing(isFailing: boolean): void;
}

export function createFakeTextRecognizer(): FakeTextRecognizer {
  let lines: SignLine[] = [];
  let isFailing = false;

  return {
    async recognizeLines(imageUri) {
      if (isFailing) {
        throw new Error(`recognizeLines failed: imageUri=${imageUri}`);
      }
      return lines;
    },
    setLines(value) {
      lines = value;
    },
    setFailing(value) {
      isFailing = value;
    },
  };
}
