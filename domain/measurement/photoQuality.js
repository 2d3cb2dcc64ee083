import { measurePhoto } from './measurePhoto.js';

/**
 * Lists the problems of a photo that a retake can fix.
 * @param {{photo: object, baseline: object | null}} input
 * @returns {{code: string, message: string}[]}
 */
export function checkPhotoQuality({ photo, baseline }) {
  if (baseline || measurePhoto({ photo, baseline }).status === 'done') return [];
  return [{ code: 'ink_too_faint', message: 'Ink too faint to measure. Move closer.' }];
}
