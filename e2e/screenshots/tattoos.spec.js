import { expect, test } from '@playwright/test';

import { sendRequest } from '../../server/dev/demo/apiClient.js';
import { fillField, getButton } from '../support/account.js';
import { createAccount, enterForeground, getApiUrl, signIn, SUBSCRIBER } from '../support/app.js';
import { captureMessage, captureScreen, captureState } from '../support/captureScreen.js';
import { reachDetails } from '../support/captureSteps.js';
import { chooseOption, LONG_NAME, openTattoo, signInWithTattoo } from '../support/tattoos.js';

const scrollToTop = (locator) =>
  locator.evaluate((element) => {
    element.style.scrollMarginTop = '12px';
    element.scrollIntoView();
  });

test.use({ permissions: ['camera', 'notifications'] });

test('tattoo list', async ({ page }) => {
  await signIn(page, SUBSCRIBER);
  await captureState(page, 'tattoo-list', 'Forearm peonies');
  await page.context().setOffline(true);
  await captureState(page, 'tattoo-list-offline', /^Offline/);
});

test('tattoo list while loading and after a failure', async ({ page }) => {
  let failRequests;
  const failure = new Promise((resolve) => (failRequests = resolve));
  await page.route(`${getApiUrl()}/tattoos`, (route) => failure.then(() => route.abort()));
  await signIn(page, await createAccount());
  await expect(page.getByLabel('Loading your tattoos')).toBeVisible();
  await captureScreen(page, 'tattoo-list-loading');
  failRequests();
  await captureState(page, 'tattoo-list-error', 'Couldn’t load your tattoos');
  await page.getByRole('tab', { name: 'Aftercare' }).click();
  await captureState(page, 'aftercare-error', 'The guide below still applies.');
});

test('empty list and new tattoo form', async ({ page }) => {
  await signIn(page, { email: 'empty@example.com' });
  await captureState(page, 'tattoo-list-empty', 'Add your first tattoo');

  await getButton(page, 'Add tattoo').click();
  await getButton(page, 'Save and add photo').click();
  await captureState(page, 'tattoo-form-invalid', 'Give your tattoo a name.');

  await fillField(page, 'Name', 'Forearm peonies');
  await chooseOption(page, 'Forearm, hand, lower leg or foot');
  await chooseOption(page, 'Type II.');
  await chooseOption(page, 'Fade for a cover-up');
  await scrollToTop(page.getByText('Name', { exact: true }));
  await captureState(page, 'tattoo-form', '9–14 sessions');
  await scrollToTop(page.getByText('How much ink?'));
  await captureScreen(page, 'tattoo-form-ink');
});

test('detail of a long series', async ({ page }) => {
  await signIn(page, SUBSCRIBER);
  await openTattoo(page, 'Forearm peonies');
  await captureState(page, 'tattoo-detail', 'Estimated finish');
  await getButton(page, /^Chart point: Session 6/).click();
  await scrollToTop(page.getByRole('heading', { name: 'Forecast' }));
  await captureScreen(page, 'tattoo-detail-forecast');
  await captureMessage(page, 'tattoo-detail-cost', 'Cost to finish');
  await scrollToTop(page.getByRole('heading', { name: 'Sessions' }));
  await captureScreen(page, 'tattoo-detail-sessions');
});

test('detail of a reached goal', async ({ page }) => {
  await signIn(page, SUBSCRIBER);
  await page.getByText('Luna moth').click();
  await captureState(page, 'tattoo-goal-celebration', 'You reached your goal');
  await getButton(page, 'Close').click();
  await captureMessage(page, 'tattoo-detail-goal-reached', /goal reached on/);
});

test('detail of a tattoo started midway', async ({ page }) => {
  await signIn(page, SUBSCRIBER);
  await openTattoo(page, 'Swallow');
  await captureMessage(page, 'tattoo-detail-midway', '(2 earlier)');
  await getButton(page, 'Edit tattoo').click();
  await captureMessage(page, 'tattoo-form-edit', 'Earlier treatments');
});

