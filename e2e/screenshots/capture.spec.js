import { expect, test } from '@playwright/test';
import sharp from 'sharp';

import { renderTattooPhoto } from '../../server/dev/demo/renderTattooPhoto.js';
import { fillField, getButton } from '../support/account.js';
import { captureScreen } from '../support/captureScreen.js';
import {
  chooseGalleryPhoto,
  placeBox,
  pressShutter,
  reachDetails,
} from '../support/captureSteps.js';
import { openTattoo, signInWithTattoo } from '../support/tattoos.js';
import { CAMERA_PHOTO } from '../support/writeCameraFile.js';

async function openCapture(page, fadePcts) {
  const { design, skinType } = CAMERA_PHOTO;
  await signInWithTattoo(page, { design, skinType, fadePcts });
  // Only the browser mirrors the preview of a camera that does not say which way it faces.
  await page.addStyleTag({ content: 'video { transform: none !important }' });
  await openTattoo(page, 'Peonies');
  await getButton(page, /^(New session|Take first photo)$/).click();
}

async function setDaysAgo(page, dayCount) {
  const date = new Date(Date.now() - dayCount * 86_400_000).toISOString().slice(0, 10);
  await getButton(page, 'Visit date').click();
  await fillField(page, 'Choose Visit date', date);
  await getButton(page, 'Visit date').click();
}

test.describe('with the camera allowed', () => {
  test.use({ permissions: ['camera'] });

  test('capture: first photo', async ({ page }) => {
    await openCapture(page, []);
    await expect(getButton(page, 'Take photo')).toBeEnabled();
    await captureScreen(page, 'capture-baseline');

    await chooseGalleryPhoto(page, Buffer.from('not a photo'));
    await expect(page.getByRole('alert')).toBeVisible();
    await captureScreen(page, 'capture-unreadable-photo');

    const { bytes } = await renderTattooPhoto({ ...CAMERA_PHOTO, fadePct: 0 });
    await chooseGalleryPhoto(page, await sharp(bytes).resize(1200, 800).linear(0.12).toBuffer());
    await getButton(page, 'Continue').click();
    await expect(getButton(page, 'Keep it anyway')).toBeVisible();
    await captureScreen(page, 'capture-quality-warning');

    await getButton(page, 'Adjust boxes').click();
    await placeBox(page, 'skinRect', { x: 0.7, y: 0.6, w: 0.2, h: 0.3 });
    await captureScreen(page, 'capture-boxes-overlap');
  });

  test('capture: session', async ({ page }) => {
    await openCapture(page, [0, 22]);
    await expect(getButton(page, 'Take photo')).toBeEnabled();
    await captureScreen(page, 'capture-session');

    await pressShutter(page);
    await expect(getButton(page, 'Continue')).toBeVisible();
    await captureScreen(page, 'capture-boxes');

    await getButton(page, 'Continue').click();
    await expect(getButton(page, 'Save photo')).toBeVisible();
    await captureScreen(page, 'capture-details');

    await getButton(page, 'Currency').click();
    await captureScreen(page, 'capture-currency');
  });

  test('capture: countdown and unsaved photo', async ({ page }) => {
    await openCapture(page, [0]);
    await pressShutter(page);
    await expect(getButton(page, 'Continue')).toBeVisible();
    await getButton(page, /^Back$/).click();
    await getButton(page, 'Close').click();
    await captureScreen(page, 'capture-discard');

    await getButton(page, 'Keep editing').click();
    await getButton(page, 'Self-timer').click();
    await getButton(page, 'Self-timer').click();
    // Holds the countdown at its first second while every variant is taken.
    await page.evaluate(() => {
      const { setTimeout } = window;
      window.setTimeout = (callback, delayMs) => delayMs !== 1000 && setTimeout(callback, delayMs);
    });
    await pressShutter(page);
    await captureScreen(page, 'capture-countdown');

    await page.reload();
    await openTattoo(page, 'Peonies');
    await getButton(page, 'New session').click();
    await expect(getButton(page, 'Use this photo')).toBeVisible();
    await captureScreen(page, 'capture-draft');
  });

  test('capture: earlier dates', async ({ page }) => {
    await openCapture(page, [0, 22]);
    await reachDetails(page);
    await setDaysAgo(page, 30);
    await getButton(page, 'Save photo').click();
    await captureScreen(page, 'capture-insert-session');

    await getButton(page, 'Cancel').click();
    await setDaysAgo(page, 200);
    await getButton(page, 'Save photo').click();
    await captureScreen(page, 'capture-replace-baseline');
  });

  test('capture: camera failure', async ({ page }) => {
    await page.addInitScript(() => {
      const { mediaDevices } = navigator;
      const getUserMedia = mediaDevices.getUserMedia.bind(mediaDevices);
      // The permission request passes `video: true`; the preview passes constraints.
      mediaDevices.getUserMedia = (constraints) =>
        constraints.video === true ? getUserMedia(constraints) : Promise.reject(new Error('Busy'));
    });
    await openCapture(page, [0]);
    await expect(page.getByText('The camera didn’t start')).toBeVisible();
    await captureScreen(page, 'capture-camera-failed');
  });
});

test.describe('with the camera denied', () => {
  test.use({ permissions: [] });

  test('capture: camera denied', async ({ page }) => {
    await openCapture(page, [0]);
    await expect(page.getByText('Allow camera in settings')).toBeVisible();
    await captureScreen(page, 'capture-camera-denied');
  });
});
