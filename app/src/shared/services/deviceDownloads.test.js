import { File } from 'expo-file-system';

import { deviceDownloads } from './deviceDownloads';

jest.mock('expo-file-system', () => ({
  Paths: {},
  Directory: jest.fn(() => ({ create: jest.fn() })),
  File: Object.assign(jest.fn(), { createDownloadTask: jest.fn() }),
}));

const REQUEST = { url: 'http://api.test/me/export', headers: {}, fileName: 'export.zip' };

function failDownload(message) {
  const downloadAsync = () => Promise.reject(new Error(message));
  File.createDownloadTask.mockReturnValue({ downloadAsync, release: jest.fn() });
}

test.each([
  ['iOS', 'Unable to download a file: server returned HTTP 429'],
  ['Android', 'Unable to download a file: HTTP 429'],
])('a refusal on %s gives its status', async (_, message) => {
  failDownload(message);

  expect(await deviceDownloads.downloadFile(REQUEST)).toEqual({ status: 429 });
});

test('a failed transfer rejects', async () => {
  failDownload('The request timed out.');

  await expect(deviceDownloads.downloadFile(REQUEST)).rejects.toThrow('timed out');
});
