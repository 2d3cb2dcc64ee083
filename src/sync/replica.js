import { extendTrustedHashes } from '../../domain/ledgerVerification';
import { DeviceError, runStorageWrite } from './DeviceError';
import { createMutex } from './mutex';
import { buildUnsentEntries, listPhotoKeys } from './projection';
import { loadTattooStates } from './storage/loadTattooStates';
import { persistTattooState } from './storage/persistTattooState';

/**
 * @typedef {import('./operations').TattooState &
 *   {unsentEntries: import('./operations').Schemas['LedgerEntry'][]}} ReplicaState
 */
/**
 * @typedef {import('./operations').TattooState & {notice?: string,
 *   photos?: {photoKey: string, bytes: Uint8Array}[]}} TransitionResult `photos` are those of the
 *   operations that the transition added.
 */
/**
 * @typedef {object} Replica
 * @property {() => Promise<void>} load
 * @property {() => string[]} listTattooIds
 * @property {(tattooId: string) => ReplicaState} getState
 * @property {(photoKey: string) => boolean} isPhotoReferenced
 * @property {(tattooId: string, transition: (state: ReplicaState) => TransitionResult |
 *   Promise<TransitionResult>) => Promise<void>} updateState Persists the result and only then
 *   publishes it. If that fails, it rejects and the state is unchanged.
 * @property {import('./mutex').RunExclusive} runWrite For any other write to the account's storage.
 * @property {() => Promise<void>} close Finishes the writes requested so far and refuses later ones.
 */

const EMPTY_STATE = { record: null, operations: [], unsentEntries: [] };

/**
 * The device's copy of one account: the cached server state and the queue, by tattoo.
 * @param {{storage: import('./storage/accountStorage').AccountStorage,
 *   computeSha256: (data: string | Uint8Array) => Promise<string>,
 *   onChange: (change: {notice?: string, releasedPhotoKeys?: string[]}) => void}} options
 * @returns {Replica}
 */
export function createReplica({ storage, computeSha256, onChange }) {
  const states = new Map();
  const runExclusive = createMutex();
  let lastOrder = 0;
  let isClosed = false;

  const getState = (tattooId) => states.get(tattooId) ?? EMPTY_STATE;

  async function runWrite(task) {
    if (isClosed) throw new DeviceError('unauthorized', 'The account is signed out');
    return runExclusive(task);
  }

  function isPhotoReferenced(photoKey, excludedTattooId) {
    return [...states].some(
      ([id, state]) => id !== excludedTattooId && listPhotoKeys(id, state).includes(photoKey),
    );
  }

  async function completeState(tattooId, { record, operations, removedCreation }) {
    const state = {
      record,
      operations: operations.map((operation) =>
        operation.order === undefined ? { ...operation, order: ++lastOrder } : operation,
      ),
      removedCreation: record || operations.length > 0 ? undefined : removedCreation,
    };
    if (record) {
      const trustedHashes = await extendTrustedHashes({ ...record, tattooId }, computeSha256);
      const isExtended = trustedHashes.length > record.trustedHashes.length;
      if (isExtended) state.record = { ...record, trustedHashes };
    }
    return { ...state, unsentEntries: await buildUnsentEntries(tattooId, state, computeSha256) };
  }

  function listReleasedPhotoKeys(tattooId, previous, next) {
    const keptKeys = new Set(listPhotoKeys(tattooId, next));
    return [...new Set(listPhotoKeys(tattooId, previous))].filter(
      (photoKey) => !keptKeys.has(photoKey) && !isPhotoReferenced(photoKey, tattooId),
    );
  }

  async function commitTransition(tattooId, transition) {
    const previous = getState(tattooId);
    const { notice, photos = [], ...result } = await transition(previous);
    const next = await completeState(tattooId, result);
    const releasedPhotoKeys = listReleasedPhotoKeys(tattooId, previous, next);
    await runStorageWrite(() =>
      persistTattooState(storage, { tattooId, previous, next, photos, releasedPhotoKeys }),
    );
    states.set(tattooId, next);
    onChange({ notice, releasedPhotoKeys });
  }

  async function load() {
    for (const [tattooId, state] of await loadTattooStates(storage, computeSha256)) {
      lastOrder = Math.max(lastOrder, ...state.operations.map(({ order }) => order));
      states.set(tattooId, await completeState(tattooId, state));
      if (state.notice) onChange({ notice: state.notice });
    }
  }

  function close() {
    isClosed = true;
    return runExclusive(() => {});
  }

  return {
    load,
    listTattooIds: () => [...states.keys()],
    getState,
    isPhotoReferenced,
    updateState: (tattooId, transition) => runWrite(() => commitTransition(tattooId, transition)),
    runWrite,
    close,
  };
}
