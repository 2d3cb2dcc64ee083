import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import { TATTOO_DEFAULTS } from '../tattoo.js';
import {
  getEmailError,
  getPasswordError,
  normalizeEmail,
  validateRects,
  validateSessionDetails,
  validateTattoo,
} from '../validation.js';

describe('credentials', () => {
  test('an email loses its case and surrounding spaces', () => {
    assert.equal(normalizeEmail(' Name@Example.COM\u00a0'), 'name@example.com');
  });

  test('an email with a comma for the dot is refused', () => {
    assert.equal(
      getEmailError('name@example,com'),
      'Enter an email address like name@example.com.',
    );
  });

  test('a password of 7 characters is refused', () => {
    assert.equal(getPasswordError('1234567'), 'Use at least 8 characters.');
  });

  test('a password is limited to 72 bytes, not 72 characters', () => {
    assert.equal(getPasswordError('🌹'.repeat(18)), null);
    assert.match(getPasswordError('🌹'.repeat(19)), /too long/);
  });
});

describe('validateTattoo', () => {
  const tattoo = {
    ...TATTOO_DEFAULTS,
    name: 'Rose',
    skinType: 2,
    location: 'distal_limb',
    colors: 'black',
    inkAmount: 'moderate',
    scarring: 'none',
    layering: 'none',
    startDate: '2026-01-01',
  };
  const validateChanges = (changes) => validateTattoo({ ...tattoo, ...changes });

  test('accepts a name of 40 emoji', () => {
    assert.deepEqual(validateChanges({ name: '🌹'.repeat(40) }), {});
  });

  for (const [description, changes, expectedErrors] of [
    ['a name of 41 characters', { name: 'a'.repeat(41) }, { name: 'Use 40 characters or fewer.' }],
    ['a name of spaces', { name: '  ' }, { name: 'Give your tattoo a name.' }],
    ['a name with NUL', { name: 'a\0' }, { name: 'This has a character that can’t be saved.' }],
    ['a missing skin type', { skinType: null }, { skinType: 'Choose your skin type.' }],
    [
      'a goal of 100%',
      { goalFadePct: 100 },
      { goalFadePct: 'Enter a whole number from 10 to 99.' },
    ],
  ]) {
    test(`refuses ${description}`, () => {
      assert.deepEqual(validateChanges(changes), expectedErrors);
    });
  }
});

describe('validateRects', () => {
  const inkRect = { x: 0.1, y: 0.1, w: 0.2, h: 0.2 };
  const validateSkinRect = (skinRect) => validateRects({ inkRect, skinRect });

  test('accepts rectangles that share an edge', () => {
    assert.deepEqual(validateSkinRect({ x: 0.3, y: 0.1, w: 0.7, h: 0.05 }), {});
  });

  test('refuses overlapping rectangles', () => {
    assert.deepEqual(validateSkinRect({ x: 0.29, y: 0.1, w: 0.2, h: 0.2 }), {
      skinRect: 'Move the boxes apart so they don’t overlap.',
    });
  });

  test('refuses a side below 5%', () => {
    assert.deepEqual(validateSkinRect({ x: 0.5, y: 0.5, w: 0.049, h: 0.2 }), {
      skinRect: 'Make the skin box a little bigger.',
    });
  });

  test('refuses a rectangle that leaves the photo', () => {
    assert.deepEqual(validateSkinRect({ x: 0.9, y: 0.5, w: 0.2, h: 0.2 }), {
      skinRect: 'Keep the skin box inside the photo.',
    });
  });
});

describe('validateSessionDetails', () => {
  const details = {
    visitDate: '2026-03-01',
    note: '',
    laserNote: '',
    treatmentCount: 1,
    isHealing: false,
    cost: null,
  };
  const validateChanges = (changes, isBaseline = false) =>
    validateSessionDetails(
      { ...details, ...changes },
      {
        isBaseline,
        today: '2026-03-01',
        otherSessions: [{ visitDate: '2026-01-01', isBaseline: !isBaseline }],
      },
    );

  test('accepts a visit on the day of the baseline', () => {
    assert.deepEqual(validateChanges({ visitDate: '2026-01-01' }), {});
  });

  for (const [description, changes, expectedErrors] of [
    [
      'a future visit',
      { visitDate: '2026-03-02' },
      { visitDate: 'The visit date can’t be in the future.' },
    ],
    [
      'a visit before the baseline',
      { visitDate: '2025-12-31' },
      { visitDate: 'The visit date can’t be before your first photo.' },
    ],
    [
      'a note of 501 characters',
      { note: 'a'.repeat(501) },
      { note: 'Use 500 characters or fewer.' },
    ],
    [
      '21 treatments',
      { treatmentCount: 21 },
      { treatmentCount: 'Enter a whole number from 0 to 20.' },
    ],
    [
      'a negative price',
      { cost: { amountMinor: -1, currency: 'USD' } },
      { cost: 'Enter a valid price.' },
    ],
  ]) {
    test(`refuses ${description}`, () => {
      assert.deepEqual(validateChanges(changes), expectedErrors);
    });
  }

  test('refuses a baseline dated after another session', () => {
    assert.deepEqual(validateChanges({ visitDate: '2026-01-02' }, true), {
      visitDate: 'Your first photo can’t be dated after another session.',
    });
  });

  test('refuses a healing baseline', () => {
    assert.deepEqual(validateChanges({ visitDate: '2026-01-01', isHealing: true }, true), {
      isHealing: 'Your first photo needs to show healed skin.',
    });
  });
});
