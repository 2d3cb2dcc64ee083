import { isDeepStrictEqual } from 'node:util';

import { getLatestCalendarDate } from '../../domain/calendarDate.js';
import { canAddSession } from '../../domain/entitlements.js';
import { getSessionState } from '../../domain/ledger.js';
import { parseLedgerEntry, parsePayload } from '../../domain/ledgerPayload.js';
import { assertEntryApplies, isNextEntry } from '../../domain/ledgerRules.js';
import { RuleViolation } from '../../domain/RuleViolation.js';
import * as ledgerRepository from '../repositories/ledgerRepository.js';
import { deleteSessionPhoto, reservePhotoKey } from '../repositories/photoRepository.js';
import * as sessionRepository from '../repositories/sessionRepository.js';
import { findTattoo, listTattooIds } from '../repositories/tattooRepository.js';
import { ApiError, createIdConflictError, requireFound } from './ApiError.js';
import { toSessionResponse } from './sessionService.js';
import { computeSha256 } from './sha256.js';
import { recordTattooChange } from './tattooRevision.js';
import { runWithTattooLock } from './tattooService.js';

const NEW_SESSION_KINDS = ['baseline', 'session'];
const CHANGE_KINDS = ['correction', 'void'];
/** A correction that changes none of these keeps its measurement. */
const MEASUREMENT_FIELDS = ['photoKey', 'inkRect', 'skinRect', 'isHealing'];

function assertEntryKind({ kind }, allowedKinds) {
  if (allowedKinds.includes(kind)) return;
  const message = `kind must be ${allowedKinds.join(' or ')} on this route, got ${kind}`;
  throw new RuleViolation('invalid_entry', message);
}

async function assertTattooTakesSessions(transaction, { userId, isPro }, tattooId) {
  const [oldestTattooId] = await listTattooIds(transaction, userId);
  if (!canAddSession({ isPro, tattooId, oldestTattooId })) {
    throw new ApiError(403, 'subscription_required', 'Subscribe to add sessions to this tattoo.');
  }
}

async function claimPhotoKey(transaction, { sessionId, photoKey, photoSha256 }) {
  if (!(await reservePhotoKey(transaction, sessionId, { photoKey, photoSha256 }))) {
    throw createIdConflictError('payload.photoKey', photoKey);
  }
}

async function addSession(transaction, payload, createdSeq) {
  const isBaseline = payload.kind === 'baseline';
  const session = { id: payload.sessionId, tattooId: payload.tattooId, createdSeq, isBaseline };
  const state = getSessionState(payload, isBaseline);
  if (!(await sessionRepository.insertSession(transaction, session, state))) {
    throw createIdConflictError('payload.sessionId', session.id);
  }
  await claimPhotoKey(transaction, payload);
}

/**
 * @param {{pool: import('pg').Pool, analysisService: object}} context
 * @returns {object}
 */
export function createLedgerService({ pool, analysisService }) {
  async function correctSession(transaction, payload, sessions) {
    const session = sessions.find(({ id }) => id === payload.sessionId);
    const state = getSessionState(payload, session.isBaseline);
    await claimPhotoKey(transaction, payload);
    await sessionRepository.updateSessionState(transaction, session.id, state);

    if (MEASUREMENT_FIELDS.some((field) => !isDeepStrictEqual(state[field], session[field]))) {
      const staleIds = session.isBaseline ? sessions.map(({ id }) => id) : [session.id];
      await analysisService.restartAnalyses(transaction, payload.tattooId, staleIds);
    }
  }

  async function voidSession(transaction, { tattooId, sessionId }) {
    await sessionRepository.markSessionVoid(transaction, sessionId);
    await deleteSessionPhoto(transaction, sessionId);
    // Without a photo, this only clears the measurement and cancels the job.
    await analysisService.restartAnalyses(transaction, tattooId, [sessionId]);
  }

  async function appendEntry(transaction, { caller, tattoo, entry }) {
    const payload = await parseLedgerEntry(entry, tattoo.id, computeSha256);
    const identicalEntry = await ledgerRepository.findIdenticalEntry(transaction, tattoo.id, entry);
    if (identicalEntry) return identicalEntry;

    const head = await ledgerRepository.findHead(transaction, tattoo.id);
    if (!isNextEntry(entry, head)) {
      throw new ApiError(409, 'seq_conflict', 'This tattoo was changed on another device.', {
        head,
      });
    }
    const isNewSession = NEW_SESSION_KINDS.includes(entry.kind);
    if (isNewSession) await assertTattooTakesSessions(transaction, caller, tattoo.id);
    const sessions = await sessionRepository.listSessions(transaction, tattoo);
    const today = getLatestCalendarDate(new Date());
    assertEntryApplies(payload, { sessions, entryCount: head.seq, today });

    const storedEntry = await ledgerRepository.insertEntry(transaction, tattoo.id, entry);
    if (!storedEntry) throw createIdConflictError('id', entry.id);
    if (isNewSession) await addSession(transaction, payload, entry.seq);
    else if (entry.kind === 'correction') await correctSession(transaction, payload, sessions);
    else await voidSession(transaction, payload);
    await recordTattooChange(transaction, tattoo.id);
    return storedEntry;
  }

  return {
    async listEntries({ userId }, tattooId) {
      requireFound(await findTattoo(pool, userId, tattooId), 'tattoo');
      return ledgerRepository.listEntries(pool, tattooId);
    },

    createSession: (caller, tattooId, entry) =>
      runWithTattooLock(pool, { userId: caller.userId, tattooId }, async (transaction, tattoo) => {
        assertEntryKind(entry, NEW_SESSION_KINDS);
        await appendEntry(transaction, { caller, tattoo, entry });
        const { sessionId } = parsePayload(entry.payload);
        const session = await sessionRepository.findSession(transaction, tattooId, sessionId);
        return toSessionResponse(session);
      }),

    async changeSession(caller, tattooId, entry) {
      const owner = { userId: caller.userId, tattooId };
      const storedEntry = await runWithTattooLock(pool, owner, (transaction, tattoo) => {
        assertEntryKind(entry, CHANGE_KINDS);
        return appendEntry(transaction, { caller, tattoo, entry });
      });
      analysisService.wakeWorkers();
      return storedEntry;
    },
  };
}
