import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { createDeviceAdapters } from '../src/adapters/createDeviceAdapters';
import { photoProcessing } from '../src/adapters/photoProcessing';
import { BrowserDatePicker } from './adapters/BrowserDatePicker';
import { browserPhotoFiles } from './adapters/browserPhotoFiles';
import { browserPrinting } from './adapters/browserPrinting';
import { browserReminders } from './adapters/browserReminders';
import { browserSharing } from './adapters/browserSharing';
import { browserTokenStorage } from './adapters/browserTokenStorage';
import { createFakeBilling } from './adapters/fakeBilling';
import { createFakePlatformSignIn } from './adapters/fakePlatformSignIn';

const DEV_API_PORT = 4000;
const DEFAULT_BROWSER_FONT_SIZE = 16;
const isBrowser = Platform.OS === 'web';

const browserAdapters = {
  DatePicker: BrowserDatePicker,
  getFontScale: () =>
    parseFloat(getComputedStyle(document.documentElement).fontSize) / DEFAULT_BROWSER_FONT_SIZE,
  openSystemSettings: () => console.info('Camera access is in the browser’s site settings.'),
  photoFiles: browserPhotoFiles,
  // A browser's working copies are blobs, not files.
  photoProcessing: { ...photoProcessing, clearFiles: async () => {} },
  printing: browserPrinting,
  reminders: browserReminders,
  sharing: browserSharing,
  tokenStorage: browserTokenStorage,
};

/** The dev server runs on the computer that serves the bundle. `?apiPort=` overrides its port. */
function getDevApiUrl() {
  if (!isBrowser) return `http://${Constants.expoConfig.hostUri.split(':')[0]}:${DEV_API_PORT}`;
  const { hostname, searchParams } = new URL(window.location.href);
  return `http://${hostname}:${searchParams.get('apiPort') ?? DEV_API_PORT}`;
}

/**
 * A phone keeps its real adapters, except billing and platform sign-in.
 * @returns {import('../src/adapters/createDeviceAdapters').Adapters}
 */
export function createDevAdapters() {
  const apiUrl = getDevApiUrl();
  return {
    ...createDeviceAdapters(apiUrl),
    ...(isBrowser && browserAdapters),
    billing: createFakeBilling(),
    platformSignIn: createFakePlatformSignIn(apiUrl),
  };
}
