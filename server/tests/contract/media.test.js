import assert from 'node:assert/strict';
import { beforeEach, it } from 'node:test';

import { assertRefusal, registerClient } from '../support/client.js';
import { createFlatPhoto } from '../support/flatPhoto.js';
import { describeContract } from '../support/servers.js';
import { createCapture, TattooDriver } from '../support/TattooDriver.js';

describeContract('/media', (server) => {
  let tattoo;
  beforeEach(async () => {
    tattoo = await TattooDriver.create(await registerClient(server));
  });

  it('returns the uploaded bytes unchanged', async () => {
    const [baseline] = await tattoo.uploadSessions({});

    const { body } = await tattoo.getPhoto(baseline).expect('Content-Type', 'image/jpeg');

    assert.deepEqual(body, baseline.bytes);
  });

  it('serves a thumbnail', async () => {
    const [baseline] = await tattoo.uploadSessions({});

    await tattoo
      .getPhoto(baseline, '?size=thumbnail')
      .expect(200)
      .expect('Content-Type', 'image/jpeg');
  });

  it('returns 404 for a photo that is not uploaded yet', async () => {
    await assertRefusal(tattoo.getPhoto(await tattoo.addSession()), 404, 'not_found');
  });

  it('refuses a key that no entry names', async () => {
    await assertRefusal(tattoo.putPhoto(await createCapture()), 404, 'not_found');
  });

  it('refuses bytes that differ from the entry’s hash, and still waits for the photo', async () => {
    const baseline = await tattoo.addSession();
    const bytes = await createFlatPhoto({ inkL: 40 });

    await assertRefusal(tattoo.putPhoto({ ...baseline, bytes }), 400, 'photo_mismatch');

    assert.equal((await tattoo.listSessions())[0].status, 'pending_upload');
  });

  it('does not overwrite a stored photo with other bytes', async () => {
    const [baseline] = await tattoo.uploadSessions({});
    const bytes = await createFlatPhoto({ inkL: 40 });

    await tattoo.putPhoto({ ...baseline, bytes }).expect(400);

    assert.deepEqual((await tattoo.getPhoto(baseline)).body, baseline.bytes);
  });

  it('changes nothing when an upload is repeated', async () => {
    const [baseline] = await tattoo.uploadSessions({});
    await tattoo.waitForAnalysis();
    const { revision } = await tattoo.getResource();

    await tattoo.putPhoto(baseline).expect(204);

    assert.equal((await tattoo.getResource()).revision, revision);
  });

  it('deletes the photo of a void session', async () => {
    const [, session] = await tattoo.uploadSessions({}, {});

    await tattoo.appendEntry('void', session);

    await tattoo.getPhoto(session).expect(404);
  });

  it('refuses the upload of a void session', async () => {
    await tattoo.addSession();
    const session = await tattoo.addSession();
    await tattoo.appendEntry('void', session);

    await assertRefusal(tattoo.putPhoto(session), 404, 'not_found');
  });

  it('keeps a replaced photo until its replacement is stored', async () => {
    const [baseline] = await tattoo.uploadSessions({});

    const replacement = await tattoo.replacePhoto(baseline, { inkL: 20 });
    await tattoo.getPhoto(baseline).expect(200);
    await tattoo.putPhoto(replacement).expect(204);

    await tattoo.getPhoto(baseline).expect(404);
  });

  it('uses the kept photo when a correction returns to it', async () => {
    const [baseline] = await tattoo.uploadSessions({});
    await tattoo.replacePhoto(baseline, { inkL: 20 });

    await tattoo.correctSession(baseline, {});

    assert.equal((await tattoo.waitForAnalysis())[0].status, 'done');
  });
});
