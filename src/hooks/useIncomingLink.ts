import {useEffect, useState} from 'react';
import {useServices} from '../contexts/ServicesContext';
import {useStores} from '../contexts/StoresContext';
import {parseGateLink, type GateLinkResult} from '../model/gateLink';
import {useObservable} from './useObservable';
import {useTryWrite} from './useTryWrite';

/** Stores each opened link, so that it survives the restart after a language choice. */
export function useLinkListener(): void {
  const {links} = useServices();
  const {incomingLink} = useStores();
  const tryWrite = useTryWrite();

  useEffect(
    () =>
      links.subscribe(url => tryWrite(incomingLink.updateValue(() => ({url})))),
    [incomingLink, links, tryWrite],
  );
}

interface IncomingLink {
  link: GateLinkResult | null;
  dismissLink(): void;
}

export function useIncomingLink(): IncomingLink {
  const {incomingLink} = useStores();
  const storedLink = useObservable(incomingLink);
  const [dismissedLink, setDismissedLink] = useState<typeof storedLink>(null);
  const isUnanswered = storedLink !== null && storedLink !== dismissedLink;

  return {
    link: isUnanswered ? parseGateLink(storedLink.url) : null,
    dismissLink() {
      setDismissedLink(storedLink);
      // After a failed write, the next launch offers the link again.
      incomingLink.resetValue().catch(() => undefined);
    },
  };
}
