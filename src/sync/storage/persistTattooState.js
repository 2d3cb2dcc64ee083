/** @typedef {import('../operations').TattooState} TattooState */

/** Writes a provisional row first, so that a photo file is never without a row that describes it. */
async function writeNewPhotos(storage, tattooId, operations, photos) {
  for (const { photoKey, bytes } of photos) {
    const operation = operations.find(({ capture }) => capture?.photoKey === photoKey);
    await storage.writeOperation(tattooId, { ...operation, isProvisional: true });
    await storage.writePhoto(photoKey, bytes);
  }
}

/** Undoes a failed save as far as storage allows, so that saving again makes no duplicate. */
async function rollBack(storage, tattooId, addedOperations, photos) {
  await Promise.allSettled([
    ...addedOperations.map((operation) => storage.removeOperation(tattooId, operation)),
    ...photos.map(({ photoKey }) => storage.removePhoto(photoKey)),
  ]);
}

/**
 * Writes the difference between two states. Everything is added before anything is removed, so a
 * kill between any two writes leaves at worst an operation that is sent again.
 * @param {import('./accountStorage').AccountStorage} storage
 * @param {{tattooId: string, previous: TattooState, next: TattooState,
 *   photos: {photoKey: string, bytes: Uint8Array}[], releasedPhotoKeys: string[]}} change
 * @returns {Promise<void>}
 */
export async function persistTattooState(storage, change) {
  const { tattooId, previous, next, photos, releasedPhotoKeys } = change;
  const listAbsentOperations = (source, target) =>
    source.operations.filter(({ id }) => !target.operations.some((other) => other.id === id));
  const changedOperations = next.operations.filter(
    (operation) => !previous.operations.includes(operation),
  );

  try {
    if (next.record && next.record !== previous.record) {
      await storage.writeRecord(tattooId, next.record);
    }
    await writeNewPhotos(storage, tattooId, changedOperations, photos);
    for (const operation of changedOperations) await storage.writeOperation(tattooId, operation);
    for (const operation of listAbsentOperations(previous, next)) {
      await storage.removeOperation(tattooId, operation);
    }
    if (previous.record && !next.record) await storage.removeRecord(tattooId);
  } catch (error) {
    await rollBack(storage, tattooId, listAbsentOperations(next, previous), photos);
    throw error;
  }
  await Promise.allSettled(releasedPhotoKeys.map(storage.removePhoto));
}
