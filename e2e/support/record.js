import { expect } from '@playwright/test';

import { getButton } from './account.js';
import { queryDatabase } from './app.js';
import { openTattoo } from './tattoos.js';

export async function openComparison(page, tattooName) {
  await openTattoo(page, tattooName);
  await getButton(page, /^Before and after/).click();
  await expect(page.getByRole('heading', { name: 'Before and after' })).toBeVisible();
}

export async function openLedger(page, tattooName) {
  await openTattoo(page, tattooName);
  await getButton(page, /^Ledger/).click();
  await expect(page.getByRole('heading', { name: 'Ledger' })).toBeVisible();
}

export const pressVerify = (page) =>
  page.getByRole('button', { name: 'Verify', exact: true }).click();

export function tamperWithEntry(tattooId, seq) {
  return queryDatabase(
    `UPDATE ledger_entries SET payload = replace(payload, '"note":""', '"note":"Edited"')
     WHERE tattoo_id = $1 AND seq = $2`,
    [tattooId, seq],
  );
}

/** Presses a button and resolves to the download that stands in for the share sheet. */
export async function downloadSharedFile(page, buttonName) {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    getButton(page, buttonName).click(),
  ]);
  return download;
}
