import fs from 'node:fs/promises';

import sharp from 'sharp';

/** The options of `renderTattooPhoto` for what the fake camera shows. */
export const CAMERA_PHOTO = { design: 'peony', skinType: 2, fadePct: 40, seed: 1 };

const WIDTH = 960;
const HEIGHT = 1280;

/** Writes one frame as Y4M (BT.601, 4:2:0), the format that Chromium's fake camera keeps true. */
export async function writeCameraFile(photoBytes, filePath) {
  const lumaPixels = await sharp(photoBytes).resize(WIDTH, HEIGHT).raw().toBuffer();
  const chromaPixels = await sharp(photoBytes)
    .resize(WIDTH / 2, HEIGHT / 2)
    .raw()
    .toBuffer();
  const frame = Buffer.concat([
    Buffer.from(`YUV4MPEG2 W${WIDTH} H${HEIGHT} F5:1 Ip A1:1 C420jpeg\nFRAME\n`),
    computePlane(lumaPixels, [0.257, 0.504, 0.098], 16),
    computePlane(chromaPixels, [-0.148, -0.291, 0.439], 128),
    computePlane(chromaPixels, [0.439, -0.368, -0.071], 128),
  ]);
  // Another run's browser may be reading the file, so it is replaced atomically.
  const temporaryPath = `${filePath}.${process.pid}`;
  await fs.writeFile(temporaryPath, frame);
  await fs.rename(temporaryPath, filePath);
}

function computePlane(rgb, [red, green, blue], offset) {
  return new Uint8Array(rgb.length / 3).map((_, index) =>
    Math.round(
      offset + red * rgb[index * 3] + green * rgb[index * 3 + 1] + blue * rgb[index * 3 + 2],
    ),
  );
}
