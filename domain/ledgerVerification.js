import {
  computeEntryHash,
  EMPTY_HEAD,
  getSessionState,
  replayLedger,
  toCanonicalJson,
} from './ledger.js';
import { parsePayload } from './ledgerPayload.js';
import { isNextEntry } from './ledgerRules.js';

/** @typedef {import('./ledger.js').LedgerEntry} LedgerEntry */
/** @typedef {import('./ledger.js').HashFunction} HashFunction */
/** @typedef {{seq: number, cause: keyof typeof BREAK_REASONS}} LedgerBreak */

/** What users read for each cause of a break. */
export const BREAK_REASONS = {
  entry_missing: 'This entry has been removed from the record.',
  link_mismatch: 'This entry doesn’t follow from the one before it.',
  hash_mismatch: 'This entry was changed after it was recorded.',
  payload_invalid: 'This entry doesn’t hold a valid record for this tattoo.',
  kind_mismatch: 'This entry’s label doesn’t match what it recorded.',
  chain_rewritten: 'The record has been rewritten from here since this phone last saw it.',
  session_mismatch: 'The session no longer matches what this entry recorded.',
  session_unrecorded: 'There is a session that no entry recorded.',
  photo_mismatch: 'The stored photo isn’t the one this entry recorded.',
  photo_missing: 'The photo that this entry recorded is missing.',
};

function parsePayloadOrNull(payloadText) {
  try {
    return parsePayload(payloadText);
  } catch {
    return null;
  }
}

/**
 * @template {LedgerEntry} Entry
 * @param {Entry[]} entries
 * @returns {Entry[]} Those with a valid payload, which `replayLedger` can take.
 */
export function listReadableEntries(entries) {
  return entries.filter(({ payload }) => parsePayloadOrNull(payload) !== null);
}

/**
 * @param {string[]} hashes Of consecutive entries from seq 1.
 * @returns {import('./ledger.js').LedgerHead}
 */
export function getHeadOfHashes(hashes) {
  return hashes.length === 0 ? EMPTY_HEAD : { seq: hashes.length, hash: hashes[hashes.length - 1] };
}

async function findEntryFault(entry, head, tattooId, computeSha256) {
  if (entry?.seq !== head.seq + 1) return 'entry_missing';
  if (!isNextEntry(entry, head)) return 'link_mismatch';
  if (entry.hash !== (await computeEntryHash(entry, computeSha256))) return 'hash_mismatch';
  const payload = parsePayloadOrNull(entry.payload);
  if (payload?.tattooId !== tattooId) return 'payload_invalid';
  return payload.kind === entry.kind ? null : 'kind_mismatch';
}

/**
 * @param {{tattooId: string, entries: LedgerEntry[], trustedHashes: string[]}} ledger
 *   `trustedHashes` are those of the entries that the device has seen before, from seq 1.
 * @param {HashFunction} computeSha256
 * @returns {Promise<LedgerBreak | null>} The first break.
 */
export async function findChainBreak({ tattooId, entries, trustedHashes }, computeSha256) {
  for (let index = 0; index < Math.max(entries.length, trustedHashes.length); index++) {
    const entry = entries[index];
    const seq = index + 1;
    const fault = await findEntryFault(
      entry,
      entries[index - 1] ?? EMPTY_HEAD,
      tattooId,
      computeSha256,
    );
    if (fault) return { seq, cause: fault };
    if (seq <= trustedHashes.length && entry.hash !== trustedHashes[index]) {
      return { seq, cause: 'chain_rewritten' };
    }
  }
  return null;
}

/**
 * @param {{tattooId: string, entries: LedgerEntry[], trustedHashes: string[]}} ledger
 * @param {HashFunction} computeSha256
 * @returns {Promise<string[]>} `trustedHashes` and those of the valid entries that continue them.
 *   A truncated or rewritten chain continues nothing, so the evidence against it is kept.
 */
export async function extendTrustedHashes({ tattooId, entries, trustedHashes }, computeSha256) {
  const hashes = [...trustedHashes];
  for (const entry of entries.slice(hashes.length)) {
    if (await findEntryFault(entry, getHeadOfHashes(hashes), tattooId, computeSha256)) break;
    hashes.push(entry.hash);
  }
  return hashes;
}

function matchesRecord(session, recorded) {
  if (recorded.isVoid || !session) return recorded.isVoid && !session;
  const serializeState = (source) => toCanonicalJson(getSessionState(source, false));
  return serializeState(session) === serializeState(recorded);
}

/**
 * @param {LedgerEntry[]} entries A chain without a break.
 * @param {(import('./ledger.js').SessionState & {id: string})[]} sessions Those that are not void.
 * @returns {LedgerBreak[]} One for each session that disagrees with its latest entry. A session
 *   without any entry breaks at the seq after the head.
 */
export function listSessionBreaks(entries, sessions) {
  const recordedSessions = replayLedger(entries);
  const sessionsById = new Map(sessions.map((session) => [session.id, session]));
  const mismatches = [...recordedSessions.values()]
    .filter((recorded) => !matchesRecord(sessionsById.get(recorded.id), recorded))
    .map(({ latestSeq }) => ({ seq: latestSeq, cause: 'session_mismatch' }));
  const unrecorded = sessions
    .filter(({ id }) => !recordedSessions.has(id))
    .map(() => ({ seq: entries.length + 1, cause: 'session_unrecorded' }));
  return [...mismatches, ...unrecorded];
}
