import {runExpiryJob} from '../src/expiry/expiryJob';
import {expectError, ITEM_FIELDS} from './support/apiClient';
import {DAY_MS, setUpTestServer} from './support/testServer';

const server = setUpTestServer();
let owner;
let finder;

beforeEach(async () => {
  owner = await server.signInPro();
  finder = await server.signIn();
});

describe.each([false, true])(
  'a found item after 14 days (hasJobRun=%s)',
  hasJobRun => {
    let item;

    beforeEach(async () => {
      await owner.postLost();
      item = await finder.postFound();
      server.advanceClock(14 * DAY_MS);
      if (hasJobRun) {
        await runExpiryJob(server.context);
      }
    });

    it('is absent from the feed', async () => {
      expect(await owner.listFound()).toEqual([]);
    });

    it('is not found by id', async () => {
      expectError(await owner.get(`/found/${item.id}`), 404, 'notFound');
    });

    it('has no photo', async () => {
      expectError(await owner.get(`/photos/${item.photoId}`), 404, 'notFound');
    });

    it('has no alert', async () => {
      expect(await owner.listAlerts()).toEqual([]);
    });

    it('is not counted as a match', async () => {
      expect(await owner.listLost()).toMatchObject([{matchCount: 0}]);
    });

    it('is listed as removed for its finder', async () => {
      expect(await finder.listFound({owner: 'me'})).toEqual([
        {...item, status: 'removed'},
      ]);
    });

    it('cannot be edited', async () => {
      expectError(
        await finder.patch(`/found/${item.id}`, {status: 'waiting'}),
        409,
        'itemRemoved',
      );
    });
  },
);

describe.each([false, true])(
  'a lost item after 30 days (hasJobRun=%s)',
  hasJobRun => {
    let item;

    beforeEach(async () => {
      item = await owner.postLost();
      server.advanceClock(29 * DAY_MS);
      await finder.postFound();
      server.advanceClock(DAY_MS);
      if (hasJobRun) {
        await runExpiryJob(server.context);
      }
    });

    it('is closed', async () => {
      expect(await owner.listLost()).toEqual([{...item, status: 'closed'}]);
    });

    it('has no alerts', async () => {
      expect(await owner.listAlerts()).toEqual([]);
    });

    it('matches again once reopened', async () => {
      const {body} = await owner.patch(`/lost/${item.id}`, {status: 'open'});
      expect(body).toMatchObject({status: 'open', matchCount: 1});
    });
  },
);

it('rejects a photo that was unattached for 24 hours', async () => {
  const photoId = await finder.uploadPhoto();
  server.advanceClock(DAY_MS);
  expectError(
    await finder.post('/found', {...ITEM_FIELDS, photoId}),
    400,
    'photoNotFound',
  );
});

describe('runExpiryJob', () => {
  it('keeps an item and its photo until the last millisecond', async () => {
    const item = await finder.postFound();
    server.advanceClock(14 * DAY_MS - 1);
    await runExpiryJob(server.context);
    expect(await finder.listFound()).toEqual([item]);
    await finder.get(`/photos/${item.photoId}`).expect(200);
  });

  it('deletes the files of a photo that was never attached', async () => {
    await finder.uploadPhoto();
    server.advanceClock(DAY_MS);
    await runExpiryJob(server.context);
    expect(await server.listPhotoFiles()).toEqual([]);
  });

  it.each([1, 2])(
    'deletes the photos and alerts of 25 expired items in %i concurrent runs',
    async runCount => {
      await owner.postLost();
      await Promise.all(Array.from({length: 25}, () => finder.postFound()));
      server.advanceClock(14 * DAY_MS);
      await Promise.all(
        Array.from({length: runCount}, () => runExpiryJob(server.context)),
      );
      expect(await server.listPhotoFiles()).toEqual([]);
      expect(await server.listRows('alerts')).toEqual([]);
    },
  );
});
