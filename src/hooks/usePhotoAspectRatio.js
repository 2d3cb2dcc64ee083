import { useState } from 'react';

import { layout } from '../theme';

/**
 * Gallery photos keep their own shape, which is known once the image has loaded.
 * @returns {{aspectRatio: number,
 *   onLoad: (event: import('expo-image').ImageLoadEventData) => void}}
 */
export function usePhotoAspectRatio() {
  const [aspectRatio, setAspectRatio] = useState(layout.photoAspectRatio);
  return { aspectRatio, onLoad: ({ source }) => setAspectRatio(source.width / source.height) };
}
