import { Piscina } from 'piscina';

import { decodePhoto } from './decodePhoto.js';

/**
 * @typedef {import('../../../domain/measurement/imaging/transform.js').Rect} Rect
 * @typedef {{bytes: Uint8Array, inkRect: Rect, skinRect: Rect}} EncodedPhoto
 * @typedef {object} PhotoAnalyzer
 * @property {(input: {photo: EncodedPhoto, baseline: EncodedPhoto | null}) =>
 *   Promise<import('../../../domain/measurement/measurePhoto.js').Measurement>} analyzePhoto
 *   `baseline` is null when `photo` is the baseline. An undecodable photo resolves to `failed`.
 * @property {() => Promise<void>} close Finishes the running analyses and stops the threads.
 */

/** Requests get a busy core before analyses do. Only Linux applies a nice value to one thread. */
const NICE_INCREMENT = process.platform === 'linux' ? 5 : 0;
const HEIC_BRAND_PATTERN = /^ftyp(hei[cxms]|hev[cxms]|m[is]f1)$/;

function createDecodeFailure(subject, bytes) {
  const isHeic = HEIC_BRAND_PATTERN.test(String.fromCharCode(...bytes.subarray(4, 12)));
  const failureMessage = isHeic
    ? `${subject} is in HEIC format, which can’t be measured. Replace it with a JPEG.`
    : `${subject} is damaged or too large to open. Replace it with another photo.`;
  return { status: 'failed', failureMessage };
}

/**
 * Creates an analyzer that keeps the event loop free: sharp decodes on libuv's thread pool and the
 * measurement runs on worker threads.
 * @param {{threadCount: number}} options
 * @returns {PhotoAnalyzer}
 */
export function createPhotoAnalyzer({ threadCount }) {
  // A fixed pool keeps its compiled code between jobs.
  const pool = new Piscina({
    filename: new URL('./measurementWorker.js', import.meta.url).href,
    minThreads: threadCount,
    maxThreads: threadCount,
    niceIncrement: NICE_INCREMENT,
  });

  async function analyzePhoto({ photo, baseline }) {
    const [decodedPhoto, decodedBaseline] = await Promise.allSettled([
      decodePhoto(photo),
      baseline ? decodePhoto(baseline) : null,
    ]);
    if (decodedPhoto.status === 'rejected') return createDecodeFailure('This photo', photo.bytes);
    if (decodedBaseline.status === 'rejected') {
      return createDecodeFailure('Your first photo', baseline.bytes);
    }
    return pool.run({ photo: decodedPhoto.value, baseline: decodedBaseline.value });
  }

  return { analyzePhoto, close: () => pool.close() };
}
