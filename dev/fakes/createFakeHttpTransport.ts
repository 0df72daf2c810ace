import {AxiosError} from 'axios';
import type {HttpTransport} from '../../src/types/network';

export interface FakeHttpTransport extends HttpTransport {
  getRequestCount(): number;
}

/** Rejects every request with the error that axios gives with no network. */
export function createFakeHttpTransport(): FakeHttpTransport {
  let requestCount = 0;

  return {
    baseUrl: 'https://api.invalid',
    async adapter(config) {
      requestCount += 1;
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config, {});
    },
    getRequestCount: () => requestCount,
  };
}
