import { createAnalysisPoller } from './analysisPoller';
import { createMutex } from './mutex';
import { findOperation, getTattooFailure, isPending } from './operations';
import { pullTattoo } from './pullTattoo';
import { createRetryLoop } from './retryLoop';
import { sendOperation } from './sendOperation';

/**
 * @typedef {object} SyncContext
 * @property {import('../api/createApi').Api} api
 * @property {import('./replica').Replica} replica
 * @property {import('./storage/accountStorage').AccountStorage} storage
 * @property {() => boolean} isPro
 * @property {() => Promise<unknown>} submitRenewal Posts the store's current receipt, if any.
 * @property {(task: () => Promise<unknown>) => Promise<unknown>} trackActivity
 * @property {(error: unknown) => void} onError For failures in the background.
 */
/**
 * @typedef {object} SyncEngine
 * @property {(tattooId: string) => void} wakeQueue Sends the tattoo's queue without further delay.
 * @property {() => void} wakeAllQueues
 * @property {(tattooId: string) => Promise<void>} pullTattoo
 * @property {() => Promise<void>} pullChangedTattoos
 * @property {() => void} updatePolling Follows a change of the replica.
 * @property {() => void} stop
 */

const MAX_CONCURRENT_PULL_COUNT = 4;

/**
 * Moves changes between the replica and the server. Each tattoo has its own retry loop and its own
 * network lock, under which its writes and fetches take turns.
 * @param {SyncContext} context
 * @returns {SyncEngine}
 */
export function createSyncEngine(context) {
  const { api, replica, isPro, trackActivity, onError } = context;
  const workers = new Map();
  // The server dates a tattoo on arrival, and the oldest is the one that a free account can use.
  const runCreationExclusive = createMutex();
  const poller = createAnalysisPoller(context, pullWithLock);
  let isStopped = false;

  function getWorker(tattooId) {
    if (!workers.has(tattooId)) {
      const runExclusive = createMutex();
      const loop = createRetryLoop(() => runExclusive(() => runStep(tattooId)), onError);
      workers.set(tattooId, { ...loop, runExclusive });
    }
    return workers.get(tattooId);
  }

  /** An operation that the free tier limits may only be allowed once a deletion has gone through. */
  function isWaitingForDeletion({ type, order, isRecorded }) {
    const isLimited = type === 'createTattoo' || (type === 'addSession' && !isRecorded && !isPro());
    const hasEarlierDeletion = (id) =>
      findOperation(replica.getState(id), 'deleteTattoo')?.order < order;
    return isLimited && replica.listTattooIds().some(hasEarlierDeletion);
  }

  async function sendDeletion(tattooId, deletion) {
    await sendOperation(context, tattooId, deletion);
    wakeAllQueues();
  }

  function selectTask(tattooId) {
    const state = replica.getState(tattooId);
    const deletion = findOperation(state, 'deleteTattoo');
    if (deletion) return () => sendDeletion(tattooId, deletion);
    if (getTattooFailure(state)) return null;

    const creation = findOperation(state, 'createTattoo');
    const pull = () => pullTattoo(context, tattooId);
    if (!creation && !state.record) return state.operations.length > 0 ? pull : null;

    const operation = creation ?? state.operations.find(isPending);
    if (!operation || isWaitingForDeletion(operation)) {
      return !creation && state.record.isStale ? pull : null;
    }
    const send = () => sendOperation(context, tattooId, operation);
    return creation ? () => runCreationExclusive(send) : send;
  }

  async function runStep(tattooId) {
    const task = selectTask(tattooId);
    if (task) await trackActivity(task);
    return task !== null;
  }

  function wakeQueue(tattooId) {
    if (!isStopped) getWorker(tattooId).wake();
  }

  function wakeAllQueues() {
    const getFirstOrder = (id) => replica.getState(id).operations[0]?.order ?? 0;
    replica
      .listTattooIds()
      .sort((left, right) => getFirstOrder(left) - getFirstOrder(right))
      .forEach(wakeQueue);
    poller.restart();
  }

  async function pullWithLock(tattooId) {
    await getWorker(tattooId).runExclusive(() => pullTattoo(context, tattooId));
    // A pull can queue an upload.
    wakeQueue(tattooId);
  }

  /** The list may be older than the replica, so it only selects the tattoos to fetch. */
  async function pullChangedTattoos() {
    const { tattoos } = await api.listTattoos();
    const revisions = new Map(tattoos.map(({ id, revision }) => [id, revision]));
    const hasChanged = (tattooId) => {
      const { record } = replica.getState(tattooId);
      if (!record) return revisions.has(tattooId);
      const isSameRevision = record.tattoo.revision === revisions.get(tattooId);
      return record.isStale || !isSameRevision || record.isForecastUnlocked !== isPro();
    };
    const tattooIds = [...new Set([...revisions.keys(), ...replica.listTattooIds()])];
    const changedIds = tattooIds.filter(hasChanged);

    const pullRemaining = async () => {
      while (changedIds.length > 0) await pullWithLock(changedIds.shift());
    };
    await Promise.all(Array.from({ length: MAX_CONCURRENT_PULL_COUNT }, pullRemaining));
  }

  function stop() {
    isStopped = true;
    poller.stop();
    workers.forEach((worker) => worker.stop());
  }

  return {
    wakeQueue,
    wakeAllQueues,
    pullTattoo: pullWithLock,
    pullChangedTattoos,
    updatePolling: poller.update,
    stop,
  };
}
