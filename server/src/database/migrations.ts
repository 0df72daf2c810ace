import {execFile} from 'node:child_process';
import path from 'node:path';
import {promisify} from 'node:util';

const MIGRATIONS_DIRECTORY = path.join(__dirname, '../../migrations');

/**
 * Applies pending migrations with node-pg-migrate's command. Processes that
 * start together wait for each other on its advisory lock.
 */
export async function runMigrations(databaseUrl: string): Promise<void> {
  await promisify(execFile)(
    process.execPath,
    [
      require.resolve('node-pg-migrate/bin/node-pg-migrate'),
      'up',
      `--migrations-dir=${MIGRATIONS_DIRECTORY}`,
      '--advisory-lock-mode=wait',
      '--no-verbose',
    ],
    {env: {...process.env, DATABASE_URL: databaseUrl}},
  );
}
