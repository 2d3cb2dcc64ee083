import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { it } from 'node:test';

import {
  assertRefusal,
  createClient,
  createEmail,
  PASSWORD,
  registerClient,
} from '../support/client.js';
import { describeContract } from '../support/servers.js';
import { createCapture, createTattooFields, TattooDriver } from '../support/TattooDriver.js';

const createUppercaseUuid = () => randomUUID().toUpperCase();

describeContract('requests as other clients write them', (server) => {
  const createTattoo = async (fields) => TattooDriver.create(await registerClient(server), fields);

  /** Records and uploads a baseline with every UUID in uppercase, as iOS formats them. */
  async function createUppercaseBaseline() {
    const id = createUppercaseUuid();
    const tattoo = new TattooDriver((await createTattoo({ id })).client, id);
    const capture = await createCapture({ photoKey: createUppercaseUuid() });
    capture.id = createUppercaseUuid();
    const entry = await tattoo.appendEntry('baseline', capture);
    await tattoo.putPhoto(capture).expect(204);
    await tattoo.waitForAnalysis();
    return { tattoo, capture, entry };
  }

  it('ignores the server’s own fields on a create', async () => {
    const client = await registerClient(server);
    const fields = { userId: randomUUID(), kdScore: 4, createdAt: '2020-01-01', deleted: false };

    const { body } = await client.post('/tattoos', createTattooFields(fields)).expect(201);

    assert.deepEqual([body.kdScore, body.userId], [11, client.user.id]);
  });

  it('takes a whole tattoo as an edit', async () => {
    const tattoo = await createTattoo();
    const edit = { ...(await tattoo.getResource()), name: 'Renamed', kdScore: 4 };

    const { body } = await tattoo.client.patch(tattoo.path, edit).expect(200);

    assert.deepEqual([body.name, body.kdScore], ['Renamed', 11]);
  });

  it('never edits the tattoo that the body’s id names', async () => {
    const [tattoo, otherTattoo] = [await createTattoo(), await createTattoo()];

    await tattoo.client.patch(tattoo.path, { id: otherTattoo.id, name: 'Renamed' }).expect(200);

    assert.equal((await otherTattoo.getResource()).name, 'Rose');
  });

  it('ignores the server’s own fields on an entry', async () => {
    const tattoo = await createTattoo();
    const entry = await tattoo.buildEntry('baseline', await createCapture());

    await tattoo.postEntry({ ...entry, tattooId: randomUUID(), createdAt: '2020' }).expect(201);

    assert.equal((await tattoo.listEntries())[0].tattooId, tattoo.id);
  });

  it('refuses a tier stated at registration', async () => {
    const credentials = { email: createEmail(), password: PASSWORD, tier: 'pro' };

    const request = createClient(server).post('/auth/register', credentials);

    await assertRefusal(request, 400, 'invalid_request');
  });

  it('measures a session whose UUIDs are uppercase', async () => {
    const { tattoo, capture } = await createUppercaseBaseline();

    const { body } = await tattoo.client.get(`/sessions/${capture.id}`).expect(200);

    assert.deepEqual([body.id, body.status], [capture.id.toLowerCase(), 'done']);
  });

  it('corrects a session whose UUIDs are uppercase without measuring it again', async () => {
    const { tattoo, capture } = await createUppercaseBaseline();

    await tattoo.correctSession(capture, { note: 'Sore' });

    const [{ note, status }] = await tattoo.listSessions();
    assert.deepEqual([note, status], ['Sore', 'done']);
  });

  it('stores a payload with uppercase UUIDs unchanged', async () => {
    const { tattoo, entry } = await createUppercaseBaseline();

    assert.equal((await tattoo.listEntries())[0].payload, entry.payload);
  });
});
