import {createClient, expectError} from './support/apiClient';
import {setUpTestServer} from './support/testServer';

const server = setUpTestServer();
const ANY_ID = '00000000-0000-4000-8000-000000000000';

describe.each([
  ['delete', '/users/me'],
  ['post', '/users/me/blocks'],
  ['post', '/photos'],
  ['get', '/found'],
  ['post', '/found'],
  ['get', `/found/${ANY_ID}`],
  ['patch', `/found/${ANY_ID}`],
  ['delete', `/found/${ANY_ID}`],
  ['post', `/found/${ANY_ID}/reports`],
  ['get', '/lost'],
  ['post', '/lost'],
  ['patch', `/lost/${ANY_ID}`],
  ['delete', `/lost/${ANY_ID}`],
  ['patch', `/lost/${ANY_ID}/alerts`],
  ['get', '/alerts'],
  ['patch', `/alerts/${ANY_ID}`],
  ['post', '/entitlements/verify'],
])('%s %s', (method, path) => {
  it.each([undefined, 'unknown'])('answers 401 for token=%s', async token => {
    expectError(
      await createClient(server.url, token).send(method, path),
      401,
      'unauthorized',
    );
  });
});

describe("another user's data", () => {
  let owner;
  let otherUser;
  let found;
  let lost;
  let alert;

  beforeEach(async () => {
    owner = await server.signInPro();
    otherUser = await server.signInPro();
    await otherUser.postFound();
    found = await owner.postFound();
    lost = await owner.postLost({description: 'Size 42'});
    [alert] = await owner.listAlerts();
  });

  async function expectOwnerDataUnchanged() {
    expect(await owner.listFound({owner: 'me'})).toEqual([found]);
    expect(await owner.listLost()).toEqual([lost]);
    expect(await owner.listAlerts()).toEqual([alert]);
  }

  it('is absent from GET /lost', async () => {
    expect(await otherUser.listLost()).toEqual([]);
  });

  it('is absent from GET /alerts', async () => {
    expect(await otherUser.listAlerts()).toEqual([]);
  });

  it('is absent from GET /alerts with their lostItemId', async () => {
    expect(await otherUser.listAlerts({lostItemId: lost.id})).toEqual([]);
  });

  it.each([
    ['patch', '/found/:found', {colour: 'red'}],
    ['delete', '/found/:found', undefined],
    ['patch', '/lost/:lost', {status: 'closed'}],
    ['delete', '/lost/:lost', undefined],
    ['patch', '/lost/:lost/alerts', {seen: true}],
    ['patch', '/alerts/:alert', {seen: true}],
  ])('is not changed by %s %s', async (method, route, body) => {
    const path = route
      .replace(':found', found.id)
      .replace(':lost', lost.id)
      .replace(':alert', alert.id);
    expectError(await otherUser.send(method, path, body), 404, 'notFound');
    await expectOwnerDataUnchanged();
  });

  it.each(['found', 'lost'])(
    'is neither returned nor changed by POST /%s with its id',
    async itemType => {
      const input = {...{found, lost}[itemType], colour: 'red'};
      expectError(
        await otherUser.post(`/${itemType}`, input),
        409,
        'idConflict',
      );
      await expectOwnerDataUnchanged();
    },
  );
});
