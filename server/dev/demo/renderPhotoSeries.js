import { availableParallelism } from 'node:os';

import { Piscina } from 'piscina';

import { renderTattooPhoto } from './renderTattooPhoto.js';

const MAXIMUM_THREAD_COUNT = 4;
const IDLE_TIMEOUT_MS = 5000;

/** @typedef {Parameters<typeof renderTattooPhoto>[0]} PhotoOptions */
/** @typedef {Awaited<ReturnType<typeof renderTattooPhoto>>} Photo */

let workerPool;

/**
 * The worker's entry point. One task is a whole series, so that its design is rasterized once.
 * @param {PhotoOptions[]} photoOptions
 * @returns {Promise<Photo[]>}
 */
export function runRenderTask(photoOptions) {
  return Promise.all(photoOptions.map(renderTattooPhoto));
}

/**
 * Renders photos on a worker thread, so that a server in this process keeps responding.
 * @param {PhotoOptions[]} photoOptions
 * @returns {Promise<Photo[]>} `bytes` arrives as a `Uint8Array`.
 */
export function renderPhotoSeries(photoOptions) {
  workerPool ??= new Piscina({
    filename: import.meta.url,
    name: 'runRenderTask',
    minThreads: 0,
    maxThreads: Math.min(MAXIMUM_THREAD_COUNT, availableParallelism()),
    idleTimeout: IDLE_TIMEOUT_MS,
  });
  return workerPool.run(photoOptions);
}
