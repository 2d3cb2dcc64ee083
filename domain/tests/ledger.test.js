import assert from 'node:assert/strict';
import { createHash } from 'node:crypto';
import { describe, test } from 'node:test';

import {
  createLedgerEntry,
  EMPTY_HEAD,
  orderSessions,
  replayLedger,
  toCanonicalJson,
} from '../ledger.js';
import { parseLedgerEntry, parsePayload } from '../ledgerPayload.js';
import { assertEntryApplies, isNextEntry } from '../ledgerRules.js';

const computeSha256 = (text) => createHash('sha256').update(text).digest('hex');
const createUuid = (digit) => `00000000-0000-4000-8000-00000000000${digit}`;

const identity = {
  tattooId: createUuid(1),
  sessionId: createUuid(2),
  createdAt: '2026-01-01T10:00:00.000Z',
};
const state = {
  visitDate: '2026-01-01',
  photoKey: createUuid(3),
  photoSha256: 'a'.repeat(64),
  inkRect: { x: 0.1, y: 0.1, w: 0.4, h: 0.4 },
  skinRect: { x: 0.6, y: 0.6, w: 0.2, h: 0.2 },
  note: '',
  laserNote: '',
};
const createPayload = (kind, changes) => ({
  ...identity,
  ...(kind === 'void' ? {} : state),
  kind,
  ...changes,
});
const createEntry = (kind) =>
  createLedgerEntry({ ...identity, id: createUuid(4), head: EMPTY_HEAD, kind }, computeSha256);

describe('hashing', () => {
  test('canonical JSON sorts keys at every depth', () => {
    assert.equal(
      toCanonicalJson({ b: { y: 1, x: 'é"' }, a: null }),
      '{"a":null,"b":{"x":"é\\"","y":1}}',
    );
  });

  test('the hash covers prevHash followed by the payload', async () => {
    assert.equal(
      (await createEntry('void')).hash,
      '3dddf03e19778c279eb1e7471d2cd7cbe4d9f04765cfdd4eefe04791993e84aa',
    );
  });

  test('an entry with the right seq and a stale prevHash is not the next one', () => {
    assert.equal(isNextEntry({ seq: 2, prevHash: 'a' }, { seq: 1, hash: 'b' }), false);
  });
});

describe('replayLedger', () => {
  const replaySession = (...payloads) =>
    replayLedger(
      payloads.map((payload, index) => ({ seq: index + 1, payload: toCanonicalJson(payload) })),
    ).get(identity.sessionId);

  test('absent optional keys take their defaults', () => {
    const { treatmentCount, isHealing, cost } = replaySession(createPayload('session'));
    assert.deepEqual([treatmentCount, isHealing, cost], [1, false, null]);
  });

  test('a corrected baseline keeps a treatmentCount of 0', () => {
    assert.equal(
      replaySession(createPayload('baseline'), createPayload('correction')).treatmentCount,
      0,
    );
  });

  test('a correction replaces the state', () => {
    assert.equal(
      replaySession(createPayload('session'), createPayload('correction', { note: 'Sore' })).note,
      'Sore',
    );
  });

  test('uppercase and lowercase ids name the same session', () => {
    const sessionId = 'abcdef00-0000-4000-8000-000000000000';
    const entries = [
      createPayload('session', { sessionId: sessionId.toUpperCase() }),
      createPayload('void', { sessionId }),
    ].map((payload, index) => ({ seq: index + 1, payload: toCanonicalJson(payload) }));
    assert.deepEqual([...replayLedger(entries).keys()], [sessionId]);
  });

  test('a void entry marks the session', () => {
    assert.equal(replaySession(createPayload('session'), createPayload('void')).isVoid, true);
  });
});

