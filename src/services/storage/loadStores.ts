import type {Services} from '../../types/services';
import {accountStoreDefinitions} from './accountStores';
import {gateStoreDefinitions} from './gateStores';
import {paidStoreDefinitions} from './paidStores';
import {createStore, type Store, type StoreDefinition} from './store';

const STORE_DEFINITIONS = {
  ...gateStoreDefinitions,
  ...paidStoreDefinitions,
  ...accountStoreDefinitions,
};

type StoreDefinitions = typeof STORE_DEFINITIONS;

export type Stores = {
  [Name in keyof StoreDefinitions]: Store<
    StoreDefinitions[Name]['defaultValue']
  >;
};

/** Loads every store with one storage read. Rejects when that read fails. */
export async function loadStores(
  services: Pick<Services, 'storage' | 'idGenerator'>,
): Promise<Stores> {
  const definitions =
    Object.entries<StoreDefinition<unknown>>(STORE_DEFINITIONS);
  const storedTexts = await services.storage.getMany(
    definitions.map(([, {key}]) => key),
  );

  return Object.fromEntries(
    definitions.map(([name, definition]) => [
      name,
      createStore(definition, storedTexts[definition.key], services),
    ]),
  ) as Stores;
}
