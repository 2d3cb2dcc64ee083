import { redactForecast } from '../../domain/entitlements';
import { computeForecast } from '../../domain/forecast';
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
 * @typedef {object} FailedCapture A photo that needs the user.
 * @property {string} viewId The id under which it is shown.
 * @property {import('../sync/operations').Operation} operation
 * @property {import('../sync/operations').CachedSession} [session] Set when only the upload failed.
 */

function listFailedCaptures(tattooId, state) {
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

/**
 * @param {string} tattooId
 * @param {import('../sync/operations').TattooState} state
 * @param {string} viewId
 * @returns {FailedCapture | undefined}
 */
export function findFailedCapture(tattooId, state, viewId) {
  return listFailedCaptures(tattooId, state).find((capture) => capture.viewId === viewId);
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

/** The cached forecast predates queued changes, so it is then computed as the server will. */
function projectForecast(tattoo, state) {
  const { record, operations } = state;
  if (!record.isStale && operations.length === 0) return record.forecast;
  const sessions = projectSessions(tattoo.id, state);
  return { ...record.forecast, ...computeForecast(sessions, tattoo.goalFadePct) };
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
    forecast: record?.forecast ? redactForecast(projectForecast(tattoo, state), isPro) : null,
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
