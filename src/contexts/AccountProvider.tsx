import {
  useEffect,
  useMemo,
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
  const [deletionCount, setDeletionCount] = useState(0);
  return (
    <ApiClientProvider
      key={deletionCount}
      onAccountDeleted={() => setDeletionCount(count => count + 1)}>
      {children}
    </ApiClientProvider>
  );
}

interface ApiClientProviderProps extends PropsWithChildren {
  onAccountDeleted(): void;
}

function ApiClientProvider({
  onAccountDeleted,
  children,
}: ApiClientProviderProps): ReactElement {
  const services = useServices();
  const stores = useStores();
  const apiClient = useMemo(
    () => createApiClient(services, stores),
    [services, stores],
  );

  // Android can mount the app again in the same runtime, with newly loaded
  // stores. A late response must not write this mount's values over theirs.
  useEffect(() => () => apiClient.closeClient(), [apiClient]);

  async function runDeletion(): Promise<DeletionOutcome> {
    const outcome = await deleteAccount({apiClient, services, stores});
    if (outcome === 'deleted') {
      onAccountDeleted();
    }
    return outcome;
  }

  return (
    <DeleteAccountContext value={runDeletion}>
      <ApiClientContext value={apiClient}>{children}</ApiClientContext>
    </DeleteAccountContext>
  );
}
