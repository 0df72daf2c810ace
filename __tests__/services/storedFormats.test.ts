import {createFakeServices} from '../../dev/fakes/createFakeServices';
import {loadStores} from '../../src/services/storage/loadStores';
// Frozen: users' phones hold this format. Migrate it; never edit the file.
import version1Entries from './storedFormats.v1.json';

it.each(Object.entries(version1Entries))(
  'loads all of %s from format version 1',
  async (key, entry) => {
    const services = createFakeServices();
    await services.storage.setItem(key, JSON.stringify(entry));

    const stores = await loadStores(services);

    expect(stores[key].getValue()).toEqual(entry.value);
  },
);
