import assert from 'node:assert/strict';
import { before, describe, it } from 'node:test';

import { strFromU8, unzipSync } from 'fflate';

import { registerClient, registerSubscriber } from '../support/client.js';
import { setUpServer } from '../support/servers.js';
import { TattooDriver } from '../support/TattooDriver.js';

const ROSE_DIRECTORY = 'tattoos/001-Mamá-s-rose';

async function downloadFiles(client) {
  const { body } = await client
    .get('/me/export')
    .responseType('blob')
    .expect(200)
    .expect('Content-Type', 'application/zip');
  return unzipSync(body);
}

describe('/me/export', () => {
  const server = setUpServer();
  let tattoo;
  let baseline;
  let files;

  const parseFile = (name) => JSON.parse(strFromU8(files[name]));

  before(async () => {
    const client = await registerSubscriber(server);
    tattoo = await TattooDriver.create(client, { name: '../Mamá’s rose: 🌹' });
    [baseline] = await tattoo.uploadSessions({ note: 'Line 1\n"Line 2"' });
    await tattoo.addSession({ visitDate: '2025-03-01' });
    await tattoo.waitForAnalysis();
    await TattooDriver.create(client, { name: '🌹' });
    files = await downloadFiles(client);
  });

  it('holds each tattoo’s files under a safe directory name', () => {
    assert.deepEqual(Object.keys(files), [
      'account.json',
      'tattoos/001-Mamá-s-rose/tattoo.json',
      'tattoos/001-Mamá-s-rose/sessions.json',
      'tattoos/001-Mamá-s-rose/ledger.json',
      `tattoos/001-Mamá-s-rose/photos/000_2025-01-01_${baseline.state.photoKey}.jpg`,
      'tattoos/002/tattoo.json',
      'tattoos/002/sessions.json',
      'tattoos/002/ledger.json',
    ]);
  });

  it('holds the photo bytes unchanged', () => {
    const name = `${ROSE_DIRECTORY}/photos/000_2025-01-01_${baseline.state.photoKey}.jpg`;

    assert.deepEqual(Buffer.from(files[name]), baseline.bytes);
  });

  it('holds the sessions and the ledger as the API returns them', async () => {
    assert.deepEqual(parseFile(`${ROSE_DIRECTORY}/sessions.json`), await tattoo.listSessions());
    assert.deepEqual(parseFile(`${ROSE_DIRECTORY}/ledger.json`), await tattoo.listEntries());
  });

  it('holds the account without any secret', () => {
    assert.deepEqual(Object.keys(parseFile('account.json')).sort(), [
      'createdAt',
      'disclaimerAcceptedAt',
      'email',
      'hasPassword',
      'hasRecoveryCode',
      'id',
      'proExpiresAt',
      'subscriptions',
      'tier',
    ]);
  });

  it('gives a free user their own data only', async () => {
    const freeFiles = await downloadFiles(await registerClient(server));

    assert.deepEqual(Object.keys(freeFiles), ['account.json']);
  });
});
