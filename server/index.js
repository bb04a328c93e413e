import pino from 'pino';
import { loadConfig } from './config.js';
import { createServer } from './createServer.js';

async function runServer() {
  const config = loadConfig(process.env);
  const logger = pino({ level: config.logLevel });
  const server = createServer({ config, clock: { now: Date.now }, logger });

  const { port } = await server.start();
  logger.info({ port }, 'Listening');

  // Under npm, Ctrl-C arrives twice: from the terminal, and forwarded by npm.
  let shutdown;
  for (const signal of ['SIGTERM', 'SIGINT']) {
    process.on(signal, () => {
      logger.info({ signal }, 'Shutting down');
      shutdown ??= server.stop();
    });
  }
}

try {
  await runServer();
} catch (error) {
  console.error(`The server could not start: ${error.message}`);
  process.exitCode = 1;
}
