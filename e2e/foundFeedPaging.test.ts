import {DEFAULT_PAGE_SIZE} from '@gate-finder/common/api';
import axios from 'axios';
import {createFakeServices} from '../dev/fakes/createFakeServices';
import {createApiClient} from '../src/services/api/apiClient';
import {loadStores} from '../src/services/storage/loadStores';
import {createNoisePhoto} from './support/createNoisePhoto';
import {getSentCard, pressTab} from './support/itemActions';
import {openPhone} from './support/openPhone';
import {startTestPreview} from './support/startTestPreview';

const MAX_FIRST_PAGE_BYTES = 400_000;

const finishedRequests = [];
let phone, preview;

/** Posts one item more than a page holds. */
async function postItems(baseUrl: string) {
  const services = createFakeServices({
    httpTransport: {baseUrl, adapter: axios.getAdapter('fetch')},
  });
  const apiClient = createApiClient(services, await loadStores(services));
  const photo = new Blob([await createNoisePhoto(1)]);

  for (let index = 0; index <= DEFAULT_PAGE_SIZE; index++) {
    const {photoId} = await apiClient.uploadPhoto(photo);
    await apiClient.createFoundItem({
      photoId,
      mosqueId: 'makkah',
      doorwayId: 'mk-79',
      category: index === 0 ? 'wallet' : 'bag',
      colour: 'brown',
      note: 'ع'.repeat(140),
    });
  }
}

const listRequests = (urlPart: string) =>
  finishedRequests.filter(request => request.url().includes(urlPart));

beforeAll(async () => {
  // A database of its own, so that no other test's post is on the first page.
  preview = await startTestPreview();
  phone = await openPhone({previewUrl: preview.url});
  const {page} = phone;
  await postItems(
    await page.evaluate(() => window.phoneServices.httpTransport.baseUrl),
  );

  page.on('requestfinished', request => finishedRequests.push(request));
  // Tall enough to show, and so to load, every card.
  await page.setViewportSize({width: 390, height: 6000});
  await pressTab(phone, 'Found');
  await page.waitForFunction(
    imageCount =>
      [...document.images].filter(image => image.naturalWidth > 0).length >=
      imageCount,
    DEFAULT_PAGE_SIZE + 1,
  );
});

afterAll(() => preview.close());

it('loads the second page when the end of the first is reached', async () => {
  expect(await getSentCard(phone, 'Wallet · Brown').count()).toBe(1);
});

it('transfers under 400 KB for the first page with its thumbnails', async () => {
  const [listRequest] = listRequests('/found?');
  const {items} = await (await listRequest.response()).json();
  const requests = [
    ...listRequests('/users'),
    listRequest,
    ...items.map(({photoId}) => listRequests(photoId)[0]),
  ];

  const sizes = await Promise.all(requests.map(request => request.sizes()));
  const byteCount = sizes
    .flatMap(Object.values)
    .reduce((sum, size) => sum + size);

  process.stdout.write(`First feed page: ${byteCount} bytes\n`);
  expect(items).toHaveLength(DEFAULT_PAGE_SIZE);
  expect(byteCount).toBeLessThan(MAX_FIRST_PAGE_BYTES);
});
