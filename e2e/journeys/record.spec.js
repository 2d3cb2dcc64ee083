import { expect, test } from '@playwright/test';
import sharp from 'sharp';

import { fillField, getButton } from '../support/account.js';
import { queryDatabase, signIn, SUBSCRIBER } from '../support/app.js';
import {
  openComparison,
  openLedger,
  pressVerify,
  downloadSharedFile,
  tamperWithEntry,
} from '../support/record.js';
import { openTattoo, signInWithTattoo } from '../support/tattoos.js';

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

test('acceptance check 8: editing a note appends a correction to an intact chain', async ({
  page,
}) => {
  const { tattoo } = await signInWithTattoo(page, { fadePcts: [0, 40] });
  const listEntries = () =>
    queryDatabase('SELECT kind, hash FROM ledger_entries WHERE tattoo_id = $1 ORDER BY seq', [
      tattoo.id,
    ]);
  const earlierEntries = await listEntries();

  await openTattoo(page, 'Peonies');
  await getButton(page, /^Session 1,/).click();
  await getButton(page, 'Edit details').click();
  await fillField(page, 'Clinic note', 'Healed well');
  await getButton(page, 'Save changes').click();
  await expect.poll(listEntries).toMatchObject([...earlierEntries, { kind: 'correction' }]);

  await getButton(page, /^Back$/).click();
  await getButton(page, /^Ledger/).click();
  await expect(getButton(page, /^Entry 3,.*Correction/)).toBeVisible();
  await pressVerify(page);
  await expect(page.getByText('Intact', { exact: true })).toBeVisible();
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
