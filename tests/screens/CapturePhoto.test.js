import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AppState, BackHandler, Platform } from 'react-native';

import {
  findBoxes,
  getRouteName,
  layOutFrame,
  pickFromGallery,
  reachDetails,
  renderCapture,
} from '../support/renderCapture';
import { pressControl } from '../support/userActions';

describe('permissions', () => {
  it('acceptance check 11: with the camera denied, the settings prompt appears and the gallery pick works', async () => {
    const { server, adapters } = await renderCapture({ phone: { isCameraGranted: false } });
    expect(await screen.findByText('Allow camera in settings')).toBeOnTheScreen();
    await pressControl('Open settings');
    expect(adapters.openSystemSettings).toHaveBeenCalledTimes(1);

    await pickFromGallery();
    await pressControl('Continue');
    await pressControl('Save photo');
    await waitFor(() => expect(server.rows.sessions[1]?.status).toBe('done'));
  });

  it('opens the camera on return from the settings', async () => {
    AppState.addEventListener.mockClear();
    const { phone } = await renderCapture({ phone: { isCameraGranted: false } });
    await screen.findByText('Allow camera in settings');
    phone.isCameraGranted = true;
    await act(async () => {
      AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('active'));
    });
    expect(screen.getByTestId('camera')).toBeOnTheScreen();
  });

  it('opens the system picker without asking for the photo library', async () => {
    const { phone } = await renderCapture();
    await pickFromGallery();
    await findBoxes();
    expect(phone.requestGallery).not.toHaveBeenCalled();
  });

  it('hides the gallery after photo access was denied', async () => {
    await renderCapture({ phone: { galleryStatus: 'denied' } });
    await screen.findByTestId('camera');
    expect(screen.queryByLabelText('Choose from gallery')).toBeNull();
  });
});

describe('the camera', () => {
  it('uses one 3:4 frame for the preview and the file', async () => {
    const { adapters } = await renderCapture();
    expect((await screen.findByTestId('camera')).props.ratio).toBe('4:3');
    layOutFrame(300, 700);
    expect(screen.getByTestId('frame')).toHaveStyle({
      width: 300,
      height: 400,
    });
    await pressControl('Take photo');
    expect(adapters.photoProcessing.convertCameraShot.mock.calls[0][1].aspectRatio).toBe(0.75);
  });

  it('shows the baseline at 40% until the slider moves', async () => {
    await renderCapture();
    const overlay = await screen.findByTestId('baseline-overlay');
    expect(overlay).toHaveStyle({ opacity: 0.4 });
    fireEvent(screen.getByLabelText('First photo overlay'), 'valueChange', 75);
    expect(overlay).toHaveStyle({ opacity: 0.75 });
  });

  it('shows the baseline offline', async () => {
    const { adapters, openScreen, tattooId } = await renderCapture({ route: () => ['Tabs'] });
    await waitFor(() => expect(adapters.photoFiles.listStoredUris()).not.toEqual([]));
    await act(async () => adapters.connectivity.setOnline(false));
    await openScreen('Capture', { tattooId });
    expect(await screen.findByTestId('baseline-overlay')).toBeOnTheScreen();
  });

  it('mirrors the overlay with the front camera’s preview', async () => {
    await renderCapture();
    await pressControl('Switch to front camera');
    expect(screen.getByTestId('camera').props.facing).toBe('front');
    expect(await screen.findByTestId('baseline-overlay')).toHaveStyle({
      transform: [{ scaleX: -1 }],
    });
  });

  it('switches cameras in one view, since a closing view unbinds every camera on Android', async () => {
    await renderCapture();
    const camera = await screen.findByTestId('camera');
    await pressControl('Switch to front camera');
    expect(screen.getByTestId('camera') === camera).toBe(true);
  });

  it('keeps the shutter enabled after a switch, which iOS does not report', async () => {
    await renderCapture();
    await pressControl('Switch to front camera');
    expect(screen.getByRole('button', { name: 'Take photo' })).toBeEnabled();
  });

  it('rotates the shot of an upside-down phone back to the preview', async () => {
    const takePicture = async () => ({ uri: 'file:///cache/shot.jpg', exif: { Orientation: 8 } });
    const { adapters } = await renderCapture({ phone: { takePicture } });
    await pressControl('Take photo');
    expect(adapters.photoProcessing.convertCameraShot.mock.calls[0][1].portraitDeg).toBe(180);
  });

  it('counts the self-timer down and then shoots', async () => {
    const { phone } = await renderCapture();
    await pressControl('Self-timer: off');
    await pressControl('Take photo');
    expect(screen.getByText(/^[123]$/)).toBeOnTheScreen();
    await findBoxes();
    expect(phone.takePicture).toHaveBeenCalledTimes(1);
  });

  it('stops the countdown when the self-timer is canceled', async () => {
    const { phone } = await renderCapture();
    await pressControl('Self-timer: off');
    await pressControl('Self-timer: 3 seconds');
    await pressControl('Take photo');
    await pressControl('Cancel timer');
    expect(screen.queryByText(/^\d+$/)).toBeNull();
    expect(phone.takePicture).not.toHaveBeenCalled();
  });

  it('starts again after it failed to mount', async () => {
    await renderCapture();
    fireEvent(await screen.findByTestId('camera'), 'mountError', { message: 'In use' });
    expect(screen.getByText('The camera didn’t start')).toBeOnTheScreen();
    await pressControl('Try again');
    expect(screen.getByRole('button', { name: 'Take photo' })).toBeEnabled();
  });

  it('says so when a shot fails', async () => {
    await renderCapture({ phone: { takePicture: () => Promise.reject(new Error('Interrupted')) } });
    await pressControl('Take photo');
    expect(screen.getByRole('alert')).toHaveTextContent(/couldn’t take that photo/);
  });

  it('converts the same shot again after the conversion failed', async () => {
    const { adapters, phone } = await renderCapture();
    adapters.photoProcessing.convertCameraShot.mockRejectedValueOnce(new Error('Disk full'));
    await pressControl('Take photo');
    await pressControl('Prepare it again');
    await findBoxes();
    expect(phone.takePicture).toHaveBeenCalledTimes(1);
  });
});

