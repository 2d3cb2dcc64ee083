import assert from 'node:assert/strict';
import { test } from 'node:test';

import { canAddSession, canAddTattoo, isProUser, redactForecast } from '../entitlements.js';

const now = new Date('2026-06-01T00:00:00Z');

test('a user is pro until proExpiresAt', () => {
  assert.equal(isProUser({ proExpiresAt: '2026-06-01T00:00:01Z' }, now), true);
  assert.equal(isProUser({ proExpiresAt: '2026-06-01T00:00:00Z' }, now), false);
});

test('a free user can add only a first tattoo', () => {
  assert.equal(canAddTattoo({ isPro: false, tattooCount: 0 }), true);
  assert.equal(canAddTattoo({ isPro: false, tattooCount: 1 }), false);
});

test('after a lapse only the oldest tattoo takes sessions', () => {
  assert.equal(canAddSession({ isPro: false, tattooId: 'a', oldestTattooId: 'a' }), true);
  assert.equal(canAddSession({ isPro: false, tattooId: 'b', oldestTattooId: 'a' }), false);
});

test('a free user keeps only the remaining count of a forecast', () => {
  const forecast = {
    k: 0.5,
    totalSessions: 6,
    remaining: 4,
    completionDate: '2027-01-01',
    confidence: 0.4,
  };
  assert.deepEqual(redactForecast(forecast, false), {
    k: null,
    totalSessions: null,
    remaining: 4,
    completionDate: null,
    confidence: null,
  });
});
