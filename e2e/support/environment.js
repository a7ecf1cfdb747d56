const { spawnSync } = require('node:child_process');
const path = require('node:path');

// Runs with different E2E_PORT values share no port, database or directory.
const apiPort = Number(process.env.E2E_PORT ?? 8100);
const previewPort = apiPort + 1;

const defaultDatabaseUrl = new URL(process.env.DATABASE_URL ?? 'postgresql:///');
defaultDatabaseUrl.pathname = `/malmun_e2e_${apiPort}`;

module.exports = {
  apiPort,
  previewPort,
  turnPort: apiPort + 2,
  hasCoturn: spawnSync('which', ['turnserver']).status === 0,
  apiUrl: `http://127.0.0.1:${apiPort}`,
  previewUrl: `http://127.0.0.1:${previewPort}`,
  databaseUrl: process.env.E2E_DATABASE_URL ?? defaultDatabaseUrl.href,
  outputDirectory: path.resolve(process.env.E2E_OUTPUT_DIRECTORY ?? `test-results/${apiPort}`),
  screenshotDirectory: path.resolve(process.env.E2E_SCREENSHOT_DIRECTORY ?? 'screenshots'),
  timeZone: 'Asia/Seoul',
};
