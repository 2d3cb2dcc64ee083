/** Import this before anything that imports the app, so that its mocks apply. */

import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { decode } from 'jpeg-js';

import { App } from '../../App';
import { createTestPhoto } from './createTestPhoto';
import { renderApp } from './renderApp';
import { pressControl } from './userActions';

const mockPhone = {};

jest.mock('expo-camera', () => {
  const { createPermissionHook } = require('expo');
  const { createElement, useEffect, useImperativeHandle, useRef } = require('react');
  const getPermission = async () => ({ granted: mockPhone.isCameraGranted });
  return {
    useCameraPermissions: createPermissionHook({
      getMethod: getPermission,
      requestMethod: getPermission,
    }),
    CameraView: function CameraView({ ref, ...props }) {
      const onMountRef = useRef(props.onCameraReady);
      useImperativeHandle(ref, () => ({ takePictureAsync: mockPhone.takePicture }));
      useEffect(() => onMountRef.current(), []);
      return createElement('CameraView', { testID: 'camera', ...props });
    },
  };
});
jest.mock('expo-image-picker', () => ({
  launchImageLibraryAsync: jest.fn(),
  useMediaLibraryPermissions: require('expo').createPermissionHook({
    getMethod: async () => ({ status: mockPhone.galleryStatus }),
    requestMethod: () => mockPhone.requestGallery(),
  }),
}));
jest.mock('expo-localization', () => ({
  ...jest.requireActual('expo-localization'),
  useLocales: () => [{ currencyCode: 'EUR', decimalSeparator: ',' }],
}));

/** Each conversion writes a new file that shows `phone.scene`. */
function createPhotoProcessing(getPhotoFiles) {
  let fileCount = 0;
  const createFile = async () => {
    const uri = `file:///cache/${++fileCount}.jpg`;
    getPhotoFiles().addFile(uri, createTestPhoto({ ...mockPhone.scene, label: uri }).bytes);
    return { uri, width: 1200, height: 1600 };
  };
  const readPixels = async (uri) => ({
    ...decode(await getPhotoFiles().readBytesFromUri(uri), { useTArray: true }),
    channelCount: 4,
  });
  return {
    convertPhoto: jest.fn(createFile),
    convertCameraShot: jest.fn(createFile),
    flipPhoto: jest.fn(createFile),
    rotatePhoto: jest.fn(createFile),
    readPixels: jest.fn(readPixels),
  };
}

/**
 * Renders the app with a stand-in camera and gallery, on a tattoo with `sessions`.
 * `route` maps `{tattooId, sessionIds}` to the screen to open, by default a new capture.
 */
export async function renderCapture(options = {}) {
  const { sessions = [{}], tattoos = [{ sessions }], phone, route } = options;
  Object.assign(mockPhone, {
    isCameraGranted: true,
    galleryStatus: 'undetermined',
    requestGallery: jest.fn(),
    takePicture: jest.fn(async () => ({ uri: 'file:///cache/shot.jpg', exif: { Orientation: 6 } })),
    scene: { skinL: 70, inkL: 50 },
    ...phone,
  });
  const app = await renderApp({
    account: { tattoos },
    adapters: { photoProcessing: createPhotoProcessing(() => app.adapters.photoFiles) },
  });
  const tattoo = app.account.tattoos.at(-1);
  const ids = { tattooId: tattoo.id, sessionIds: tattoo.sessions.map(({ id }) => id) };
  const openScreen = (...target) => act(async () => app.navigation.navigate(...target));
  await openScreen(...(route?.(ids) ?? ['Capture', { tattooId: tattoo.id }]));
  return { ...app, ...ids, phone: mockPhone, openScreen };
}

/** Starts the app again on the same storage, as after a kill, and opens `[name, params]`. */
export async function restartApp({ adapters, navigation }, route) {
  screen.unmount();
  render(<App adapters={adapters} navigationRef={navigation} />);
  await screen.findByRole('heading', { name: /tattoos/i });
  await act(async () => navigation.navigate(...route));
}

export async function pickFromGallery(exif = null) {
  const assets = [{ uri: 'file:///cache/picked.jpg', exif }];
  launchImageLibraryAsync.mockResolvedValueOnce({ canceled: false, assets });
  await pressControl('Choose from gallery');
}

export async function reachDetails() {
  await pressControl('Take photo');
  await pressControl('Continue');
  await screen.findByRole('button', { name: 'Save photo' });
}

export async function chooseVisitDate(date) {
  await pressControl(/^Visit date/);
  await act(async () => screen.UNSAFE_getByType('DatePicker').props.onChange(date));
}

export const getRouteName = (navigation) => navigation.getCurrentRoute().name;

export const findBoxes = () => screen.findByLabelText('Ink box');

export const layOutFrame = (width, height) =>
  fireEvent(screen.getByTestId('frame-bounds'), 'layout', {
    nativeEvent: { layout: { width, height } },
  });
