import {z} from 'zod';
import {DEFAULT_PAGE_SIZE, MAX_PAGE_SIZE} from './constants';

export interface Page<Item> {
  items: Item[];
  /** The `cursor` of the next page, or null on the last page. */
  nextCursor: string | null;
}

export const pageQuerySchema = z.object({
  cursor: z.string().max(200).optional(),
  limit: z.coerce
    .number<number>()
    .int()
    .min(1)
    .max(MAX_PAGE_SIZE)
    .default(DEFAULT_PAGE_SIZE),
});
export type PageQuery = z.input<typeof pageQuerySchema>;

export const nextCursorSchema = z.string().nullable();
