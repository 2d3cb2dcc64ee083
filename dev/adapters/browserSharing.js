import { createDownloadError } from '../../src/api/createDownloadError';

function saveFile(uri, fileName) {
  Object.assign(document.createElement('a'), { href: uri, download: fileName }).click();
}

async function fetchBlob(url, headers) {
  let response;
  try {
    response = await fetch(url, { headers });
    if (response.ok) return await response.blob();
  } catch {
    throw createDownloadError(null);
  }
  throw createDownloadError(response.status);
}

/**
 * A browser download stands in for the share sheet.
 * @type {typeof import('../../src/adapters/sharing').sharing}
 */
export const browserSharing = {
  async shareFile({ uri, mimeType, fileName }) {
    // `browserPrinting` yields the report's HTML in place of a PDF.
    saveFile(uri, mimeType === 'application/pdf' ? fileName.replace(/pdf$/, 'html') : fileName);
  },
  async shareDownload({ url, headers, fileName }) {
    saveFile(URL.createObjectURL(await fetchBlob(url, headers)), fileName);
  },
  async clearFiles() {},
};
