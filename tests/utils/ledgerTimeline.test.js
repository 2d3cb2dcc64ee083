import { toCanonicalJson } from '../../domain/ledger';
import { buildLedgerTimeline } from '../../src/utils/ledgerTimeline';

const createUuid = (digit) => `00000000-0000-4000-8000-00000000000${digit}`;
const STATE = {
  visitDate: '2026-03-02',
  photoKey: createUuid(9),
  photoSha256: 'a'.repeat(64),
  inkRect: { x: 0.3, y: 0.2, w: 0.4, h: 0.5 },
  skinRect: { x: 0.3, y: 0.8, w: 0.2, h: 0.1 },
  note: 'Sore',
  laserNote: '',
};
const MEASURED = { status: 'done', isHealing: false, contrast: 20 };
const BASELINE = {
  ...MEASURED,
  id: createUuid(1),
  isBaseline: true,
  treatmentCount: 0,
  fadePct: 0,
};
const SESSION = {
  ...MEASURED,
  id: createUuid(2),
  isBaseline: false,
  treatmentCount: 1,
  fadePct: 50,
};

function createEntry(seq, kind, session, changes) {
  const state = kind === 'void' ? {} : { ...STATE, ...changes };
  const identity = {
    kind,
    tattooId: createUuid(0),
    sessionId: session.id,
    createdAt: '2026-03-02T10:00:00Z',
  };
  return { seq, kind, payload: toCanonicalJson({ ...identity, ...state }), isUnsent: false };
}

const ENTRIES = [createEntry(1, 'baseline', BASELINE), createEntry(2, 'session', SESSION)];
const CORRECTION = createEntry(3, 'correction', SESSION, { note: '', isHealing: true });

const listStatuses = (entries, sessions = [BASELINE, SESSION]) =>
  buildLedgerTimeline(entries, sessions).map(({ status }) => status.label);

it('shows a session’s result on its latest entry and marks the superseded one', () => {
  expect(listStatuses([...ENTRIES, CORRECTION])).toEqual([
    '50.0% faded',
    'Replaced by entry 3',
    'Starting point',
  ]);
});

it('marks the entries of a removed session', () => {
  expect(listStatuses([...ENTRIES, createEntry(3, 'void', SESSION)], [BASELINE])).toEqual([
    'Removed',
    'Removed by entry 3',
    'Starting point',
  ]);
});

it('titles each entry by its session, beside its kind', () => {
  const timeline = buildLedgerTimeline([...ENTRIES, CORRECTION], [BASELINE, SESSION]);
  expect(timeline.map(({ title, kindLabel }) => [title, kindLabel])).toEqual([
    ['Session 1', 'Correction'],
    ['Session 1', 'New session'],
    ['First photo', 'First photo'],
  ]);
});

it('dates an entry by its hashed payload, not by the server’s column', () => {
  const entry = { ...ENTRIES[0], createdAt: '2020-01-01T00:00:00Z' };
  expect(buildLedgerTimeline([entry], [BASELINE])[0].recordedAt).toBe('2026-03-02T10:00:00Z');
});

it('marks an unsent entry', () => {
  expect(listStatuses([...ENTRIES, { ...CORRECTION, isUnsent: true }])[0]).toBe(
    'Waiting to upload',
  );
});

it('lists only the fields that a correction changed, with their earlier values', () => {
  const [{ fields }] = buildLedgerTimeline([...ENTRIES, CORRECTION], [BASELINE, SESSION]);

  expect(fields).toEqual([
    { label: 'Still healing', text: 'Yes', previousText: 'No' },
    { label: 'Clinic note', text: 'None', previousText: 'Sore' },
  ]);
});

it.each([
  ['is not JSON', '{"kind":'],
  ['is null', 'null'],
  ['has a note that is an object', createEntry(2, 'session', SESSION, { note: {} }).payload],
  [
    'has an impossible date',
    createEntry(2, 'session', SESSION, { visitDate: '2026-13-45' }).payload,
  ],
  [
    'has a malformed currency',
    createEntry(2, 'session', SESSION, { cost: { amountMinor: 1, currency: '$' } }).payload,
  ],
])(
  'marks an entry whose payload %s as unreadable and still describes the others',
  (_description, payload) => {
    expect(listStatuses([ENTRIES[0], { ...ENTRIES[1], payload }, CORRECTION])).toEqual([
      '50.0% faded',
      'Unreadable',
      'Starting point',
    ]);
  },
);
