import {
  HTTP_STATUS_BY_ERROR_CODE,
  type ErrorCode,
} from '@gate-finder/common/api';
import type {InternalAxiosRequestConfig} from 'axios';
import {ZodError} from 'zod';
import {accountRoutes} from './accountRoutes';
import {expireFoundItems, foundRoutes} from './foundRoutes';
import {lostRoutes} from './lostRoutes';
import {syncAlerts} from './matching';
import {RouteError, type ServerState} from './serverState';

const ROUTE_HANDLERS = {...accountRoutes, ...foundRoutes, ...lostRoutes};
const ID_PATTERN = /[0-9a-f-]{36}/;

export interface FakeResponse {
  status: number;
  /** The body's text. */
  data: string;
}

/** Returns the method and the path pattern, such as `PATCH /found/:id`. */
export function getRoute({
  method = '',
  url = '',
}: InternalAxiosRequestConfig): string {
  return `${method.toUpperCase()} ${url.replace(ID_PATTERN, ':id')}`;
}

export function createErrorResponse(code: ErrorCode): FakeResponse {
  return {
    status: HTTP_STATUS_BY_ERROR_CODE[code],
    data: JSON.stringify({error: {code, message: `code=${code}`}}),
  };
}

export async function handleRequest(
  state: ServerState,
  config: InternalAxiosRequestConfig,
  now: string,
): Promise<FakeResponse> {
  const route = getRoute(config);
  const token = String(config.headers.Authorization).replace('Bearer ', '');
  const userId = state.userIdByToken.get(token) ?? '';
  if (!userId && route !== 'POST /users') {
    return createErrorResponse('unauthorized');
  }

  try {
    expireFoundItems(state, now);
    syncAlerts(state, now);
    const body = await ROUTE_HANDLERS[route]({
      state,
      userId,
      id: config.url?.match(ID_PATTERN)?.[0] ?? '',
      query: config.params ?? {},
      body:
        typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
      now,
    });
    return body === undefined
      ? {status: 204, data: ''}
      : {status: 200, data: JSON.stringify(body)};
  } catch (error) {
    if (error instanceof RouteError) {
      return createErrorResponse(error.code);
    }
    if (error instanceof ZodError) {
      return createErrorResponse('invalidRequest');
    }
    throw error;
  }
}
