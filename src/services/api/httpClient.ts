import {errorResponseSchema} from '@gate-finder/common/api';
import axios, {type AxiosRequestConfig, type AxiosResponse} from 'axios';
import type {z} from 'zod';
import type {HttpTransport} from '../../types/network';
import {ApiError} from './ApiError';

export const REQUEST_TIMEOUT_MS = 15_000;

const RETRYABLE_CLIENT_STATUSES = [401, 408, 429];

export interface ApiRequest<Result> extends AxiosRequestConfig {
  method: 'GET' | 'POST' | 'PATCH' | 'DELETE';
  url: string;
  /** Without a schema, only a 204 response is a success. */
  responseSchema?: z.ZodType<Result>;
}

/** Rejects with an `ApiError`. */
export type SendRequest = <Result = void>(
  request: ApiRequest<Result>,
) => Promise<Result>;

function createResponseError(
  {status, data}: AxiosResponse<unknown>,
  route: string,
): ApiError {
  const code = errorResponseSchema.safeParse(data).data?.error.code ?? null;
  const message = `${route} failed: status=${status}, code=${code}`;

  if (status >= 500 || RETRYABLE_CLIENT_STATUSES.includes(status)) {
    return new ApiError('unavailable', code, message);
  }
  // A reverse proxy sends its own 413, without the API's error body.
  if (status === 413) {
    return new ApiError('refused', code ?? 'requestTooLarge', message);
  }
  return status >= 400 && code !== null
    ? new ApiError('refused', code, message)
    : new ApiError('unreachable', null, message);
}

export function createHttpClient({
  baseUrl,
  adapter,
}: HttpTransport): SendRequest {
  const instance = axios.create({
    baseURL: baseUrl,
    adapter,
    timeout: REQUEST_TIMEOUT_MS,
    validateStatus: () => true,
  });

  return async <Result>({responseSchema, ...config}: ApiRequest<Result>) => {
    const route = `${config.method} ${config.url}`;
    const response = await instance.request<unknown>(config).catch(error => {
      throw new ApiError('unreachable', null, `${route} failed: ${error}`);
    });

    if (!responseSchema && response.status === 204) {
      return undefined as Result;
    }
    const body = responseSchema?.safeParse(response.data);
    if (body?.success && response.status < 300) {
      return body.data;
    }
    throw createResponseError(response, route);
  };
}
