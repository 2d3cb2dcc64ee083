import { createVersionedStorage } from '../../src/sync/storage/versionedStorage';
import {
  advanceTime,
  createScenario,
  installFakeTimers,
  interruptWrites,
  listEntryKinds,
} from '../support/createTestDevice';
import { createMemoryKeyValueStorage } from '../support/memoryAdapters';
import { TATTOO_INPUT } from '../support/seedAccount';

installFakeTimers();

function overwriteRows({ adapters }, keyPattern, text) {
  const { rows } = adapters.keyValueStorage;
  for (const key of rows.keys()) if (keyPattern.test(key)) rows.set(key, text);
}

async function createOfflineCapture() {
  const scenario = await createScenario();
  await scenario.device.setOnline(false);
  await scenario.device.saveCapture(scenario.tattooId);
  return scenario;
}

test('a saved photo moves from the cache to the document directory', async () => {
  const { device } = await createOfflineCapture();

  expect([...device.adapters.photoFiles.files.keys()]).toEqual([
    expect.stringMatching(/^file:\/\/\/documents\//),
  ]);
});

test('no row holds an absolute path or image data', async () => {
  const { device } = await createOfflineCapture();

  const storedText = [...device.adapters.keyValueStorage.rows].join();

  expect(storedText).not.toMatch(/file:|\/9j\/|"bytes"/);
});

test('a photo file that has gone missing is reported, and no entry is sent for it', async () => {
  const { server, device, tattooId } = await createOfflineCapture();
  device.adapters.photoFiles.files.clear();

  await device.setOnline(true);

  expect(device.getTattoo(tattooId).rejectedSessions).toMatchObject([
    { failureMessage: 'This photo is no longer on this phone. Please take it again.' },
  ]);
  expect(listEntryKinds(server)).toEqual(['baseline', 'session']);
});

test('a failed save rejects, and the same photo can be saved again', async () => {
  const { server, device, tattooId } = await createScenario();
  const capture = { tattooId, visitDate: '2026-05-01', ...device.takePhoto() };
  jest.spyOn(device.adapters.photoFiles, 'writeBytes').mockRejectedValueOnce(new Error('ENOSPC'));
  await expect(device.actions.saveCapture(capture)).rejects.toMatchObject({
    code: 'storage_failed',
  });

  await device.runAction('saveCapture', capture);
  await device.restart();

  expect(listEntryKinds(server)).toEqual(['baseline', 'session', 'session']);
  expect(device.listNotices()).toEqual([]);
});

test.each([2, 3, 4, 5, 6, 7, 8])(
  'a kill after write %i of a save and its upload loses nothing',
  async (writeCount) => {
    const { server, device, tattooId } = await createScenario();
    const restoreWrites = interruptWrites(device, writeCount);
    await device.saveCapture(tattooId).catch(() => {});
    expect(restoreWrites()).toBe(true);

    await device.restart();

    expect(server.rows.sessions.map(({ status }) => status)).toEqual(['done', 'done', 'done']);
    expect(device.getState()).toMatchObject({ pendingCount: 0, failedCount: 0 });
  },
);

test('a save that was killed before its photo was written is reported at the next launch', async () => {
  const { device, tattooId } = await createScenario();
  const restoreWrites = interruptWrites(device, 1);
  await device.saveCapture(tattooId).catch(() => {});
  restoreWrites();

  await device.restart();

  expect(device.listNotices()).toEqual([
    'A change saved on this phone couldn’t be read. Please check your last edits.',
  ]);
});

test.each([
  ['damaged', '{"version":1,"partK'],
  ['of the wrong shape', '{"version":1,"partKeys":[],"value":{"id":7}}'],
  ['of another format version', '{"version":2,"partKeys":[],"value":{}}'],
])(
  'the photo of a queue row that is %s is listed as failed, and a retry uploads it',
  async (_, text) => {
    const { server, device, tattooId } = await createOfflineCapture();
    const { photoSha256 } = device.getTattoo(tattooId).sessions[2];
    overwriteRows(device, /operations/, text);
    await device.restart();
    await device.setOnline(true);
    const [rejected] = device.getTattoo(tattooId).rejectedSessions;

    await device.runAction('retryUpload', { tattooId, sessionId: rejected.id });

    expect(server.rows.sessions[2]).toMatchObject({ photoSha256, status: 'done' });
  },
);

test('an unreadable cache row is fetched again, and its queue is still sent', async () => {
  const { device, tattooId } = await createOfflineCapture();
  overwriteRows(device, /tattoos/, 'garbage');

  await device.restart();
  await device.setOnline(true);

  expect(device.getTattoo(tattooId).sessions.map(({ status }) => status)).toEqual([
    'done',
    'done',
    'done',
  ]);
});

test('the photos of an unsent tattoo whose row is unreadable are listed as recovered', async () => {
  const { device } = await createScenario({ tattoos: [] });
  await device.setOnline(false);
  const tattooId = await device.runAction('createTattoo', TATTOO_INPUT);
  await device.saveCapture(tattooId);
  overwriteRows(device, /operations.*\/$/, 'garbage');

  await device.restart();
  await device.setOnline(true);
  await advanceTime();

  expect(device.getState().tattoos).toMatchObject([
    { name: 'Recovered photos', rejectedSessions: [{}] },
  ]);
});

describe('a value above the row limit', () => {
  const LARGE_VALUE = '🌹'.repeat(700_000);
  const acceptAny = () => true;

  test('is split into well-formed rows under 1 MB, and read back whole', async () => {
    const keyValueStorage = createMemoryKeyValueStorage();
    const storage = createVersionedStorage(keyValueStorage);

    await storage.writeValue('key', LARGE_VALUE);

    const rows = [...keyValueStorage.rows.values()];
    expect(rows.every((row) => row.isWellFormed() && Buffer.byteLength(row) < 1e6)).toBe(true);
    expect((await storage.readValue('key', acceptAny)) === LARGE_VALUE).toBe(true);
  });

  test('stays readable when its replacement is interrupted', async () => {
    const keyValueStorage = createMemoryKeyValueStorage();
    const storage = createVersionedStorage(keyValueStorage);
    await storage.writeValue('key', LARGE_VALUE);
    const { setItem } = keyValueStorage;
    keyValueStorage.setItem = jest
      .fn()
      .mockImplementationOnce(setItem)
      .mockRejectedValue(new Error('Killed'));

    await storage.writeValue('key', 'x'.repeat(700_000)).catch(() => {});

    expect((await storage.readValue('key', acceptAny)) === LARGE_VALUE).toBe(true);
  });

  test('leaves no part behind when a small one replaces it', async () => {
    const keyValueStorage = createMemoryKeyValueStorage();
    const storage = createVersionedStorage(keyValueStorage);
    await storage.writeValue('key', LARGE_VALUE);

    await storage.writeValue('key', 'small');

    expect([...keyValueStorage.rows.keys()]).toEqual(['key']);
  });
});
