import type {FoundItem, LostItem} from '@gate-finder/common/api';
import type {LocalFoundItem, QueuedPost} from './queuedPost';

interface DeliveryState {
  delivery: 'sent' | 'queued' | 'refused';
  refusalCode: string | null;
  /** True when the server has confirmed some version of the post. */
  isPublished: boolean;
}

/** A post as the user sees it, with its unsent edits applied. */
export interface FoundPost extends DeliveryState {
  kind: 'found';
  item: LocalFoundItem;
  /** The photo's file on this phone, until the post has been sent. */
  photoFileName: string | null;
}

export interface LostPost extends DeliveryState {
  kind: 'lost';
  item: LostItem;
}

export type Post = FoundPost | LostPost;

const SENT_STATE: DeliveryState = {
  delivery: 'sent',
  refusalCode: null,
  isPublished: true,
};

export function createFoundPost(item: LocalFoundItem): FoundPost {
  return {...SENT_STATE, kind: 'found', item, photoFileName: null};
}

export function createLostPost(item: LostItem): LostPost {
  return {...SENT_STATE, kind: 'lost', item};
}

function createUnsentPost(queued: QueuedPost): Post {
  const state: DeliveryState = {
    delivery: queued.refusalCode === null ? 'queued' : 'refused',
    refusalCode: queued.refusalCode,
    isPublished: queued.creation === 'confirmed',
  };
  return queued.kind === 'found'
    ? {
        ...state,
        kind: 'found',
        item: {...queued.item, ...queued.changes},
        photoFileName: queued.photoFileName,
      }
    : {...state, kind: 'lost', item: {...queued.item, ...queued.changes}};
}

export function compareNewestFirst(
  first: {createdAt: string},
  second: {createdAt: string},
): number {
  return Date.parse(second.createdAt) - Date.parse(first.createdAt);
}

/** The user's posts, newest first. A deleted post returns only if its deletion is refused. */
export function listOwnPosts(
  foundItems: FoundItem[],
  lostItems: LostItem[],
  queuedPosts: QueuedPost[],
): Post[] {
  const queuedIds = new Set(queuedPosts.map(({item}) => item.id));
  const sentPosts = [
    ...foundItems.map(createFoundPost),
    ...lostItems.map(createLostPost),
  ].filter(({item}) => !queuedIds.has(item.id));
  const unsentPosts = queuedPosts
    .filter(({isDeleted, refusalCode}) => !isDeleted || refusalCode !== null)
    .map(createUnsentPost);

  return [...unsentPosts, ...sentPosts].sort((first, second) =>
    compareNewestFirst(first.item, second.item),
  );
}
