import AsyncStorage from '@react-native-async-storage/async-storage';
import { Linking, PixelRatio } from 'react-native';

import { unavailableBilling } from './billing';
import { createConnectivity } from './connectivity';
import { createCrashReports } from './crashReports';
import { crypto } from './crypto';
import { DatePicker } from './DatePicker';
import { photoFiles } from './photoFiles';
import { photoProcessing } from './photoProcessing';
import { printing } from './printing';
import { reminders } from './reminders';
import { sharing } from './sharing';
import { tokenStorage } from './tokenStorage';

/**
 * @typedef {ReturnType<typeof createDeviceAdapters> & {
 *   platformSignIn: ReturnType<import('./platformSignIn').createPlatformSignIn>}} Adapters
 */

/**
 * Each entry point adds `platformSignIn`, because Google's module throws at import in Expo Go.
 * @param {string} apiUrl
 * @returns {object} The app's access to the phone.
 */
export function createDeviceAdapters(apiUrl) {
  return {
    apiUrl,
    billing: unavailableBilling,
    connectivity: createConnectivity(apiUrl),
    crashReports: createCrashReports(),
    crypto,
    DatePicker,
    getFontScale: () => PixelRatio.getFontScale(),
    keyValueStorage: AsyncStorage,
    openSystemSettings: () => Linking.openSettings(),
    photoFiles,
    photoProcessing,
    printing,
    reminders,
    sharing,
    tokenStorage,
  };
}
