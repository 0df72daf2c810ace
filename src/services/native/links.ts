import {Linking, Platform} from 'react-native';
import type {Links} from '../../types/device';
import {hasRestarted} from './appLifecycle';
import {createEventBuffer} from './eventBuffer';

const incomingUrls = createEventBuffer<string>();

/** Call once per JavaScript runtime. */
export function registerUrlListener(): void {
  Linking.addEventListener('url', ({url}) => incomingUrls.emitEvent(url));
}

/** Call once per mount of the root component. */
export async function emitLaunchUrl(): Promise<void> {
  // A restart on iOS reloads JavaScript with the original launch options.
  if (Platform.OS === 'ios' && (await hasRestarted())) {
    return;
  }
  const url = await Linking.getInitialURL();
  if (url) {
    incomingUrls.emitEvent(url);
  }
}

export const links: Links = {
  async openUrl(url) {
    await Linking.openURL(url);
  },
  subscribe: incomingUrls.subscribe,
};
