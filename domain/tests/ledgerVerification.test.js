import assert from 'node:assert/strict';
import { createHash, randomUUID } from 'node:crypto';
import { test } from 'node:test';

import { createLedgerEntry, getLedgerHead } from '../ledger.js';
import {
  extendTrustedHashes,
  findChainBreak,
  listReadableEntries,
  listSessionBreaks,
} from '../ledgerVerification.js';

const computeSha256 = (text) => createHash('sha256').update(text).digest('hex');
const listHashes = (entries) => entries.map(({ hash }) => hash);

const tattooId = randomUUID();
const [BASELINE_ID, SESSION_ID] = [randomUUID(), randomUUID()];
const STATE = {
  visitDate: '2026-01-05',
  photoKey: randomUUID(),
  photoSha256: 'a'.repeat(64),
  inkRect: { x: 0.3, y: 0.3, w: 0.4, h: 0.4 },
  skinRect: { x: 0, y: 0, w: 0.2, h: 0.2 },
  note: '',
  laserNote: '',
};
const BASELINE = { ...STATE, id: BASELINE_ID, treatmentCount: 0 };

/** A baseline, a session with `note`, and a void of that session. */
async function createChain(note = '') {
  const entries = [];
  for (const fields of [
    { kind: 'baseline', sessionId: BASELINE_ID, state: STATE },
    { kind: 'session', sessionId: SESSION_ID, state: { ...STATE, note } },
    { kind: 'void', sessionId: SESSION_ID },
  ]) {
    const identity = { id: randomUUID(), tattooId, createdAt: '2026-01-05T10:00:00Z' };
    const head = getLedgerHead(entries);
    entries.push(await createLedgerEntry({ ...identity, ...fields, head }, computeSha256));
  }
  return entries;
}

const findBreak = (entries, overrides) =>
  findChainBreak({ tattooId, entries, trustedHashes: [], ...overrides }, computeSha256);

test('a chain that continues the remembered one has no break', async () => {
  const entries = await createChain();

  assert.equal(await findBreak(entries, { trustedHashes: [entries[0].hash] }), null);
});

test('an empty chain has no break', async () => {
  assert.equal(await findBreak([]), null);
});

for (const [description, changes, cause] of [
  ['a changed payload', { payload: '{}' }, 'hash_mismatch'],
  ['a changed hash', { hash: 'f'.repeat(64) }, 'hash_mismatch'],
  ['a changed prevHash', { prevHash: 'f'.repeat(64) }, 'link_mismatch'],
  ['a changed kind column', { kind: 'correction' }, 'kind_mismatch'],
  ['a gap in seq', { seq: 3 }, 'entry_missing'],
]) {
  test(`${description} breaks at that entry with ${cause}`, async () => {
    const entries = await createChain();
    Object.assign(entries[1], changes);

    assert.deepEqual(await findBreak(entries), { seq: 2, cause });
  });
}

test('another tattoo’s chain breaks at its first entry', async () => {
  const chainBreak = await findBreak(await createChain(), { tattooId: randomUUID() });

  assert.deepEqual(chainBreak, { seq: 1, cause: 'payload_invalid' });
});

test('a removed tail breaks at the first entry that is missing', async () => {
  const entries = await createChain();

  const chainBreak = await findBreak(entries.slice(0, 1), { trustedHashes: listHashes(entries) });

  assert.deepEqual(chainBreak, { seq: 2, cause: 'entry_missing' });
});

test('a rewritten chain breaks at the first entry that differs', async () => {
  const trustedHashes = listHashes(await createChain());

  const chainBreak = await findBreak(await createChain('Forged'), { trustedHashes });

  assert.deepEqual(chainBreak, { seq: 2, cause: 'chain_rewritten' });
});

test('the trusted hashes stop before an invalid entry', async () => {
  const entries = await createChain();
  entries[2].payload = '{}';

  const hashes = await extendTrustedHashes({ tattooId, entries, trustedHashes: [] }, computeSha256);

  assert.deepEqual(hashes, [entries[0].hash, entries[1].hash]);
});

test('a longer rewritten chain does not extend the trusted hashes', async () => {
  const trustedHashes = listHashes(await createChain()).slice(0, 2);
  const ledger = { tattooId, entries: await createChain('Forged'), trustedHashes };

  assert.deepEqual(await extendTrustedHashes(ledger, computeSha256), trustedHashes);
});

test('an entry whose payload is not valid is not readable', async () => {
  const entries = await createChain();
  entries[1].payload = 'null';

  assert.deepEqual(listReadableEntries(entries), [entries[0], entries[2]]);
});

for (const [description, sessions, expectedBreaks] of [
  ['sessions that match their entries', [BASELINE], []],
  ['an edited session', [{ ...BASELINE, note: 'Forged' }], [{ seq: 1, cause: 'session_mismatch' }]],
  ['a deleted session', [], [{ seq: 1, cause: 'session_mismatch' }]],
  [
    'a restored void session',
    [BASELINE, { ...STATE, id: SESSION_ID }],
    [{ seq: 3, cause: 'session_mismatch' }],
  ],
  [
    'a session without an entry',
    [BASELINE, { ...STATE, id: randomUUID() }],
    [{ seq: 4, cause: 'session_unrecorded' }],
  ],
]) {
  test(`${description}: ${expectedBreaks[0]?.cause ?? 'no break'}`, async () => {
    assert.deepEqual(listSessionBreaks(await createChain(), sessions), expectedBreaks);
  });
}
