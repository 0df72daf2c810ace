import {parseConfig} from './config';
import {createContext} from './context';
import {createApp} from './createApp';
import {runMigrations} from './database/migrations';
import {loadStoreVerifiers} from './entitlements/loadStoreVerifiers';
import {createLogger} from './logger';
import {blockUnusedImageDecoders} from './photos/encodePhoto';
import {startServer} from './startServer';

/** The listeners stay registered, because npm forwards Ctrl+C a second time. */
function waitForShutdownSignal(): Promise<string> {
  return new Promise(resolve => {
    process.on('SIGTERM', resolve).on('SIGINT', resolve);
  });
}

async function main(): Promise<void> {
  const config = parseConfig(process.env);
  const receiptVerifiers = await loadStoreVerifiers(config);
  const context = await createContext(config, receiptVerifiers);
  blockUnusedImageDecoders();
  await runMigrations(config.DATABASE_URL);

  const server = await startServer(createApp(context), context);
  const shutdownSignal = waitForShutdownSignal();
  context.logger.info(
    {port: server.port, stores: Object.keys(receiptVerifiers)},
    'Server listening',
  );

  context.logger.info({signal: await shutdownSignal}, 'Server shutting down');
  await server.close();
}

main().catch(error => {
  createLogger('fatal').fatal({err: error}, 'Server failed');
  process.exit(1);
});
