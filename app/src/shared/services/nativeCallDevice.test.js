import { NativeModules } from 'react-native';

import { nativeCallDevice } from './nativeCallDevice';

const mockGetUserMedia = jest.fn();

jest.mock('react-native-webrtc', () => ({ mediaDevices: { getUserMedia: mockGetUserMedia } }));

test('is unavailable without the native modules', () => {
  expect(nativeCallDevice.isAvailable()).toBe(false);
});

test('asks for the microphone and never the camera', () => {
  nativeCallDevice.openMicrophone();

  expect(mockGetUserMedia).toHaveBeenCalledWith({ audio: true, video: false });
});

test.each([
  [true, 0],
  [false, -1],
])('speaker %s sets the call manager’s native flag to %i', (isOn, expectedFlag) => {
  NativeModules.InCallManager ??= { setForceSpeakerphoneOn: jest.fn() };

  nativeCallDevice.setSpeakerOn(isOn);

  expect(NativeModules.InCallManager.setForceSpeakerphoneOn).toHaveBeenLastCalledWith(expectedFlag);
});
