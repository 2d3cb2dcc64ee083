import { redactForecast } from '../../domain/entitlements';
import { getHeadOfHashes } from '../../domain/ledgerVerification';
import { getTattooFailure, isPending } from '../sync/operations';
import { projectSessions, UNMEASURED_FIELDS } from '../sync/projection';

/** @typedef {import('../sync/operations').Schemas} Schemas */
/** @typedef {import('../sync/replica').ReplicaState} ReplicaState */
/** @typedef {Schemas['Session'] & {isBaseline: boolean, canRetryUpload: boolean}} SessionView */
/** @typedef {Schemas['LedgerEntry'] & {isUnsent: boolean}} LedgerEntryView */
/**
 * @typedef {Schemas['Tattoo'] & {sessions: SessionView[], rejectedSessions: SessionView[],
 *   forecast: Schemas['Forecast'] | null, head: Schemas['LedgerHead'], canAddSession: boolean,
 *   syncState: 'synced' | 'pending' | 'failed', failureMessage: string | null}} TattooView
 */

/**
 * @param {string} tattooId
 * @param {import('../sync/operations').TattooState} state
 * @returns {{viewId: string, operation: import('../sync/operations').Operation,
 *   session?: import('../sync/operations').CachedSession}[]} Each photo that needs the user, with
 *   the id under which it is shown. `session` is set when only the upload failed.
 */
export function listFailedCaptures(tattooId, state) {
  const isTattooFailed = getTattooFailure(state) !== null;
  const sessions = isTattooFailed ? [] : projectSessions(tattooId, state);
  return state.operations
    .filter((operation) => operation.capture && (isTattooFailed || !isPending(operation)))
    .map((operation) => {
      const session = sessions.find(({ photoKey }) => photoKey === operation.capture.photoKey);
      const ownsSessionId =
        operation.type === 'addSession' && !sessions.some(({ id }) => id === operation.sessionId);
      const viewId = session?.id ?? (ownsSessionId ? operation.sessionId : operation.id);
      return { viewId, operation, session };
    });
}

function createSessionViews(tattooId, state) {
  const tattooFailure = getTattooFailure(state);
  const failedCaptures = listFailedCaptures(tattooId, state);
  const getFailureFields = (operation) => ({
    status: 'failed',
    failureMessage: tattooFailure ?? operation.failureMessage,
    canRetryUpload: !operation.isDiscarded,
  });

  const sessions = (tattooFailure ? [] : projectSessions(tattooId, state)).map(
    ({ createdSeq, ...session }) => {
      const failure = failedCaptures.find((capture) => capture.session?.id === session.id);
      return {
        ...session,
        canRetryUpload: false,
        ...(failure && getFailureFields(failure.operation)),
      };
    },
  );
  const rejectedSessions = failedCaptures
    .filter(({ session, operation }) => !session && !operation.isDiscarded)
    .map(({ viewId, operation }, index) => ({
      ...operation.capture,
      ...UNMEASURED_FIELDS,
      ...getFailureFields(operation),
      id: viewId,
      tattooId,
      index: sessions.length + index,
      isBaseline: false,
    }));
  return { sessions, rejectedSessions };
}

function getSyncState({ operations }) {
  const activeOperations = operations.filter(({ isDiscarded }) => !isDiscarded);
  if (!activeOperations.every(isPending)) return 'failed';
  return activeOperations.length > 0 ? 'pending' : 'synced';
}

/**
 * @param {Schemas['Tattoo']} tattoo With its queued edits applied.
 * @param {ReplicaState} state
 * @param {{isPro: boolean, canAddSession: boolean}} entitlements
 * @returns {TattooView}
 */
export function createTattooView(tattoo, state, { isPro, canAddSession }) {
  const { record } = state;
  const failureMessage = getTattooFailure(state);
  return {
    ...tattoo,
    ...createSessionViews(tattoo.id, state),
    forecast: record?.forecast ? redactForecast(record.forecast, isPro) : null,
    head: getHeadOfHashes(record?.trustedHashes ?? []),
    canAddSession: canAddSession && failureMessage === null,
    syncState: getSyncState(state),
    failureMessage,
  };
}

/**
 * @param {ReplicaState} state
 * @returns {{entries: LedgerEntryView[]}}
 */
export function createLedgerView({ record, unsentEntries }) {
  return {
    entries: [
      ...(record?.entries ?? []).map((entry) => ({ ...entry, isUnsent: false })),
      ...unsentEntries.map((entry) => ({ ...entry, isUnsent: true })),
    ],
  };
}
