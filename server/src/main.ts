import type {AddressInfo} from 'node:net';
import {createServer} from './createServer';
import {formatError} from './formatError';
import {loadSettings, openParts} from './openParts';

try {
  const parts = await openParts(loadSettings());
  const {logger, settings} = parts;
  const server = await createServer(parts);
  const listener = await server.listen();
  const {port} = listener.address() as AddressInfo;

  // Node would print the error's message, which can quote personal data.
  process.on('uncaughtException', err => {
    logger.fatal({err}, 'Stopping on an unexpected error');
    process.exit(1);
  });
  for (const signal of ['SIGTERM', 'SIGINT']) {
    process.on(signal, async () => {
      await server.close();
      logger.info('Stopped');
      process.exit(0);
    });
  }
  logger.info({host: settings.host, port, url: settings.publicUrl}, 'Listening');
} catch (error) {
  console.error(`Heemfolio cannot start. ${formatError(error)}`);
  process.exit(1);
}
