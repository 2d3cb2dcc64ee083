import { useState } from 'react';

import { layout } from '../../theme';

/**
 * @typedef {import('../../stores/tattooView').SessionView & {aspectRatio: number,
 *   onLoad: (event: import('expo-image').ImageLoadEventData) => void}} PairedPhoto
 * @typedef {{before: PairedPhoto, after: PairedPhoto}} PhotoPair
 */

/**
 * Adds each photo's aspect ratio. A session has none until it is measured, so `onLoad` reads it
 * from the image.
 * @param {import('../../stores/tattooView').SessionView} baseline
 * @param {import('../../stores/tattooView').SessionView} session
 * @returns {PhotoPair}
 */
export function usePhotoPair(baseline, session) {
  const [loadedRatios, setLoadedRatios] = useState({});

  function addAspectRatio(photo) {
    const knownRatio = photo.alignment?.aspectRatio ?? loadedRatios[photo.photoKey];
    const onLoad = ({ source }) => {
      if (knownRatio) return;
      setLoadedRatios((ratios) => ({ ...ratios, [photo.photoKey]: source.width / source.height }));
    };
    return { ...photo, aspectRatio: knownRatio ?? layout.photoAspectRatio, onLoad };
  }

  return { before: addAspectRatio(baseline), after: addAspectRatio(session) };
}
