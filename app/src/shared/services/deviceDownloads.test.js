import { File } from 'expo-file-system';

import { deviceDownloads } from './deviceDownloads';

jest.mock('expo-file-system', () => ({
  Paths: {},
  Directory: jest.fn(() => ({ create: jest.fn() })),
  File: Object.assign(jest.fn(), { downloadFileAsync: jest.fn() }),
}));

const REQUEST = { url: 'http://api.test/me/export', headers: {}, fileName: 'export.zip' };

test.each([
  ['iOS', 'Unable to download a file: response has status 429'],
  ['Android', 'Unable to download a file: response has status: 429'],
])('a refusal on %s gives its status', async (_, message) => {
  File.downloadFileAsync.mockRejectedValue(new Error(message));

  expect(await deviceDownloads.downloadFile(REQUEST)).toEqual({ status: 429 });
});

test('a failed transfer rejects', async () => {
  File.downloadFileAsync.mockRejectedValue(new Error('The request timed out.'));

  await expect(deviceDownloads.downloadFile(REQUEST)).rejects.toThrow('timed out');
});
