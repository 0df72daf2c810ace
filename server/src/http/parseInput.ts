import {idSchema, isErrorCode} from '@gate-finder/common/api';
import type {Request} from 'express';
import {z} from 'zod';
import {ApiError} from './ApiError';

const idParametersSchema = z.object({id: idSchema});

/** Parses a body or query, or throws an ApiError for its first invalid field. */
export function parseInput<Output>(
  schema: z.ZodType<Output>,
  input: unknown,
): Output {
  const result = schema.safeParse(input);
  if (result.success) {
    return result.data;
  }
  const {path, message} = result.error.issues[0];
  throw new ApiError(
    isErrorCode(message) ? message : 'invalidRequest',
    `${path.join('.') || 'body'}: ${message}`,
  );
}

/** An empty parameter, as in `?mosqueId=&doorwayId=`, counts as absent. */
export function parseQuery<Output>(
  schema: z.ZodType<Output>,
  request: Request,
): Output {
  const parameters = Object.entries(request.query).filter(
    ([, value]) => value !== '',
  );
  return parseInput(schema, Object.fromEntries(parameters));
}

export function parseIdParameter(request: Request): string {
  return parseInput(idParametersSchema, request.params).id;
}
