import {randomUUID} from 'node:crypto';
import fc from 'fast-check';
import {expectError, ITEM_FIELDS, LOST_FIELDS} from './support/apiClient';
import {MINUTE_MS, setUpTestServer} from './support/testServer';

const server = setUpTestServer();
let user;

beforeEach(async () => {
  user = await server.signInPro();
});

it.each([
  ['a NUL character', {note: 'a\0b'}, 'textContainsInvalidCharacter'],
  ['141 emoji', {note: '👟'.repeat(141)}, 'textTooLong'],
  ['a link', {note: 'example.com'}, 'textContainsLink'],
  ['a phone number', {note: '٠٥٥ ١٢٣ ٤٥٦٧'}, 'textContainsPhoneNumber'],
  ['a doorway of the other mosque', {doorwayId: 'md-7'}, 'doorwayNotInMosque'],
  ['an unknown doorway', {doorwayId: 'mk-9999'}, 'doorwayNotInMosque'],
  ['an unknown category', {category: 'camel'}, 'invalidRequest'],
  ['no colour', {colour: undefined}, 'invalidRequest'],
  ['a malformed id', {id: '12'}, 'invalidRequest'],
  ['an unknown photoId', {photoId: randomUUID()}, 'photoNotFound'],
])('rejects a found item with %s', async (_name, fields, code) => {
  const input = {...ITEM_FIELDS, photoId: await user.uploadPhoto(), ...fields};
  expectError(await user.post('/found', input), 400, code);
  expect(await server.listRows('found_items')).toEqual([]);
});

it.each([
  ['a NUL character', {description: '\0'}, 'textContainsInvalidCharacter'],
  ['201 characters', {description: 'a'.repeat(201)}, 'textTooLong'],
  ['a doorway of the other mosque', {doorwayId: 'md-7'}, 'doorwayNotInMosque'],
  ['a nonexistent date', {lostAt: '2025-02-30T00:00:00Z'}, 'invalidRequest'],
  ['the year 0', {lostAt: '0000-01-01T00:00:00Z'}, 'invalidRequest'],
  ['the year 9999', {lostAt: '9999-12-31T23:59:59-12:00'}, 'lostAtInFuture'],
])('rejects a lost item with %s', async (_name, fields, code) => {
  expectError(await user.post('/lost', {...LOST_FIELDS, ...fields}), 400, code);
  expect(await server.listRows('lost_items')).toEqual([]);
});

it('rejects an edit that puts lostAt 11 minutes in the future', async () => {
  const item = await user.postLost();
  const lostAt = server.getTimestamp(11 * MINUTE_MS);
  expectError(
    await user.patch(`/lost/${item.id}`, {lostAt}),
    400,
    'lostAtInFuture',
  );
});

it('rejects an edit of mosqueId that keeps the old doorway', async () => {
  const item = await user.postFound();
  expectError(
    await user.patch(`/found/${item.id}`, {mosqueId: 'madinah'}),
    400,
    'doorwayNotInMosque',
  );
});

it.each(['{"mosqueId":', 'null', '[]', ''])(
  'rejects the JSON body %j',
  async text => {
    expectError(
      await user.post('/found').type('json').send(text),
      400,
      'invalidRequest',
    );
  },
);

it.each([
  {'Content-Type': 'text/plain'},
  {'Content-Type': 'application/json; charset=latin1'},
  {'Content-Encoding': 'gzip'},
])('rejects a JSON body sent with %j', async headers => {
  const response = await user
    .post('/lost')
    .type('json')
    .set(headers)
    .send(JSON.stringify(LOST_FIELDS));
  expectError(response, 400, 'invalidRequest');
});

it('rejects an oversized JSON body', async () => {
  expectError(
    await user.post('/found', {note: 'a'.repeat(40_000)}),
    413,
    'requestTooLarge',
  );
});

it.each([
  ['/users', {installSecret: 'short'}],
  ['/users', {installSecret: 'long-enough-secret\0'}],
  ['/users', {installSecret: 'long-enough-secret', language: 'fr'}],
  ['/users/me/blocks', {foundItemId: '\0'}],
  ['/entitlements/verify', {platform: 'web', receipt: 'dev-1'}],
  ['/entitlements/verify', {platform: 'ios', receipt: 'dev-\0'}],
])('rejects POST %s with %j', async (path, body) => {
  expectError(await user.post(path, body), 400, 'invalidRequest');
});

it.each([
  '/found/12',
  '/found/%00',
  '/found/%E0%A4%A',
  '/photos/..%2Fpackage.json',
  '/found?cursor=abc',
  '/found?cursor=e30',
  '/found?doorwayId=%00',
  '/found?limit=0',
  '/found?limit=101',
  '/found?owner=other',
  '/found?mosqueId=makkah&mosqueId=madinah',
  '/lost?cursor=abc',
  '/alerts?cursor=abc',
  '/alerts?since=yesterday',
  '/alerts?lostItemId=12',
])('rejects GET %s', async path => {
  expectError(await user.get(path), 400, 'invalidRequest');
});

it.each(['/found?mosqueId=&doorwayId=', '/alerts?since=', '/lost?limit='])(
  'treats an empty parameter as absent in GET %s',
  async path => {
    const finder = await server.signIn();
    await finder.postFound();
    await user.postLost();
    const {body} = await user.get(path).expect(200);
    expect(body.items).toHaveLength(1);
  },
);

it('names the cause when the + of a time offset is not URL-encoded', async () => {
  const {body} = await user.get('/alerts?since=2027-05-14T18:30:00+03:00');
  expect(body.error.message).toContain('%2B');
});

it('answers an unknown route with a JSON 404', async () => {
  expectError(await user.get('/unknown'), 404, 'notFound');
});

it.each(['/found', '/lost'])(
  'never answers 5xx for an arbitrary field value in POST %s',
  async path => {
    const validInput = {
      ...LOST_FIELDS,
      id: undefined,
      note: '',
      description: '',
      photoId: await user.uploadPhoto(),
    };
    await fc.assert(
      fc.asyncProperty(
        fc.constantFrom(...Object.keys(validInput)),
        fc.oneof(fc.jsonValue(), fc.string({unit: 'binary'}), fc.date()),
        async (field, value) => {
          const response = await user.post(path, {
            ...validInput,
            [field]: value,
          });
          expect(response.status).toBeLessThan(500);
        },
      ),
      {seed: 1},
    );
  },
);
