import assert from 'node:assert/strict';
import { it } from 'node:test';

import { assertRefusal, registerClient, registerSubscriber } from '../support/client.js';
import { describeContract } from '../support/servers.js';
import { createTattooFields, TattooDriver } from '../support/TattooDriver.js';

describeContract('/tattoos', (server) => {
  const createTattoo = async (fields) => TattooDriver.create(await registerClient(server), fields);

  it('creates a tattoo with its Kirby-Desai score and the defaults', async () => {
    const client = await registerClient(server);
    const fields = createTattooFields();

    const { body } = await client.post('/tattoos', fields).expect(201);

    const { createdAt, revision, ...tattoo } = body;
    assert.deepEqual(tattoo, {
      ...fields,
      userId: client.user.id,
      kdScore: 11,
      priorTreatmentCount: 0,
      goalFadePct: 95,
      nextVisitDate: null,
      deleted: false,
    });
  });

  it('stores a name as trimmed text', async () => {
    const tattoo = await createTattoo({ name: `  🌹 Mum's "rose"; -- <b>  ` });

    assert.equal((await tattoo.getResource()).name, `🌹 Mum's "rose"; -- <b>`);
  });

  it('counts an emoji as one character of the name', async () => {
    const tattoo = await createTattoo({ name: '🌹'.repeat(40) });

    assert.equal((await tattoo.getResource()).name, '🌹'.repeat(40));
  });

  for (const [name, fields, message] of [
    ['a blank name', { name: '  ' }, 'Give your tattoo a name.'],
    ['a name of 41 characters', { name: 'a'.repeat(41) }, 'Use 40 characters or fewer.'],
    ['a NUL in the name', { name: 'a\0b' }, 'This has a character that can’t be saved.'],
    ['a goal of 100%', { goalFadePct: 100 }, 'Enter a whole number from 10 to 99.'],
    ['-1 prior treatments', { priorTreatmentCount: -1 }, 'Enter a whole number from 0 to 100.'],
  ]) {
    it(`refuses ${name}`, async () => {
      const client = await registerClient(server);

      const request = client.post('/tattoos', createTattooFields(fields));

      await assertRefusal(request, 400, 'invalid_field', message);
    });
  }

  it('lists tattoos oldest first', async () => {
    const client = await registerSubscriber(server);
    for (const name of ['Rose', 'Anchor', 'Swallow']) await TattooDriver.create(client, { name });

    const { tattoos } = (await client.get('/tattoos').expect(200)).body;

    assert.deepEqual(
      tattoos.map(({ name }) => name),
      ['Rose', 'Anchor', 'Swallow'],
    );
  });

  it('accepts a repeated create at the free limit', async () => {
    const client = await registerClient(server);
    const fields = createTattooFields();
    const { body } = await client.post('/tattoos', fields).expect(201);

    await client.post('/tattoos', fields).expect(201, body);
  });

  it('keeps a later edit when the create is repeated', async () => {
    const tattoo = await createTattoo();
    await tattoo.client.patch(tattoo.path, { name: 'Renamed' }).expect(200);

    const request = tattoo.client.post('/tattoos', createTattooFields({ id: tattoo.id }));

    assert.equal((await request.expect(201)).body.name, 'Renamed');
  });

  it('returns 409 for an existing id with other content', async () => {
    const { client, id } = await createTattoo();

    const request = client.post('/tattoos', createTattooFields({ id, name: 'Other' }));

    await assertRefusal(request, 409, 'id_conflict');
  });

  it('returns 409 for the id of another user’s tattoo', async () => {
    const { id } = await createTattoo();
    const otherClient = await registerClient(server);

    await assertRefusal(
      otherClient.post('/tattoos', createTattooFields({ id })),
      409,
      'id_conflict',
    );
  });

  it('recomputes the score after an edit', async () => {
    const { client, path } = await createTattoo();

    const { body } = await client.patch(path, { layering: 'cover_up' }).expect(200);

    assert.equal(body.kdScore, 13);
  });

  it('stores prior treatments and the next visit', async () => {
    const { client, path } = await createTattoo({ priorTreatmentCount: 3 });

    const { body } = await client.patch(path, { nextVisitDate: '2031-03-09' }).expect(200);

    assert.deepEqual([body.priorTreatmentCount, body.nextVisitDate], [3, '2031-03-09']);
  });

  it('clears the next visit with null', async () => {
    const { client, path } = await createTattoo({ nextVisitDate: '2031-03-09' });

    const { body } = await client.patch(path, { nextVisitDate: null }).expect(200);

    assert.equal(body.nextVisitDate, null);
  });

  it('increases the revision with an edit, an entry and an upload', async () => {
    const tattoo = await createTattoo();
    const getRevision = async () => (await tattoo.getResource()).revision;

    const created = await getRevision();
    await tattoo.client.patch(tattoo.path, { name: 'Renamed' }).expect(200);
    const edited = await getRevision();
    const capture = await tattoo.addSession();
    const recorded = await getRevision();
    await tattoo.putPhoto(capture).expect(204);
    const uploaded = await getRevision();

    assert.deepEqual(
      [edited > created, recorded > edited, uploaded > recorded],
      [true, true, true],
    );
  });

  it('changes nothing when an edit is repeated', async () => {
    const { client, path } = await createTattoo();
    const { body } = await client.patch(path, { name: 'Renamed' }).expect(200);

    await client.patch(path, { name: 'Renamed' }).expect(200, body);
  });

  it('deletes a tattoo with its sessions, photos and ledger', async () => {
    const tattoo = await createTattoo();
    const [baseline] = await tattoo.uploadSessions({});

    await tattoo.client.delete(tattoo.path).expect(204);

    await tattoo.client.get(`${tattoo.path}/ledger`).expect(404);
    await tattoo.client.get(`/sessions/${baseline.id}`).expect(404);
    await tattoo.getPhoto(baseline).expect(404);
  });

  it('returns 404 when a deletion is repeated', async () => {
    const { client, path } = await createTattoo();
    await client.delete(path).expect(204);

    await assertRefusal(client.delete(path), 404, 'not_found');
  });
});
