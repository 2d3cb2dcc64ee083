import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';

import { waitUntil } from './waitUntil.js';

export const SERVER_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url));

/** Runs a script that listens on a free loopback port and logs it. */
export function spawnServer(scriptPath, environment) {
  const child = spawn(process.execPath, [scriptPath], {
    cwd: SERVER_DIRECTORY,
    env: { ...process.env, PORT: '0', LISTEN_HOST: '127.0.0.1', LOG_LEVEL: 'info', ...environment },
  });
  const output = { stdout: '', stderr: '' };
  child.stdout.on('data', (chunk) => (output.stdout += chunk));
  child.stderr.on('data', (chunk) => (output.stderr += chunk));
  const exit = once(child, 'close').then(([exitCode]) => ({ exitCode, ...output }));

  const waitForOutput = (pattern) => waitUntil(() => output.stdout.match(pattern));
  function sendSignal(signal) {
    child.kill(signal);
    return exit;
  }

  return {
    exit,
    sendSignal,
    waitForOutput,
    close: () => sendSignal('SIGKILL'),
    async waitForServer() {
      const [, port] = await waitForOutput(/"port":(\d+)/);
      return { url: `http://127.0.0.1:${port}` };
    },
  };
}
