/** Two devices of one account on an unreliable network, for the property test. */

import { createMemoryServer } from '../../dev/memoryServer/createMemoryServer';
import { computeSha256 } from '../../dev/memoryServer/rows';
import {
  advanceTime,
  createErrorResponse,
  createTestDevice,
  interruptWrites,
} from './createTestDevice';
import { seedAccount, TATTOO_INPUT } from './seedAccount';
import { inspectOutcome } from './inspectSyncOutcome';

const sleep = (durationMs) => new Promise((resolve) => setTimeout(resolve, durationMs));

const FAULTS = {
  none: (respond) => respond(),
  lostRequest: () => null,
  lostResponse: (respond) => respond().then(() => null),
  serverError: () => createErrorResponse(500, 'internal_error', 'Failed'),
  serverErrorAfterCommit: (respond) => respond().then(FAULTS.serverError),
  captivePortal: () => ({ status: 200, body: '<html>Sign in</html>', contentType: 'text/html' }),
  slowResponse: (respond) => respond().then((response) => sleep(3000).then(() => response)),
  requestAfterTimeout: (respond) => sleep(18_000).then(respond),
};
export const FAULT_NAMES = Object.keys(FAULTS);

/** What a user may be told instead of saving. Anything else fails the run. */
const EXPECTED_ERROR_NAMES = ['RuleViolation', 'ApiError', 'DeviceError'];

const pickItem = (items = [], choice) => items[choice % items.length];
const pickVisitDate = (choice) => `2026-03-${10 + choice}`;

function createSteps({ server, history }) {
  /** Records the capture only once the action has told the user that it is saved. */
  async function savePhoto(device, tattooId, save) {
    const photo = device.takePhoto();
    const photoSha256 = computeSha256(device.adapters.photoFiles.files.get(photo.photoUri));
    const sessionId = await save(photo);
    history.captures.push({ device, tattooId, sessionId, photoSha256 });
  }

  const correctSession = ({ device, tattoo, session }, changes, photoUri) =>
    device.actions.correctSession({
      tattooId: tattoo.id,
      sessionId: session.id,
      changes,
      photoUri,
    });

  const sessionSteps = {
    retake(step) {
      history.replacedSessionIds.add(step.session.id);
      return savePhoto(step.device, step.tattoo.id, ({ photoUri, ...rects }) =>
        correctSession(step, rects, photoUri).then(() => step.session.id),
      );
    },
    editNote: (step) => correctSession(step, { note: `Note ${step.choice}` }),
    editDate: (step) => correctSession(step, { visitDate: pickVisitDate(step.choice) }),
    redrawBoxes: (step) =>
      correctSession(step, { skinRect: { x: step.choice / 100, y: 0, w: 0.2, h: 0.2 } }),
    removeSession({ device, tattoo, session }) {
      history.replacedSessionIds.add(session.id);
      history.removals.push({ device, sessionId: session.id, photoSha256: session.photoSha256 });
      return device.actions.removeSession({ tattooId: tattoo.id, sessionId: session.id });
    },
  };
  const tattooSteps = {
    capture: ({ device, tattoo, choice }) =>
      savePhoto(device, tattoo.id, (photo) => {
        const visitDate = pickVisitDate(tattoo.sessions.length === 0 ? choice % 3 : choice);
        return device.actions.saveCapture({ tattooId: tattoo.id, visitDate, ...photo });
      }),
    deleteTattoo({ device, tattoo }) {
      const photoHashes = [...tattoo.sessions, ...tattoo.rejectedSessions].map(
        (session) => session.photoSha256,
      );
      history.deletions.push({ device, tattooId: tattoo.id, photoHashes });
      return device.actions.deleteTattoo(tattoo.id);
    },
    retryUpload: ({ device, tattoo, choice }) =>
      device.actions.retryUpload({
        tattooId: tattoo.id,
        sessionId: pickItem(tattoo.rejectedSessions, choice)?.id,
      }),
  };
  const deviceSteps = {
    createTattoo: ({ device }) => device.actions.createTattoo(TATTOO_INPUT),
    // Not awaited, so that it overlaps with the steps that follow.
    refresh: ({ device }) => void device.actions.refresh().catch(() => {}),
    toggleNetwork: ({ device }) => device.setOnline(!device.adapters.connectivity.isOnline()),
    revokeTokens: () => server.revokeTokens(),
    restart: ({ device }) => device.restart(),
    finishAnalyses() {
      for (const row of server.rows.sessions) if (row.status === 'analyzing') row.status = 'done';
      for (const row of server.rows.tattoos) row.revision += 1;
    },
  };
  return { sessionSteps, tattooSteps, deviceSteps };
}

/** `faults` are applied to the requests in turn. */
export async function createSyncSimulation(faults) {
  jest.clearAllTimers();
  const server = createMemoryServer();
  server.setAnalysisPaused(true);
  const account = await seedAccount({ server, isPro: true, tattoos: [{ sessions: [{}, {}] }] });
  const devices = [await createTestDevice(server), await createTestDevice(server)];
  for (const device of devices) await device.signIn(account);

  const history = {
    captures: [],
    removals: [],
    deletions: [],
    replacedSessionIds: new Set(),
    uploads: [],
  };
  const { sessionSteps, tattooSteps, deviceSteps } = createSteps({ server, history });
  const remainingFaults = [...faults];

  server.setInterceptor((request, respond) => {
    async function respondAndRecordUpload() {
      const photo = server.rows.photos.find(({ photoKey }) => request.path.endsWith(photoKey));
      const response = await respond();
      if (request.method === 'PUT' && response.status === 204) history.uploads.push(photo);
      return response;
    }
    const isSignIn = request.path === '/auth/login';
    return FAULTS[(!isSignIn && remainingFaults.shift()) || 'none'](respondAndRecordUpload);
  });

  async function ensureSignedIn(device) {
    if (device.getState().status === 'signedIn') return;
    await device.setOnline(true);
    await device.signIn(account);
  }

  async function runAction({ name, choice }, device) {
    const tattoo = pickItem(device.getState().tattoos, choice);
    const session = pickItem(tattoo?.sessions, choice);
    // A step that lacks its tattoo or session creates one instead.
    const runTattooStep = tattooSteps[name] ?? (session ? sessionSteps[name] : tattooSteps.capture);
    const runNamedStep = deviceSteps[name] ?? (tattoo ? runTattooStep : deviceSteps.createTattoo);
    try {
      await runNamedStep({ device, tattoo, session, choice });
    } catch (error) {
      if (!EXPECTED_ERROR_NAMES.includes(error.name)) throw error;
    }
  }

  async function runStep(step) {
    const device = devices[step.deviceIndex];
    await ensureSignedIn(device);
    const restoreWrites = interruptWrites(device, step.killAfterWriteCount ?? Infinity);
    await runAction(step, device);
    await advanceTime(step.waitMs);
    if (restoreWrites()) await device.restart();
  }

  /** Repairs the network, and lets both devices finish. */
  async function settle() {
    remainingFaults.length = 0;
    for (const device of [...devices, ...devices, ...devices]) {
      await device.setOnline(true);
      await ensureSignedIn(device);
      device.adapters.connectivity.enterForeground();
      await advanceTime(40_000);
    }
    const outcome = await inspectOutcome({ server, devices, history });
    jest.clearAllTimers();
    return outcome;
  }

  return { runStep, settle };
}
