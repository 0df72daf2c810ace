import {AppState, type AppStateStatus} from 'react-native';
import RNRestart from 'react-native-restart';
import type {AppLifecycle} from '../../types/device';

const RESTART_REASON = 'restartApp';

// I18nManager writes the direction asynchronously and reports no completion,
// and a restart on Android kills the process.
const RESTART_DELAY_MS = 300;

/** iOS reports `inactive` at launch and under a system prompt. */
function isForegroundState(state: AppStateStatus): boolean {
  return state !== 'background';
}

export async function hasRestarted(): Promise<boolean> {
  return (await RNRestart.getReason()) === RESTART_REASON;
}

export const appLifecycle: AppLifecycle = {
  isForeground: () => isForegroundState(AppState.currentState),

  subscribe(listener) {
    let wasForeground = isForegroundState(AppState.currentState);
    const subscription = AppState.addEventListener('change', state => {
      const isForeground = isForegroundState(state);
      if (isForeground !== wasForeground) {
        wasForeground = isForeground;
        listener(isForeground);
      }
    });
    return () => subscription.remove();
  },

  restartApp() {
    setTimeout(() => RNRestart.restart(RESTART_REASON), RESTART_DELAY_MS);
  },
};
