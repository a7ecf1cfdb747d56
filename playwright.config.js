const { execFileSync } = require('node:child_process');
const path = require('node:path');

const { defineConfig } = require('@playwright/test');

const { relayServers, relaySettings } = require('./e2e/support/relay');
const environment = require('./e2e/support/environment');

const PHONE_SIZES = { large: { width: 390, height: 844 }, small: { width: 320, height: 568 } };
const LOCALES = { en: 'en-US', ko: 'ko-KR' };

const CHROMIUM_ARGUMENTS = [
  '--disable-background-networking',
  '--disable-component-update',
  '--disable-sync',
  '--disable-quic',
  '--disable-features=WebRtcHideLocalIpsWithMdns',
  '--allow-loopback-in-peer-connection',
  '--use-fake-device-for-media-stream',
  // Synthesised speech, which the fake microphone plays in a loop.
  `--use-file-for-fake-audio-capture=${path.join(__dirname, 'e2e/support/speech.wav')}`,
];

const screenshotProjects = Object.entries(LOCALES).flatMap(([uiLang, locale]) =>
  ['light', 'dark'].flatMap((colorScheme) =>
    Object.entries(PHONE_SIZES).map(([sizeName, viewport]) => ({
      name: `${uiLang}-${colorScheme}-${sizeName}`,
      testDir: 'e2e/screenshots',
      use: {
        uiLang,
        locale,
        colorScheme,
        viewport,
        deviceScaleFactor: 2,
        contextOptions: { reducedMotion: 'reduce' },
      },
    })),
  ),
);

function selectProjects() {
  if (process.env.E2E_SCREENSHOTS) return screenshotProjects;
  if (process.env.E2E_BENCHMARKS)
    return [{ name: 'benchmarks', testDir: 'e2e/benchmarks', timeout: 600_000 }];
  return [{ name: 'e2e', testDir: 'e2e', testIgnore: ['e2e/screenshots/**', 'e2e/benchmarks/**'] }];
}

module.exports = defineConfig({
  outputDir: path.join(environment.outputDirectory, 'results'),
  forbidOnly: Boolean(process.env.CI),
  // Tests share the server's clock and AI provider.
  workers: 1,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL: environment.previewUrl,
    viewport: PHONE_SIZES.large,
    locale: LOCALES.en,
    timezoneId: environment.timeZone,
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath:
        process.env.CHROMIUM_PATH ??
        execFileSync('which', ['chromium'], { encoding: 'utf8' }).trim(),
      args: CHROMIUM_ARGUMENTS,
    },
  },
  projects: selectProjects(),
  webServer: [
    ...relayServers,
    {
      name: 'api',
      command: 'scripts/venv-exec python -m dev.e2e',
      env: {
        API_HOST: '127.0.0.1',
        API_PORT: environment.apiPort,
        DATABASE_URL: environment.databaseUrl,
        ...relaySettings,
      },
      url: `${environment.apiUrl}/health`,
      timeout: 180_000,
    },
    {
      name: 'preview',
      command: process.env.E2E_SKIP_EXPORT
        ? 'npm run preview:serve'
        : 'npm run preview:export && npm run preview:serve',
      env: {
        PREVIEW_DIRECTORY: path.join(environment.outputDirectory, 'preview'),
        PREVIEW_PORT: environment.previewPort,
      },
      url: environment.previewUrl,
      timeout: 600_000,
    },
  ],
});
