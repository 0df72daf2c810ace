import {
  useCallback,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import {
  deleteAccount,
  type DeletionOutcome,
} from '../services/account/deleteAccount';
import {createApiClient, type ApiClient} from '../services/api/apiClient';
import {createRequiredContext} from './createRequiredContext';
import {useServices} from './ServicesContext';
import {useStores} from './StoresContext';

const [ApiClientContext, useApiClient] =
  createRequiredContext<ApiClient>('ApiClientContext');
const [DeleteAccountContext, useDeleteAccount] = createRequiredContext<
  () => Promise<DeletionOutcome>
>('DeleteAccountContext');
export {useApiClient, useDeleteAccount};

/** Deleting the account remounts `children`, so that none of its data stays in memory. */
export function AccountProvider({children}: PropsWithChildren): ReactElement {
  const services = useServices();
  const stores = useStores();
  const [apiClient, setApiClient] = useState(() =>
    createApiClient(services, stores),
  );
  const [deletionCount, setDeletionCount] = useState(0);

  const runDeletion = useCallback(async () => {
    const outcome = await deleteAccount({apiClient, services, stores});
    if (outcome === 'deleted') {
      setApiClient(createApiClient(services, stores));
      setDeletionCount(count => count + 1);
    }
    return outcome;
  }, [apiClient, services, stores]);

  return (
    <DeleteAccountContext value={runDeletion}>
      <ApiClientContext key={deletionCount} value={apiClient}>
        {children}
      </ApiClientContext>
    </DeleteAccountContext>
  );
}
