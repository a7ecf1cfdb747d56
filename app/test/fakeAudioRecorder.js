/** An expo-audio recorder whose duration follows the (fake) clock. */
export function createFakeAudioRecorder() {
  let startTime = null;
  return {
    uri: 'file:///recording.m4a',
    prepareToRecordAsync: jest.fn(async () => {}),
    record: jest.fn(() => {
      startTime = Date.now();
    }),
    stop: jest.fn(async () => {
      startTime = null;
    }),
    getStatus: () => ({
      isRecording: startTime !== null,
      durationMillis: startTime === null ? 0 : Date.now() - startTime,
      metering: -30,
    }),
  };
}
