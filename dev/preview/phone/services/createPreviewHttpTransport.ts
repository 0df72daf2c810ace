import axios from 'axios';
import type {HttpTransport} from '../../../../src/types/network';
import {createFakeHttpTransport} from '../../../fakes/createFakeHttpTransport';
import type {SettingsStore} from '../settingsStore';

export function createPreviewHttpTransport(
  settings: SettingsStore,
  apiUrl: string | null,
): HttpTransport {
  const offlineTransport = createFakeHttpTransport();
  if (apiUrl === null) {
    return offlineTransport;
  }

  const sendRequest = axios.getAdapter('xhr');
  return {
    baseUrl: apiUrl,
    adapter: config =>
      settings.getValue().isOnline
        ? sendRequest(config)
        : offlineTransport.adapter(config),
  };
}
