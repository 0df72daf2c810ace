import {STATUS_CODES} from 'node:http';
import {HTTP_STATUS_BY_ERROR_CODE} from '@gate-finder/common/api';
import type {ErrorRequestHandler} from 'express';
import {DatabaseError} from 'pg';
import type {Logger} from 'pino';
import {z} from 'zod';
import {ApiError} from './ApiError';

const FOREIGN_KEY_VIOLATION = '23503';
/** The foreign keys that point at the calling user. */
const CALLER_FOREIGN_KEY = /_(owner|user|reporter|blocker)_id_fkey$/;

/** What Express throws for a malformed URL or body. */
const expressErrorSchema = z.object({
  status: z.number().min(400).max(499),
  type: z.string().optional(),
});

function toApiError(error: unknown): ApiError {
  if (error instanceof ApiError) {
    return error;
  }
  // An account deletion committed while the request was running.
  if (error instanceof DatabaseError && error.code === FOREIGN_KEY_VIOLATION) {
    return CALLER_FOREIGN_KEY.test(error.constraint ?? '')
      ? new ApiError('unauthorized', "The caller's account was deleted")
      : new ApiError('notFound', "The poster's account was deleted");
  }
  const expressError = expressErrorSchema.safeParse(error).data;
  if (expressError) {
    const {status, type} = expressError;
    return new ApiError(
      status === 413 ? 'requestTooLarge' : 'invalidRequest',
      `Request rejected: ${type ?? STATUS_CODES[status]}`,
    );
  }
  return new ApiError('internalError', 'Internal server error');
}

export function rejectUnknownRoute(): never {
  throw new ApiError('notFound', 'No route matches the method and path');
}

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  return (error, request, response, _next) => {
    const {code, message, headers} = toApiError(error);
    if (code === 'internalError') {
      logger.error(
        {err: error, method: request.method, route: request.route?.path},
        'Request failed',
      );
    }
    response.locals.errorCode = code;
    response
      .status(HTTP_STATUS_BY_ERROR_CODE[code])
      .set(headers)
      .json({error: {code, message}});
  };
}
