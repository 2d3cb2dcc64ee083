import { launchImageLibraryAsync } from 'expo-image-picker';
import { useState } from 'react';
import { Platform } from 'react-native';

import { useAsyncTask } from '../../hooks/useAsyncTask';
import { useAdapters } from '../../hooks/useServices';
import { layout } from '../../theme';
import { getToday } from '../../utils/dates';
import { getExifDate } from '../../utils/exif';
import { getShotRotations } from '../../utils/photoGeometry';

/**
 * @typedef {import('../../adapters/photoProcessing').PhotoFile & {
 *   source: 'camera' | 'gallery' | 'draft', takenDate: string | null}} CapturedPhoto
 */

/** Below this many pixels, the smallest box would cover only a few of them. */
const MIN_PHOTO_SIDE = 100;

const MESSAGES = {
  shotFailed: 'The camera couldn’t take that photo. Please try again.',
  shotUnconverted: 'Your photo was taken but couldn’t be prepared. Your phone may be low on space.',
  unreadable: 'That photo couldn’t be opened. It may be damaged, very large or not downloaded yet.',
  tooSmall: 'That photo is too small to measure. Choose the full-size original.',
};

/**
 * Gets a photo from the camera or the gallery and converts it to the JPEG that will be saved.
 * @param {(photo: CapturedPhoto) => void} onPhoto
 * @returns {{takePhoto: (camera: import('expo-camera').CameraView, facing: string) => void,
 *   pickPhoto: () => void, isBusy: boolean, problem: {message: string, retry?: () => void} | null}}
 */
export function usePhotoSource(onPhoto) {
  const { photoProcessing } = useAdapters();
  const [problem, setProblem] = useState(null);
  const { runTask, isRunning } = useAsyncTask(async (getPhoto, failureProblem) => {
    await getPhoto().catch(() => setProblem(failureProblem));
  });

  /** After a failure the shot's file is kept, and `problem.retry` converts it again. */
  async function convertShot(uri, frame) {
    try {
      const photo = await photoProcessing.convertCameraShot(uri, frame);
      onPhoto({ ...photo, source: 'camera', takenDate: getToday() });
    } catch {
      const retry = () => runTask(() => convertShot(uri, frame));
      setProblem({ message: MESSAGES.shotUnconverted, retry });
    }
  }

  async function takeShot(camera, facing) {
    const { uri, exif } = await camera.takePictureAsync({ exif: true });
    const shot = { exifOrientation: exif?.Orientation, facing, platform: Platform.OS };
    await convertShot(uri, {
      aspectRatio: layout.photoAspectRatio,
      ...getShotRotations(shot),
    });
  }

  async function importFromGallery() {
    const { canceled, assets } = await launchImageLibraryAsync({ exif: true });
    if (canceled) return;
    const [{ uri, exif }] = assets;
    const photo = await photoProcessing.convertPhoto(uri);
    if (Math.min(photo.width, photo.height) < MIN_PHOTO_SIDE) {
      setProblem({ message: MESSAGES.tooSmall });
      return;
    }
    onPhoto({ ...photo, source: 'gallery', takenDate: getExifDate(exif, getToday()) });
  }

  return {
    takePhoto: (camera, facing) =>
      runTask(() => takeShot(camera, facing), { message: MESSAGES.shotFailed }),
    pickPhoto: () => runTask(importFromGallery, { message: MESSAGES.unreadable }),
    isBusy: isRunning,
    problem,
  };
}
