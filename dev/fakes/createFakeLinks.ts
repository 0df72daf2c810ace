import type {Links} from '../../src/types/device';
import {createBufferedEmitter} from './emitter';

export interface FakeLinks extends Links {
  /** Before the app subscribes, this sets the link that launched it. */
  emitLink(url: string): void;
  /** Makes `openUrl` reject, as when no installed app handles the URL. */
  setFailing(isFailing: boolean): void;
  getOpenedUrls(): string[];
}

export function createFakeLinks(): FakeLinks {
  const incomingLinks = createBufferedEmitter<string>();
  const openedUrls: string[] = [];
  let isFailing = false;

  return {
    async openUrl(url) {
      if (isFailing) {
        throw new Error(`openUrl failed: url=${url}`);
      }
      openedUrls.push(url);
    },
    subscribe: incomingLinks.subscribe,
    emitLink: incomingLinks.emit,
    setFailing(value) {
      isFailing = value;
    },
    getOpenedUrls: () => [...openedUrls],
  };
}
