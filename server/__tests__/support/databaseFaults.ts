import {Client} from 'pg';
import {runAdminStatement} from '../../../dev/server/databaseAdmin';
import {waitUntil} from './waitUntil';

function getDatabaseName(databaseUrl) {
  return new URL(databaseUrl).pathname.slice(1);
}

export function terminateServerConnections(databaseUrl) {
  return runAdminStatement(
    databaseUrl,
    `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
     WHERE datname = '${getDatabaseName(databaseUrl)}'
       AND application_name = 'gate-finder'`,
  );
}

export function setConnectionsAllowed(databaseUrl, isAllowed) {
  return runAdminStatement(
    databaseUrl,
    `ALTER DATABASE ${getDatabaseName(databaseUrl)} ALLOW_CONNECTIONS ${isAllowed}`,
  );
}

export async function waitForBlockedQueries(databaseUrl, queryCount) {
  const client = new Client(databaseUrl);
  await client.connect();
  await waitUntil(async () => {
    const {rowCount} = await client.query(`
      SELECT 1 FROM pg_stat_activity WHERE datname = current_database()
        AND wait_event IN ('advisory', 'transactionid')`);
    return rowCount >= queryCount;
  }).finally(() => client.end());
}

/**
 * Pauses each transaction that inserts an item just before its commit, when its
 * matching has already run. A deferred trigger waits for a lock held here.
 */
export async function pauseItemCommits(databaseUrl) {
  const client = new Client(databaseUrl);
  await client.connect();
  await client.query(`
    SELECT pg_advisory_lock(0);
    DROP FUNCTION IF EXISTS wait_for_test CASCADE;
    CREATE FUNCTION wait_for_test() RETURNS trigger LANGUAGE plpgsql
      AS 'BEGIN PERFORM pg_advisory_xact_lock_shared(0); RETURN NULL; END'`);
  for (const table of ['found_items', 'lost_items']) {
    await client.query(`
      CREATE CONSTRAINT TRIGGER wait_for_test AFTER INSERT ON ${table}
      INITIALLY DEFERRED FOR EACH ROW EXECUTE FUNCTION wait_for_test()`);
  }

  return {
    waitForBlockedRequests: requestCount =>
      waitForBlockedQueries(databaseUrl, requestCount),
    resume: () => client.end(),
  };
}
