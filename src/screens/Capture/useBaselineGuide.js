import { usePhotoUri } from '../../hooks/usePhotoUri';

/**
 * @param {import('../../stores/tattooView').SessionView | undefined} baseline
 * @returns {{uri: string | null, isUnavailable: boolean, inkRect: object, skinRect: object} | null}
 *   Offline, `uri` is the thumbnail if the full photo was never downloaded.
 */
export function useBaselineGuide(baseline) {
  const fullPhoto = usePhotoUri(baseline?.photoKey, 'full');
  const thumbnail = usePhotoUri(fullPhoto.uri ? null : baseline?.photoKey, 'thumbnail');
  if (!baseline) return null;
  return {
    uri: fullPhoto.uri ?? thumbnail.uri,
    isUnavailable: fullPhoto.status === 'error' && thumbnail.status === 'error',
    inkRect: baseline.inkRect,
    skinRect: baseline.skinRect,
  };
}
