import { mapNotFoundToNull } from '../api/ApiError';
import { applySnapshot } from './acknowledgements';
import { queueLostPhotos } from './lostPhotos';
import { findOperation } from './operations';
import { detachDeletedTattoo } from './refusals';

/**
 * The order matters. The revision is read first, so a change during the fetch shows up as a newer
 * revision. The ledger is read before the sessions, so a correction is never built from an old
 * session onto a new head.
 */
async function fetchSnapshot({ api, isPro }, tattooId) {
  const isForecastUnlocked = isPro();
  const tattoo = await api.getTattoo(tattooId);
  const { entries } = await api.listEntries(tattooId);
  const [{ sessions }, forecast] = await Promise.all([
    api.listSessions(tattooId),
    api.getForecast(tattooId),
  ]);
  return { tattoo, entries, sessions, forecast, isForecastUnlocked };
}

/**
 * Replaces a tattoo's cached record with the server's and rebases its queue. The caller holds the
 * tattoo's network lock, so no write is acknowledged between the fetch and the update.
 * @param {import('./syncEngine').SyncContext} context
 * @param {string} tattooId
 * @returns {Promise<void>}
 */
export async function pullTattoo(context, tattooId) {
  const { replica, storage } = context;
  if (findOperation(replica.getState(tattooId), 'createTattoo')) return;

  const snapshot = await mapNotFoundToNull(fetchSnapshot(context, tattooId));
  await replica.updateState(tattooId, async (state) =>
    snapshot
      ? applySnapshot(await queueLostPhotos(state, snapshot, storage), snapshot)
      : detachDeletedTattoo(tattooId, state),
  );
}
