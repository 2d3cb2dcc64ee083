import { getLatestCalendarDate } from '../../../domain/calendarDate';
import { assertEntryApplies } from '../../../domain/ledgerRules';
import { RuleViolation } from '../../../domain/RuleViolation';
import { projectSessions, projectTattoo } from '../../sync/projection';

/** @typedef {import('../../sync/operations').TattooState} TattooState */

/**
 * @param {string} tattooId
 * @param {TattooState} state
 * @returns {import('../../sync/operations').Schemas['Tattoo']}
 * @throws {RuleViolation}
 */
export function requireTattoo(tattooId, state) {
  const tattoo = projectTattoo(tattooId, state);
  if (!tattoo || tattoo.deleted) {
    throw new RuleViolation('tattoo_missing', 'This tattoo has been deleted.');
  }
  return tattoo;
}

/**
 * Applies the server's rules before a change is queued, while the user can still correct it.
 * @param {string} tattooId
 * @param {TattooState} state
 * @param {{kind: import('../../../domain/ledger').EntryKind, sessionId: string}} payload With the
 *   session's whole state, unless it is a void.
 * @returns {void}
 * @throws {RuleViolation}
 */
export function assertChangeApplies(tattooId, state, payload) {
  assertEntryApplies(payload, {
    sessions: projectSessions(tattooId, state),
    entryCount: state.record?.entries.length ?? 0,
    today: getLatestCalendarDate(new Date()),
  });
}
