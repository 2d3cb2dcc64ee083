import { randomUUID } from 'node:crypto';

import { createFakeBilling } from '../../dev/adapters/fakeBilling';
import { createAxiosAdapter } from '../../dev/memoryServer/axiosAdapter';
import { computeSha256 } from '../../dev/memoryServer/rows';
import {
  createMemoryConnectivity,
  createMemoryKeyValueStorage,
  createMemoryPhotoFiles,
  createMemoryTokenStorage,
} from './memoryAdapters';

const createAsyncMock = (result) => jest.fn(async () => result);
const GRANTED_PERMISSION = { isGranted: true, canAskAgain: true };

/** One device. `connectivity.setOnline(false)` also cuts its requests to `server`. */
export function createTestAdapters({ server, ...overrides }) {
  const connectivity = overrides.connectivity ?? createMemoryConnectivity();
  return {
    apiUrl: 'http://fadeline.test',
    httpAdapter: createAxiosAdapter(async (request) =>
      connectivity.isOnline() ? server.handleRequest(request) : null,
    ),
    connectivity,
    keyValueStorage: createMemoryKeyValueStorage(),
    tokenStorage: createMemoryTokenStorage(),
    photoFiles: createMemoryPhotoFiles(),
    crypto: { createUuid: () => randomUUID(), computeSha256: async (data) => computeSha256(data) },
    billing: createFakeBilling(),
    platformSignIn: null,
    crashReports: { captureError: jest.fn() },
    sharing: {
      shareFile: createAsyncMock(),
      shareDownload: createAsyncMock(),
      clearFiles: createAsyncMock(),
    },
    printing: { createPdf: createAsyncMock('file:///cache/report.pdf') },
    reminders: {
      getPermission: createAsyncMock(GRANTED_PERMISSION),
      requestPermission: createAsyncMock(GRANTED_PERMISSION),
      replaceReminders: createAsyncMock(),
    },
    openSystemSettings: jest.fn(),
    ...overrides,
    photoProcessing: { clearFiles: createAsyncMock(), ...overrides.photoProcessing },
  };
}
