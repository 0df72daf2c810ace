import {createObservable, type Observable} from '../../../src/utils/observable';
import {
  getSettingsKey,
  parseSettings,
  type PhoneSettings,
} from '../phoneSettings';
import {PHONE_ID} from './phoneStorage';

export interface SettingsStore extends Observable<PhoneSettings> {
  updateSettings(changes: Partial<PhoneSettings>): void;
  /** Calls `listener` with the current value, and again after each change. */
  watchSetting<Name extends keyof PhoneSettings>(
    name: Name,
    listener: (value: PhoneSettings[Name]) => void,
  ): void;
}

export function createSettingsStore(): SettingsStore {
  const key = getSettingsKey(PHONE_ID);
  const {getValue, setValue, subscribe} = createObservable(
    parseSettings(localStorage.getItem(key)),
  );

  return {
    getValue,
    subscribe,
    updateSettings(changes) {
      const settings = {...getValue(), ...changes};
      localStorage.setItem(key, JSON.stringify(settings));
      setValue(settings);
    },
    watchSetting(name, listener) {
      let value = getValue()[name];
      listener(value);
      subscribe(() => {
        if (getValue()[name] !== value) {
          value = getValue()[name];
          listener(value);
        }
      });
    },
  };
}
