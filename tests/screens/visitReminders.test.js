import { act, renderHook } from '@testing-library/react-native';

import { createMemoryServer } from '../../dev/memoryServer/createMemoryServer';
import { ServicesContext } from '../../src/hooks/useServices';
import { useVisitReminders } from '../../src/hooks/useVisitReminders';
import { createClient } from '../../src/stores/createClient';
import { createTestAdapters } from '../support/createTestAdapters';
import { seedAccount } from '../support/seedAccount';

let client;

async function renderReminders() {
  const server = createMemoryServer();
  const tattoos = [{ nextVisitDate: '2098-04-01' }, { nextVisitDate: '2098-06-10' }];
  const account = await seedAccount({ server, isPro: true, tattoos });
  const adapters = createTestAdapters({ server });
  client = createClient(adapters);
  const wrapper = ({ children }) => (
    <ServicesContext value={{ adapters, client }}>{children}</ServicesContext>
  );
  renderHook(useVisitReminders, { wrapper });

  const { calls } = adapters.reminders.replaceReminders.mock;
  const signIn = () =>
    act(async () => {
      await client.start();
      await client.actions.signIn(account);
      await client.actions.refresh();
    });
  return {
    account,
    calls,
    signIn,
    listReminderDays: () => calls.at(-1)[0].map(({ date }) => date.getDate()),
  };
}

afterEach(() => act(() => client.stop()));

it('leaves the scheduled reminders alone until the stored account has loaded', async () => {
  const { calls } = await renderReminders();

  expect(calls).toEqual([]);
});

it('schedules the reminders of every tattoo', async () => {
  const { signIn, listReminderDays } = await renderReminders();

  await signIn();

  expect(listReminderDays()).toEqual([31, 1, 9, 10]);
});

it('cancels the reminders of a deleted tattoo', async () => {
  const { account, signIn, listReminderDays } = await renderReminders();
  await signIn();

  await act(() => client.actions.deleteTattoo(account.tattoos[0].id));

  expect(listReminderDays()).toEqual([9, 10]);
});

it.each(['signOut', 'deleteAccount'])('cancels every reminder on %s', async (actionName) => {
  const { signIn, listReminderDays } = await renderReminders();
  await signIn();

  await act(() => client.actions[actionName]());

  expect(listReminderDays()).toEqual([]);
});
