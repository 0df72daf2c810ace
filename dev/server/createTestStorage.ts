import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {createTestDatabase} from './createTestDatabase';

export interface TestStorage {
  directory: string;
  environment: {DATABASE_URL: string; PHOTO_DIRECTORY: string};
  remove(): Promise<void>;
}

/** Creates an empty database and a temporary directory for photos and logs. */
export async function createTestStorage(): Promise<TestStorage> {
  const database = await createTestDatabase();
  const directory = await mkdtemp(path.join(tmpdir(), 'gate-finder-test-'));
  return {
    directory,
    environment: {
      DATABASE_URL: database.databaseUrl,
      PHOTO_DIRECTORY: path.join(directory, 'photos'),
    },
    async remove() {
      await database.drop();
      await rm(directory, {recursive: true});
    },
  };
}
