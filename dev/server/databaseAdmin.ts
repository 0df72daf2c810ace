import {Client, escapeIdentifier} from 'pg';

const CONNECTION_TIMEOUT_MS = 5000;
const MAINTENANCE_DATABASE = 'postgres';
const DATABASE_DOES_NOT_EXIST = '3D000';

export function replaceDatabaseName(
  databaseUrl: string,
  databaseName: string,
): string {
  const url = new URL(databaseUrl);
  url.pathname = `/${databaseName}`;
  return url.href;
}

async function runStatement(
  databaseUrl: string,
  statement: string,
): Promise<void> {
  const client = new Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  await client.connect().catch(({message, code}: NodeJS.ErrnoException) => {
    const error = new Error(
      `Cannot connect to PostgreSQL at ${client.host}:${client.port} (${message || code}). Start PostgreSQL, or set DATABASE_URL to its address.`,
    );
    throw Object.assign(error, {code});
  });
  await client.query(statement).finally(() => client.end());
}

/** Runs a statement such as CREATE DATABASE on the server of `databaseUrl`. */
export function runAdminStatement(
  databaseUrl: string,
  statement: string,
): Promise<void> {
  return runStatement(
    replaceDatabaseName(databaseUrl, MAINTENANCE_DATABASE),
    statement,
  );
}

export async function createDatabaseIfAbsent(
  databaseUrl: string,
): Promise<void> {
  try {
    await runStatement(databaseUrl, 'SELECT 1');
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code !== DATABASE_DOES_NOT_EXIST) {
      throw error;
    }
    const {database = ''} = new Client(databaseUrl);
    await runAdminStatement(databaseUrl, getCreateStatement(database));
  }
}

/** Names the encoding, because a server's default may not be UTF-8. */
export function getCreateStatement(databaseName: string): string {
  return `CREATE DATABASE ${escapeIdentifier(databaseName)} TEMPLATE template0 ENCODING 'UTF8'`;
}
