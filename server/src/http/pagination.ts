import {idSchema, timestampSchema, type Page} from '@gate-finder/common/api';
import type {Response} from 'express';
import {z} from 'zod';
import {ApiError} from './ApiError';

/** The sort key of the last item of the previous page. */
const cursorSchema = z.object({
  createdAt: timestampSchema.transform(timestamp => new Date(timestamp)),
  id: idSchema,
  score: z.number().min(0).max(1).default(1),
});
type Cursor = z.output<typeof cursorSchema>;
type SortKey = z.input<typeof cursorSchema>;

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

/** A page whose items are already JSON text. */
export type JsonPage = Page<string>;

/** `jsonRows` has up to `limit + 1` items. The extra one shows that a page follows. */
export function createPage<Item extends SortKey>(
  jsonRows: string[],
  limit: number,
  getSortKey: (item: Item) => SortKey = item => item,
): JsonPage {
  if (jsonRows.length <= limit) {
    return {items: jsonRows, nextCursor: null};
  }
  const lastItem: Item = JSON.parse(jsonRows[limit - 1]);
  return {
    items: jsonRows.slice(0, limit),
    nextCursor: encodeCursor(getSortKey(lastItem)),
  };
}

/** Sends the items' JSON as it is, which saves parsing and serializing it. */
export function sendPage(
  response: Response,
  {items, ...otherFields}: JsonPage & {nextSince?: string},
): void {
  const otherMembers = JSON.stringify(otherFields).slice(1, -1);
  response.setHeader('Content-Type', 'application/json; charset=utf-8');
  response.end(Buffer.from(`{"items":[${items.join()}],${otherMembers}}`));
}
