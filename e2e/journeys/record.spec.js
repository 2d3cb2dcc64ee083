import { expect, test } from '@playwright/test';
import sharp from 'sharp';

import { signIn, SUBSCRIBER } from '../support/app.js';
import {
  openComparison,
  openLedger,
  pressVerify,
  downloadSharedFile,
  tamperWithEntry,
} from '../support/record.js';
import { signInWithTattoo } from '../support/tattoos.js';

test('acceptance check 7: Verify shows "Broken at entry 2" after its row is changed', async ({
  page,
}) => {
  const { tattoo } = await signInWithTattoo(page, { fadePcts: [0, 40, 64] });
  await openLedger(page, 'Peonies');
  await pressVerify(page);
  await expect(page.getByText('Intact', { exact: true })).toBeVisible();

  await tamperWithEntry(tattoo.id, 2);
  await pressVerify(page);

  await expect(page.getByText('Broken at entry 2')).toBeVisible();
  await expect(page.getByRole('button', { name: /^Entry 2,.*Broken here$/ })).toBeVisible();
});

test('acceptance check 10: Export shares one image that holds both photos', async ({ page }) => {
  await signIn(page, SUBSCRIBER);
  await openComparison(page, 'Forearm peonies');

  const download = await downloadSharedFile(page, 'Export');

  const image = sharp(await download.path());
  expect(await image.metadata()).toMatchObject({ format: 'jpeg', width: 1080, height: 1080 });
  const getBrightness = async (left) => {
    const pane = await image
      .clone()
      .extract({ left, top: 100, width: 400, height: 500 })
      .toBuffer();
    return (await sharp(pane).stats()).channels[0].mean;
  };
  const [before, after] = await Promise.all([70, 610].map(getBrightness));
  // An empty pane is near black, and faded ink is lighter than fresh ink.
  expect(before).toBeGreaterThan(80);
  expect(after).toBeGreaterThan(before + 10);
});

test('dragging across the photo moves the divider', async ({ page }) => {
  await signIn(page, SUBSCRIBER);
  await openComparison(page, 'Forearm peonies');
  const divider = page.getByRole('slider', { name: 'Divider' });

  await divider.hover();
  await page.mouse.down();
  await page.mouse.move(86, 380, { steps: 8 });
  await page.mouse.up();

  await expect(divider).toHaveAttribute('aria-valuenow', '20');
});