describe('the gallery', () => {
  it('prefills the visit date from the photo', async () => {
    await renderCapture();
    await pickFromGallery({ DateTimeOriginal: '2025:03:04 23:30:00' });
    await pressControl('Continue');
    expect(await screen.findByLabelText('Visit date: Tue, Mar 4, 2025')).toBeOnTheScreen();
  });

  it('says why a file can’t be used', async () => {
    const { adapters } = await renderCapture();
    adapters.photoProcessing.convertPhoto.mockRejectedValueOnce(new Error('Not an image'));
    await pickFromGallery();
    expect(screen.getByRole('alert')).toHaveTextContent(/couldn’t be opened/);
  });

  it('refuses a photo that is too small to measure', async () => {
    const { adapters } = await renderCapture();
    adapters.photoProcessing.convertPhoto.mockResolvedValueOnce({
      uri: 'icon.jpg',
      width: 32,
      height: 32,
    });
    await pickFromGallery();
    expect(screen.getByRole('alert')).toHaveTextContent(/too small to measure/);
  });
});

describe('an unsaved photo', () => {
  it('is still there after going back to the camera', async () => {
    await renderCapture();
    await pressControl('Take photo');
    await pressControl('Back');
    await pressControl('Keep the last photo');
    expect(await findBoxes()).toBeOnTheScreen();
  });

  it('is discarded only after a question', async () => {
    const { navigation } = await renderCapture();
    await pressControl('Take photo');
    await pressControl('Back');
    await pressControl('Close');
    expect(getRouteName(navigation)).toBe('Capture');
    await pressControl('Discard');
    expect(getRouteName(navigation)).toBe('TattooList');
  });

  if (Platform.OS === 'android') {
    it('goes back one step with the back button', async () => {
      const addListener = jest.spyOn(BackHandler, 'addEventListener');
      await renderCapture();
      await reachDetails();
      const [, handleBackPress] = addListener.mock.lastCall;
      await act(async () => expect(handleBackPress()).toBe(true));
      expect(screen.getByLabelText('Step 2 of 3: Boxes')).toBeOnTheScreen();
    });
  }
});
