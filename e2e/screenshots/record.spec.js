import fs from 'node:fs/promises';

import { expect, test } from '@playwright/test';

import { getButton } from '../support/account.js';
import { signIn, SUBSCRIBER } from '../support/app.js';
import { captureMessage, captureScreen, captureState } from '../support/captureScreen.js';
import {
  openComparison,
  openLedger,
  pressVerify,
  downloadSharedFile,
  tamperWithEntry,
} from '../support/record.js';
import { chooseOption, LONG_NAME, openTattoo, signInWithTattoo } from '../support/tattoos.js';

async function captureComparison(page, name) {
  await expect(page.getByRole('img', { name: /^(Before|After),/ }).locator('img')).toHaveCount(2);
  await captureScreen(page, name);
}

const openAftercare = (page) => page.getByRole('tab', { name: 'Aftercare' }).click();

test('before and after', async ({ page }) => {
  await signIn(page, SUBSCRIBER);
  await openComparison(page, 'Forearm peonies');
  await captureComparison(page, 'before-after');

  await chooseOption(page, 'Side by side');
  await captureComparison(page, 'before-after-side-by-side');

  await (await downloadSharedFile(page, 'Export')).saveAs('screenshots/before-after-export.jpg');
});

test('before and after without its photos', async ({ page }) => {
  await page.route('**/media/**', (route) => route.abort());
  await signIn(page, SUBSCRIBER);
  await openComparison(page, 'Forearm peonies');
  await captureState(page, 'before-after-error', 'Couldn’t load a photo');
});

test('before and after with a healing photo', async ({ page }) => {
  await signIn(page, SUBSCRIBER);
  await openComparison(page, 'Swallow');
  await chooseOption(page, /Still healing$/);
  await captureComparison(page, 'before-after-healing');
});

test('before and after for a free user', async ({ page }) => {
  await signIn(page, { email: 'free@example.com' });
  await openComparison(page, 'Calf mandala');
  await captureComparison(page, 'before-after-free');
});

test('before and after with only a first photo', async ({ page }) => {
  await signInWithTattoo(page, { fadePcts: [0] });
  await openComparison(page, 'Peonies');
  await captureState(page, 'before-after-first-photo', 'One more photo to go');
});

test('ledger', async ({ page }) => {
  await signIn(page, SUBSCRIBER);
  await openLedger(page, 'Forearm peonies');
  await pressVerify(page);
  await captureState(page, 'ledger', 'Intact');

  await getButton(page, /^Entry \d+,.*Correction/).click();
  await captureState(page, 'ledger-correction', 'What changed');
  await getButton(page, 'Close').click();

  await getButton(page, /^Entry 10,/).click();
  await captureState(page, 'ledger-entry', 'What it recorded');
});

test('ledger that is broken or unreachable', async ({ page }) => {
  const { tattoo } = await signInWithTattoo(page, { name: LONG_NAME, fadePcts: [0, 20, 35] });
  await openLedger(page, LONG_NAME);
  await tamperWithEntry(tattoo.id, 2);
  await pressVerify(page);
  await captureState(page, 'ledger-broken', 'Broken at entry 2');

  await page.context().setOffline(true);
  await pressVerify(page);
  await captureState(page, 'ledger-offline', 'Couldn’t verify');
});

test('aftercare', async ({ page }) => {
  await signIn(page, SUBSCRIBER);
  await openAftercare(page);
  await captureState(page, 'aftercare', 'Typical now');

  await chooseOption(page, LONG_NAME);
  await captureScreen(page, 'aftercare-healed', page.getByRole('radio', { name: LONG_NAME }));

  await chooseOption(page, 'Forearm peonies');
  await captureMessage(page, 'aftercare-reminders-off', 'Reminders are off');

  await getButton(page, /^Next visit in/).click();
  await captureState(page, 'next-visit', 'Appointment date');
});

test('aftercare without a tattoo', async ({ page }) => {
  await signIn(page, { email: 'empty@example.com' });
  await openAftercare(page);
  await captureState(page, 'aftercare-empty', 'Follow your healing');
});

test('report', async ({ page }) => {
  await signIn(page, SUBSCRIBER);
  await openTattoo(page, 'Forearm peonies');
  const download = await downloadSharedFile(page, /^PDF report/);

  await page.setContent(await fs.readFile(await download.path(), 'utf8'));
  await page.pdf({ path: 'screenshots/report.pdf', format: 'Letter' });
});
