import { Directory, File, Paths } from 'expo-file-system';

import { deviceRecordingStore } from './deviceRecordingStore';

/** Writes a file where expo-audio does. */
function createRecorderFile(directoryName = 'ExpoAudio') {
  const directory = new Directory(Paths.cache, directoryName);
  directory.create({ idempotent: true });
  const file = new File(directory, 'recording-1.m4a');
  file.write('audio');
  return file;
}

const addRecording = (id) => deviceRecordingStore.add(id, createRecorderFile().uri);

afterEach(() => deviceRecordingStore.deleteAll({ keptIds: [] }));

test('add moves the recorder’s file into the store', async () => {
  const source = createRecorderFile();

  await deviceRecordingStore.add('first', source.uri);

  expect(source.exists).toBe(false);
  expect(await new File(await deviceRecordingStore.getUri('first')).text()).toBe('audio');
});

test('the upload part names the file and its type', async () => {
  await addRecording('first');

  expect(await deviceRecordingStore.getUploadPart('first')).toEqual({
    uri: await deviceRecordingStore.getUri('first'),
    name: 'first.m4a',
    type: 'audio/mp4',
  });
});

test('a deleted recording has no upload part, and can be deleted again', async () => {
  await addRecording('first');

  await deviceRecordingStore.delete('first');
  await deviceRecordingStore.delete('first');

  expect(await deviceRecordingStore.getUploadPart('first')).toBeNull();
});

test('deleteAll keeps only the recordings in keptIds', async () => {
  await addRecording('first');
  await addRecording('second');

  await deviceRecordingStore.deleteAll({ keptIds: ['second'] });

  expect(await deviceRecordingStore.getUploadPart('first')).toBeNull();
  expect(await deviceRecordingStore.getUploadPart('second')).not.toBeNull();
});

test.each(['ExpoAudio', 'Audio'])(
  'deleteAll removes a recording that a crash left in %s',
  async (directoryName) => {
    const file = createRecorderFile(directoryName);

    await deviceRecordingStore.deleteAll({ keptIds: [] });

    expect(file.exists).toBe(false);
  },
);
