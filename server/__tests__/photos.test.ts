import {randomBytes} from 'node:crypto';
import {MAX_PHOTO_BYTES} from '@gate-finder/common/api';
import sharp from 'sharp';
import {expectError, ITEM_FIELDS} from './support/apiClient';
import {createImage} from './support/images';
import {setUpTestServer} from './support/testServer';

const server = setUpTestServer();
let user;

beforeEach(async () => {
  user = await server.signIn();
});

function createNoiseImage(sidePx) {
  return sharp(randomBytes(sidePx * sidePx * 3), {
    raw: {width: sidePx, height: sidePx, channels: 3},
  });
}

async function uploadAndReadMetadata(image, size = 'full') {
  const photoId = await user.uploadPhoto(image);
  const {body} = await server.anonymous
    .get(`/photos/${photoId}?size=${size}`)
    .expect('Content-Type', 'image/jpeg');
  return sharp(body).metadata();
}

describe('an uploaded photo', () => {
  it.each(['jpeg', 'png', 'webp'])(
    'is re-encoded from %s to JPEG',
    async format => {
      const metadata = await uploadAndReadMetadata(
        createImage().toFormat(format),
      );
      expect(metadata.format).toBe('jpeg');
    },
  );

  it('loses its EXIF data', async () => {
    const image = createImage()
      .jpeg()
      .withExif({IFD3: {GPSLatitude: '21/1 25/1 0/1'}});
    expect((await uploadAndReadMetadata(image)).exif).toBeUndefined();
  });

  it('is rotated by its EXIF orientation', async () => {
    const image = createImage(64, 48).jpeg().withMetadata({orientation: 6});
    expect(await uploadAndReadMetadata(image)).toMatchObject({
      width: 48,
      height: 64,
    });
  });

  it('is accepted at exactly 8 megapixels and scaled down', async () => {
    const image = createImage(4000, 2000).jpeg();
    expect((await uploadAndReadMetadata(image)).width).toBe(1280);
  });

  it.each([180, 480])(
    'has a thumbnail within 17.6 KB even for %i px of noise',
    async sidePx => {
      const {size} = await uploadAndReadMetadata(
        createNoiseImage(sidePx).threshold().png(),
        'thumbnail',
      );
      expect(size).toBeLessThanOrEqual(17_600);
    },
  );

  it('may be cached by the phone only', async () => {
    await user
      .get(`/photos/${await user.uploadPhoto()}`)
      .expect('Cache-Control', 'private, max-age=86400, immutable');
  });

  it('is revalidated with a 304', async () => {
    const path = `/photos/${await user.uploadPhoto()}`;
    const {headers} = await user.get(path);
    await user.get(path).set('If-None-Match', headers.etag).expect(304);
  });
});

describe('POST /photos', () => {
  async function expectRejected(content, status, code) {
    expectError(await user.sendPhoto(content), status, code);
    expect(await server.listPhotoFiles()).toEqual([]);
    expect(await server.listRows('photos')).toEqual([]);
  }

  it.each([
    '',
    'plain text',
    '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>',
  ])('rejects a file that contains %j', async text => {
    await expectRejected(Buffer.from(text), 400, 'photoInvalid');
  });

  it.each(['jpeg', 'png', 'webp'])('rejects a truncated %s', async format => {
    const content = await createNoiseImage(200).toFormat(format).toBuffer();
    await expectRejected(
      content.subarray(0, content.length / 2),
      400,
      'photoInvalid',
    );
  });

  it('rejects a file over 4 MB', async () => {
    await expectRejected(
      Buffer.alloc(MAX_PHOTO_BYTES + 1),
      413,
      'photoTooLarge',
    );
  });

  it('rejects an image over 8 megapixels', async () => {
    await expectRejected(
      await createImage(4000, 2001).jpeg().toBuffer(),
      413,
      'photoTooLarge',
    );
  });

  it('rejects a request with no file', async () => {
    expectError(await user.post('/photos', {}), 400, 'invalidRequest');
  });

  it.each(['multipart/form-data', 'multipart/form-data; boundary=x'])(
    'rejects a malformed %s body',
    async contentType => {
      const response = await user
        .post('/photos')
        .set('Content-Type', contentType)
        .send('--x\r\nincomplete');
      expectError(response, 400, 'invalidRequest');
    },
  );
});

describe("a found item's photo", () => {
  it("cannot be another user's", async () => {
    const photoId = await (await server.signIn()).uploadPhoto();
    expectError(
      await user.post('/found', {...ITEM_FIELDS, photoId}),
      400,
      'photoNotFound',
    );
  });

  it("cannot be replaced by another user's", async () => {
    const item = await user.postFound();
    const photoId = await (await server.signIn()).uploadPhoto();
    expectError(
      await user.patch(`/found/${item.id}`, {photoId}),
      400,
      'photoNotFound',
    );
  });

  it('cannot be used by a second item', async () => {
    const {photoId} = await user.postFound();
    expectError(
      await user.post('/found', {...ITEM_FIELDS, photoId}),
      400,
      'photoNotFound',
    );
  });

  it('survives an edit that repeats its id', async () => {
    const {id, photoId} = await user.postFound();
    await user.patch(`/found/${id}`, {photoId}).expect(200);
    await user.get(`/photos/${photoId}`).expect(200);
  });

  it('is no longer served once replaced', async () => {
    const item = await user.postFound();
    await user
      .patch(`/found/${item.id}`, {photoId: await user.uploadPhoto()})
      .expect(200);
    expectError(await user.get(`/photos/${item.photoId}`), 404, 'notFound');
  });

  it('is no longer served once the item is deleted', async () => {
    const item = await user.postFound();
    await user.delete(`/found/${item.id}`).expect(204);
    expectError(await user.get(`/photos/${item.photoId}`), 404, 'notFound');
  });
});
