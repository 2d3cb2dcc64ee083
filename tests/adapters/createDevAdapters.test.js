import { createDevAdapters } from '../../dev/createDevAdapters';
import { photoFiles } from '../../src/adapters/photoFiles';

jest.mock('expo-constants', () => ({ expoConfig: { hostUri: '192.168.1.20:8081' } }));
jest.mock('expo-notifications', () => ({ setNotificationHandler() {} }));
jest.mock('@react-native-async-storage/async-storage', () => ({}));
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('@react-native-community/netinfo', () => ({ configure() {} }));
jest.mock('@sentry/react-native', () => ({}));
jest.mock('@react-native-google-signin/google-signin', () => {
  throw new Error('Expo Go has no RNGoogleSignin module');
});

describe('in Expo Go', () => {
  it('uses the API on the computer that serves the bundle', () => {
    expect(createDevAdapters().apiUrl).toBe('http://192.168.1.20:4000');
  });

  it('keeps the phone’s own photo storage', () => {
    expect(createDevAdapters().photoFiles).toBe(photoFiles);
  });
});
