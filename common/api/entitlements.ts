import {z} from 'zod';
import {STORE_PLATFORMS} from './constants';

/** Body of `POST /entitlements/verify`. */
export const verifyReceiptRequestSchema = z.object({
  platform: z.enum(STORE_PLATFORMS),
  /** iOS: the signed transaction (JWS). Android: JSON of `playReceiptSchema`. */
  receipt: z
    .string()
    .min(1)
    .max(20_000)
    .refine(text => !text.includes('\0'), 'Must not contain NUL'),
});

export const playReceiptSchema = z.object({
  /** Play's original JSON, byte for byte. */
  purchaseData: z.string(),
  /** Base64. */
  signature: z.string(),
});

/**
 * `isPro` is false only when the store's own signature shows that the receipt
 * grants nothing and the account has no other purchase. Every uncertain
 * outcome is an error response.
 */
export const verifyReceiptResponseSchema = z.object({isPro: z.boolean()});
