import type {ErrorCode} from '@gate-finder/common/api';

/** An error whose code and message are sent to the client. */
export class ApiError extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly headers: Record<string, string> = {},
  ) {
    super(message);
  }
}

/** Also the answer for another user's resource, which hides that it exists. */
export function createNotFoundError(
  resourceName: string,
  id: string,
): ApiError {
  return new ApiError('notFound', `${resourceName} not found: id=${id}`);
}
