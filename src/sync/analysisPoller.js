import { mapNotFoundToNull } from '../api/ApiError';
import { getPollDelayMs } from './backoff';

/**
 * Polls the sessions that the server is analysing, and pulls a tattoo (with its forecast) as soon
 * as one of them has left that status.
 * @param {import('./syncEngine').SyncContext} context
 * @param {(tattooId: string) => Promise<void>} pullTattoo
 * @returns {{update: () => void, restart: () => void, stop: () => void}} `update` follows a change
 *   of the replica; `restart` returns to the shortest delay.
 */
export function createAnalysisPoller({ api, replica, onError }, pullTattoo) {
  let polledSessionIds = [];
  let pollCount = 0;
  let timer = null;
  let isPolling = false;
  let isStopped = false;

  const listAnalyzingIds = (tattooId) =>
    (replica.getState(tattooId).record?.sessions ?? [])
      .filter(({ status }) => status === 'analyzing')
      .map(({ id }) => id);

  async function pollTattoo(tattooId) {
    for (const sessionId of listAnalyzingIds(tattooId)) {
      const session = await mapNotFoundToNull(api.getSession(sessionId));
      if (session?.status !== 'analyzing') return pullTattoo(tattooId);
    }
  }

  async function pollTattoos() {
    isPolling = true;
    pollCount += 1;
    await Promise.all(replica.listTattooIds().map((id) => pollTattoo(id).catch(onError)));
    isPolling = false;
    schedulePoll();
  }

  function schedulePoll() {
    clearTimeout(timer);
    if (isStopped || isPolling || polledSessionIds.length === 0) return;
    timer = setTimeout(pollTattoos, getPollDelayMs(pollCount));
  }

  function restart() {
    pollCount = 0;
    schedulePoll();
  }

  function update() {
    const sessionIds = replica.listTattooIds().flatMap(listAnalyzingIds);
    const hasNewSession = sessionIds.some((id) => !polledSessionIds.includes(id));
    polledSessionIds = sessionIds;
    if (hasNewSession || sessionIds.length === 0) restart();
  }

  function stop() {
    isStopped = true;
    clearTimeout(timer);
  }

  return { update, restart, stop };
}
