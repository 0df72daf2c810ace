import {z} from 'zod';
import {idSchema, timestampSchema} from './fields';
import {foundItemSchema} from './foundItems';
import {nextCursorSchema, pageQuerySchema} from './pagination';

/**
 * Query of `GET /alerts`: the caller's alerts created at or after `since`,
 * newest first. With `lostItemId`: that item's matches, best score first and
 * then newest found item first.
 */
export const alertsQuerySchema = pageQuerySchema.extend({
  since: timestampSchema.optional(),
  lostItemId: idSchema.optional(),
});
export type AlertsQuery = z.input<typeof alertsQuerySchema>;

/** Response of `PATCH /alerts/:id`. */
export const matchAlertSchema = z.object({
  id: idSchema,
  lostItemId: idSchema,
  foundItemId: idSchema,
  score: z.number(),
  seen: z.boolean(),
  createdAt: timestampSchema,
  foundItem: foundItemSchema,
});
export type MatchAlert = z.infer<typeof matchAlertSchema>;

export const alertPageSchema = z.object({
  items: z.array(matchAlertSchema),
  nextCursor: nextCursorSchema,
  /**
   * The server's time minus one minute. After reading every page, a client
   * passes the first page's value as the next poll's `since`, and deduplicates
   * by id. The overlap covers alerts whose transaction had not yet committed.
   */
  nextSince: timestampSchema,
});
export type AlertPage = z.infer<typeof alertPageSchema>;

/**
 * Body of `PATCH /alerts/:id`, and of `PATCH /lost/:id/alerts`, which updates
 * every alert of that lost item and answers 204.
 */
export const updateAlertSchema = z.object({seen: z.boolean()});
