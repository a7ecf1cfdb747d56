import { Linking } from 'react-native';

import { deviceRecordingStore } from '../shared/audio/deviceRecordingStore';
import { nativeCallDevice } from '../shared/services/nativeCallDevice';
import { secureTokenStorage } from '../shared/services/secureTokenStorage';

export function createDeviceServices({ apiUrl }) {
  return {
    apiUrl,
    tokenStorage: secureTokenStorage,
    recordingStore: deviceRecordingStore,
    callDevice: nativeCallDevice,
    openSystemSettings: () => Linking.openSettings(),
  };
}