test('orderSessions orders by visit date and then by seq', () => {
  const sessions = orderSessions([
    { visitDate: '2026-03-01', createdSeq: 2 },
    { visitDate: '2026-01-01', createdSeq: 3 },
    { visitDate: '2026-01-01', createdSeq: 1 },
  ]);
  assert.deepEqual(
    sessions.map(({ createdSeq }) => createdSeq),
    [1, 3, 2],
  );
});

describe('parsing', () => {
  const serializeChanges = (changes) => toCanonicalJson(createPayload('session', changes));

  for (const [description, payloadText, message] of [
    ['text that is not JSON', '{', /must be JSON/],
    ['unsorted keys', JSON.stringify(createPayload('session')), /must be canonical/],
    ['whitespace', serializeChanges().replace(':', ': '), /must be canonical/],
    ['a repeated key', serializeChanges().replace('"note"', '"note":"A","note"'), /unique keys/],
    ['a time without an offset', serializeChanges({ createdAt: '2026-01-01T10:00:00' }), /offset/],
    ['February 31', serializeChanges({ createdAt: '2026-02-31T10:00:00Z' }), /createdAt must be/],
    ['an unknown key', serializeChanges({ fadePct: 50 }), /payload.fadePct is not allowed/],
    ['a missing key', serializeChanges({ note: undefined }), /payload.note must be a string/],
    [
      'a rectangle of strings',
      serializeChanges({ inkRect: { x: '0', y: 0, w: 1, h: 1 } }),
      /payload.inkRect must be/,
    ],
  ]) {
    test(`refuses ${description}`, () => {
      assert.throws(() => parsePayload(payloadText), { code: 'invalid_entry', message });
    });
  }

  for (const createdAt of [
    '2026-01-01T10:00Z',
    '2026-01-01T10:00:00+0100',
    '2026-01-01T10:00:00-08',
    '2026-01-01T10:00:00.123456+05:30',
  ]) {
    test(`accepts the time ${createdAt}`, () => {
      assert.equal(parsePayload(serializeChanges({ createdAt })).createdAt, createdAt);
    });
  }

  test('accepts the escapes of other serializers', () => {
    const payloadText = serializeChanges({ note: 'NOTE' }).replace('NOTE', 'caf\\u00e9 1\\/2');
    assert.equal(parsePayload(payloadText).note, 'café 1/2');
  });

  test('accepts the number formats of other serializers', () => {
    const payloadText = serializeChanges().replace('"x":0.1,"y":0.1', '"x":0.0,"y":1e-05');
    assert.deepEqual(parsePayload(payloadText).inkRect, { x: 0, y: 0.00001, w: 0.4, h: 0.4 });
  });

  test('refuses an entry of another tattoo', async () => {
    await assert.rejects(
      parseLedgerEntry(await createEntry('void'), createUuid(9), computeSha256),
      /payload.tattooId must be/,
    );
  });

  test('refuses a wrong hash', async () => {
    const entry = { ...(await createEntry('void')), hash: 'b'.repeat(64) };
    await assert.rejects(parseLedgerEntry(entry, identity.tattooId, computeSha256), /hash must be/);
  });
});

describe('assertEntryApplies', () => {
  const baseline = { ...state, id: identity.sessionId, isBaseline: true };

  for (const [description, payload, sessions, code] of [
    ['a session before the baseline exists', createPayload('session'), [], 'baseline_missing'],
    ['a second baseline', createPayload('baseline'), [baseline], 'baseline_exists'],
    ['a void of the baseline', createPayload('void'), [baseline], 'baseline_required'],
    ['a correction of an unknown session', createPayload('correction'), [], 'session_missing'],
    [
      'another hash for the same photoKey',
      createPayload('correction', { photoSha256: 'b'.repeat(64) }),
      [baseline],
      'invalid_entry',
    ],
  ]) {
    test(`refuses ${description}`, () => {
      assert.throws(
        () => assertEntryApplies(payload, { sessions, entryCount: 1, today: '2026-06-01' }),
        { code },
      );
    });
  }
});
