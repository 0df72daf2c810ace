import {randomBytes} from 'node:crypto';
import {
  getCreateStatement,
  replaceDatabaseName,
  runAdminStatement,
} from './databaseAdmin';
import {devConfig} from './devConfig';

export interface TestDatabase {
  databaseUrl: string;
  drop(): Promise<void>;
}

/**
 * Creates an empty database with a random name on the PostgreSQL server at
 * DATABASE_URL. The API server applies the migrations when it starts.
 */
export async function createTestDatabase(): Promise<TestDatabase> {
  const serverUrl = devConfig.databaseUrl;
  const name = `gate_finder_test_${randomBytes(8).toString('hex')}`;
  await runAdminStatement(serverUrl, getCreateStatement(name));
  return {
    databaseUrl: replaceDatabaseName(serverUrl, name),
    drop: () =>
      runAdminStatement(
        serverUrl,
        `DROP DATABASE IF EXISTS ${name} WITH (FORCE)`,
      ),
  };
}
