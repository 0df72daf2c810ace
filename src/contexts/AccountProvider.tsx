import {useState, type PropsWithChildren, type ReactElement} from 'react';
import {createApiClient, type ApiClient} from '../services/api/apiClient';
import {createRequiredContext} from './createRequiredContext';
import {useServices} from './ServicesContext';
import {useStores} from './StoresContext';

const [ApiClientContext, useApiClient] =
  createRequiredContext<ApiClient>('ApiClientContext');
export {useApiClient};

export function AccountProvider({children}: PropsWithChildren): ReactElement {
  const services = useServices();
  const stores = useStores();
  const [apiClient] = useState(() => createApiClient(services, stores));
  return <ApiClientContext value={apiClient}>{children}</ApiClientContext>;
}
