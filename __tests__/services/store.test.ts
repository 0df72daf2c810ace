import {z} from 'zod';
import {createFakeServices} from '../../dev/fakes/createFakeServices';
import {createStore} from '../../src/services/storage/store';

const DEFINITION = {
  key: 'counter',
  version: 1,
  schema: z.number(),
  defaultValue: 0,
};

async function createCounterStore(storedText = null) {
  const services = createFakeServices();
  if (storedText !== null) {
    await services.storage.setItem('counter', storedText);
  }
  return {
    storage: services.storage,
    store: createStore(DEFINITION, storedText, services),
  };
}

describe('createStore', () => {
  it('applies concurrent updates in order', async () => {
    const {storage, store} = await createCounterStore();

    await Promise.all([
      store.updateValue(value => value + 1),
      store.updateValue(value => value * 10),
    ]);

    expect(storage.getEntries().counter).toBe('{"version":1,"value":10}');
  });

  it('keeps its value when a write fails', async () => {
    const {storage, store} = await createCounterStore(
      '{"version":1,"value":5}',
    );
    storage.setWriteFailing(true);

    await expect(store.updateValue(() => 6)).rejects.toThrow();

    expect(store.getValue()).toBe(5);
  });

  it('refuses to write a value that the next launch could not read', async () => {
    const {storage, store} = await createCounterStore();

    await expect(store.updateValue(() => NaN)).rejects.toThrow();

    expect(storage.getEntries()).toEqual({});
  });

  it.each(['', 'null', '{"version":1,"value":"5"}', '{"version":2,"value":5}'])(
    'backs up "%s" before overwriting it',
    async storedText => {
      const {storage, store} = await createCounterStore(storedText);

      await store.updateValue(() => 6);

      expect(Object.values(storage.getEntries()).sort()).toEqual(
        [storedText, '{"version":1,"value":6}'].sort(),
      );
    },
  );
});
