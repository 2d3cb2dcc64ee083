import {
  countRequests,
  createScenario,
  installFakeTimers,
  interceptRequests,
} from '../support/createTestDevice';

installFakeTimers();

const DOWNLOAD = /^GET \/media/;

test('a photo is downloaded once, for concurrent requests and after a restart', async () => {
  const { server, device, baseline } = await createScenario();

  await Promise.all([1, 2].map(() => device.actions.getPhotoUri(baseline.photoKey, 'thumbnail')));
  await device.restart();
  await device.actions.getPhotoUri(baseline.photoKey, 'thumbnail');

  expect(countRequests(server, DOWNLOAD)).toBe(1);
});

test('a photo taken on this device is its own thumbnail', async () => {
  const { server, device, tattooId } = await createScenario();
  await device.saveCapture(tattooId);
  const { photoKey } = device.getTattoo(tattooId).sessions[2];

  const uri = await device.actions.getPhotoUri(photoKey, 'thumbnail');

  expect(device.adapters.photoFiles.listStoredUris()).toEqual([uri]);
  expect(countRequests(server, DOWNLOAD)).toBe(0);
});

test('a downloaded baseline is there when the app opens offline', async () => {
  const { device, baseline } = await createScenario();
  const uri = await device.actions.getPhotoUri(baseline.photoKey, 'full');
  await device.setOnline(false);

  await device.restart();

  expect(await device.actions.getPhotoUri(baseline.photoKey, 'full')).toBe(uri);
});

test('a captive portal’s page is not stored as a photo', async () => {
  const { server, device, session } = await createScenario();
  interceptRequests(server, DOWNLOAD, () => ({
    status: 200,
    body: '<html>',
    contentType: 'text/html',
  }));

  await expect(device.actions.getPhotoUri(session.photoKey)).rejects.toMatchObject({
    code: 'invalid_response',
  });
});

test('a data URI holds the JPEG', async () => {
  const { device, baseline } = await createScenario();

  expect(await device.actions.getPhotoDataUri(baseline.photoKey)).toMatch(
    /^data:image\/jpeg;base64,\/9j\//,
  );
});

test('removing a session frees its photo at once, even offline', async () => {
  const { device, tattooId, session } = await createScenario();
  const uri = await device.actions.getPhotoUri(session.photoKey);
  await device.setOnline(false);

  await device.runAction('removeSession', { tattooId, sessionId: session.id });

  expect(device.adapters.photoFiles.listStoredUris()).not.toContain(uri);
});

test('deleting a tattoo frees its downloaded, unsent and draft photos', async () => {
  const { device, tattooId, session } = await createScenario();
  await device.actions.getPhotoUri(session.photoKey, 'thumbnail');
  await device.setOnline(false);
  await device.saveCapture(tattooId);
  await device.runAction('saveDraftPhoto', { tattooId, ...device.takePhoto() });

  await device.runAction('deleteTattoo', tattooId);

  expect(device.adapters.photoFiles.listStoredUris()).toEqual([]);
});

test('the latest draft photo survives a 401', async () => {
  const { server, account, device, tattooId } = await createScenario({ tattoos: [{}] });
  await device.runAction('saveDraftPhoto', { tattooId, ...device.takePhoto() });
  await device.runAction('saveDraftPhoto', { tattooId, ...device.takePhoto() });
  server.revokeTokens();
  await device.restart();

  await device.signIn(account);

  expect(device.adapters.photoFiles.listStoredUris()).toEqual([
    await device.actions.getDraftPhotoUri(tattooId),
  ]);
});
