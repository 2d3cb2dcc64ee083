import { useEffect, useMemo } from 'react';

import { checkPhotoQuality } from '../../../domain/measurement/photoQuality';
import { useAdapters } from '../../hooks/useServices';

const CHECK_TIMEOUT_MS = 5000;

/** Starts decoding while the user places the boxes. The promise holds null after a failure. */
function usePixels(uri) {
  const { photoProcessing } = useAdapters();
  const loadPixels = useMemo(() => {
    let pixelsPromise;
    return () => (pixelsPromise ??= uri && photoProcessing.readPixels(uri).catch(() => null));
  }, [photoProcessing, uri]);
  useEffect(() => {
    loadPixels();
  }, [loadPixels]);
  return loadPixels;
}

/**
 * The check is advisory: when it fails, times out or lacks a photo, it reports no problems.
 * @param {string | null} photoUri
 * @param {{uri: string | null, inkRect: object, skinRect: object} | null} baseline Null when the
 *   photo is the baseline.
 * @returns {(rects: import('../../utils/rectEditing').Rects) =>
 *   Promise<{code: string, message: string}[]>}
 */
export function useQualityCheck(photoUri, baseline) {
  const { crashReports } = useAdapters();
  const loadPhotoPixels = usePixels(photoUri);
  const loadBaselinePixels = usePixels(baseline?.uri);

  async function findProblems(rects) {
    const [image, baselineImage] = await Promise.all([loadPhotoPixels(), loadBaselinePixels()]);
    if (!image) return [];
    const { inkRect, skinRect } = baseline ?? {};
    const problems = checkPhotoQuality({
      photo: { image, ...rects },
      baseline: baselineImage ? { image: baselineImage, inkRect, skinRect } : null,
    });
    // Only a baseline can be too faint; a later photo is supposed to be.
    return problems.filter(({ code }) => !baseline || code !== 'ink_too_faint');
  }

  return async (rects) => {
    let timeoutId;
    const timeout = new Promise((resolve) => {
      timeoutId = setTimeout(resolve, CHECK_TIMEOUT_MS, []);
    });
    try {
      return await Promise.race([findProblems(rects), timeout]);
    } catch (error) {
      crashReports.captureError(error);
      return [];
    } finally {
      clearTimeout(timeoutId);
    }
  };
}
