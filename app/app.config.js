const englishStrings = require('./locales/en.json');

const APPLICATION_ID = 'app.malmun';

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
    ],
  },
  plugins: [
    'expo-router',
    [
      'expo-audio',
      {
        microphonePermission: englishStrings.ios.NSMicrophoneUsageDescription,
        enableBackgroundPlayback: false,
      },
    ],
    ['expo-localization', { supportedLocales: ['en', 'ko'] }],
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
