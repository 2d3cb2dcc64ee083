/** The invariants of the property test. Each list in the outcome holds violations. */

import { computeSha256, listSessions } from '../../dev/memoryServer/rows';

const isOnServer = ({ rows }, { photoSha256 }) =>
  rows.photos.some((photo) => photo.bytes && photo.photoSha256 === photoSha256);

const countSessions = ({ rows }, { photoSha256 }) =>
  rows.sessions.filter((session) => !session.isVoid && session.photoSha256 === photoSha256).length;

function isVisiblyFailedWithPhoto({ device, photoSha256 }) {
  const { photoFiles } = device.adapters;
  const isShown = device
    .getState()
    .tattoos.flatMap(({ sessions, rejectedSessions }) => [...sessions, ...rejectedSessions])
    .some((session) => session.photoSha256 === photoSha256 && session.canRetryUpload);
  const storedHashes = photoFiles
    .listStoredUris()
    .map((uri) => computeSha256(photoFiles.files.get(uri)));
  return isShown && storedHashes.includes(photoSha256);
}

/** An unsent photo may only be given up on its own device. An uploaded one, on either. */
function isRemovedByUser(history, { device, tattooId, sessionId, photoSha256 }) {
  const upload = history.uploads.find((photo) => photo.photoSha256 === photoSha256);
  if (upload) {
    return (
      history.replacedSessionIds.has(upload.sessionId) ||
      history.deletions.some((deletion) => deletion.tattooId === upload.tattooId)
    );
  }
  const isSameDevice = (action) => action.device === device;
  return (
    history.removals
      .filter(isSameDevice)
      .some((removal) => removal.photoSha256 === photoSha256 || removal.sessionId === sessionId) ||
    history.deletions
      .filter(isSameDevice)
      .some(
        (deletion) => deletion.tattooId === tattooId || deletion.photoHashes.includes(photoSha256),
      )
  );
}

async function listUnverifiedTattoos(server, devices) {
  const verdicts = [];
  for (const device of devices) {
    for (const { id } of server.rows.tattoos) verdicts.push(await device.actions.verifyLedger(id));
  }
  return verdicts.filter(({ status }) => status !== 'intact');
}

function listDivergentTattoos({ rows }, devices) {
  const serialize = (sessions = []) =>
    JSON.stringify(
      sessions.map(({ id, photoKey, note, visitDate }) => [id, photoKey, note, visitDate]),
    );
  return rows.tattoos.filter(({ id }) =>
    devices.some(
      (device) =>
        !device.getTattoo(id) ||
        serialize(device.getTattoo(id).sessions) !== serialize(listSessions(rows, id)),
    ),
  );
}

export async function inspectOutcome({ server, devices, history }) {
  const listHashes = (predicate) =>
    history.captures.filter(predicate).map(({ photoSha256 }) => photoSha256);
  return {
    lostCaptures: listHashes(
      (capture) =>
        !isOnServer(server, capture) &&
        !isVisiblyFailedWithPhoto(capture) &&
        !isRemovedByUser(history, capture),
    ),
    duplicatedCaptures: listHashes((capture) => countSessions(server, capture) > 1),
    divergentTattoos: listDivergentTattoos(server, devices),
    pendingCount: devices.reduce((sum, device) => sum + device.getState().pendingCount, 0),
    unverifiedTattoos: await listUnverifiedTattoos(server, devices),
    unexpectedErrors: devices.flatMap(
      ({ adapters }) => adapters.crashReports.captureError.mock.calls,
    ),
  };
}
