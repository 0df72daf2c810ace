import {z} from 'zod';
import {REPORT_REASONS} from './constants';
import {
  categorySchema,
  colourSchema,
  doorwayIdSchema,
  idSchema,
  mosqueIdSchema,
  noteSchema,
  timestampSchema,
} from './fields';
import {nextCursorSchema, pageQuerySchema} from './pagination';

/** Response of `POST /photos`, whose multipart field is `photo`. */
export const uploadPhotoResponseSchema = z.object({photoId: idSchema});
export type UploadPhotoResponse = z.infer<typeof uploadPhotoResponseSchema>;

const foundItemFieldsSchema = z.object({
  mosqueId: mosqueIdSchema,
  doorwayId: doorwayIdSchema,
  category: categorySchema,
  colour: colourSchema,
  note: noteSchema,
  photoId: idSchema,
});

/** Body of `POST /found`. A repeated `id` returns the stored item unchanged. */
export const createFoundItemSchema = foundItemFieldsSchema.extend({
  id: idSchema.optional(),
  note: noteSchema.default(''),
});
export type CreateFoundItemRequest = z.input<typeof createFoundItemSchema>;

/** Body of `PATCH /found/:id`. */
export const updateFoundItemSchema = foundItemFieldsSchema
  .extend({status: z.enum(['waiting', 'returned'])})
  .partial();
export type UpdateFoundItemRequest = z.input<typeof updateFoundItemSchema>;

/**
 * Query of `GET /found`: waiting items, newest first. `owner=me` lists the
 * caller's items in every status.
 */
export const foundItemsQuerySchema = pageQuerySchema.extend({
  mosqueId: mosqueIdSchema.optional(),
  doorwayId: doorwayIdSchema.optional(),
  category: categorySchema.optional(),
  owner: z.literal('me').optional(),
});
export type FoundItemsQuery = z.input<typeof foundItemsQuerySchema>;

/** Response of `POST /found`, and of `GET` and `PATCH /found/:id`. */
export const foundItemSchema = foundItemFieldsSchema.extend({
  id: idSchema,
  note: z.string(),
  status: z.enum(['waiting', 'returned', 'removed']),
  createdAt: timestampSchema,
  isOwn: z.boolean(),
});
export type FoundItem = z.infer<typeof foundItemSchema>;
export type FoundItemStatus = FoundItem['status'];

export const foundItemPageSchema = z.object({
  items: z.array(foundItemSchema),
  nextCursor: nextCursorSchema,
});
export type FoundItemPage = z.infer<typeof foundItemPageSchema>;

/** Body of `POST /found/:id/reports`, which answers 204. */
export const createReportSchema = z.object({
  reason: z.enum(REPORT_REASONS).default('other'),
});

/** Body of `POST /users/me/blocks`, which answers 204. */
export const createBlockSchema = z.object({foundItemId: idSchema});
