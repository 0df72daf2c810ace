import type {RequestHandler} from 'express';
import pino, {type Logger} from 'pino';

/** Omits an error's other properties: pg puts row values and its client there. */
function serializeError(error: NodeJS.ErrnoException): object {
  return {message: error.message, code: error.code, stack: error.stack};
}

export function createLogger(level: string): Logger {
  return pino({level, serializers: {err: serializeError}});
}

/**
 * Logs one line per request. It has the route pattern and not the URL, because
 * a photo's id grants access to it, and no header, body or client address.
 */
export function createRequestLogger(logger: Logger): RequestHandler {
  return (request, response, next) => {
    const startMs = performance.now();
    response.on('close', () => {
      const isAnswered = response.writableEnded;
      logger.info(
        {
          method: request.method,
          route: request.route?.path,
          status: isAnswered ? response.statusCode : undefined,
          errorCode: response.locals.errorCode,
          durationMs: Math.round(performance.now() - startMs),
        },
        isAnswered ? 'Request completed' : 'Request aborted',
      );
    });
    next();
  };
}
