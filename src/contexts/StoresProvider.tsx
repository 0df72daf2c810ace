import {
  useCallback,
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import {StorageErrorScreen} from '../screens/StorageErrorScreen';
import {loadStores, type Stores} from '../services/storage/loadStores';
import {useServices} from './ServicesContext';
import {StoresContext} from './StoresContext';

/** A store's first write moves its unreadable text to a backup key. */
function backUpUnreadableStores(stores: Stores): void {
  Object.values(stores)
    .filter(store => store.wasUnreadable)
    // After a failure the text stays in place, and the next write tries again.
    .forEach(store => store.resetValue().catch(() => undefined));
}

/** Renders `children` once storage has been read. Launch waits for nothing else. */
export function StoresProvider({
  children,
}: PropsWithChildren): ReactElement | null {
  const services = useServices();
  const [stores, setStores] = useState<Stores | 'loading' | 'failed'>(
    'loading',
  );

  const readStorage = useCallback(async () => {
    try {
      const loadedStores = await loadStores(services);
      backUpUnreadableStores(loadedStores);
      setStores(loadedStores);
    } catch {
      setStores('failed');
    }
  }, [services]);

  useEffect(() => {
    readStorage();
  }, [readStorage]);

  if (stores === 'loading') {
    return null;
  }
  if (stores === 'failed') {
    return <StorageErrorScreen onRetry={readStorage} />;
  }
  return <StoresContext value={stores}>{children}</StoresContext>;
}
