import { getRecordingPermissionsAsync, requestRecordingPermissionsAsync } from 'expo-audio';

import { changeAppState } from '../../../test/appState';
import { createFakeAudioRecorder } from '../../../test/fakeAudioRecorder';
import { createRecorder } from './recorder';
import { speakText } from './speech';

let audioRecorder;
let recordingStore;
let recorder;
let recordings;

beforeEach(() => {
  jest.useFakeTimers();
  audioRecorder = createFakeAudioRecorder();
  recordingStore = { add: jest.fn(), delete: jest.fn() };
  recorder = createRecorder({ audioRecorder, recordingStore, timeLimitMs: 60_000 });
  recordings = [];
  recorder.subscribeToRecordings((recording) => recordings.push(recording));
});

afterEach(() => recorder.cancel());

async function recordFor(durationMs) {
  await recorder.start();
  await jest.advanceTimersByTimeAsync(durationMs);
}

test('a finished recording is stored under its id', async () => {
  await recordFor(2000);

  await recorder.toggle();

  expect(recordings).toMatchObject([{ durationMs: 2000 }]);
  expect(recordingStore.add).toHaveBeenCalledWith(recordings[0].id, audioRecorder.uri);
});

test('the time limit finishes the recording', async () => {
  await recordFor(61_000);

  expect(recordings).toMatchObject([{ durationMs: 60_000 }]);
});

test('a double tap starts one recording and does not finish it', async () => {
  await Promise.all([recorder.toggle(), recorder.toggle()]);
  await recorder.toggle();

  expect(audioRecorder.record).toHaveBeenCalledTimes(1);
  expect(recorder.getStatus()).toBe('recording');
});

test('an interruption by the system keeps what was recorded', async () => {
  await recordFor(2000);

  await audioRecorder.stop();
  await jest.advanceTimersByTimeAsync(100);

  expect(recordings).toMatchObject([{ durationMs: 2000 }]);
});

test('speech playback finishes the recording first', async () => {
  await recordFor(2000);

  speakText('Hello', { language: 'en' });
  await jest.advanceTimersByTimeAsync(0);

  expect(recordings).toHaveLength(1);
});

test('speech playback while the microphone opens cancels the recording', async () => {
  audioRecorder.prepareToRecordAsync.mockImplementationOnce(async () => {
    speakText('Hello', { language: 'en' });
  });

  await recorder.start();

  expect(audioRecorder.getStatus().isRecording).toBe(false);
  expect(recordings).toEqual([]);
});

test('leaving the foreground while the microphone opens cancels the recording', async () => {
  audioRecorder.prepareToRecordAsync.mockImplementationOnce(async () => {
    changeAppState('background');
  });

  await recorder.start();

  expect(audioRecorder.getStatus().isRecording).toBe(false);
  expect(recorder.getStatus()).toBe('idle');
});

test('a cancelled recording is deleted and not delivered', async () => {
  await recordFor(2000);

  await recorder.cancel();

  expect(recordings).toEqual([]);
  expect(recordingStore.delete).toHaveBeenCalledTimes(1);
});

test('cancelling during the permission request never opens the microphone', async () => {
  await Promise.all([recorder.start(), recorder.cancel()]);

  expect(audioRecorder.record).not.toHaveBeenCalled();
});

test.each([
  [true, 'idle'],
  [false, 'denied'],
])('after a denial, a refresh with granted=%s gives %s', async (granted, expectedStatus) => {
  requestRecordingPermissionsAsync.mockResolvedValueOnce({ granted: false });
  await recorder.start();
  getRecordingPermissionsAsync.mockResolvedValueOnce({ granted });

  await recorder.refreshPermission();

  expect(recorder.getStatus()).toBe(expectedStatus);
});

test('a microphone that cannot start gives the failed status', async () => {
  audioRecorder.prepareToRecordAsync.mockRejectedValueOnce(new Error('busy'));

  await recorder.start();

  expect(recorder.getStatus()).toBe('failed');
});

test('a recorder that fails to record is stopped, so that it can be prepared again', async () => {
  audioRecorder.record.mockImplementationOnce(() => {
    throw new Error('start failed');
  });

  await recorder.start();

  expect(recorder.getStatus()).toBe('failed');
  expect(audioRecorder.stop).toHaveBeenCalledTimes(1);
});

test('a granted permission is not requested again', async () => {
  getRecordingPermissionsAsync.mockResolvedValueOnce({ granted: true });
  requestRecordingPermissionsAsync.mockClear();

  await recorder.start();

  expect(recorder.getStatus()).toBe('recording');
  expect(requestRecordingPermissionsAsync).not.toHaveBeenCalled();
});
