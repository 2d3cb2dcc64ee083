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
 * @typedef {object} Adapters The app's access to the phone.
 * @property {string} apiUrl
 * @property {import('./billing').Billing} billing
 * @property {ReturnType<typeof createConnectivity>} connectivity
 * @property {ReturnType<typeof createCrashReports>} crashReports
 * @property {typeof crypto} crypto
 * @property {typeof DatePicker} DatePicker
 * @property {() => number} getFontScale
 * @property {import('axios').AxiosAdapter} [httpAdapter] Replaces the network in tests.
 * @property {typeof AsyncStorage} keyValueStorage
 * @property {() => Promise<void>} openSystemSettings
 * @property {typeof photoFiles} photoFiles
 * @property {typeof photoProcessing} photoProcessing
 * @property {import('./platformSignIn').PlatformSignIn | null} platformSignIn
 * @property {typeof printing} printing
 * @property {typeof reminders} reminders
 * @property {typeof sharing} sharing
 * @property {typeof tokenStorage} tokenStorage
 */

/**
 * Each entry point adds `platformSignIn`, because Google's module throws at import in Expo Go.
 * @param {string} apiUrl
 * @returns {Omit<Adapters, 'platformSignIn'>}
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
