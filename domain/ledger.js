/**
 * @typedef {object} SessionState What a baseline, session or correction entry records.
 * @property {string} visitDate
 * @property {string} photoKey
 * @property {string} photoSha256
 * @property {import('./validation.js').Rect} inkRect
 * @property {import('./validation.js').Rect} skinRect
 * @property {string} note
 * @property {string} laserNote
 * @property {number} treatmentCount
 * @property {boolean} isHealing
 * @property {{amountMinor: number, currency: string} | null} cost
 */
/**
 * @typedef {SessionState & {id: string, isBaseline: boolean, isVoid: boolean, createdSeq: number,
 *   latestSeq: number}} RecordedSession
 */
/** @typedef {'baseline' | 'session' | 'correction' | 'void'} EntryKind */
/** @typedef {{seq: number, hash: string}} LedgerHead */
/**
 * @typedef {{id: string, seq: number, kind: EntryKind, payload: string, prevHash: string,
 *   hash: string}} LedgerEntry
 */
/** @typedef {(text: string) => string | Promise<string>} HashFunction Hex SHA-256 of UTF-8 text. */

/** @type {LedgerHead} */
export const EMPTY_HEAD = { seq: 0, hash: '0'.repeat(64) };

export const REQUIRED_STATE_FIELDS = [
  'visitDate',
  'photoKey',
  'photoSha256',
  'inkRect',
  'skinRect',
  'note',
  'laserNote',
];
const OPTIONAL_STATE_DEFAULTS = { treatmentCount: 1, isHealing: false, cost: null };
export const SESSION_STATE_FIELDS = [
  ...REQUIRED_STATE_FIELDS,
  ...Object.keys(OPTIONAL_STATE_DEFAULTS),
];

/**
 * @param {unknown} value JSON data.
 * @returns {string} JSON with keys sorted at every depth and no whitespace.
 */
export function toCanonicalJson(value) {
  if (value === null || typeof value !== 'object') return JSON.stringify(value);
  if (Array.isArray(value)) return `[${value.map(toCanonicalJson).join(',')}]`;
  const members = Object.keys(value)
    .filter((key) => value[key] !== undefined)
    .sort()
    .map((key) => `${JSON.stringify(key)}:${toCanonicalJson(value[key])}`);
  return `{${members.join(',')}}`;
}

/**
 * @param {object} source A parsed payload or a session.
 * @param {boolean} isBaseline The baseline's `treatmentCount` is always 0.
 * @returns {SessionState} The state fields of `source`, with defaults for absent optional ones.
 */
export function getSessionState(source, isBaseline) {
  const state = Object.fromEntries(
    SESSION_STATE_FIELDS.map((field) => [field, source[field] ?? OPTIONAL_STATE_DEFAULTS[field]]),
  );
  return isBaseline ? { ...state, treatmentCount: 0 } : state;
}

/**
 * @param {{prevHash: string, payload: string}} entry
 * @param {HashFunction} computeSha256
 * @returns {Promise<string>}
 */
export async function computeEntryHash({ prevHash, payload }, computeSha256) {
  return computeSha256(prevHash + payload);
}

/**
 * @param {{id: string, head: LedgerHead, kind: EntryKind, tattooId: string, sessionId: string,
 *   createdAt: string, state?: Partial<SessionState>}} fields A void entry takes no `state`.
 * @param {HashFunction} computeSha256
 * @returns {Promise<LedgerEntry>} The entry that follows `head`.
 */
export async function createLedgerEntry(fields, computeSha256) {
  const { id, head, kind, tattooId, sessionId, createdAt, state } = fields;
  const payload = toCanonicalJson({ ...state, kind, tattooId, sessionId, createdAt });
  const entry = { id, seq: head.seq + 1, kind, payload, prevHash: head.hash };
  return { ...entry, hash: await computeEntryHash(entry, computeSha256) };
}

/**
 * @param {LedgerEntry[]} entries In seq order.
 * @returns {LedgerHead}
 */
export function getLedgerHead(entries) {
  const { seq, hash } = entries[entries.length - 1] ?? EMPTY_HEAD;
  return { seq, hash };
}

/**
 * @param {object} payload Parsed, with valid types.
 * @returns {object} With its UUIDs in lowercase, as the API returns them. The payload's text keeps
 *   the client's spelling, since the hash covers it.
 */
export function normalizePayloadIds(payload) {
  const idKeys = ['tattooId', 'sessionId', 'photoKey'].filter((key) => key in payload);
  return {
    ...payload,
    ...Object.fromEntries(idKeys.map((key) => [key, payload[key].toLowerCase()])),
  };
}

/**
 * @param {LedgerEntry[]} entries In seq order, each with a valid payload.
 * @returns {Map<string, RecordedSession>} Every session by id, as its latest entry leaves it.
 */
export function replayLedger(entries) {
  const sessions = new Map();
  for (const { seq, payload: payloadText } of entries) {
    const payload = normalizePayloadIds(JSON.parse(payloadText));
    const previous = sessions.get(payload.sessionId) ?? {
      id: payload.sessionId,
      isBaseline: payload.kind === 'baseline',
      isVoid: false,
      createdSeq: seq,
    };
    const changes =
      payload.kind === 'void' ? { isVoid: true } : getSessionState(payload, previous.isBaseline);
    sessions.set(previous.id, { ...previous, ...changes, latestSeq: seq });
  }
  return sessions;
}

/**
 * @template {{visitDate: string, createdSeq: number}} Session
 * @param {Session[]} sessions The sessions that are not void.
 * @returns {(Session & {index: number})[]} Ordered by visit date and then by seq.
 */
export function orderSessions(sessions) {
  const compareSessions = (left, right) =>
    Date.parse(left.visitDate) - Date.parse(right.visitDate) || left.createdSeq - right.createdSeq;
  return [...sessions].sort(compareSessions).map((session, index) => ({ ...session, index }));
}
