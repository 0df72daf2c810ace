import {createFakeServer} from '../../dev/fakeServer/createFakeServer';
import {
  listFeedPosts,
  MAX_CACHED_FEED_ITEMS,
  updateCachedFeed,
} from '../../src/model/items/feed';
import {createFoundPost} from '../../src/model/items/posts';

const MAKKAH = {mosqueId: 'makkah'};
const EARLIER = '2027-01-15T08:00:00.000Z';
const NOW = '2027-01-15T09:00:00.000Z';

const createItem = createFakeServer().addFoundItem;

describe('updateCachedFeed', () => {
  const bag = createItem({category: 'bag'});
  const cached = {fetchedAt: EARLIER, items: [createItem(), bag]};

  it('caps the number of items', () => {
    const items = Array.from({length: 150}, () => createItem());

    expect(
      updateCachedFeed(cached, MAKKAH, {fetchedAt: NOW, items}).items,
    ).toHaveLength(MAX_CACHED_FEED_ITEMS);
  });

  it('drops only the items that a narrower fetch no longer lists', () => {
    const filter = {...MAKKAH, category: 'shoes'};

    expect(
      updateCachedFeed(cached, filter, {fetchedAt: NOW, items: []}),
    ).toEqual({fetchedAt: EARLIER, items: [bag]});
  });
});

describe('listFeedPosts', () => {
  function listItems(input) {
    return listFeedPosts({
      hasNextPage: false,
      ownPosts: [],
      hiddenItemIds: [],
      filter: MAKKAH,
      nowMs: Date.parse(NOW),
      ...input,
    }).map(post => post.item);
  }

  it('omits an own item that only a stale page holds', () => {
    expect(listItems({items: [createItem({isOwn: true})]})).toEqual([]);
  });

  it('omits an own post that belongs on a later page', () => {
    const items = [createItem()];
    const ownPosts = [createFoundPost(createItem({createdAt: EARLIER}))];

    expect(listItems({items, ownPosts, hasNextPage: true})).toEqual(items);
  });

  it('lists an unpublished post first, whatever its age', () => {
    const ownItem = createItem({createdAt: '2026-12-01T00:00:00.000Z'});
    const ownPosts = [{...createFoundPost(ownItem), isPublished: false}];

    expect(listItems({items: [createItem()], ownPosts})[0]).toBe(ownItem);
  });
});
