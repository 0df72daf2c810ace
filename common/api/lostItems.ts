import {z} from 'zod';
import {
  categorySchema,
  colourSchema,
  descriptionSchema,
  doorwayIdSchema,
  idSchema,
  mosqueIdSchema,
  timestampSchema,
} from './fields';
import {nextCursorSchema} from './pagination';

const lostItemStatusSchema = z.enum(['open', 'found', 'closed']);
export type LostItemStatus = z.infer<typeof lostItemStatusSchema>;

const lostItemFieldsSchema = z.object({
  mosqueId: mosqueIdSchema,
  doorwayId: doorwayIdSchema.nullable(),
  category: categorySchema,
  colour: colourSchema,
  description: descriptionSchema,
  lostAt: timestampSchema,
});

/** Body of `POST /lost`. A repeated `id` returns the stored item unchanged. */
export const createLostItemSchema = lostItemFieldsSchema.extend({
  id: idSchema.optional(),
  doorwayId: doorwayIdSchema.nullable().default(null),
  description: descriptionSchema.default(''),
});
export type CreateLostItemRequest = z.input<typeof createLostItemSchema>;

/** Body of `PATCH /lost/:id`. `status: 'open'` reopens an item for 30 days. */
export const updateLostItemSchema = lostItemFieldsSchema
  .extend({status: lostItemStatusSchema})
  .partial();
export type UpdateLostItemRequest = z.input<typeof updateLostItemSchema>;

/** Response of `POST /lost` and `PATCH /lost/:id`. */
export const lostItemSchema = lostItemFieldsSchema.extend({
  id: idSchema,
  description: z.string(),
  status: lostItemStatusSchema,
  createdAt: timestampSchema,
  /** The number of alerts that `GET /alerts?lostItemId=` lists. */
  matchCount: z.number().int(),
  unseenMatchCount: z.number().int(),
});
export type LostItem = z.infer<typeof lostItemSchema>;

/** Response of `GET /lost`: the caller's items in every status, newest first. */
export const lostItemPageSchema = z.object({
  items: z.array(lostItemSchema),
  nextCursor: nextCursorSchema,
});
export type LostItemPage = z.infer<typeof lostItemPageSchema>;
