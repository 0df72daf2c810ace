import {
  foundItemSchema,
  idSchema,
  lostItemSchema,
  type LostItem,
} from '@gate-finder/common/api';
import {z} from 'zod';
import {getChangedFields} from './changedFields';

/** `photoId` is null until the photo has been uploaded. */
const localFoundItemSchema = foundItemSchema.extend({
  photoId: idSchema.nullable(),
});
export type LocalFoundItem = z.infer<typeof localFoundItemSchema>;

const foundChangesSchema = localFoundItemSchema
  .extend({status: z.enum(['waiting', 'returned'])})
  .partial();

const queueStateSchema = z.object({
  /** `attempted`: a POST may have reached the server, with no response yet. */
  creation: z.enum(['unsent', 'attempted', 'confirmed']),
  isDeleted: z.boolean(),
  /** A refused post is not sent again until the user acts on it. */
  refusalCode: z.string().nullable(),
});

/**
 * Everything that is still to be sent for one post. `item` is the post as first
 * written or last confirmed, and `changes` holds the edits made since.
 */
export const queuedPostSchema = z.discriminatedUnion('kind', [
  queueStateSchema.extend({
    kind: z.literal('found'),
    item: localFoundItemSchema,
    changes: foundChangesSchema,
    photoFileName: z.string().nullable(),
  }),
  queueStateSchema.extend({
    kind: z.literal('lost'),
    item: lostItemSchema,
    changes: lostItemSchema.partial(),
  }),
]);
export type QueuedPost = z.infer<typeof queuedPostSchema>;
export type QueuedFoundPost = Extract<QueuedPost, {kind: 'found'}>;
export type QueuedLostPost = Extract<QueuedPost, {kind: 'lost'}>;

export type PostEdit =
  | {
      kind: 'found';
      changes: QueuedFoundPost['changes'];
      /** A new photo, which replaces the current one. */
      photoFileName?: string | null;
    }
  | {kind: 'lost'; changes: QueuedLostPost['changes']};

const SENDABLE_STATE = {isDeleted: false, refusalCode: null};

export function createQueuedFoundPost(
  item: LocalFoundItem,
  creation: QueuedPost['creation'],
  photoFileName: string | null = null,
): QueuedFoundPost {
  return {
    ...SENDABLE_STATE,
    kind: 'found',
    item,
    changes: {},
    creation,
    photoFileName,
  };
}

export function createQueuedLostPost(
  item: LostItem,
  creation: QueuedPost['creation'],
): QueuedLostPost {
  return {...SENDABLE_STATE, kind: 'lost', item, changes: {}, creation};
}

export function addChanges<Post extends QueuedPost>(
  post: Post,
  changes: Post['changes'],
): Post {
  return {...post, changes: {...post.changes, ...changes}};
}

/** An edit also makes a refused post sendable again. */
export function applyEdit(post: QueuedPost, edit: PostEdit): QueuedPost {
  if (post.kind === 'lost' && edit.kind === 'lost') {
    return addChanges({...post, ...SENDABLE_STATE}, edit.changes);
  }
  if (post.kind === 'found' && edit.kind === 'found') {
    const {changes, photoFileName} = edit;
    const editedPost = addChanges({...post, ...SENDABLE_STATE}, changes);
    return photoFileName
      ? addChanges({...editedPost, photoFileName}, {photoId: null})
      : editedPost;
  }
  throw new Error(`kind mismatch: post=${post.kind}, edit=${edit.kind}`);
}

/** Returns null for a post that the server cannot have received. */
export function markDeleted(post: QueuedPost): QueuedPost | null {
  return post.creation === 'unsent'
    ? null
    : {...post, isDeleted: true, refusalCode: null};
}

/**
 * Records that the server holds `item`, and keeps the changes that differ from
 * `appliedFields`. Returns null when nothing is left to send.
 */
export function confirmPost<Post extends QueuedPost>(
  post: Post,
  item: Post['item'],
  appliedFields: Partial<Post['item']>,
): Post | null {
  const changes = getChangedFields<object>(post.changes, appliedFields);
  return post.isDeleted || Object.keys(changes).length > 0
    ? {...post, item, changes, creation: 'confirmed'}
    : null;
}

/** Replaces the post with this id. A null result removes it. */
export function updateQueuedPost(
  posts: QueuedPost[],
  id: string,
  computePost: (post: QueuedPost) => QueuedPost | null,
): QueuedPost[] {
  return posts.flatMap(post =>
    post.item.id === id ? (computePost(post) ?? []) : post,
  );
}
