import {createFakeServer} from '../../dev/fakeServer/createFakeServer';
import {createFakeClock} from '../../dev/fakes/createFakeClock';
import {createFakeServices} from '../../dev/fakes/createFakeServices';
import {listOwnPosts} from '../../src/model/items/posts';
import {createApiClient} from '../../src/services/api/apiClient';
import {preparePostPhoto} from '../../src/services/postQueue/postPhotos';
import {createPostQueue} from '../../src/services/postQueue/postQueue';
import {loadStores} from '../../src/services/storage/loadStores';

export const PRO_ENTITLEMENT = {
  isPro: true,
  isVerified: true,
  purchase: {
    platform: 'android',
    receipt: 'dev-receipt',
    transactionId: 'transaction',
    purchasedAtMs: 0,
  },
};

export const FOUND_FIELDS = {
  doorwayId: 'mk-79',
  category: 'bag',
  colour: 'blue',
  note: '',
};

/** Matches the fake server's default found item. */
export const LOST_FIELDS = {
  mosqueId: 'makkah',
  doorwayId: 'mk-79',
  category: 'shoes',
  colour: 'black',
  description: '',
  lostAt: '2027-01-15T06:00:00.000Z',
};

export function createConnectedServices() {
  const clock = createFakeClock();
  return createFakeServices({clock, httpTransport: createFakeServer(clock)});
}

/** One launch of the services behind the Found tab, with no screens. */
export async function launchItemPhone(services = createConnectedServices()) {
  const stores = await loadStores(services);
  const apiClient = createApiClient(services, stores);
  const postQueue = createPostQueue({apiClient, services, stores});

  function listPosts() {
    return listOwnPosts(
      stores.ownFoundItems.getValue(),
      stores.ownLostItems.getValue(),
      stores.postQueue.getValue(),
    );
  }

  function preparePhoto() {
    return preparePostPhoto(
      services,
      services.photoFiles.createTemporaryFile('picked'),
    );
  }

  return {
    apiClient,
    services,
    stores,
    postQueue,
    server: services.httpTransport,
    stopWorker: postQueue.startWorker(),
    listPosts,
    preparePhoto,
    /** Resolves to the post's id, like `enqueueLostPost`. */
    async enqueueFoundPost(fields = {}) {
      await postQueue.enqueueFoundPost({
        ...FOUND_FIELDS,
        photo: await preparePhoto(),
        ...fields,
      });
      return stores.postQueue.getValue().at(-1).item.id;
    },
    async enqueueLostPost(fields = {}) {
      await stores.entitlement.updateValue(() => PRO_ENTITLEMENT);
      await postQueue.enqueueLostPost({...LOST_FIELDS, ...fields});
      return stores.postQueue.getValue().at(-1).item.id;
    },
  };
}

/** The server's found and lost items that are not deleted. */
export function listServerItems({state}) {
  return [...state.foundRows, ...state.lostRows]
    .filter(row => !row.isDeleted)
    .map(row => row.item);
}

export function countRequests(server, route) {
  return server.getRequests().filter(request => request === route).length;
}
