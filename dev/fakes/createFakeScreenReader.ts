import type {ScreenReader} from '../../src/types/device';

export interface FakeScreenReader extends ScreenReader {
  getAnnouncements(): string[];
}

export function createFakeScreenReader(): FakeScreenReader {
  const announcements: string[] = [];

  return {
    announceMessage(message) {
      announcements.push(message);
    },
    getAnnouncements: () => [...announcements],
  };
}
