export const getButton = (page, name) => page.getByRole('button', { name });

export const fillField = (page, label, value) =>
  page.getByLabel(label, { exact: true }).filter({ visible: true }).fill(value);

export const openSettings = (page) => page.getByRole('tab', { name: 'Settings' }).click();

export const setBillingOutcome = (page, outcome) =>
  page.evaluate((value) => globalThis.fakeBilling.setOutcome(value), outcome);
