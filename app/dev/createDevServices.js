import { Platform } from 'react-native';

import { createDeviceServices } from '../src/root/createDeviceServices';
import { previewRecordingStore } from './previewRecordingStore';
import { getBrowserApiUrl, getPhoneApiUrl } from './services/apiUrl';
import { browserCallDevice } from './services/browserCallDevice';
import { browserDownloads } from './services/browserDownloads';
import { browserTokenStorage } from './services/browserTokenStorage';
import { createFakeBillingClient } from './services/fakeBillingClient';
import { PlaceholderAdBanner } from './services/PlaceholderAdBanner';
import { previewReminderScheduler } from './services/previewReminderScheduler';
import { PreviewTimePicker } from './services/PreviewTimePicker';

// Without a speech server, the dev server transcribes every recording as a sample sentence.
const recorderNotice = process.env.EXPO_PUBLIC_HAS_SPEECH_SERVER
  ? undefined
  : {
      en: 'Without a speech server, recordings return a sample. Type to get real feedback.',
      ko: '음성 서버가 없어 녹음은 예시 문장으로 처리돼요. 직접 입력하면 실제 피드백을 받아요.',
    };

function createBrowserServices() {
  return {
    apiUrl: getBrowserApiUrl(),
    reminderScheduler: previewReminderScheduler,
    TimePicker: PreviewTimePicker,
    tokenStorage: browserTokenStorage,
    recordingStore: previewRecordingStore,
    downloads: browserDownloads,
    callDevice: browserCallDevice,
    openSystemSettings: () =>
      window.alert('Change the permission in this site’s settings, then return to this tab.'),
  };
}

export function createDevServices() {
  const platformServices =
    Platform.OS === 'web'
      ? createBrowserServices()
      : createDeviceServices({ apiUrl: getPhoneApiUrl() });
  const hasAdBanner = Platform.OS !== 'web' || localStorage.getItem('adBanner') !== 'off';
  return {
    ...platformServices,
    AdBanner: hasAdBanner ? PlaceholderAdBanner : null,
    billingClient: createFakeBillingClient(platformServices.apiUrl),
    recorderNotice,
  };
}
