import { useCallback, useEffect, useState } from 'react';

import { useActions } from './useActions';
import { useClientState } from './useClientState';

/**
 * Resolves a photo to a local file. A failed download is repeated when the connection returns.
 * @param {string | null | undefined} photoKey Without a key the result is `ready` with no `uri`.
 * @param {import('../sync/photoLibrary').PhotoSize} [size]
 * @returns {{uri: string | null, status: 'loading' | 'ready' | 'error', retry: () => void}}
 */
export function usePhotoUri(photoKey, size = 'full') {
  const { getPhotoUri } = useActions();
  const uri = useClientState(({ photoUris }) => photoUris[photoKey]?.[size] ?? null);
  const isOnline = useClientState((state) => state.isOnline);
  const [retryCount, setRetryCount] = useState(0);
  const [failedRequestId, setFailedRequestId] = useState(null);
  const requestId = [photoKey, size, isOnline, retryCount].join();
  const isResolved = !photoKey || uri !== null;

  useEffect(() => {
    if (isResolved) return undefined;
    let isCurrent = true;
    getPhotoUri(photoKey, size).catch(() => isCurrent && setFailedRequestId(requestId));
    return () => {
      isCurrent = false;
    };
  }, [getPhotoUri, isResolved, photoKey, requestId, size]);

  const retry = useCallback(() => setRetryCount((count) => count + 1), []);
  if (isResolved) return { uri, status: 'ready', retry };
  return { uri, status: failedRequestId === requestId ? 'error' : 'loading', retry };
}
