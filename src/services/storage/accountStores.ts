import {
  foundItemSchema,
  lostItemSchema,
  matchAlertSchema,
  mosqueIdSchema,
  type FoundItem,
  type LostItem,
} from '@gate-finder/common/api';
import type {MosqueId} from '@gate-finder/common/gates';
import {z} from 'zod';
import type {CachedFeed} from '../../model/items/feed';
import {queuedPostSchema, type QueuedPost} from '../../model/items/queuedPost';
import type {StoreDefinition} from './store';

const credentialsSchema = z.object({
  installSecret: z.string(),
  /** Ties the token in secure storage to this secret. */
  installId: z.string(),
});
export type Credentials = z.infer<typeof credentialsSchema>;

const hiddenItemsSchema = z.object({
  /** Found items that were reported or are known to be gone, newest first. */
  ids: z.array(z.string()),
  /** A list fetched at a lower count may hold a blocked poster's items. */
  blockCount: z.number(),
});

const alertPollSchema = z.object({
  /** The `since` of the next poll. */
  since: z.string().nullable(),
  /** Alerts already handled that the next poll will return again. */
  knownAlertIds: z.array(z.string()),
  unsentSeenAlerts: z.array(z.object({id: z.string(), lostItemId: z.string()})),
});

/** A lost item's first page of matches, and its counts at that time. */
const cachedMatchesSchema = z.object({
  lostItemId: z.string(),
  matchCount: z.number(),
  unseenMatchCount: z.number(),
  fetchedAt: z.string(),
  items: z.array(matchAlertSchema),
});
export type CachedMatches = z.infer<typeof cachedMatchesSchema>;

const credentials: StoreDefinition<Credentials | null> = {
  key: 'credentials',
  version: 1,
  schema: credentialsSchema.nullable(),
  defaultValue: null,
};

const termsAcceptedAt: StoreDefinition<string | null> = {
  key: 'termsAcceptedAt',
  version: 1,
  schema: z.string().nullable(),
  defaultValue: null,
};

/** Oldest first, with at most one entry per post. */
const postQueue: StoreDefinition<QueuedPost[]> = {
  key: 'postQueue',
  version: 1,
  schema: z.array(queuedPostSchema),
  defaultValue: [],
};

/** The user's items as the server last returned them, like `ownLostItems`. */
const ownFoundItems: StoreDefinition<FoundItem[]> = {
  key: 'ownFoundItems',
  version: 1,
  schema: z.array(foundItemSchema),
  defaultValue: [],
};

const ownLostItems: StoreDefinition<LostItem[]> = {
  key: 'ownLostItems',
  version: 1,
  schema: z.array(lostItemSchema),
  defaultValue: [],
};

const feedCache: StoreDefinition<Partial<Record<MosqueId, CachedFeed>>> = {
  key: 'feedCache',
  version: 1,
  schema: z.partialRecord(
    mosqueIdSchema,
    z.object({fetchedAt: z.string(), items: z.array(foundItemSchema)}),
  ),
  defaultValue: {},
};

const hiddenItems: StoreDefinition<z.infer<typeof hiddenItemsSchema>> = {
  key: 'hiddenItems',
  version: 1,
  schema: hiddenItemsSchema,
  defaultValue: {ids: [], blockCount: 0},
};

const alertPoll: StoreDefinition<z.infer<typeof alertPollSchema>> = {
  key: 'alertPoll',
  version: 1,
  schema: alertPollSchema,
  defaultValue: {since: null, knownAlertIds: [], unsentSeenAlerts: []},
};

const matchCache: StoreDefinition<CachedMatches[]> = {
  key: 'matchCache',
  version: 1,
  schema: z.array(cachedMatchesSchema),
  defaultValue: [],
};

export const accountStoreDefinitions = {
  credentials,
  termsAcceptedAt,
  postQueue,
  ownFoundItems,
  ownLostItems,
  feedCache,
  hiddenItems,
  alertPoll,
  matchCache,
};
