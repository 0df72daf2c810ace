import {MAX_RETRY_DELAY_MS} from '../../src/services/postQueue/queueWorker';
import {
  countRequests,
  launchItemPhone,
  listServerItems,
} from '../support/itemPhone';

jest.useFakeTimers();

const OFFLINE = {type: 'dropRequest'};
const SLOW = {type: 'delay', delayMs: 1000};

let phone, server;

beforeEach(async () => {
  phone = await launchItemPhone();
  server = phone.server;
});

afterEach(() => {
  phone.stopWorker();
  jest.restoreAllMocks();
});

const runPendingSteps = () => jest.advanceTimersByTimeAsync(0);
const runRetries = () => jest.advanceTimersByTimeAsync(MAX_RETRY_DELAY_MS);

async function submitPost(fields = {}) {
  const id = await phone.enqueueFoundPost(fields);
  await runPendingSteps();
  return id;
}

async function editPost(id, changes, photoFileName = null) {
  await phone.postQueue.editPost(id, {kind: 'found', changes, photoFileName});
  await runPendingSteps();
}

describe('retries', () => {
  it.each([
    OFFLINE,
    {type: 'dropResponse'},
    {type: 'delay', delayMs: 60_000},
    {type: 'html'},
    {type: 'html', status: 408},
    {type: 'refuse', code: 'rateLimited'},
    {type: 'refuse', code: 'internalError'},
  ])('publishes once after %j', async fault => {
    server.addFault(fault, 'POST /found');

    await submitPost();
    await runRetries();

    expect(listServerItems(server)).toHaveLength(1);
    expect(phone.listPosts()).toMatchObject([{delivery: 'sent'}]);
  });

  it.each([
    [0, 4],
    [1, 5],
  ])(
    'backs off with jitter %d to %d attempts in 15 s',
    async (jitter, expectedCount) => {
      jest.spyOn(Math, 'random').mockReturnValue(jitter);
      server.setFault(OFFLINE);

      await submitPost();
      await jest.advanceTimersByTimeAsync(15_000);

      expect(server.getRequests()).toHaveLength(expectedCount);
    },
  );

  it('sends at once when the network returns', async () => {
    server.setFault(OFFLINE);
    await submitPost();
    await runRetries();

    server.setFault(null);
    phone.services.networkMonitor.setConnected(true);
    await runPendingSteps();

    expect(listServerItems(server)).toHaveLength(1);
  });

  it('sends other posts while one keeps failing', async () => {
    server.setFault({type: 'refuse', code: 'internalError'}, 'POST /photos');
    await submitPost();

    const id = await phone.enqueueLostPost();
    await runRetries();

    expect(listServerItems(server)).toMatchObject([{id}]);
  });
});

describe('changes', () => {
  it('applies an edit made while the post is in flight', async () => {
    server.addFault(SLOW, 'POST /found');
    const id = await submitPost();

    await editPost(id, {colour: 'red'});
    await runRetries();

    expect(listServerItems(server)).toMatchObject([{colour: 'red'}]);
  });

  it('applies an edit that reverts the edit in flight', async () => {
    const id = await submitPost({colour: 'blue'});
    server.addFault(SLOW, 'PATCH /found/:id');
    await editPost(id, {colour: 'red'});

    await editPost(id, {colour: 'blue'});
    await runRetries();

    expect(listServerItems(server)).toMatchObject([{colour: 'blue'}]);
  });

  it.each([SLOW, OFFLINE, {type: 'dropResponse'}])(
    'deletes a post whose POST met %j',
    async fault => {
      server.addFault(fault, 'POST /found');
      const id = await submitPost();

      await phone.postQueue.deletePost(id);
      await runRetries();

      expect(listServerItems(server)).toEqual([]);
      expect(phone.stores.postQueue.getValue()).toEqual([]);
    },
  );

  it('never publishes a post deleted during its upload', async () => {
    server.addFault(SLOW, 'POST /photos');
    const id = await submitPost();

    await phone.postQueue.deletePost(id);
    await runRetries();

    expect(server.getRequests()).toEqual(['POST /users', 'POST /photos']);
  });

  it('sends a status change made offline after a restart', async () => {
    const id = await submitPost();
    server.setFault(OFFLINE);
    await editPost(id, {status: 'returned'});
    phone.stopWorker();

    server.setFault(null);
    phone = await launchItemPhone(phone.services);
    await runPendingSteps();

    expect(listServerItems(server)).toMatchObject([{status: 'returned'}]);
  });
});

describe('refusals', () => {
  const REFUSAL = {type: 'refuse', code: 'textContainsLink'};

  it('sends the next post and does not repeat the refused one', async () => {
    server.addFault(REFUSAL, 'POST /found');
    await submitPost();

    const id = await submitPost();
    await runRetries();

    expect(listServerItems(server)).toMatchObject([{id}]);
  });

  it('restores the published version when a refused edit is discarded', async () => {
    const id = await submitPost({note: 'first'});
    server.addFault(REFUSAL, 'PATCH /found/:id');
    await editPost(id, {note: 'second'});

    await phone.postQueue.discardChanges(id);

    expect(phone.listPosts()).toMatchObject([
      {delivery: 'sent', item: {note: 'first'}},
    ]);
  });

  it('lists a post again when its deletion is refused', async () => {
    const id = await submitPost();
    server.addFault(
      {type: 'refuse', code: 'invalidRequest'},
      'DELETE /found/:id',
    );

    await phone.postQueue.deletePost(id);
    await runPendingSteps();

    expect(phone.listPosts()).toMatchObject([{delivery: 'refused'}]);
  });
});

describe('photos', () => {
  it('uploads the file that the face check read', async () => {
    await submitPost();

    const [{photoId}] = listServerItems(server);
    expect(phone.services.faceDetector.getCheckedUris()).toEqual([
      server.state.photosById.get(photoId).content,
    ]);
  });

  it('uploads again after photoNotFound', async () => {
    server.addFault(OFFLINE, 'POST /found');
    await submitPost();

    server.state.photosById.clear();
    await runRetries();

    expect(countRequests(server, 'POST /photos')).toBe(2);
    expect(listServerItems(server)).toHaveLength(1);
  });

  it('refuses a post whose file is missing', async () => {
    await submitPost({
      photo: {status: 'accepted', fileName: 'post-absent.jpg'},
    });

    expect(phone.listPosts()).toMatchObject([{refusalCode: 'photoMissing'}]);
  });

  it('leaves no file after the post is sent', async () => {
    await submitPost();

    expect(await phone.services.photoFiles.listPhotos()).toEqual([]);
    expect(phone.services.photoFiles.getTemporaryUris()).toEqual([]);
  });

  it('deletes only unqueued post photos at launch', async () => {
    const {photoFiles} = phone.services;
    server.setFault(OFFLINE);
    await submitPost();
    await photoFiles.persistPhoto('file:///gate.jpg', 'gate-1.jpg');
    const expectedFileNames = await photoFiles.listPhotos();
    await phone.preparePhoto();
    phone.stopWorker();

    phone = await launchItemPhone(phone.services);
    await runPendingSteps();

    expect(await photoFiles.listPhotos()).toEqual(expectedFileNames);
  });
});
