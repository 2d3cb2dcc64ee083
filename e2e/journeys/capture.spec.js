import { expect, test } from '@playwright/test';
import sharp from 'sharp';

import { DEMO_PASSWORD } from '../../server/dev/demo/demoAccounts.js';
import { renderTattooPhoto } from '../../server/dev/demo/renderTattooPhoto.js';
import { fillField, getButton } from '../support/account.js';
import { createEmail, getApiUrl, openApp, queryDatabase } from '../support/app.js';
import { capturePhoto } from '../support/captureSteps.js';
import { chooseOption, openTattoo, signInWithTattoo } from '../support/tattoos.js';
import { CAMERA_PHOTO } from '../support/writeCameraFile.js';

test.use({ permissions: ['camera'] });

const renderBaseline = (width) => renderTattooPhoto({ ...CAMERA_PHOTO, fadePct: 0, width });

test('a new user signs up, photographs a tattoo twice and reads the fade and the sessions remaining', async ({
  page,
}) => {
  await openApp(page);
  await fillField(page, 'Email', createEmail());
  await fillField(page, 'Password', DEMO_PASSWORD);
  await page.getByRole('checkbox').click();
  await getButton(page, 'Create account').click();

  await getButton(page, 'Add tattoo').last().click();
  await fillField(page, 'Name', 'Peonies');
  await chooseOption(page, 'Forearm, hand, lower leg or foot');
  await chooseOption(page, 'Type II.');
  await getButton(page, 'Save and add photo').click();

  await capturePhoto(page, await renderBaseline());
  await expect(page.getByLabel('Need more sessions: –')).toBeVisible();

  await getButton(page, 'New session').click();
  await capturePhoto(page);
  // The camera shows the tattoo 40% faded, which leaves 4.9 sessions to the goal.
  await expect(page.getByRole('img', { name: /^(3[6-9]|4[0-3])\.\d% faded$/ })).toBeVisible();
  await expect(page.getByLabel(/^Sessions remaining: [56]$/)).toBeVisible();
});

test('acceptance check 9: an offline photo survives a restart and is measured after reconnecting', async ({
  page,
}) => {
  const { design, skinType } = CAMERA_PHOTO;
  await signInWithTattoo(page, { design, skinType, fadePcts: [0] });
  await openTattoo(page, 'Peonies');
  await getButton(page, 'New session').click();
  await expect(page.getByTestId('baseline-overlay')).toBeVisible();

  await page.route(`${getApiUrl()}/**`, (route) => route.abort('internetdisconnected'));
  const failedPost = page.waitForEvent('requestfailed', (request) => request.method() === 'POST');
  await Promise.all([failedPost, capturePhoto(page)]);
  await page.reload();
  await openTattoo(page, 'Peonies');
  await expect(getButton(page, /^Session 1,.*Waiting to upload$/)).toBeVisible();

  await page.unrouteAll();
  // The browser announces a new connection only after it has been offline.
  await page.context().setOffline(true);
  await page.context().setOffline(false);
  await expect(getButton(page, /^Session 1,.*Measured$/)).toBeVisible();
});

test('a large sideways photo with a location is stored upright, at 1600 px and without EXIF', async ({
  page,
}) => {
  const { tattoo } = await signInWithTattoo(page, { fadePcts: [] });
  const photo = await renderBaseline(600);
  const bytes = await sharp(await sharp(photo.bytes).rotate(270).resize(2000, 1500).toBuffer())
    .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 0/1' } })
    .withMetadata({ orientation: 6 })
    .toBuffer();
  await openTattoo(page, 'Peonies');
  await getButton(page, 'Take first photo').click();
  await capturePhoto(page, { ...photo, bytes });
  await expect(getButton(page, /^First photo,.*Measured$/)).toBeVisible();

  const [stored] = await queryDatabase(
    'SELECT bytes FROM photos JOIN sessions ON sessions.id = session_id WHERE tattoo_id = $1',
    [tattoo.id],
  );
  const { width, height, format, exif } = await sharp(stored.bytes).metadata();
  expect({ width, height, format, exif }).toEqual({
    width: 1200,
    height: 1600,
    format: 'jpeg',
    exif: undefined,
  });
});
