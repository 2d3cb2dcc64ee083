import { useEffect, useState } from 'react';

import { useActions } from '../../hooks/useActions';
import { useAdapters } from '../../hooks/useServices';

/** @typedef {import('./usePhotoSource').CapturedPhoto} CapturedPhoto */

/** The draft is a backup of the photo on screen, so its failure must not stop the capture. */
const ignoreFailure = () => {};

/**
 * The photo being captured. A copy stays on the phone until it is saved or discarded, and comes
 * back as `draft` if the app was killed or signed out in between.
 * @param {string} tattooId
 * @returns {{photo: CapturedPhoto | null, setPhoto: (photo: CapturedPhoto) => void,
 *   draft: CapturedPhoto | null, dismissDraft: () => void, deleteDraft: () => void}}
 */
export function useDraftPhoto(tattooId) {
  const { saveDraftPhoto, getDraftPhotoUri, deleteDraftPhoto } = useActions();
  const { photoProcessing } = useAdapters();
  const [photo, setPhoto] = useState(null);
  const [draft, setDraft] = useState(null);

  useEffect(() => {
    async function loadDraft() {
      const uri = await getDraftPhotoUri(tattooId);
      if (!uri) return;
      // A working copy, because the stored file is replaced by the next `saveDraftPhoto`.
      setDraft({ ...(await photoProcessing.convertPhoto(uri)), source: 'draft', takenDate: null });
    }
    loadDraft().catch(ignoreFailure);
  }, [getDraftPhotoUri, photoProcessing, tattooId]);

  return {
    photo,
    draft: photo ? null : draft,
    setPhoto(nextPhoto) {
      setPhoto(nextPhoto);
      saveDraftPhoto({ tattooId, photoUri: nextPhoto.uri }).catch(ignoreFailure);
    },
    dismissDraft: () => setDraft(null),
    deleteDraft() {
      setDraft(null);
      deleteDraftPhoto(tattooId).catch(ignoreFailure);
    },
  };
}
