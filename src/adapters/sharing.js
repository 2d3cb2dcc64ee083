import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { createDownloadError } from '../api/createDownloadError';

/** The native modules report an HTTP status only inside their error message. */
const STATUS_PATTERN = /response has status:? (\d{3})/;

const getExportDirectory = () => new Directory(Paths.cache, 'exports');

function createExportFile(fileName) {
  const directory = getExportDirectory();
  directory.create({ idempotent: true });
  return new File(directory, fileName);
}

/** Hands files to the system share sheet. They stay in one cache directory until `clearFiles`. */
export const sharing = {
  /**
   * Moves a temporary file, because the share sheet shows the file's own name. The file is kept
   * afterwards: on Android the receiving app may read it after the sheet has closed.
   * @param {{uri: string, mimeType: string, fileName: string}} options
   * @returns {Promise<void>}
   */
  async shareFile({ uri, mimeType, fileName }) {
    const file = createExportFile(fileName);
    await new File(uri).move(file, { overwrite: true });
    await shareAsync(file.uri, { mimeType });
  },

  /**
   * Streams a response to a file and shares it.
   * @param {{url: string, headers: Record<string, string>, mimeType: string,
   *   fileName: string}} options
   * @returns {Promise<void>} Rejects with an `ApiError`, sharing nothing, if the download fails.
   */
  async shareDownload({ url, headers, mimeType, fileName }) {
    const file = createExportFile(fileName);
    try {
      await File.downloadFileAsync(url, file, { headers, idempotent: true });
    } catch (error) {
      // Android leaves the partial file of an interrupted download.
      if (file.exists) file.delete();
      const statusMatch = STATUS_PATTERN.exec(error.message);
      throw createDownloadError(statusMatch && Number(statusMatch[1]));
    }
    await shareAsync(file.uri, { mimeType });
  },

  /** @returns {Promise<void>} */
  async clearFiles() {
    const directory = getExportDirectory();
    if (directory.exists) directory.delete();
  },
};
