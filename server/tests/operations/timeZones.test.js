import assert from 'node:assert/strict';
import { before, describe, it } from 'node:test';

import { registerSubscriber } from '../support/client.js';
import { setUpServer } from '../support/servers.js';
import { createCapture, TattooDriver } from '../support/TattooDriver.js';

const HOUR_MS = 60 * 60 * 1000;

const getDateInKiritimati = (offsetMs) =>
  new Date(Date.now() + offsetMs).toLocaleDateString('sv', { timeZone: 'Pacific/Kiritimati' });

// The signs in the names of the Etc zones are inverted.
for (const [name, timeZone] of [
  ['UTC-8', 'Etc/GMT+8'],
  ['UTC+14', 'Etc/GMT-14'],
]) {
  describe(`a server and a database at ${name}`, () => {
    before(() => {
      process.env.TZ = timeZone;
      process.env.PGOPTIONS = `-c TimeZone=${timeZone}`;
    });
    const server = setUpServer();

    const createTattoo = async (fields) =>
      TattooDriver.create(await registerSubscriber(server), fields);

    it('returns every calendar date as it was written', async () => {
      const tattoo = await createTattoo({ startDate: '2024-12-31', nextVisitDate: '2031-01-01' });
      await tattoo.uploadSessions({ inkL: 30 }, { inkL: 50, visitDate: '2025-03-09' });

      const { completionDate } = await tattoo.waitForForecast();

      const { startDate, nextVisitDate } = await tattoo.getResource();
      const [, { visitDate }] = await tattoo.listSessions();
      assert.deepEqual(
        [startDate, nextVisitDate, visitDate, completionDate],
        ['2024-12-31', '2031-01-01', '2025-03-09', '2025-10-19'],
      );
    });

    for (const [dayName, offsetMs, expectedStatus] of [
      ['today', 0, 201],
      ['tomorrow', 25 * HOUR_MS, 400],
    ]) {
      it(`answers ${expectedStatus} to a visit dated ${dayName} at UTC+14`, async () => {
        const tattoo = await createTattoo();
        const capture = await createCapture({ visitDate: getDateInKiritimati(offsetMs) });

        assert.equal((await tattoo.tryEntry('baseline', capture)).status, expectedStatus);
      });
    }
  });
}
