import { toByteArray } from 'base64-js';
import { Directory, Paths } from 'expo-file-system';
import { FlipType, ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import decodeJpeg from 'jpeg-js/lib/decoder';

import { getCenteredCrop, limitSize } from '../utils/photoGeometry';

/** @typedef {{uri: string, width: number, height: number}} PhotoFile A JPEG in the cache. */

const MAX_PHOTO_SIDE = 1600;
/** jpeg-js runs on the JavaScript thread, and its time grows with the pixel count. */
const MAX_PIXEL_COPY_SIDE = 160;
const JPEG_OPTIONS = { format: SaveFormat.JPEG, compress: 0.92 };
/** Where expo-camera, expo-image-picker and expo-image-manipulator write their files. */
const CACHE_DIRECTORY_NAMES = ['Camera', 'ImagePicker', 'ImageManipulator'];

/**
 * Loading applies the EXIF orientation, and saving writes the pixels alone, without EXIF tags.
 * `addEdits` receives the manipulator context and the upright size.
 */
async function renderJpeg(uri, addEdits, saveOptions) {
  const context = ImageManipulator.manipulate(uri);
  const sharedObjects = [context];
  try {
    const uprightImage = await context.renderAsync();
    sharedObjects.push(uprightImage);
    addEdits(context, { width: uprightImage.width, height: uprightImage.height });
    const editedImage = await context.renderAsync();
    sharedObjects.push(editedImage);
    return await editedImage.saveAsync({ ...JPEG_OPTIONS, ...saveOptions });
  } finally {
    sharedObjects.forEach((sharedObject) => sharedObject.release());
  }
}

export const photoProcessing = {
  /**
   * @param {string} uri An image in any format that the phone reads.
   * @returns {Promise<PhotoFile>} The whole image.
   */
  convertPhoto: (uri) =>
    renderJpeg(uri, (context, size) => context.resize(limitSize(size, MAX_PHOTO_SIDE))),

  /**
   * @param {string} uri
   * @param {{aspectRatio: number} & import('../utils/photoGeometry').ShotRotations} frame
   * @returns {Promise<PhotoFile>} The part of the shot that the preview frame showed.
   */
  convertCameraShot: (uri, { aspectRatio, landscapeDeg, portraitDeg }) =>
    renderJpeg(uri, (context, size) => {
      const rotationDeg = size.width > size.height ? landscapeDeg : portraitDeg;
      const isSideways = rotationDeg % 180 !== 0;
      const crop = getCenteredCrop(size, isSideways ? 1 / aspectRatio : aspectRatio);
      context.crop(crop).resize(limitSize(crop, MAX_PHOTO_SIDE));
      if (rotationDeg !== 0) context.rotate(rotationDeg);
    }),

  /** @type {(uri: string) => Promise<PhotoFile>} Mirrors left and right. */
  flipPhoto: (uri) => renderJpeg(uri, (context) => context.flip(FlipType.Horizontal)),

  /** @type {(uri: string) => Promise<PhotoFile>} A quarter turn clockwise. */
  rotatePhoto: (uri) => renderJpeg(uri, (context) => context.rotate(90)),

  /**
   * @param {string} uri
   * @returns {Promise<{data: Uint8Array, width: number, height: number, channelCount: number}>}
   *   The RGB pixels of a small copy.
   */
  async readPixels(uri) {
    const { base64 } = await renderJpeg(
      uri,
      (context, size) => context.resize(limitSize(size, MAX_PIXEL_COPY_SIDE)),
      { base64: true },
    );
    const decodeOptions = { useTArray: true, formatAsRGBA: false };
    const { data, width, height } = decodeJpeg(toByteArray(base64), decodeOptions);
    return { data, width, height, channelCount: 3 };
  },

  /** Deletes the working copies, among them gallery originals that still hold location data. */
  async clearFiles() {
    for (const name of CACHE_DIRECTORY_NAMES) {
      const directory = new Directory(Paths.cache, name);
      if (directory.exists) directory.delete();
    }
  },
};
