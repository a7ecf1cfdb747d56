import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

// expo-file-system reports a refused download only in its message, on iOS and on Android.
const STATUS_PATTERN = /HTTP (\d{3})/;

const getDirectory = () => new Directory(Paths.cache, 'downloads');

/** The `downloads` service on a phone. A file streams to the cache and never enters memory. */
export const deviceDownloads = {
  /** Resolves to `{uri}`, or to `{status}` if the server refuses. Rejects if the transfer fails. */
  async downloadFile({ url, headers, fileName }) {
    getDirectory().create({ idempotent: true });
    const destination = new File(getDirectory(), fileName);
    if (destination.exists) destination.delete();
    // Android gives a task 60 s for the first byte, and `downloadFileAsync` only 10 s. Offline, a
    // background session on iOS would wait instead of failing.
    const task = File.createDownloadTask(url, destination, { headers, sessionType: 'foreground' });
    try {
      const { uri } = await task.downloadAsync();
      return { uri };
    } catch (error) {
      const match = STATUS_PATTERN.exec(error.message);
      if (!match) throw error;
      return { status: Number(match[1]) };
    } finally {
      task.release();
    }
  },
  /** The file stays in the cache, because the receiving app may read it after the sheet closes. */
  shareArchive: ({ uri, title }) =>
    shareAsync(uri, { mimeType: 'application/zip', UTI: 'public.zip-archive', dialogTitle: title }),
  async deleteAll() {
    if (getDirectory().exists) getDirectory().delete();
  },
};
