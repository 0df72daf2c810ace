import type {ErrorCode, FoundItem} from '@gate-finder/common/api';
import {AxiosError, type InternalAxiosRequestConfig} from 'axios';
import type {Clock} from '../../src/types/device';
import type {HttpTransport} from '../../src/types/network';
import {createFakeClock} from '../fakes/createFakeClock';
import {
  createErrorResponse,
  getRoute,
  handleRequest,
  type FakeResponse,
} from './handleRequest';
import {createServerState, type ServerState} from './serverState';

const LOGIN_PAGE = '<!doctype html><title>Hotel Wi-Fi</title><h1>Sign in</h1>';

export type Fault =
  /** Handles the request at once and delays the response. A long delay times out. */
  | {type: 'delay'; delayMs: number}
  /** A network error before the request is handled. */
  | {type: 'dropRequest'}
  /** A network error after the request is handled. */
  | {type: 'dropResponse'}
  /** The API's error response for `code`, with its 4xx or 5xx status. */
  | {type: 'refuse'; code: ErrorCode}
  /** A Wi-Fi login page. `status` defaults to 200. */
  | {type: 'html'; status?: number};

/** A route is a method and a path pattern, such as `PATCH /found/:id`. */
export interface FakeServer extends HttpTransport {
  state: ServerState;
  /** Applies to every request, or to those of `route`, until the next call. */
  setFault(fault: Fault | null, route?: string): void;
  /** Applies once, to the next request of `route`. */
  addFault(fault: Fault, route: string): void;
  /** Lists the route of every request, oldest first, faulted ones included. */
  getRequests(): string[];
  /** Makes every issued token answer 401. */
  revokeTokens(): void;
  /** Adds black shoes at Makkah's gate 79, posted by another user. */
  addFoundItem(overrides?: Partial<FoundItem>, ownerId?: string): FoundItem;
}

/** An in-memory API, passed as `httpTransport`. It accepts receipts that start with `dev-`. */
export function createFakeServer(clock: Clock = createFakeClock()): FakeServer {
  const state = createServerState();
  const requests: string[] = [];
  const singleFaults: {fault: Fault; route: string}[] = [];
  let persistentFault: {fault: Fault | null; route?: string} = {fault: null};

  function getNow(): string {
    return new Date(clock.getNowMs()).toISOString();
  }

  function takeFault(route: string): Fault | null {
    const index = singleFaults.findIndex(entry => entry.route === route);
    if (index >= 0) {
      return singleFaults.splice(index, 1)[0].fault;
    }
    return (persistentFault.route ?? route) === route
      ? persistentFault.fault
      : null;
  }

  async function createResponse(
    config: InternalAxiosRequestConfig,
    fault: Fault | null,
  ): Promise<FakeResponse> {
    switch (fault?.type) {
      case 'dropRequest':
        throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
      case 'dropResponse':
        await handleRequest(state, config, getNow());
        throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
      case 'refuse':
        return createErrorResponse(fault.code);
      case 'html':
        return {status: fault.status ?? 200, data: LOGIN_PAGE};
      case 'delay': {
        const response = await handleRequest(state, config, getNow());
        const waitMs = Math.min(fault.delayMs, config.timeout || Infinity);
        await new Promise<void>(resolve => setTimeout(resolve, waitMs));
        if (waitMs < fault.delayMs) {
          throw new AxiosError('Timeout', AxiosError.ECONNABORTED, config);
        }
        return response;
      }
      default:
        return handleRequest(state, config, getNow());
    }
  }

  return {
    baseUrl: 'https://api.invalid',
    async adapter(config) {
      const route = getRoute(config);
      requests.push(route);
      const response = await createResponse(config, takeFault(route));
      return {...response, statusText: '', headers: {}, config};
    },
    state,
    setFault(fault, route) {
      persistentFault = {fault, route};
    },
    addFault(fault, route) {
      singleFaults.push({fault, route});
    },
    getRequests: () => [...requests],
    revokeTokens: () => state.userIdByToken.clear(),
    addFoundItem(overrides, ownerId = 'another-user') {
      const item: FoundItem = {
        id: crypto.randomUUID(),
        mosqueId: 'makkah',
        doorwayId: 'mk-79',
        category: 'shoes',
        colour: 'black',
        note: '',
        photoId: crypto.randomUUID(),
        status: 'waiting',
        createdAt: getNow(),
        isOwn: false,
        ...overrides,
      };
      state.foundRows.unshift({ownerId, isDeleted: false, item});
      return item;
    },
  };
}
