import {z} from 'zod';

/** A text field's schema reports one of these as its issue's `message`. */
export type TextErrorCode =
  | 'textTooLong'
  | 'textContainsLink'
  | 'textContainsPhoneNumber'
  | 'textContainsInvalidCharacter';

export const HTTP_STATUS_BY_ERROR_CODE = {
  invalidRequest: 400,
  textTooLong: 400,
  textContainsLink: 400,
  textContainsPhoneNumber: 400,
  textContainsInvalidCharacter: 400,
  doorwayNotInMosque: 400,
  lostAtInFuture: 400,
  photoInvalid: 400,
  /** The photo expired, is another user's, or belongs to another post. */
  photoNotFound: 400,
  unauthorized: 401,
  entitlementRequired: 403,
  accountBanned: 403,
  notFound: 404,
  /** Another user's post has this `id`. */
  idConflict: 409,
  /** The found item expired or an operator removed it. */
  itemRemoved: 409,
  tooManyLostItems: 409,
  /** The store has not collected the payment yet. */
  purchasePending: 409,
  requestTooLarge: 413,
  photoTooLarge: 413,
  /** The signature did not verify, which says nothing about the purchase. */
  receiptUnverifiable: 422,
  rateLimited: 429,
  internalError: 500,
  serviceUnavailable: 503,
  storeNotConfigured: 503,
} as const;
export type ErrorCode = keyof typeof HTTP_STATUS_BY_ERROR_CODE;

export function isErrorCode(value: unknown): value is ErrorCode {
  return Object.keys(HTTP_STATUS_BY_ERROR_CODE).some(code => code === value);
}

/** `code` is any string, since a newer server may add codes: see `isErrorCode`. */
export const errorResponseSchema = z.object({
  error: z.object({code: z.string(), message: z.string()}),
});
