import { Linking } from 'react-native';

import { deviceRecordingStore } from '../shared/audio/deviceRecordingStore';
import { secureTokenStorage } from '../shared/services/secureTokenStorage';

export function createDeviceServices({ apiUrl }) {
  return {
    apiUrl,
    tokenStorage: secureTokenStorage,
    recordingStore: deviceRecordingStore,
    openSystemSettings: () => Linking.openSettings(),
  };
}
