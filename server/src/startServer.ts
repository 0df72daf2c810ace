import {once} from 'node:events';
import {createServer, type RequestListener, type Server} from 'node:http';
import type {AddressInfo} from 'node:net';
import {closeContext, type AppContext} from './context';
import {startExpiryJob} from './expiry/expiryJob';

const HTTP_TIMEOUTS_MS = {
  headersTimeout: 30_000,
  // A photo upload on a congested mobile network is slow.
  requestTimeout: 120_000,
  // Longer than the usual 60 s of a load balancer, which must close first.
  keepAliveTimeout: 65_000,
};
const SOCKET_INACTIVITY_TIMEOUT_MS = 120_000;
const SHUTDOWN_TIMEOUT_MS = 10_000;
const IDLE_CHECK_INTERVAL_MS = 50;

export interface RunningServer {
  port: number;
  /** Finishes the requests in flight, stops the expiry job and closes the context. */
  close(): Promise<void>;
}

async function closeHttpServer(server: Server): Promise<void> {
  // A keep-alive connection that is busy now stays open after its response.
  const idleCheck = setInterval(
    () => server.closeIdleConnections(),
    IDLE_CHECK_INTERVAL_MS,
  );
  const timeout = setTimeout(
    () => server.closeAllConnections(),
    SHUTDOWN_TIMEOUT_MS,
  );
  await once(server.close(), 'close');
  clearInterval(idleCheck);
  clearTimeout(timeout);
}

export async function startServer(
  app: RequestListener,
  context: AppContext,
): Promise<RunningServer> {
  const server = createServer(HTTP_TIMEOUTS_MS, app);
  server.setTimeout(SOCKET_INACTIVITY_TIMEOUT_MS);
  server.listen(context.config.PORT, context.config.HOST);
  await once(server, 'listening');
  const stopExpiryJob = startExpiryJob(context);

  return {
    port: (server.address() as AddressInfo).port,
    async close() {
      await Promise.all([closeHttpServer(server), stopExpiryJob()]);
      await closeContext(context);
    },
  };
}
