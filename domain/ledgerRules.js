import { getSessionState } from './ledger.js';
import { MAX_LEDGER_ENTRY_COUNT, MAX_SESSION_COUNT } from './limits.js';
import { assertNoFieldErrors, RuleViolation } from './RuleViolation.js';
import { validateRects, validateSessionDetails } from './validation.js';

/** @typedef {{id: string, isBaseline: boolean, visitDate: string, photoKey: string, photoSha256: string}} CurrentSession */

/**
 * @param {import('./ledger.js').LedgerEntry} entry
 * @param {import('./ledger.js').LedgerHead} head
 * @returns {boolean} False for a seq conflict.
 */
export function isNextEntry(entry, head) {
  return entry.seq === head.seq + 1 && entry.prevHash === head.hash;
}

function assertSessionCanBeAdded(payload, sessions) {
  const hasBaseline = sessions.some((session) => session.isBaseline);
  if (payload.kind === 'baseline' && hasBaseline) {
    throw new RuleViolation('baseline_exists', 'This tattoo already has its first photo.');
  }
  if (payload.kind === 'session' && !hasBaseline) {
    throw new RuleViolation('baseline_missing', 'Take this tattoo’s first photo before a session.');
  }
  if (sessions.length >= MAX_SESSION_COUNT) {
    throw new RuleViolation('limit_exceeded', `A tattoo can hold ${MAX_SESSION_COUNT} photos.`);
  }
}

function assertSessionCanBeChanged(payload, session) {
  if (!session) {
    throw new RuleViolation('session_missing', 'That session is no longer part of this tattoo.');
  }
  if (payload.kind === 'void' && session.isBaseline) {
    throw new RuleViolation('baseline_required', 'Your first photo can be replaced, not removed.');
  }
  if (payload.photoKey === session.photoKey && payload.photoSha256 !== session.photoSha256) {
    throw new RuleViolation(
      'invalid_entry',
      `payload.photoSha256 must be ${session.photoSha256} while photoKey is ${session.photoKey}`,
    );
  }
}

/**
 * Checks a parsed payload against the tattoo's current state. The uniqueness of `sessionId` and
 * `photoKey` spans all tattoos, so the store checks it.
 * @param {object} payload The result of `parsePayload`.
 * @param {{sessions: CurrentSession[], entryCount: number, today: string}} tattoo `sessions` are
 *   those that are not void.
 * @returns {void}
 * @throws {RuleViolation}
 */
export function assertEntryApplies(payload, { sessions, entryCount, today }) {
  if (entryCount >= MAX_LEDGER_ENTRY_COUNT) {
    throw new RuleViolation(
      'limit_exceeded',
      `A tattoo’s record can hold ${MAX_LEDGER_ENTRY_COUNT} entries.`,
    );
  }

  const session = sessions.find(({ id }) => id === payload.sessionId);
  if (payload.kind === 'baseline' || payload.kind === 'session') {
    assertSessionCanBeAdded(payload, sessions);
  } else {
    assertSessionCanBeChanged(payload, session);
  }
  if (payload.kind === 'void') return;

  const isBaseline = session?.isBaseline ?? payload.kind === 'baseline';
  const state = getSessionState(payload, isBaseline);
  const otherSessions = sessions.filter(({ id }) => id !== payload.sessionId);
  assertNoFieldErrors(validateRects(state));
  assertNoFieldErrors(validateSessionDetails(state, { isBaseline, otherSessions, today }));
}
