import {
  useEffect,
  useLayoutEffect,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import {I18nextProvider} from 'react-i18next';
import {useObservable} from '../hooks/useObservable';
import {createI18n} from '../i18n/createI18n';
import {getLanguageDirection} from '../i18n/languages';
import {useServices} from './ServicesContext';
import {useStores} from './StoresContext';

/** Provides translations in the stored language. */
export function LanguageProvider({children}: PropsWithChildren): ReactElement {
  const {layoutDirection} = useServices();
  const {language} = useObservable(useStores().settings);
  const [i18n] = useState(() => createI18n(language));

  useLayoutEffect(() => {
    if (language !== null && language !== i18n.language) {
      i18n.changeLanguage(language);
    }
  }, [i18n, language]);

  // The system stores the direction apart from the language, and may have lost
  // it. This repairs the next launch; restarting here could loop.
  useEffect(() => {
    if (language !== null) {
      layoutDirection.setDirection(getLanguageDirection(language));
    }
  }, [language, layoutDirection]);

  return <I18nextProvider i18n={i18n}>{children}</I18nextProvider>;
}
