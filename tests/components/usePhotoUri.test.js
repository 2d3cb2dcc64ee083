import { act, renderHook, waitFor } from '@testing-library/react-native';

import { createMemoryServer } from '../../dev/memoryServer/createMemoryServer';
import { usePhotoUri } from '../../src/hooks/usePhotoUri';
import { ServicesContext } from '../../src/hooks/useServices';
import { createClient } from '../../src/stores/createClient';
import { createTestAdapters } from '../support/createTestAdapters';
import { seedAccount } from '../support/seedAccount';

let client;

afterEach(() => client.stop());

async function renderFailedDownload() {
  const server = createMemoryServer();
  const account = await seedAccount({ server, tattoos: [{ sessions: [{}] }] });
  const adapters = createTestAdapters({ server });
  client = createClient(adapters);
  await client.start();
  await client.actions.signIn(account);
  await client.actions.refresh();
  adapters.connectivity.setOnline(false);

  const wrapper = ({ children }) => (
    <ServicesContext value={{ adapters, client }}>{children}</ServicesContext>
  );
  const { photoKey } = account.tattoos[0].sessions[0];
  const { result } = renderHook(() => usePhotoUri(photoKey, 'thumbnail'), { wrapper });
  await waitFor(() => expect(result.current.status).toBe('error'));
  return { adapters, result };
}

test('a failed download is repeated when the connection returns', async () => {
  const { adapters, result } = await renderFailedDownload();

  await act(async () => adapters.connectivity.setOnline(true));

  await waitFor(() => expect(result.current.uri).toMatch(/\.thumbnail\.jpg$/));
});

test('a retry shows the loading state and then the new outcome', async () => {
  const { result } = await renderFailedDownload();

  act(() => result.current.retry());

  expect(result.current.status).toBe('loading');
  await waitFor(() => expect(result.current.status).toBe('error'));
});
