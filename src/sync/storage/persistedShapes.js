/** Checks on what is read back from storage. One that throws counts as false. */

import { isCalendarDate } from '../../../domain/calendarDate';
import { SESSION_STATE_FIELDS } from '../../../domain/ledger';
import { TATTOO_FIELDS } from '../../../domain/tattoo';

/**
 * @param {unknown} value
 * @returns {boolean}
 */
export const isString = (value) => typeof value === 'string';

const isObject = (value) => typeof value === 'object' && value !== null;
const hasFields = (value, fields) => fields.every((field) => value[field] !== undefined);

const isSessionState = (state) =>
  hasFields(state, SESSION_STATE_FIELDS) &&
  isCalendarDate(state.visitDate) &&
  isString(state.photoKey) &&
  isObject(state.inkRect) &&
  isObject(state.skinRect);

const CHECKS_BY_OPERATION_TYPE = {
  createTattoo: ({ changes }) => hasFields(changes, TATTOO_FIELDS),
  updateTattoo: ({ changes }) => isObject(changes),
  deleteTattoo: () => true,
  addSession: ({ sessionId, capture }) => isString(sessionId) && isSessionState(capture),
  correctSession: ({ sessionId, changes, capture }) =>
    isString(sessionId) && isObject(changes) && (!capture || isSessionState(capture)),
  voidSession: ({ sessionId }) => isString(sessionId),
};

/**
 * @param {any} operation
 * @returns {boolean}
 */
export function isOperation(operation) {
  return (
    isString(operation.id) &&
    isString(operation.createdAt) &&
    Number.isInteger(operation.order) &&
    (operation.failureMessage === null || isString(operation.failureMessage)) &&
    CHECKS_BY_OPERATION_TYPE[operation.type](operation)
  );
}

/**
 * @param {any} record
 * @returns {boolean}
 */
export function isTattooRecord({ tattoo, sessions, entries, forecast, trustedHashes }) {
  return (
    hasFields(tattoo, ['id', 'createdAt', 'revision', ...TATTOO_FIELDS]) &&
    sessions.every((session) => hasFields(session, ['id', 'status', ...SESSION_STATE_FIELDS])) &&
    entries.every((entry) => hasFields(entry, ['id', 'seq', 'payload', 'hash'])) &&
    typeof forecast === 'object' &&
    trustedHashes.every(isString)
  );
}

/**
 * @param {any} profile
 * @returns {boolean}
 */
export function isProfile({ user, flags, hasLoadedTattoos }) {
  return (
    hasFields(user, ['id', 'email', 'disclaimerAcceptedAt', 'proExpiresAt']) &&
    flags.every(isString) &&
    typeof hasLoadedTattoos === 'boolean'
  );
}
