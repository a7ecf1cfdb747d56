const englishStrings = require('./locales/en.json');

const APPLICATION_ID = 'app.malmun';

// The Firebase Messaging and ShortcutBadger dependencies of expo-notifications declare these.
const PUSH_AND_BADGE_PERMISSIONS = [
  'com.google.android.c2dm.permission.RECEIVE',
  'android.permission.READ_APP_BADGE',
  'com.anddoes.launcher.permission.UPDATE_COUNT',
  'com.htc.launcher.permission.READ_SETTINGS',
  'com.htc.launcher.permission.UPDATE_SHORTCUT',
  'com.huawei.android.launcher.permission.CHANGE_BADGE',
  'com.huawei.android.launcher.permission.READ_SETTINGS',
  'com.huawei.android.launcher.permission.WRITE_SETTINGS',
  'com.majeur.launcher.permission.UPDATE_BADGE',
  'com.oppo.launcher.permission.READ_SETTINGS',
  'com.oppo.launcher.permission.WRITE_SETTINGS',
  'com.sec.android.provider.badge.permission.READ',
  'com.sec.android.provider.badge.permission.WRITE',
  'com.sonyericsson.home.permission.BROADCAST_BADGE',
  'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
  'me.everything.badger.permission.BADGE_COUNT_READ',
  'me.everything.badger.permission.BADGE_COUNT_WRITE',
];

module.exports = {
  name: 'Malmun',
  slug: 'malmun',
  scheme: 'malmun',
  version: require('./package.json').version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './src/assets/images/icon.png',
  locales: { en: './locales/en.json', ko: './locales/ko.json' },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      // App Store Connect reportedly rejects a binary that links WebRTC without this string.
      NSCameraUsageDescription: englishStrings.ios.NSCameraUsageDescription,
      // Plain HTTP reaches only a development server on the local network.
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
      // Keeps a mission call connected while the screen is locked.
      UIBackgroundModes: ['audio'],
    },
  },
  android: {
    package: APPLICATION_ID,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './src/assets/images/adaptive-icon.png',
      backgroundColor: '#CFF1EB',
    },
    // For calls. WebRTC's own config plugin is not used, because it also adds the camera.
    permissions: [
      'android.permission.ACCESS_NETWORK_STATE',
      'android.permission.BLUETOOTH',
      'android.permission.WAKE_LOCK',
    ],
    // Libraries declare these, and the app uses none of them.
    blockedPermissions: [
      'android.permission.CAMERA',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.USE_BIOMETRIC',
      'android.permission.USE_FINGERPRINT',
      ...PUSH_AND_BADGE_PERMISSIONS,
    ],
  },
  plugins: [
    'expo-router',
    // Twice the limit of Review's cache in src/features/review/cacheStorage.js.
    ['./plugins/withAsyncStorageSize', { megabytes: 64 }],
    [
      'expo-audio',
      {
        microphonePermission: englishStrings.ios.NSMicrophoneUsageDescription,
        enableBackgroundPlayback: false,
      },
    ],
    ['expo-localization', { supportedLocales: ['en', 'ko'] }],
    // Mods run in reverse order, so this must precede the plugin that adds the entitlement.
    './plugins/withoutPushEntitlement',
    ['expo-notifications', { icon: './src/assets/images/notification-icon.png', color: '#2F6B62' }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      {
        image: './src/assets/images/splash-icon.png',
        imageWidth: 180,
        backgroundColor: '#FAFAFA',
        dark: { backgroundColor: '#0F1E21' },
      },
    ],
  ],
};
