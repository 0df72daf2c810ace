import {useSyncExternalStore} from 'react';
import type {PhoneControls} from '../phoneControls';
import {
  getSettingsKey,
  parseSettings,
  type PhoneSettings,
} from '../phoneSettings';

export interface PhoneProps {
  settings: PhoneSettings;
  /** Returns undefined while the phone's page is loading. */
  getControls(): PhoneControls | undefined;
  restartApp(): void;
}

export function getFrameId(phoneId: string): string {
  return `phone-${phoneId}`;
}

/** A frame's write to localStorage raises this event in the page around it. */
function subscribeToStorage(listener: () => void): () => void {
  window.addEventListener('storage', listener);
  return () => window.removeEventListener('storage', listener);
}

export function usePhone(phoneId: string): PhoneProps {
  const settingsJson = useSyncExternalStore(subscribeToStorage, () =>
    localStorage.getItem(getSettingsKey(phoneId)),
  );

  function getFrameWindow(): Window | null | undefined {
    return document.querySelector<HTMLIFrameElement>(`#${getFrameId(phoneId)}`)
      ?.contentWindow;
  }

  return {
    settings: parseSettings(settingsJson),
    getControls: () => getFrameWindow()?.phoneControls,
    restartApp: () => getFrameWindow()?.location.reload(),
  };
}
