import { setItemAsync } from 'expo-secure-store';

import { tokenStorage } from '../../src/adapters/tokenStorage';

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlockThisDeviceOnly',
  setItemAsync: jest.fn(),
}));

test('the token is stored so that a backup cannot carry it to another phone', async () => {
  await tokenStorage.setToken('secret');

  expect(setItemAsync).toHaveBeenCalledWith('fadeline.token', 'secret', {
    keychainAccessible: 'afterFirstUnlockThisDeviceOnly',
  });
});
