import { buildReportHtml } from '../report/buildReportHtml';
import { loadReportPhotos } from '../report/loadReportPhotos';
import { getToday } from '../utils/dates';
import { createFileName } from '../utils/fileNames';
import { useActions } from './useActions';
import { useProTask } from './useProTask';
import { useAdapters } from './useServices';

/**
 * @param {import('../stores/tattooView').TattooView} tattoo
 * @returns {{shareReport: () => Promise<void>, isRunning: boolean}} `shareReport` opens the share
 *   sheet with the PDF, or the Paywall for a free user. It never rejects.
 */
export function useShareReport(tattoo) {
  const { getPhotoDataUri } = useActions();
  const { printing, sharing } = useAdapters();

  const { runTask, isRunning } = useProTask('report', async () => {
    const today = getToday();
    const photos = await loadReportPhotos(tattoo.sessions, getPhotoDataUri);
    const uri = await printing.createPdf(buildReportHtml({ tattoo, photos, today }));
    const fileName = createFileName(`Fadeline report ${tattoo.name} ${today}`, 'pdf');
    await sharing.shareFile({ uri, mimeType: 'application/pdf', fileName });
  });
  return { shareReport: runTask, isRunning };
}
