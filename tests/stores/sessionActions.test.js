import { createScenario, installFakeTimers, listEntryKinds } from '../support/createTestDevice';

installFakeTimers();

test('a capture dated before the baseline is refused before it is queued', async () => {
  const { device, tattooId } = await createScenario();

  await expect(device.saveCapture(tattooId, { visitDate: '2024-01-01' })).rejects.toThrow(
    'The visit date can’t be before your first photo.',
  );
});

test('a capture of an earlier visit takes its index by date while offline', async () => {
  const { device, tattooId } = await createScenario();
  await device.setOnline(false);

  const sessionId = await device.saveCapture(tattooId, { visitDate: '2025-02-01' });

  expect(device.getTattoo(tattooId).sessions[1]).toMatchObject({ id: sessionId, index: 1 });
});

test('a correction that changes nothing adds no entry', async () => {
  const { server, device, tattooId, session } = await createScenario();

  await device.runAction('correctSession', { tattooId, sessionId: session.id, changes: session });

  expect(listEntryKinds(server)).toEqual(['baseline', 'session']);
});

test('the baseline cannot be removed', async () => {
  const { device, tattooId, baseline } = await createScenario();

  await expect(
    device.actions.removeSession({ tattooId, sessionId: baseline.id }),
  ).rejects.toMatchObject({
    code: 'baseline_required',
  });
});

test('an edit keeps the identity of the views that it does not change', async () => {
  const { device, tattooId, session } = await createScenario({
    isPro: true,
    tattoos: [{ sessions: [{}, {}] }, {}],
  });
  const [editedTattoo, otherTattoo] = device.getState().tattoos;

  await device.runAction('correctSession', {
    tattooId,
    sessionId: session.id,
    changes: { note: 'A' },
  });

  expect(device.getState().tattoos[0].sessions[0]).toBe(editedTattoo.sessions[0]);
  expect(device.getState().tattoos[1]).toBe(otherTattoo);
});

describe('replacing the baseline with an older photo', () => {
  const TATTOOS = [{ priorTreatmentCount: 3, sessions: [{ note: 'First' }, { fadePct: 40 }] }];

  function replaceBaseline({ device, tattooId }, treatmentCount) {
    const capture = { ...device.takePhoto({ inkL: 20 }), visitDate: '2024-06-01' };
    return device.runAction('replaceBaseline', { tattooId, capture, treatmentCount });
  }

  test('keeps the old baseline as a session and lowers the prior count', async () => {
    const scenario = await createScenario({ tattoos: TATTOOS });
    const { device, tattooId, baseline } = scenario;

    await replaceBaseline(scenario, 2);

    expect(device.getTattoo(tattooId)).toMatchObject({
      priorTreatmentCount: 1,
      syncState: 'synced',
      sessions: [
        { id: baseline.id, visitDate: '2024-06-01', note: '', status: 'done' },
        {
          photoSha256: baseline.photoSha256,
          visitDate: '2025-01-06',
          note: 'First',
          treatmentCount: 2,
        },
        { visitDate: '2025-03-03' },
      ],
    });
  });

  test('does not lower the prior count below 0', async () => {
    const scenario = await createScenario({ tattoos: TATTOOS });

    await replaceBaseline(scenario, 5);

    expect(scenario.server.rows.tattoos[0].priorTreatmentCount).toBe(0);
  });

  test('changes nothing when the old photo cannot be had', async () => {
    const scenario = await createScenario({ tattoos: TATTOOS });
    scenario.device.adapters.photoFiles.files.clear();
    await scenario.device.setOnline(false);

    await expect(replaceBaseline(scenario, 2)).rejects.toMatchObject({ code: 'network_error' });

    expect(scenario.device.getState().pendingCount).toBe(0);
  });
});
