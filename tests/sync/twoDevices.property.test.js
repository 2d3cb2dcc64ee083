import * as fc from 'fast-check';

import { installFakeTimers } from '../support/createTestDevice';
import { createSyncSimulation, FAULT_NAMES } from '../support/createSyncSimulation';

const RUN_COUNT = Number(process.env.SYNC_PROPERTY_RUNS ?? 25);
const SEED = Number(process.env.SYNC_PROPERTY_SEED ?? 1);
const TIMEOUT_MS_PER_RUN = 5000;

const STEP_WEIGHTS = {
  capture: 10,
  retake: 8,
  editNote: 4,
  editDate: 2,
  redrawBoxes: 4,
  removeSession: 8,
  createTattoo: 1,
  deleteTattoo: 1,
  retryUpload: 4,
  refresh: 3,
  toggleNetwork: 5,
  revokeTokens: 1,
  restart: 3,
  finishAnalyses: 1,
};
const chooseByWeight = (weights) =>
  fc.oneof(
    ...Object.entries(weights).map(([name, weight]) => ({ arbitrary: fc.constant(name), weight })),
  );

const stepArbitrary = fc.record({
  name: chooseByWeight(STEP_WEIGHTS),
  deviceIndex: fc.nat(1),
  choice: fc.nat(20),
  killAfterWriteCount: fc.oneof({ arbitrary: fc.constant(null), weight: 8 }, fc.nat(9)),
  waitMs: fc.constantFrom(0, 0, 500, 2000, 20_000),
});
const faultArbitrary = fc.oneof(fc.constant('none'), fc.constantFrom('none', ...FAULT_NAMES));

installFakeTimers();

test(
  'every saved capture ends on the server once or visibly failed, and every chain verifies',
  async () => {
    const property = fc.asyncProperty(
      fc.array(stepArbitrary, { maxLength: 40, size: 'max' }),
      fc.array(faultArbitrary, { maxLength: 200, size: 'max' }),
      async (steps, faults) => {
        const simulation = await createSyncSimulation(faults);
        for (const step of steps) await simulation.runStep(step);

        expect(await simulation.settle()).toEqual({
          lostCaptures: [],
          duplicatedCaptures: [],
          unverifiedTattoos: [],
          divergentTattoos: [],
          pendingCount: 0,
          unexpectedErrors: [],
        });
      },
    );
    await fc.assert(property, { numRuns: RUN_COUNT, seed: SEED });
  },
  RUN_COUNT * TIMEOUT_MS_PER_RUN,
);
