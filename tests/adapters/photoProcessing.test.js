import { ImageManipulator } from 'expo-image-manipulator';
import { encode } from 'jpeg-js';

import { photoProcessing } from '../../src/adapters/photoProcessing';

const mockDeleteDirectory = jest.fn();

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  FlipType: { Horizontal: 'horizontal' },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'cache' },
  Directory: function Directory(parent, name) {
    return { exists: name !== 'Camera', delete: () => mockDeleteDirectory(`${parent}/${name}`) };
  },
}));

const FRAME = { aspectRatio: 3 / 4, landscapeDeg: 90, portraitDeg: 0 };

/** Stands in for the native manipulator, which reports the size after applying the orientation. */
function loadImage(width, height, savedFields) {
  const edits = [];
  const release = jest.fn();
  const saveAsync = jest.fn(async () => ({ uri: 'saved.jpg', ...savedFields }));
  const context = { release, renderAsync: async () => ({ width, height, saveAsync, release }) };
  for (const name of ['crop', 'resize', 'rotate', 'flip']) {
    context[name] = (options) => {
      edits.push({ [name]: options });
      return context;
    };
  }
  ImageManipulator.manipulate.mockReturnValue(context);
  return { edits, saveAsync, release };
}

describe('convertPhoto', () => {
  it.each([
    ['a portrait photo', 3024, 4032, 1200, 1600],
    ['a wide photo whole', 8000, 4500, 1600, 900],
    ['a small photo without enlarging it', 480, 640, 480, 640],
  ])(
    'scales %s, and never rotates it again',
    async (_description, width, height, expectedWidth, expectedHeight) => {
      const { edits } = loadImage(width, height);
      await photoProcessing.convertPhoto('photo.jpg');
      expect(edits).toEqual([{ resize: { width: expectedWidth, height: expectedHeight } }]);
    },
  );

  it('encodes a new JPEG even when the file is already named as one', async () => {
    const { saveAsync } = loadImage(1200, 1600);
    const { uri } = await photoProcessing.convertPhoto('heic-labelled.jpg');
    expect(uri).toBe('saved.jpg');
    expect(saveAsync.mock.calls).toEqual([[{ format: 'jpeg', compress: 0.92 }]]);
  });

  it('releases its native images when saving fails', async () => {
    const { saveAsync, release } = loadImage(1200, 1600);
    saveAsync.mockRejectedValue(new Error('disk full'));
    await expect(photoProcessing.convertPhoto('photo.jpg')).rejects.toThrow('disk full');
    expect(release).toHaveBeenCalledTimes(3);
  });
});

describe('convertCameraShot', () => {
  it('crops a taller shot to the 3:4 frame', async () => {
    const { edits } = loadImage(2160, 3840);
    await photoProcessing.convertCameraShot('shot.jpg', FRAME);
    expect(edits).toEqual([
      { crop: { originX: 0, originY: 480, width: 2160, height: 2880 } },
      { resize: { width: 1200, height: 1600 } },
    ]);
  });

  it('turns the landscape shot of a tilted phone back into the frame', async () => {
    const { edits } = loadImage(4032, 3024);
    await photoProcessing.convertCameraShot('shot.jpg', FRAME);
    expect(edits).toEqual([
      { crop: { originX: 0, originY: 0, width: 4032, height: 3024 } },
      { resize: { width: 1600, height: 1200 } },
      { rotate: 90 },
    ]);
  });

  it('turns the shot of an upside-down phone back into the frame', async () => {
    const { edits } = loadImage(3024, 4032);
    await photoProcessing.convertCameraShot('shot.jpg', { ...FRAME, portraitDeg: 180 });
    expect(edits).toEqual([
      { crop: { originX: 0, originY: 0, width: 3024, height: 4032 } },
      { resize: { width: 1200, height: 1600 } },
      { rotate: 180 },
    ]);
  });
});

it('readPixels decodes the small copy to RGB', async () => {
  const { data } = encode({ width: 2, height: 1, data: Buffer.alloc(8, 128) }, 100);
  loadImage(1200, 1600, { base64: data.toString('base64') });
  expect(await photoProcessing.readPixels('photo.jpg')).toEqual({
    data: new Uint8Array([128, 128, 128, 128, 128, 128]),
    width: 2,
    height: 1,
    channelCount: 3,
  });
});

it('clearFiles deletes the working directories that exist', async () => {
  await photoProcessing.clearFiles();
  expect(mockDeleteDirectory.mock.calls).toEqual([
    ['cache/ImagePicker'],
    ['cache/ImageManipulator'],
  ]);
});
