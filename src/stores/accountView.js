import { canAddSession, canAddTattoo } from '../../domain/entitlements';
import { findOperation, getTattooFailure, isPending } from '../sync/operations';
import { projectTattoo } from '../sync/projection';
import { createLedgerView, createTattooView } from './tattooView';

/** Tattoos that are on the server come first, whatever the device's clock says. */
function compareByAge(left, right) {
  const getQueueOrder = ({ state }) => findOperation(state, 'createTattoo')?.order ?? 0;
  return (
    getQueueOrder(left) - getQueueOrder(right) ||
    Date.parse(left.tattoo.createdAt) - Date.parse(right.tattoo.createdAt)
  );
}

function countQueue(states) {
  const counts = { pendingCount: 0, unsentPhotoCount: 0, failedCount: 0 };
  for (const state of states) {
    const isTattooFailed = getTattooFailure(state) !== null;
    for (const operation of state.operations.filter(({ isDiscarded }) => !isDiscarded)) {
      if (operation.capture) counts.unsentPhotoCount += 1;
      if (!isTattooFailed && isPending(operation)) counts.pendingCount += 1;
      else if (operation.capture) counts.failedCount += 1;
    }
  }
  return counts;
}

/**
 * @param {import('../sync/replica').Replica} replica
 * @param {string} userId
 * @returns {(isPro: boolean) => Partial<import('./clientState').ClientState>} Derives what screens
 *   show from the replica. Only tattoos whose state or entitlements changed are derived again.
 */
export function createAccountViewSelector(replica, userId) {
  const viewsByState = new WeakMap();

  function getViews({ tattoo, state }, entitlements) {
    const cacheKey = JSON.stringify(entitlements);
    if (viewsByState.get(state)?.cacheKey !== cacheKey) {
      const view = createTattooView({ ...tattoo, userId }, state, entitlements);
      viewsByState.set(state, { cacheKey, view, ledger: createLedgerView(state) });
    }
    return viewsByState.get(state);
  }

  return (isPro) => {
    const items = replica.listTattooIds().map((id) => {
      const state = replica.getState(id);
      return { state, tattoo: projectTattoo(id, state) };
    });
    const listedItems = items.filter(({ tattoo }) => tattoo && !tattoo.deleted).sort(compareByAge);
    const countedItems = listedItems.filter(({ state }) => getTattooFailure(state) === null);
    const oldestTattooId = countedItems[0]?.tattoo.id;
    const views = listedItems.map((item) =>
      getViews(item, {
        isPro,
        canAddSession: canAddSession({ isPro, tattooId: item.tattoo.id, oldestTattooId }),
      }),
    );
    return {
      tattoos: views.map(({ view }) => view),
      ledgers: Object.fromEntries(views.map(({ view, ledger }) => [view.id, ledger])),
      canAddTattoo: canAddTattoo({ isPro, tattooCount: countedItems.length }),
      ...countQueue(items.map(({ state }) => state)),
    };
  };
}
