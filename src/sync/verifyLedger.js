import { getLedgerHead, replayLedger } from '../../domain/ledger';
import { BREAK_REASONS, findChainBreak, listSessionBreaks } from '../../domain/ledgerVerification';
import { mapNotFoundToNull } from '../api/ApiError';
import { getErrorMessage } from '../utils/errorMessages';

/**
 * @typedef {{status: 'intact', entryCount: number, photoCount: number,
 *   head: import('../../domain/ledger').LedgerHead} |
 *   {status: 'broken', seq: number, reason: string} |
 *   {status: 'unverified', reason: string}} Verdict
 */

const MAX_ATTEMPT_COUNT = 3;
const NOT_ON_SERVER_REASON = 'This tattoo isn’t uploaded, so there is no record to check yet.';
const STILL_CHANGING_REASON = 'The record is still being updated. Try again in a moment.';

const createBrokenVerdict = ({ seq, cause }) => ({
  status: 'broken',
  seq,
  reason: BREAK_REASONS[cause],
});

async function checkPhotos({ api, computeSha256 }, { entries, sessions }) {
  const recordedSessions = replayLedger(entries);
  const breaks = [];
  let photoCount = 0;
  for (const { id, photoKey, status } of sessions) {
    if (!recordedSessions.has(id)) continue;
    const { latestSeq: seq, photoSha256 } = recordedSessions.get(id);
    // No hash covers `status`, so it excuses an absent photo but never a stored one.
    const bytes = await mapNotFoundToNull(api.downloadPhoto(photoKey, 'full'));
    if (bytes) {
      photoCount += 1;
      const isMatch = (await computeSha256(bytes)) === photoSha256;
      if (!isMatch) breaks.push({ seq, cause: 'photo_mismatch' });
    } else if (status !== 'pending_upload') {
      breaks.push({ seq, cause: 'photo_missing' });
    }
  }
  return { breaks, photoCount };
}

/** Resolves to null when the head moved, since the sessions may then be newer than the entries. */
async function attemptVerification(context, tattooId) {
  const { api, replica, engine, computeSha256 } = context;
  await engine.pullTattoo(tattooId);
  const { record } = replica.getState(tattooId);
  if (!record) return { status: 'unverified', reason: NOT_ON_SERVER_REASON };

  const chainBreak = await findChainBreak({ ...record, tattooId }, computeSha256);
  if (chainBreak) return createBrokenVerdict(chainBreak);

  const { breaks: photoBreaks, photoCount } = await checkPhotos(context, record);
  const head = getLedgerHead(record.entries);
  const { entries: latestEntries } = await api.listEntries(tattooId);
  if (getLedgerHead(latestEntries).hash !== head.hash) return null;

  const [firstBreak] = [...listSessionBreaks(record.entries, record.sessions), ...photoBreaks].sort(
    (left, right) => left.seq - right.seq,
  );
  if (firstBreak) return createBrokenVerdict(firstBreak);
  return { status: 'intact', entryCount: record.entries.length, photoCount, head };
}

/**
 * Checks a tattoo's freshly fetched chain, sessions and photos against each other and against the
 * chain that this device remembers.
 * @param {{api: import('../api/createApi').Api, replica: import('./replica').Replica,
 *   engine: import('./syncEngine').SyncEngine,
 *   computeSha256: (data: string | Uint8Array) => Promise<string>}} context
 * @param {string} tattooId
 * @returns {Promise<Verdict>}
 */
export async function verifyLedger(context, tattooId) {
  try {
    for (let attempt = 0; attempt < MAX_ATTEMPT_COUNT; attempt++) {
      const verdict = await attemptVerification(context, tattooId);
      if (verdict) return verdict;
    }
    return { status: 'unverified', reason: STILL_CHANGING_REASON };
  } catch (error) {
    return { status: 'unverified', reason: getErrorMessage(error) };
  }
}
