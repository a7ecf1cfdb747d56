import { Directory, File, Paths } from 'expo-file-system';

// Callers store ids, not URIs: the document directory's path changes when iOS updates the app.
const getDirectory = () => new Directory(Paths.document, 'recordings');
const getFile = (id) => new File(getDirectory(), `${id}.m4a`);

// expo-audio records into these, on iOS and Android. A crash leaves the unfinished file there.
const RECORDER_DIRECTORY_NAMES = ['ExpoAudio', 'Audio'];

function deleteIfPresent(entry) {
  if (entry.exists) entry.delete();
}

/** The `recordingStore` service on a phone. */
export const deviceRecordingStore = {
  /** Takes over the file that the recorder wrote at `sourceUri`. */
  async add(id, sourceUri) {
    getDirectory().create({ idempotent: true });
    await new File(sourceUri).move(getFile(id));
  },
  async getUri(id) {
    return getFile(id).uri;
  },
  /** Returns the value to append to a `FormData`, or null when the file is gone. */
  async getUploadPart(id) {
    const file = getFile(id);
    return file.exists ? { uri: file.uri, name: file.name, type: 'audio/mp4' } : null;
  },
  async delete(id) {
    deleteIfPresent(getFile(id));
  },
  /** Deletes every recording, finished or not, except those in `keptIds`. */
  async deleteAll({ keptIds }) {
    RECORDER_DIRECTORY_NAMES.forEach((name) => deleteIfPresent(new Directory(Paths.cache, name)));
    if (!getDirectory().exists) return;
    const keptNames = new Set(keptIds.map((id) => getFile(id).name));
    for (const file of getDirectory().list()) {
      if (!keptNames.has(file.name)) file.delete();
    }
  },
};
