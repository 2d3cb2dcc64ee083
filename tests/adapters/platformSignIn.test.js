import { GoogleSignin } from '@react-native-google-signin/google-signin';
import * as AppleAuthentication from 'expo-apple-authentication';
import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { createPlatformSignIn } from '../../src/adapters/platformSignIn';

jest.mock('expo-constants', () => ({ expoConfig: {} }));
jest.mock('expo-apple-authentication', () => ({
  ...jest.requireActual('expo-apple-authentication'),
  signInAsync: jest.fn(),
}));
jest.mock('@react-native-google-signin/google-signin', () => ({
  isSuccessResponse: (response) => response.type === 'success',
  GoogleSignin: {
    configure: jest.fn(),
    hasPlayServices: jest.fn(),
    signOut: jest.fn(),
    signIn: jest.fn(),
  },
}));

const createError = (code) => Object.assign(new Error(code), { code });

const vendor = Platform.select({
  ios: {
    provider: 'apple',
    signIn: AppleAuthentication.signInAsync,
    succeed: async () => ({ identityToken: 'id-token' }),
    cancel: () => Promise.reject(createError('ERR_REQUEST_CANCELED')),
    ownSettings: { isAppleSignInEnabled: true },
    otherSettings: { googleWebClientId: 'client-id' },
  },
  android: {
    provider: 'google',
    signIn: GoogleSignin.signIn,
    succeed: async () => ({ type: 'success', data: { idToken: 'id-token' } }),
    cancel: async () => ({ type: 'cancelled', data: null }),
    ownSettings: { googleWebClientId: 'client-id' },
    otherSettings: { isAppleSignInEnabled: true },
  },
});

beforeEach(() => {
  Constants.expoConfig.extra = vendor.ownSettings;
});

test('is not offered when only the other platform is configured', () => {
  Constants.expoConfig.extra = vendor.otherSettings;
  expect(createPlatformSignIn()).toBeNull();
});

test('offers Apple on iOS and Google on Android', () => {
  expect(createPlatformSignIn().provider).toBe(vendor.provider);
});

test('resolves to the ID token', async () => {
  vendor.signIn.mockImplementation(vendor.succeed);
  await expect(createPlatformSignIn().requestIdToken()).resolves.toBe('id-token');
});

test('resolves to null when the user cancels', async () => {
  vendor.signIn.mockImplementation(vendor.cancel);
  await expect(createPlatformSignIn().requestIdToken()).resolves.toBeNull();
});

test('rejects when the provider fails', async () => {
  vendor.signIn.mockRejectedValue(createError('ERR_REQUEST_FAILED'));
  await expect(createPlatformSignIn().requestIdToken()).rejects.toThrow('ERR_REQUEST_FAILED');
});
