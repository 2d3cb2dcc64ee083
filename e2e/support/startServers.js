import { execFile } from 'node:child_process';
import { once } from 'node:events';
import fs from 'node:fs/promises';
import http from 'node:http';
import os from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

import serveHandler from 'serve-handler';

import { renderTattooPhoto } from '../../server/dev/demo/renderTattooPhoto.js';
import { seedDemoAccounts } from '../../server/dev/demo/seedDemoAccounts.js';
import { getDevDatabaseUrl } from '../../server/dev/devDatabase.js';
import { startDevServer } from '../../server/dev/startDevServer.js';
import { createThrowawayDatabase } from '../../server/dev/throwawayDatabase.js';
import { CAMERA_PHOTO, writeCameraFile } from './writeCameraFile.js';

/** Exports the dev entry for the browser and serves it on loopback. */
async function startAppServer() {
  const outputDirectory = await fs.mkdtemp(path.join(os.tmpdir(), 'fadeline-web-'));
  await promisify(execFile)(
    'npx',
    ['expo', 'export', '--platform', 'web', '--output-dir', outputDirectory],
    { cwd: 'dev' },
  );
  const server = http.createServer((request, response) =>
    serveHandler(request, response, { public: outputDirectory }),
  );
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    // The app calls the API on its own host name, which must be that of `getApiUrl()`.
    url: `http://127.0.0.1:${server.address().port}`,
    async close() {
      server.close();
      await fs.rm(outputDirectory, { recursive: true });
    },
  };
}

/** Starts the API on a throwaway database that holds the demo accounts. */
async function startApiServer() {
  const { databaseUrl, drop } = await createThrowawayDatabase();
  const server = await startDevServer({ databaseUrl, port: 0 });
  await seedDemoAccounts({ apiUrl: server.url });
  return { url: server.url, databaseUrl, close: () => server.close().then(drop) };
}

/**
 * Playwright's global setup: starts the API on a throwaway database and serves the app.
 * With E2E_APP_URL set, the tests use the servers of a running `npm run dev` instead.
 */
export default async function startServers() {
  const { bytes } = await renderTattooPhoto(CAMERA_PHOTO);
  await writeCameraFile(bytes, process.env.E2E_CAMERA_FILE);

  if (process.env.E2E_APP_URL) {
    process.env.E2E_API_URL = 'http://localhost:4000';
    process.env.E2E_DATABASE_URL = getDevDatabaseUrl();
    return undefined;
  }

  const [appServer, apiServer] = await Promise.all([startAppServer(), startApiServer()]);
  process.env.E2E_APP_URL = appServer.url;
  process.env.E2E_API_URL = apiServer.url;
  process.env.E2E_DATABASE_URL = apiServer.databaseUrl;
  return () => Promise.all([appServer.close(), apiServer.close()]);
}
