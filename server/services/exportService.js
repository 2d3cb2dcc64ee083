import { once } from 'node:events';
import { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';

import archiver from 'archiver';

import { listEntries } from '../repositories/ledgerRepository.js';
import { findSessionPhoto } from '../repositories/photoRepository.js';
import { listSubscriptions } from '../repositories/subscriptionRepository.js';

const formatNumber = (number) => String(number).padStart(3, '0');
const createJsonFile = (name, value) => ({
  name,
  bytes: Buffer.from(`${JSON.stringify(value, null, 2)}\n`),
});

/** The number keeps equal names apart, and only letters and digits survive from the name. */
function getDirectoryName(tattoo, index) {
  const words = tattoo.name.normalize('NFC').match(/[\p{L}\p{N}]+/gu) ?? [];
  return ['tattoos/' + formatNumber(index + 1), ...words].join('-');
}

/** Waits for each entry before reading the next, so that a slow client holds one file in memory. */
async function appendFiles(archive, files, signal) {
  for await (const { name, bytes } of files) {
    // archiver applies backpressure to a stream source, but not to a Buffer.
    archive.append(Readable.from([bytes]), { name });
    await once(archive, 'entry', { signal });
  }
  archive.finalize();
}

/**
 * @param {{bulkPool: import('pg').Pool, accountService: object, tattooService: object,
 *   sessionService: object}} context
 * @returns {object}
 */
export function createExportService({ bulkPool, accountService, tattooService, sessionService }) {
  async function* generateTattooFiles(caller, tattoo, directory) {
    const sessions = await sessionService.listSessions(caller, tattoo.id);
    const forecast = await tattooService.getForecast(caller, tattoo.id);
    yield createJsonFile(`${directory}/tattoo.json`, { ...tattoo, forecast });
    yield createJsonFile(`${directory}/sessions.json`, sessions);
    yield createJsonFile(`${directory}/ledger.json`, await listEntries(bulkPool, tattoo.id));
    for (const { id, index, visitDate } of sessions) {
      const photo = await findSessionPhoto(bulkPool, id);
      if (!photo) continue;
      const name = `${directory}/photos/${formatNumber(index)}_${visitDate}_${photo.photoKey}.jpg`;
      yield { name, bytes: photo.bytes };
    }
  }

  async function* generateFiles(caller) {
    const user = await accountService.getUser(caller);
    const subscriptions = await listSubscriptions(bulkPool, user.id);
    yield createJsonFile('account.json', { ...user, subscriptions });
    for (const [index, tattoo] of (await tattooService.listTattoos(caller)).entries()) {
      yield* generateTattooFiles(caller, tattoo, getDirectoryName(tattoo, index));
    }
  }

  return {
    /** A failure destroys `output`, so that a partial archive never looks complete. */
    async writeArchive(caller, output) {
      // JPEG data does not compress. Unlike `store`, level 0 stays readable by streaming unzippers.
      const archive = archiver('zip', { zlib: { level: 0 } });
      const abortController = new AbortController();
      appendFiles(archive, generateFiles(caller), abortController.signal).catch((error) =>
        archive.destroy(error),
      );
      await pipeline(archive, output).finally(() => abortController.abort());
    },
  };
}
