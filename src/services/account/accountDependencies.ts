import type {Services} from '../../types/services';
import type {ApiClient} from '../api/apiClient';
import type {Stores} from '../storage/loadStores';

/** What every service that talks to the server receives. */
export interface AccountDependencies {
  apiClient: ApiClient;
  services: Services;
  stores: Stores;
}
