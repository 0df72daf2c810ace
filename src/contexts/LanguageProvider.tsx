import {
  useLayoutEffect,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import {I18nextProvider} from 'react-i18next';
import {useObservable} from '../hooks/useObservable';
import {createI18n} from '../i18n/createI18n';
import {useStores} from './StoresContext';

/** Provides translations in the stored language. */
export function LanguageProvider({children}: PropsWithChildren): ReactElement {
  const {language} = useObservable(useStores().settings);
  const [i18n] = useState(() => createI18n(language));

  useLayoutEffect(() => {
    if (language !== null && language !== i18n.language) {
      i18n.changeLanguage(language);
    }
  }, [i18n, language]);

  return <I18nextProvider i18n={i18n}>{children}</I18nextProvider>;
}
