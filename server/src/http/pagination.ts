import {idSchema, timestampSchema, type Page} from '@gate-finder/common/api';
import {z} from 'zod';
import {ApiError} from './ApiError';

/** The sort key of the last item of the previous page. */
const cursorSchema = z.object({
  createdAt: timestampSchema.transform(timestamp => new Date(timestamp)),
  id: idSchema,
  score: z.number().min(0).max(1).default(1),
});
export type Cursor = z.output<typeof cursorSchema>;
export type SortKey = z.input<typeof cursorSchema>;

export function decodeCursor(cursor: string): Cursor {
  try {
    return cursorSchema.parse(
      JSON.parse(Buffer.from(cursor, 'base64url').toString()),
    );
  } catch {
    throw new ApiError('invalidRequest', 'cursor: Not a nextCursor value');
  }
}

function encodeCursor({createdAt, id, score}: SortKey): string {
  return Buffer.from(JSON.stringify({createdAt, id, score})).toString(
    'base64url',
  );
}

/** `rows` has up to `limit + 1` items. The extra one shows that a page follows. */
export function createPage<Item>(
  rows: Item[],
  limit: number,
  getSortKey: (item: Item) => SortKey,
): Page<Item> {
  return {
    items: rows.slice(0, limit),
    nextCursor:
      rows.length > limit ? encodeCursor(getSortKey(rows[limit - 1])) : null,
  };
}
