import { act, screen } from '@testing-library/react-native';
import { notificationAsync } from 'expo-haptics';

import { renderApp } from '../support/renderApp';
import { pressControl } from '../support/userActions';

async function openLedger(sessions = [{}, { fadePct: 40, note: 'Sore' }, { fadePct: 64 }]) {
  const app = await renderApp({
    account: { tattoos: [{ sessions }] },
    route: ({ tattoos }) => ['Ledger', { tattooId: tattoos[0].id }],
  });
  await screen.findByText('Ledger');
  return app;
}

const getEntry = (seq) => screen.getByRole('button', { name: new RegExp(`^Entry ${seq},`) });

beforeEach(() => notificationAsync.mockClear());

it('lists an entry with its kind, result and short hash', async () => {
  const { server } = await openLedger();

  const shortHash = server.rows.entries[1].hash.slice(0, 8);
  expect(getEntry(2)).toHaveTextContent(
    new RegExp(`^Entry 2 · New sessionSession 1Recorded .*40\\.0% faded${shortHash}$`),
  );
});

it('opens an entry to what it recorded and its full hash', async () => {
  const { server } = await openLedger();

  await pressControl(/^Entry 2,/);

  expect(screen.getByText('Sore')).toBeOnTheScreen();
  expect(screen.getByText(server.rows.entries[1].hash.match(/.{8}/g).join(' '))).toBeOnTheScreen();
});

it('says Intact, with success haptics, for an untouched chain', async () => {
  await openLedger();

  await pressControl('Verify');

  expect(await screen.findByText('Intact')).toBeOnTheScreen();
  expect(screen.getByText(/^Checked 3 entries and 3 photos\./)).toBeOnTheScreen();
  expect(notificationAsync.mock.calls).toEqual([['success']]);
});

it('acceptance check 7: Verify shows "Broken at entry 2" after its payload is changed', async () => {
  const { server } = await openLedger();
  const row = server.rows.entries[1];
  row.payload = row.payload.replace('Sore', 'Fine');

  await pressControl('Verify');

  expect(await screen.findByText('Broken at entry 2')).toBeOnTheScreen();
  expect(screen.getByText('This entry was changed after it was recorded.')).toBeOnTheScreen();
  expect(getEntry(2)).toHaveTextContent(/Broken here/);
  expect(notificationAsync.mock.calls).toEqual([['error']]);
});

it('lists and opens an entry whose payload is no longer JSON', async () => {
  const { server } = await openLedger();
  server.rows.entries[1].payload = '{"kind":';
  await pressControl('Verify');
  await screen.findByText('Broken at entry 2');

  await pressControl(/^Entry 2,/);

  expect(screen.getByText(/can’t be read\.\sRecorded/)).toBeOnTheScreen();
});

it('reports a removed last entry without marking another one', async () => {
  const { server } = await openLedger();
  server.rows.entries.pop();

  await pressControl('Verify');

  expect(await screen.findByText('Broken at entry 3')).toBeOnTheScreen();
  expect(screen.queryByText('Broken here')).toBeNull();
});

it('says Couldn’t verify, not Broken, while offline', async () => {
  const { adapters } = await openLedger();
  await act(async () => adapters.connectivity.setOnline(false));

  await pressControl('Verify');

  expect(await screen.findByText('Couldn’t verify')).toBeOnTheScreen();
});

it('has nothing to verify before the first photo', async () => {
  await openLedger([]);

  expect(screen.getByText('No entries yet')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Verify' })).toBeNull();
});
