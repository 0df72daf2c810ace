import type {Sharing} from '../../src/types/device';

export interface FakeSharing extends Sharing {
  setFailing(isFailing: boolean): void;
  getSharedTexts(): string[];
}

export function createFakeSharing(): FakeSharing {
  const sharedTexts: string[] = [];
  let isFailing = false;

  return {
    async shareText(text) {
      if (isFailing) {
        throw new Error(`shareText failed: text=${text}`);
      }
      sharedTexts.push(text);
    },
    setFailing(value) {
      isFailing = value;
    },
    getSharedTexts: () => [...sharedTexts],
  };
}
