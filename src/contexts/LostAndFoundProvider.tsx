import {
  useEffect,
  useMemo,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import {refreshOwnItems} from '../services/account/ownItems';
import {
  createAlertService,
  type AlertService,
} from '../services/alerts/alertService';
import {
  createFeedService,
  type FeedService,
} from '../services/feed/feedService';
import {createPostQueue, type PostQueue} from '../services/postQueue/postQueue';
import {useApiClient} from './AccountProvider';
import {createRequiredContext} from './createRequiredContext';
import {useServices} from './ServicesContext';
import {useStores} from './StoresContext';

interface LostAndFound {
  alertService: AlertService;
  feedService: FeedService;
  postQueue: PostQueue;
  refreshOwnPosts(): Promise<void>;
}

const [LostAndFoundContext, useLostAndFound] =
  createRequiredContext<LostAndFound>('LostAndFoundContext');
export {useLostAndFound};

/** Sends queued posts and polls for alerts. With neither to do, it makes no request. */
export function LostAndFoundProvider({
  children,
}: PropsWithChildren): ReactElement {
  const apiClient = useApiClient();
  const services = useServices();
  const stores = useStores();

  const lostAndFound = useMemo(() => {
    const dependencies = {apiClient, services, stores};
    return {
      alertService: createAlertService(dependencies),
      feedService: createFeedService(dependencies),
      postQueue: createPostQueue(dependencies),
      refreshOwnPosts: () => refreshOwnItems(dependencies),
    };
  }, [apiClient, services, stores]);

  useEffect(() => lostAndFound.postQueue.startWorker(), [lostAndFound]);
  useEffect(() => lostAndFound.alertService.startPolling(), [lostAndFound]);

  return (
    <LostAndFoundContext value={lostAndFound}>{children}</LostAndFoundContext>
  );
}
