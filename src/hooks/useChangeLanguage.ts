import type {Language} from '@gate-finder/common/api';
import {useServices} from '../contexts/ServicesContext';
import {useStores} from '../contexts/StoresContext';
import {getLanguageDirection} from '../i18n/languages';
import {useTryWrite} from './useTryWrite';

/** Only this user action restarts the app, so a restart loop is impossible. */
export function useChangeLanguage(): (language: Language) => Promise<void> {
  const {appLifecycle, layoutDirection} = useServices();
  const {settings} = useStores();
  const tryWrite = useTryWrite();

  return async language => {
    if (!(await tryWrite(settings.updateValue(() => ({language}))))) {
      return;
    }
    const direction = getLanguageDirection(language);
    layoutDirection.setDirection(direction);
    if (direction !== layoutDirection.getDirection()) {
      appLifecycle.restartApp();
    }
  };
}
