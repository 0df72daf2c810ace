import {randomUUID} from 'node:crypto';
import {
  alertPageSchema,
  foundItemPageSchema,
  foundItemSchema,
  lostItemPageSchema,
  lostItemSchema,
  signInResponseSchema,
} from '@gate-finder/common/api';
import supertest from 'supertest';
import {createImage} from './images';

/** The defaults of found and lost items, which match each other with score 1. */
export const ITEM_FIELDS = {
  mosqueId: 'makkah',
  doorwayId: 'mk-79',
  category: 'shoes',
  colour: 'black',
};
export const LOST_FIELDS = {...ITEM_FIELDS, lostAt: '2025-01-01T00:00:00.000Z'};

export function getIds(items) {
  return items.map(item => item.id);
}

export function expectError(response, status, code) {
  expect({status: response.status, body: response.body}).toEqual({
    status,
    body: {error: {code, message: expect.any(String)}},
  });
}

/** Helpers that return data check the status and parse with the app's schemas. */
export function createClient(url, token?) {
  function send(method, path, body?) {
    return supertest(url)
      [method](path)
      .set(token ? {Authorization: `Bearer ${token}`} : {})
      .send(body);
  }

  async function listAllPages(path, pageSchema, query) {
    const items = [];
    let cursor;
    do {
      const {body} = await send('get', path)
        .query({...query, cursor})
        .expect(200);
      items.push(...pageSchema.parse(body).items);
      cursor = body.nextCursor;
    } while (cursor);
    return items;
  }

  function sendPhoto(content) {
    return send('post', '/photos').attach('photo', content, 'photo.jpg');
  }

  async function uploadPhoto(image = createImage().jpeg()) {
    const {body} = await sendPhoto(await image.toBuffer()).expect(201);
    return body.photoId;
  }

  return {
    send,
    get: path => send('get', path),
    post: (path, body?) => send('post', path, body),
    patch: (path, body) => send('patch', path, body),
    delete: path => send('delete', path),
    sendPhoto,
    uploadPhoto,
    verifyReceipt: (platform, receipt) =>
      send('post', '/entitlements/verify', {platform, receipt}),
    async postFound(overrides = {}) {
      const input = {
        ...ITEM_FIELDS,
        photoId: await uploadPhoto(),
        ...overrides,
      };
      const {body} = await send('post', '/found', input).expect(201);
      return foundItemSchema.parse(body);
    },
    async postLost(overrides = {}) {
      const input = {...LOST_FIELDS, ...overrides};
      const {body} = await send('post', '/lost', input).expect(201);
      return lostItemSchema.parse(body);
    },
    listFound: (query?) => listAllPages('/found', foundItemPageSchema, query),
    listLost: (query?) => listAllPages('/lost', lostItemPageSchema, query),
    listAlerts: (query?) => listAllPages('/alerts', alertPageSchema, query),
  };
}

export async function signIn(url, installSecret = randomUUID()) {
  const {body} = await createClient(url)
    .post('/users', {installSecret, language: 'en'})
    .expect(200);
  const {id, token} = signInResponseSchema.parse(body);
  return {id, token, installSecret, ...createClient(url, token)};
}
