import {toWesternDigits} from '@gate-finder/common/text';
import {z} from 'zod';
import {createLineSchema} from './lineSchema';

export const MAX_LOST_CARD_FIELD_LENGTH = 100;

/** The card names no gate of its own: it always shows the active saved gate. */
export const lostCardSchema = z.object({
  leaderContact: z.string(),
  hotel: z.string(),
});
export type LostCard = z.infer<typeof lostCardSchema>;

const fieldSchema = createLineSchema(MAX_LOST_CARD_FIELD_LENGTH).overwrite(
  toWesternDigits,
);

export const lostCardFormSchema = z.object({
  leaderContact: fieldSchema,
  hotel: fieldSchema,
});
