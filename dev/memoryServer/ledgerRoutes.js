import { getLatestCalendarDate } from '../../domain/calendarDate.js';
import { canAddSession } from '../../domain/entitlements.js';
import { getLedgerHead, getSessionState, toCanonicalJson } from '../../domain/ledger.js';
import { parseLedgerEntry, parsePayload } from '../../domain/ledgerPayload.js';
import { assertEntryApplies, isNextEntry } from '../../domain/ledgerRules.js';
import { RuleViolation } from '../../domain/RuleViolation.js';
import { resetMeasurement } from './analysis.js';
import { assertBodyFields, assertIdAvailable, HttpError, requireRow } from './HttpError.js';
import { computeSha256, isPro, listSessions, listTattoos, requireTattoo } from './rows.js';

const ENTRY_FIELDS = ['id', 'seq', 'kind', 'payload', 'prevHash', 'hash'];

const serializeMeasurementInput = ({ photoKey, inkRect, skinRect, isHealing }) =>
  toCanonicalJson([photoKey, inkRect, skinRect, isHealing]);

/**
 * @param {import('./rows.js').Rows} rows
 * @param {{conflictCount: number}} switches
 * @returns {import('./createMemoryServer.js').Routes}
 */
export function createLedgerRoutes(rows, switches) {
  const listEntries = (id) => rows.entries.filter(({ tattooId }) => tattooId === id);
  const findSession = (sessionId) => rows.sessions.find(({ id }) => id === sessionId);

  function toSessionResponse(row) {
    const { isBaseline, isVoid, createdSeq, ...session } = row;
    return { ...session, index: Math.max(0, listSessions(rows, row.tattooId).indexOf(row)) };
  }

  function assertIdsAvailable(entry, { sessionId, photoKey, photoSha256 }, isNewSession) {
    const photo = rows.photos.find((row) => row.photoKey === photoKey);
    assertIdAvailable(
      rows.entries.find(({ id }) => id === entry.id),
      'id',
    );
    assertIdAvailable(isNewSession && findSession(sessionId), 'payload.sessionId');
    assertIdAvailable(
      photo && (photo.sessionId !== sessionId || photo.photoSha256 !== photoSha256),
      'payload.photoKey',
    );
  }

  function applyPayload(payload, seq) {
    const { kind, tattooId, sessionId, photoKey, photoSha256 } = payload;
    if (kind === 'void') {
      findSession(sessionId).isVoid = true;
      for (const photo of rows.photos) if (photo.sessionId === sessionId) photo.bytes = null;
      return;
    }
    if (kind !== 'correction') {
      const isBaseline = kind === 'baseline';
      rows.sessions.push({ id: sessionId, tattooId, isBaseline, isVoid: false, createdSeq: seq });
    }
    if (!rows.photos.some((photo) => photo.photoKey === photoKey)) {
      rows.photos.push({ photoKey, photoSha256, sessionId, tattooId, bytes: null });
    }
    const session = findSession(sessionId);
    const previousInput = serializeMeasurementInput(session);
    Object.assign(session, getSessionState(payload, session.isBaseline));
    if (serializeMeasurementInput(session) === previousInput) return;
    const staleSessions = session.isBaseline ? listSessions(rows, tattooId) : [session];
    staleSessions.forEach((row) => resetMeasurement(rows, row));
  }

  async function appendEntry({ user, id: tattooId, body }, allowedKinds) {
    assertBodyFields(body, ENTRY_FIELDS, ['tattooId', 'createdAt']);
    const entry = { ...body, id: body.id.toLowerCase() };
    requireTattoo(rows, user, tattooId);
    if (!allowedKinds.includes(entry.kind)) {
      throw new RuleViolation('invalid_entry', `kind must be ${allowedKinds.join(' or ')}`);
    }
    const payload = await parseLedgerEntry(entry, tattooId, computeSha256);

    // Nothing below awaits, which makes it one transaction.
    const tattoo = requireTattoo(rows, user, tattooId);
    const entries = listEntries(tattooId);
    const identical = entries.find((row) => ENTRY_FIELDS.every((key) => row[key] === entry[key]));
    if (identical) return identical;

    const head = getLedgerHead(entries);
    if (switches.conflictCount-- > 0 || !isNextEntry(entry, head)) {
      throw new HttpError(409, 'seq_conflict', 'This tattoo was changed on another device.', head);
    }
    const isNewSession = allowedKinds.includes('session');
    const oldestTattooId = listTattoos(rows, user)[0].id;
    if (isNewSession && !canAddSession({ isPro: isPro(user), tattooId, oldestTattooId })) {
      throw new HttpError(
        403,
        'subscription_required',
        'Subscribe to add sessions to this tattoo.',
      );
    }
    assertEntryApplies(payload, {
      sessions: listSessions(rows, tattooId),
      entryCount: head.seq,
      today: getLatestCalendarDate(new Date()),
    });
    assertIdsAvailable(entry, payload, isNewSession);

    const storedEntry = { ...entry, tattooId, createdAt: new Date().toISOString() };
    rows.entries.push(storedEntry);
    applyPayload(payload, entry.seq);
    tattoo.revision += 1;
    return storedEntry;
  }

  return {
    'GET /tattoos/:id/sessions': ({ user, id }) => [
      200,
      { sessions: listSessions(rows, requireTattoo(rows, user, id).id).map(toSessionResponse) },
    ],

    'POST /tattoos/:id/sessions': async (request) => {
      const { payload } = await appendEntry(request, ['baseline', 'session']);
      return [201, toSessionResponse(findSession(parsePayload(payload).sessionId))];
    },

    'GET /tattoos/:id/ledger': ({ user, id }) => [
      200,
      { entries: listEntries(requireTattoo(rows, user, id).id) },
    ],

    'POST /tattoos/:id/ledger': async (request) => [
      201,
      await appendEntry(request, ['correction', 'void']),
    ],

    'GET /sessions/:id': ({ user, id }) => {
      const session = findSession(id);
      requireTattoo(rows, user, session?.tattooId);
      return [200, toSessionResponse(requireRow(!session.isVoid && session))];
    },
  };
}
