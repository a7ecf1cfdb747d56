import { execFileSync } from 'node:child_process';
import path from 'node:path';

import englishStrings from '../locales/en.json';
import koreanStrings from '../locales/ko.json';
import { MAX_CACHE_BYTES } from '../src/features/review/cacheStorage';

const listPurposeKeys = (strings) =>
  Object.keys(strings)
    .filter((key) => key.endsWith('UsageDescription'))
    .sort();

let config;

// The introspected config includes what each config plugin adds.
beforeAll(() => {
  const output = execFileSync('npx', ['expo', 'config', '--type', 'introspect', '--json'], {
    cwd: path.join(__dirname, '..'),
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    encoding: 'utf8',
  });
  config = JSON.parse(output);
});

test('the only runtime permission in the Android config is the microphone', () => {
  // expo-notifications declares POST_NOTIFICATIONS in its own manifest.
  expect([...config.android.permissions].sort()).toEqual([
    'android.permission.ACCESS_NETWORK_STATE',
    'android.permission.BLUETOOTH',
    'android.permission.INTERNET',
    'android.permission.MODIFY_AUDIO_SETTINGS',
    'android.permission.RECORD_AUDIO',
    'android.permission.WAKE_LOCK',
  ]);
});

test('the Android config blocks the camera', () => {
  expect(config.android.blockedPermissions).toContain('android.permission.CAMERA');
});

test('AsyncStorage on Android has room for twice the largest Review cache', () => {
  const { value: megabytes } = config._internal.modResults.android.gradleProperties.find(
    ({ key }) => key === 'AsyncStorage_db_size_in_MB',
  );

  expect(Number(megabytes) * 2 ** 20).toBeGreaterThanOrEqual(2 * MAX_CACHE_BYTES);
});

test('every iOS purpose string of a release is in English and Korean', () => {
  // A build phase of expo-dev-client removes this key from a release.
  const releaseKeys = listPurposeKeys(config.ios.infoPlist).filter(
    (key) => key !== 'NSLocalNetworkUsageDescription',
  );

  expect(releaseKeys).toEqual(['NSCameraUsageDescription', 'NSMicrophoneUsageDescription']);
  expect(listPurposeKeys(englishStrings.ios)).toEqual(releaseKeys);
  expect(listPurposeKeys(koreanStrings.ios)).toEqual(releaseKeys);
});
