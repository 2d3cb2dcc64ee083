import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { sharing } from '../../src/adapters/sharing';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const DOWNLOAD = {
  url: 'https://api.test/me/export',
  headers: { Authorization: 'Bearer token' },
  mimeType: 'application/zip',
  fileName: 'data.zip',
};

const exportDirectory = new Directory(Paths.cache, 'exports');

async function shareReport(text) {
  const source = new File(Paths.cache, 'print.pdf');
  source.write(text);
  await sharing.shareFile({ uri: source.uri, mimeType: 'application/pdf', fileName: 'Rose.pdf' });
}

function mockDownload(errorMessage) {
  return jest.spyOn(File, 'downloadFileAsync').mockImplementation(async (_url, file) => {
    file.write('bytes');
    if (errorMessage) throw new Error(errorMessage);
  });
}

afterEach(async () => {
  await sharing.clearFiles();
  shareAsync.mockClear();
});

it('shares a file under the given name, replacing an earlier export', async () => {
  await shareReport('first');
  await shareReport('second');

  const [uri, options] = shareAsync.mock.lastCall;
  expect(uri).toMatch(/\/exports\/Rose\.pdf$/);
  expect(options).toEqual({ mimeType: 'application/pdf' });
  expect(await new File(uri).text()).toBe('second');
});

it('downloads with the given headers and shares the file', async () => {
  const download = mockDownload();

  await sharing.shareDownload(DOWNLOAD);

  expect(download.mock.lastCall[2].headers).toEqual({ Authorization: 'Bearer token' });
  expect(shareAsync.mock.lastCall[0]).toMatch(/\/exports\/data\.zip$/);
});

it.each([
  ['Unable to download a file: response has status 401', { status: 401, code: 'unauthorized' }],
  ['Unable to download a file: response has status: 500', { status: 500 }],
  ['unexpected end of stream', { status: null, code: 'network_error' }],
])('shares and keeps nothing when the download fails with %j', async (message, expectedError) => {
  mockDownload(message);

  await expect(sharing.shareDownload(DOWNLOAD)).rejects.toMatchObject(expectedError);

  expect(shareAsync).not.toHaveBeenCalled();
  expect(exportDirectory.list()).toEqual([]);
});

it('removes the exported files', async () => {
  await shareReport('report');

  await sharing.clearFiles();

  expect(new File(shareAsync.mock.lastCall[0]).exists).toBe(false);
});
