import { getSessionState } from '../../../domain/ledger';
import { getToday } from '../../utils/dates';
import { createOperation } from '../operations';
import { rebaseOperations } from '../rebase';
import { SYNC_MESSAGES } from '../syncMessages';
import { persistTattooState } from './persistTattooState';

/** @typedef {import('../operations').TattooState} TattooState */

/** The details of a photo that has lost its own, until the user corrects them. */
const FALLBACK_DETAILS = {
  inkRect: { x: 0.25, y: 0.25, w: 0.5, h: 0.5 },
  skinRect: { x: 0.05, y: 0.05, w: 0.15, h: 0.15 },
  note: '',
  laserNote: '',
};

/**
 * @param {Partial<import('../operations').SessionState>} fields At least the photo's key and hash.
 * @returns {import('../operations').SessionState}
 */
export function createFallbackCapture(fields) {
  return getSessionState({ ...FALLBACK_DETAILS, visitDate: getToday(), ...fields }, false);
}

/** Lists the photo of an unreadable row as failed. Its entry may or may not be in the chain. */
async function recoverPhotoOperation({ id, photoKey }, storage, computeSha256) {
  const bytes = await storage.readPhoto(photoKey);
  if (!bytes) return null;
  return createOperation(id, 'addSession', {
    order: 0,
    sessionId: id,
    isBaseline: false,
    isRecorded: true,
    capture: createFallbackCapture({ photoKey, photoSha256: await computeSha256(bytes) }),
    failureMessage: SYNC_MESSAGES.detailsUnreadable,
  });
}

async function restoreOperation(row, storage, computeSha256) {
  if (!row.operation) {
    return row.photoKey ? recoverPhotoOperation(row, storage, computeSha256) : null;
  }
  // A provisional row belongs to a save that was interrupted. It counts once its photo has been written.
  const { isProvisional, ...operation } = row.operation;
  return isProvisional && !(await storage.getPhotoUri(row.photoKey)) ? null : operation;
}

/** A kill between the write of a record and the writes of its queue leaves the queue behind. */
async function catchUpQueue(storage, tattooId, previous) {
  if (!previous.record) return previous;
  const next = rebaseOperations(tattooId, previous);
  const change = { tattooId, previous, next, photos: [], releasedPhotoKeys: [] };
  // The next launch derives the same queue again, so a full disk need not stop this one.
  await persistTattooState(storage, change).catch(() => {});
  return next;
}

/**
 * Reads the cache and the queue. An unreadable record is left to be fetched again.
 * @param {import('./accountStorage').AccountStorage} storage
 * @param {(bytes: Uint8Array) => Promise<string>} computeSha256
 * @returns {Promise<Map<string, TattooState & {notice?: string}>>}
 */
export async function loadTattooStates(storage, computeSha256) {
  const [records, rows] = await Promise.all([storage.readRecords(), storage.readOperations()]);
  const states = new Map();

  for (const tattooId of new Set([...records.keys(), ...rows.map((row) => row.tattooId)])) {
    const operations = [];
    let notice;
    for (const row of rows.filter((candidate) => candidate.tattooId === tattooId)) {
      const operation = await restoreOperation(row, storage, computeSha256);
      if (operation) {
        operations.push(operation);
      } else {
        notice = SYNC_MESSAGES.changeUnreadable;
        await storage.removeOperation(tattooId, { id: row.id, capture: row }).catch(() => {});
      }
    }
    operations.sort((left, right) => left.order - right.order);
    const state = { record: records.get(tattooId) ?? null, operations };
    states.set(tattooId, { ...(await catchUpQueue(storage, tattooId, state)), notice });
  }
  return states;
}
