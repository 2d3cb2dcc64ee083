import fs from 'node:fs/promises';
import path from 'node:path';

import { expect } from '@playwright/test';
import sharp from 'sharp';

const OUTPUT_DIRECTORY = 'screenshots';
const LARGEST = { width: 430, height: 932 };
const SMALLEST = { width: 320, height: 568 };
const MAX_FULL_HEIGHT = 2796;
const SHEET_GAP = 12;
const LAYOUT_DELAY_MS = 250;

const VARIANTS = [
  { name: 'dark-430', colorScheme: 'dark', viewport: LARGEST },
  { name: 'light-430', colorScheme: 'light', viewport: LARGEST },
  { name: 'dark-320', colorScheme: 'dark', viewport: SMALLEST },
  { name: 'light-320', colorScheme: 'light', viewport: SMALLEST },
  { name: 'large-text', colorScheme: 'light', viewport: LARGEST, textScale: 2 },
];

/** Runs in the page. Scales text as a phone does, except where the app turns scaling off. */
function setTextScale(scale) {
  document.documentElement.style.fontSize = `${16 * scale}px`;
  for (const element of document.querySelectorAll('[data-unscaled-style]')) {
    Object.assign(element.style, JSON.parse(element.dataset.unscaledStyle));
    delete element.dataset.unscaledStyle;
  }
  if (scale === 1) return;
  for (const element of document.querySelectorAll('[dir=auto], input, textarea')) {
    if (element.closest('[role=img], [role=timer], [role=tablist], [aria-hidden=true]')) continue;
    const { fontSize, lineHeight } = element.style;
    const computed = getComputedStyle(element);
    element.dataset.unscaledStyle = JSON.stringify({ fontSize, lineHeight });
    const scaledLineHeight = `${parseFloat(computed.lineHeight) * scale}px`;
    element.style.fontSize = `${parseFloat(computed.fontSize) * scale}px`;
    element.style.lineHeight = scaledLineHeight;
  }
}

/** Runs in the page. */
function getScrollOverflow() {
  const scrollers = [...document.querySelectorAll('div')].filter(
    (element) =>
      /auto|scroll/.test(getComputedStyle(element).overflowY) &&
      !element.closest('[aria-hidden=true]'),
  );
  return Math.max(0, ...scrollers.map((element) => element.scrollHeight - element.clientHeight));
}

/** Runs in the page, and returns whether all have loaded. A lazy image off screen never would. */
function loadAllImages() {
  for (const image of document.images) image.loading = 'eager';
  return [...document.images].every((image) => image.complete);
}

async function applyVariant(page, { colorScheme, viewport, textScale = 1 }) {
  await page.emulateMedia({ colorScheme });
  await page.evaluate(setTextScale, textScale);
  await page.setViewportSize(viewport);
  await page.waitForTimeout(LAYOUT_DELAY_MS);
  // The resize may have mounted new text.
  await page.evaluate(setTextScale, textScale);
  await page.waitForFunction(loadAllImages);
}

async function writeContactSheet(screenshots, filePath) {
  const tiles = [];
  let left = 0;
  for (const { bytes, viewport } of screenshots) {
    const scaled = await sharp(bytes).resize(viewport.width, viewport.height).toBuffer();
    for (let top = 0; top < viewport.height; top += LARGEST.height) {
      const height = Math.min(LARGEST.height, viewport.height - top);
      const region = { left: 0, top, width: viewport.width, height };
      tiles.push({ input: await sharp(scaled).extract(region).toBuffer(), left, top: 0 });
      left += viewport.width + SHEET_GAP;
    }
  }
  const create = {
    width: left - SHEET_GAP,
    height: LARGEST.height,
    channels: 3,
    background: 'gray',
  };
  await sharp({ create }).composite(tiles).toFile(filePath);
}

/**
 * Writes screenshots/<name>/ with each variant, and the contact sheet screenshots/<name>.png.
 * A screen that scrolls is also taken at full length, which replaces the first tile of the sheet.
 * The locator `target`, if given, is scrolled into view in each variant.
 */
export async function captureScreen(page, name, target) {
  const directory = path.join(OUTPUT_DIRECTORY, name);
  await fs.mkdir(directory, { recursive: true });
  const takeScreenshot = async (variant) => {
    await applyVariant(page, variant);
    await target?.evaluate((element) => element.scrollIntoView({ block: 'center' }));
    const bytes = await page.screenshot({ path: path.join(directory, `${variant.name}.png`) });
    return { bytes, viewport: variant.viewport };
  };

  const screenshots = [];
  for (const variant of VARIANTS) screenshots.push(await takeScreenshot(variant));

  // Passing through another size makes the app read the restored text scale.
  await applyVariant(page, VARIANTS[2]);
  await applyVariant(page, VARIANTS[0]);
  const overflow = await page.evaluate(getScrollOverflow);
  if (overflow > 0) {
    const viewport = { ...LARGEST, height: Math.min(MAX_FULL_HEIGHT, LARGEST.height + overflow) };
    screenshots[0] = await takeScreenshot({ ...VARIANTS[0], name: 'full-length', viewport });
    await applyVariant(page, VARIANTS[0]);
  }
  await writeContactSheet(screenshots, `${directory}.png`);
}

const getVisibleText = (page, text) => page.getByText(text).filter({ visible: true }).first();

/** Captures the screen once `text` is visible on it. */
export async function captureState(page, name, text) {
  await expect(getVisibleText(page, text)).toBeVisible();
  await captureScreen(page, name);
}

/** Captures the screen scrolled to `text`, for a message that starts below the fold. */
export async function captureMessage(page, name, text) {
  await expect(getVisibleText(page, text)).toBeVisible();
  await captureScreen(page, name, getVisibleText(page, text));
}
