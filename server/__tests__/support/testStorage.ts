import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {createTestDatabase} from '../../../dev/server/createTestDatabase';

/** An empty database and a temporary directory. */
export async function createTestStorage() {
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
