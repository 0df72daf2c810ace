import {COLOURS} from '@gate-finder/common/api';
import {randomLcg} from 'd3-random';
import {createConnectedServices, listServerItems} from '../support/itemPhone';
import {launchKillablePhone} from '../support/launchKillablePhone';

jest.useFakeTimers();

const POST_COUNT = 200;
const KILL_PROBABILITY = 0.02;
const FAULT_PROBABILITY = 0.3;
const FAULTS = [
  {type: 'dropRequest'},
  {type: 'dropResponse'},
  {type: 'delay', delayMs: 100_000},
  {type: 'html'},
  {type: 'refuse', code: 'internalError'},
  {type: 'refuse', code: 'rateLimited'},
];

let random, services, server, phone, restartCount;

const pickRandom = options => options[Math.floor(random() * options.length)];
const getText = item => item.note ?? item.description;
const getLastPhoto = () => services.faceDetector.getCheckedUris().at(-1);

/** Each post's text starts with its label, which no edit changes. */
function findPost({label}) {
  return phone.listPosts().find(({item}) => getText(item).startsWith(label));
}

function sendThroughFaults(config) {
  if (random() < 0.02) {
    server.revokeTokens();
  }
  server.setFault(
    random() < FAULT_PROBABILITY
      ? pickRandom(FAULTS)
      : {type: 'delay', delayMs: Math.floor(random() * 1000)},
  );
  return server.adapter(config);
}

async function launchPhone() {
  phone = await launchKillablePhone(
    {...services, httpTransport: {...server, adapter: sendThroughFaults}},
    () => random() < KILL_PROBABILITY,
  );
}

async function restartIfKilled() {
  while (phone.isKilled()) {
    restartCount += 1;
    phone.stopWorker();
    await launchPhone();
  }
}

async function advanceTime(durationMs) {
  await jest.advanceTimersByTimeAsync(durationMs);
  await restartIfKilled();
}

/** As a user would, repeats an action that the app never confirmed. */
async function runUntilConfirmed(action) {
  while (
    !(await Promise.race([action().then(() => true), phone.killPromise]))
  ) {
    await restartIfKilled();
  }
}

async function createPost(index) {
  const label = `post ${index}:`;
  const kind = random() < 0.75 ? 'found' : 'lost';
  const fields = {[kind === 'found' ? 'note' : 'description']: label};
  const expected = {label, kind, fields};
  await runUntilConfirmed(async () => {
    if (!findPost(expected)) {
      await (kind === 'found'
        ? phone.enqueueFoundPost(fields)
        : phone.enqueueLostPost(fields));
    }
  });
  return {...expected, photo: kind === 'found' ? getLastPhoto() : undefined};
}

async function editPost(expected) {
  const {kind, label} = expected;
  const isFound = kind === 'found';
  const isPhotoReplaced = isFound && random() < 0.3;
  const changes = pickRandom([
    {colour: pickRandom(COLOURS.slice(0, 3))},
    {[isFound ? 'note' : 'description']: `${label} ${pickRandom(['a', 'b'])}`},
    {status: pickRandom(isFound ? ['waiting', 'returned'] : ['open', 'found'])},
  ]);
  await runUntilConfirmed(async () => {
    const photoFileName = isPhotoReplaced
      ? (await phone.preparePhoto()).fileName
      : null;
    await phone.postQueue.editPost(findPost(expected).item.id, {
      kind,
      changes,
      photoFileName,
    });
  });
  Object.assign(expected.fields, changes);
  expected.photo = isPhotoReplaced ? getLastPhoto() : expected.photo;
}

async function deletePost(expected) {
  await runUntilConfirmed(async () => {
    const post = findPost(expected);
    if (post) {
      await phone.postQueue.deletePost(post.item.id);
    }
  });
}

/** Returns the posts that were not deleted, each in its last edited form. */
async function runUserActions() {
  let expectedPosts = [];
  for (let index = 0; index < POST_COUNT; index++) {
    expectedPosts.push(await createPost(index));
    while (expectedPosts.length > 0 && random() < 0.7) {
      await advanceTime(Math.floor(random() * 3000));
      const expected = pickRandom(expectedPosts.slice(-3));
      if (random() < 0.1) {
        await deletePost(expected);
        expectedPosts = expectedPosts.filter(post => post !== expected);
      } else {
        await editPost(expected);
      }
    }
    await advanceTime(Math.floor(random() * 60_000));
  }
  return expectedPosts;
}

afterEach(() => {
  phone.stopWorker();
  jest.restoreAllMocks();
});

it.each([1, 2, 3])(
  'delivers 200 posts exactly once, as last edited, through faults and restarts: seed %d',
  async seed => {
    random = randomLcg(seed);
    jest.spyOn(Math, 'random').mockImplementation(randomLcg(seed));
    services = createConnectedServices();
    server = services.httpTransport;
    restartCount = 0;
    await launchPhone();

    const expectedPosts = await runUserActions();
    while (phone.stores.postQueue.getValue().some(post => !post.refusalCode)) {
      await advanceTime(60_000);
    }

    const serverItems = listServerItems(server);
    const actualItemsByPost = expectedPosts.map(({label}) =>
      serverItems
        .filter(item => getText(item).startsWith(label))
        .map(item => ({
          ...item,
          photo: server.state.photosById.get(item.photoId)?.content,
        })),
    );
    expect(actualItemsByPost).toMatchObject(
      expectedPosts.map(({fields, photo}) => [{...fields, photo}]),
    );
    expect(serverItems).toHaveLength(expectedPosts.length);
    expect(restartCount).toBeGreaterThan(100);
  },
);
