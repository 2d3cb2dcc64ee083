// This module imports no package, so that it can report that the packages are missing.
import { StartupError } from './config/StartupError.js';

const SHUTDOWN_TIMEOUT_MS = 25_000;

function describeStartupFailure(error) {
  if (error.code === 'ERR_MODULE_NOT_FOUND' && error.message.startsWith('Cannot find package')) {
    return 'The server packages are not installed. Run "npm ci --prefix server".';
  }
  return error instanceof StartupError ? error.message : error;
}

async function shutDownServer(server) {
  setTimeout(() => process.exit(1), SHUTDOWN_TIMEOUT_MS).unref();
  await server.close();
  process.exit(0);
}

/**
 * Starts a server and closes it on SIGINT or SIGTERM. A failed start exits with status 1.
 * @template {{close: () => Promise<void>}} Server
 * @param {() => Promise<Server>} startServer Must load packages through dynamic imports.
 * @returns {Promise<Server>}
 */
export async function runServerProcess(startServer) {
  try {
    const server = await startServer();
    // A terminal and npm each deliver the signal, so the handler must accept a repeat.
    let shutdown;
    for (const signal of ['SIGINT', 'SIGTERM']) {
      process.on(signal, () => (shutdown ??= shutDownServer(server)));
    }
    return server;
  } catch (error) {
    console.error(describeStartupFailure(error));
    return process.exit(1);
  }
}
