import { useState } from 'react';

import { useActions } from '../../hooks/useActions';
import { useProTask } from '../../hooks/useProTask';
import { useAdapters } from '../../hooks/useServices';

/**
 * @param {import('./usePhotoPair').PhotoPair} pair
 * @returns {{exportImage: () => Promise<void>, isRunning: boolean, captureRequest: object | null}}
 *   While `captureRequest` is set, the screen mounts an `ExportCard` with those props.
 */
export function useImageExport(pair) {
  const { getPhotoUri } = useActions();
  const { sharing } = useAdapters();
  const [captureRequest, setCaptureRequest] = useState(null);

  const { runTask, isRunning } = useProTask('export', async () => {
    const [before, after] = await Promise.all(
      [pair.before, pair.after].map(({ photoKey }) => getPhotoUri(photoKey, 'full')),
    );
    const uri = await new Promise((onCapture, onError) => {
      setCaptureRequest({ uris: { before, after }, onCapture, onError });
    }).finally(() => setCaptureRequest(null));
    const fileName = `Fadeline before and after ${pair.after.visitDate}.jpg`;
    await sharing.shareFile({ uri, mimeType: 'image/jpeg', fileName });
  });

  return { exportImage: runTask, isRunning, captureRequest };
}
