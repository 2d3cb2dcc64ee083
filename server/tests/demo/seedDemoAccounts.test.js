import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { sendRequest } from '../../dev/demo/apiClient.js';
import { DEMO_PASSWORD } from '../../dev/demo/demoAccounts.js';
import {
  authenticateAccount,
  createTattoo,
  registerAccount,
  seedTattoo,
} from '../../dev/demo/demoApi.js';
import { seedDemoAccounts } from '../../dev/demo/seedDemoAccounts.js';
import { createEmail, PASSWORD } from '../support/client.js';
import { setUpServer } from '../support/servers.js';

const BASELINE = { daysAgo: 56, fadePct: 0 };

describe('demo data', () => {
  const server = setUpServer();

  const createCredentials = (password = DEMO_PASSWORD) => ({
    apiUrl: server.url,
    email: createEmail(),
    password,
  });

  function seedAccount({ apiUrl, email }, overrides) {
    const description = { email, subscription: 'none', tattoos: [{ name: 'Fern' }], ...overrides };
    return seedDemoAccounts({ apiUrl, accounts: [description] });
  }

  async function getAccountSummary(credentials) {
    const account = await authenticateAccount(credentials, '/auth/login');
    const { tattoos } = await sendRequest(account, 'GET', '/tattoos');
    return { tier: account.user.tier, tattooNames: tattoos.map(({ name }) => name) };
  }

  describe('seedTattoo', () => {
    async function seedSessionList(sessions) {
      const account = await registerAccount(createCredentials());
      return (await seedTattoo(account, { photoWidth: 600, sessions })).sessions;
    }

    it('resolves to sessions whose measured fade is within 4 points of the rendered one', async () => {
      const [, { fadePct }] = await seedSessionList([BASELINE, { daysAgo: 0, fadePct: 40 }]);

      assert.ok(Math.abs(fadePct - 40) < 4, `fadePct is ${fadePct}`);
    });

    it('applies correctedNote through a correction entry', async () => {
      const [baseline] = await seedSessionList([
        { ...BASELINE, note: 'Old', correctedNote: 'New' },
      ]);

      const entries = await server.queryRows(
        'SELECT kind FROM ledger_entries WHERE tattoo_id = $1 ORDER BY seq',
        [baseline.tattooId],
      );
      assert.deepEqual(entries, [{ kind: 'baseline' }, { kind: 'correction' }]);
      assert.equal(baseline.note, 'New');
    });
  });

  describe('seedDemoAccounts', () => {
    it('leaves a lapsed account on the free tier with its tattoos in order', async () => {
      const credentials = createCredentials();
      const tattoos = [{ name: 'Fern' }, { name: 'Compass' }];

      await seedAccount(credentials, { subscription: 'lapsed', tattoos });

      assert.deepEqual(await getAccountSummary(credentials), {
        tier: 'free',
        tattooNames: ['Fern', 'Compass'],
      });
    });

    it('keeps changes made to a complete account', async () => {
      const credentials = createCredentials();
      await seedAccount(credentials, { subscription: 'active' });
      await createTattoo(await authenticateAccount(credentials, '/auth/login'), { name: 'Anchor' });

      await seedAccount(credentials, { subscription: 'active' });

      assert.deepEqual(await getAccountSummary(credentials), {
        tier: 'pro',
        tattooNames: ['Fern', 'Anchor'],
      });
    });

    it('seeds an account again after an interrupted run', async () => {
      const credentials = createCredentials();
      const tattoos = [{ name: 'Partial', design: 'unknown', sessions: [BASELINE] }];
      await assert.rejects(seedAccount(credentials, { subscription: 'active', tattoos }), /design/);

      await seedAccount(credentials, { subscription: 'active' });

      assert.deepEqual(await getAccountSummary(credentials), {
        tier: 'pro',
        tattooNames: ['Fern'],
      });
    });

    it('skips an account that has another password', async () => {
      const credentials = createCredentials(PASSWORD);
      await registerAccount(credentials);

      await seedAccount(credentials);

      assert.deepEqual(await getAccountSummary(credentials), { tier: 'free', tattooNames: [] });
    });
  });
});
