import type {ErrorCode} from '@gate-finder/common/api';

/**
 * - `unreachable`: no network, a timeout, or a response that is not the API's,
 *   such as a Wi-Fi login page. The server may have handled the request.
 * - `unavailable`: 401, 408, 429 or 5xx. The same request may succeed later.
 * - `refused`: any other 4xx. Repeating the request will not help.
 */
export type ApiErrorKind = 'unreachable' | 'unavailable' | 'refused';

export class ApiError extends Error {
  readonly kind: ApiErrorKind;
  /** The response's error code. A newer server may send one outside `ErrorCode`. */
  readonly code: string | null;

  constructor(kind: ApiErrorKind, code: string | null, message: string) {
    super(message);
    this.name = 'ApiError';
    this.kind = kind;
    this.code = code;
  }
}

export function hasErrorCode(error: unknown, code: ErrorCode): boolean {
  return error instanceof ApiError && error.code === code;
}

/** A rejection handler that turns the API's 404 into null. */
export function ignoreNotFound(error: unknown): null {
  if (hasErrorCode(error, 'notFound')) {
    return null;
  }
  throw error;
}
