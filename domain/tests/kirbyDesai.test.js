import assert from 'node:assert/strict';
import { test } from 'node:test';

import { computeKirbyDesaiScore, getSessionRange } from '../kirbyDesai.js';

const tattoo = {
  skinType: 2,
  location: 'distal_limb',
  colors: 'black',
  inkAmount: 'moderate',
  scarring: 'none',
  layering: 'none',
};

test('acceptance check 2: skin II, distal limb, black and moderate ink score 11', () => {
  assert.equal(computeKirbyDesaiScore(tattoo), 11);
});

test('acceptance check 2: a score of 11 gives 9 to 14 sessions', () => {
  assert.deepEqual(getSessionRange(11), { min: 9, max: 14 });
});

test('moderate scarring adds 3 points', () => {
  assert.equal(computeKirbyDesaiScore({ ...tattoo, scarring: 'moderate' }), 14);
});

test('the highest value of every attribute scores 26', () => {
  const score = computeKirbyDesaiScore({
    skinType: 6,
    location: 'distal_limb',
    colors: 'multicolor',
    inkAmount: 'significant',
    scarring: 'significant',
    layering: 'cover_up',
  });
  assert.equal(score, 26);
});