test('detail of a stalled and overdue tattoo, and its deletion dialog', async ({ page }) => {
  await signIn(page, SUBSCRIBER);
  await openTattoo(page, LONG_NAME);
  await captureState(page, 'tattoo-detail-long-name', LONG_NAME);
  await captureMessage(page, 'tattoo-detail-stalled', 'Fading has slowed');
  await captureMessage(page, 'tattoo-detail-overdue', 'If treatment resumes now');
  await getButton(page, 'Delete tattoo').click();
  await captureState(page, 'tattoo-delete', 'Type its name to confirm');
});

test('detail on the free plan', async ({ page }) => {
  await signIn(page, { email: 'free@example.com' });
  await openTattoo(page, 'Calf mandala');
  await captureMessage(page, 'tattoo-detail-free', 'See when you’ll be done');
});

test('list and detail after a lapse', async ({ page }) => {
  await signIn(page, { email: 'lapsed@example.com' });
  await captureState(page, 'tattoo-list-lapsed', 'Read only');
  await openTattoo(page, 'Compass');
  await captureState(page, 'tattoo-detail-read-only', 'Read only for now');
});

test('list and detail without a baseline', async ({ page }) => {
  await signInWithTattoo(page, { fadePcts: [] });
  await captureState(page, 'tattoo-list-no-baseline', 'Take your first photo');
  await openTattoo(page, 'Peonies');
  await captureState(page, 'tattoo-detail-no-baseline', 'Start with one photo');
});

for (const { name, fadePcts, text } of [
  { name: 'baseline-only', fadePcts: [0], text: 'Need more sessions' },
  { name: 'baseline-failed', fadePcts: [100], text: 'Couldn’t measure your first photo' },
  { name: 'slow', fadePcts: [0, 4], text: /^Fading is slow so far/ },
  { name: 'darker', fadePcts: [0, 40, 25], text: 'The ink looks darker this time' },
]) {
  test(`detail: ${name}`, async ({ page }) => {
    await signInWithTattoo(page, { fadePcts, isPro: true });
    await openTattoo(page, 'Peonies');
    await captureMessage(page, `tattoo-detail-${name}`, text);
  });
}

test('a right-to-left name with an emoji, and its deletion on another device', async ({ page }) => {
  const name = 'وردة على الذراع 🌹';
  const { account, tattoo } = await signInWithTattoo(page, { name, fadePcts: [0, 30] });
  await captureState(page, 'tattoo-list-right-to-left', name);
  await openTattoo(page, name);
  await getButton(page, 'Delete tattoo').click();
  await captureState(page, 'tattoo-delete-right-to-left', 'Type its name to confirm');
  await getButton(page, 'Cancel').click();

  await sendRequest(account, 'DELETE', `/tattoos/${tattoo.id}`);
  await enterForeground(page);
  await captureState(page, 'tattoo-removed', 'This tattoo was removed');
});

test('detail with no session remaining before the goal is measured', async ({ page }) => {
  const sessions = [
    { daysAgo: 115, fadePct: 0 },
    { daysAgo: 59, fadePct: 60 },
    { daysAgo: 3, fadePct: 60, isHealing: true },
  ];
  await signInWithTattoo(page, { fadePcts: [], sessions, goalFadePct: 70, isPro: true });
  await openTattoo(page, 'Peonies');
  await captureMessage(page, 'tattoo-detail-goal-close', 'Your goal could be close');
});

test('an unsent photo, and its tattoo deleted on another device', async ({ page }) => {
  const { account, tattoo } = await signInWithTattoo(page, { fadePcts: [0] });
  await openTattoo(page, 'Peonies');
  await getButton(page, 'New session').click();
  await reachDetails(page);
  await page.context().setOffline(true);
  await getButton(page, 'Save photo').click();
  await captureState(page, 'tattoo-detail-offline', 'New photo not uploaded yet');

  await sendRequest(account, 'DELETE', `/tattoos/${tattoo.id}`);
  await page.context().setOffline(false);
  await getButton(page, 'Got it').click();
  await captureState(page, 'tattoo-detail-refused', 'Only on this phone');
  await getButton(page, 'Back').click();
  await captureState(page, 'tattoo-list-refused', 'Couldn’t sync');
});
