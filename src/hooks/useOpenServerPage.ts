import {PAGE_PATHS} from '@gate-finder/common/api';
import {useServices} from '../contexts/ServicesContext';
import {useLanguage} from './useLanguage';
import {useOpenExternal} from './useOpenExternal';

/** Returns a function that opens one of the server's pages in the interface language. */
export function useOpenServerPage(): (
  pageName: keyof typeof PAGE_PATHS,
) => void {
  const {baseUrl} = useServices().httpTransport;
  const language = useLanguage();
  const {openWebPage} = useOpenExternal();
  return pageName =>
    openWebPage(`${baseUrl}${PAGE_PATHS[pageName]}?language=${language}`);
}
