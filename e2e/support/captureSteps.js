import { expect } from '@playwright/test';

import { getButton } from './account.js';

const BOX_LABELS = { inkRect: 'Ink box', skinRect: 'Skin box' };

export async function chooseGalleryPhoto(page, bytes) {
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Choose from gallery').click();
  await (await fileChooser).setFiles({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer: bytes });
}

/** In a browser the camera reports that it is ready before its first frame. */
export async function pressShutter(page) {
  await page.waitForFunction(() => document.querySelector('video')?.readyState === 4);
  await getButton(page, 'Take photo').click();
}

async function dragPointer(page, from, to) {
  await page.mouse.move(from.x, from.y);
  await page.mouse.down();
  // The pan measures its translation from the first move.
  await page.mouse.move(from.x + 0.1, from.y);
  await page.mouse.move(to.x, to.y, { steps: 4 });
  await page.mouse.up();
}

/** Moves a box by its middle to the top left of `rect`, and then drags its opposite handle. */
export async function placeBox(page, rectName, rect) {
  const photo = await page.getByTestId('frame').boundingBox();
  const toPoint = (x, y) => ({ x: photo.x + x * photo.width, y: photo.y + y * photo.height });
  const boxLocator = page.getByLabel(BOX_LABELS[rectName]);
  const box = await boxLocator.boundingBox();
  const origin = toPoint(rect.x, rect.y);
  const getCenter = ({ x, y }) => ({ x: x + box.width / 2, y: y + box.height / 2 });
  await dragPointer(page, getCenter(box), getCenter(origin));

  for (const [side, target] of [
    [1, toPoint(rect.x + rect.w, rect.y + rect.h)],
    [-1, origin],
  ]) {
    const { x, y, width, height } = await boxLocator.boundingBox();
    const corner = side === 1 ? { x: x + width, y: y + height } : { x, y };
    const moveOutward = (point) => ({ x: point.x + 2 * side, y: point.y + 2 * side });
    await dragPointer(page, moveOutward(corner), moveOutward(target));
  }
}

/**
 * On the Capture screen, gets as far as the details. `photo` is a result of `renderTattooPhoto`,
 * for the gallery; without it the fake camera is used and the boxes stay at the baseline's.
 */
export async function reachDetails(page, photo) {
  if (photo) await chooseGalleryPhoto(page, photo.bytes);
  else await pressShutter(page);
  await expect(getButton(page, 'Continue')).toBeVisible();
  if (photo) {
    await placeBox(page, 'inkRect', photo.inkRect);
    await placeBox(page, 'skinRect', photo.skinRect);
  }
  await getButton(page, 'Continue').click();
  await expect(getButton(page, 'Save photo')).toBeVisible();
}

/** On the Capture screen, saves a photo with the default details. See `reachDetails`. */
export async function capturePhoto(page, photo) {
  await reachDetails(page, photo);
  await getButton(page, 'Save photo').click();
  await expect(getButton(page, 'New session')).toBeVisible();
}
