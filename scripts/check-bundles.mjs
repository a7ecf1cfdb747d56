// Fails when an exported phone bundle holds a file of app/dev/ or app/test/.
// Usage: node scripts/check-bundles.mjs EXPORT_DIRECTORY
import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import path from 'node:path';

const exportDirectory = process.argv[2];
const readJson = async (filePath) =>
  JSON.parse(await readFile(path.join(exportDirectory, filePath), 'utf8'));

const { fileMetadata } = await readJson('metadata.json');

for (const platform of ['ios', 'android']) {
  const { sources } = await readJson(`${fileMetadata[platform].bundle}.map`);
  const appSources = sources.filter((source) => source.startsWith('/app/'));
  assert.ok(
    appSources.includes('/app/index.js'),
    `The ${platform} source map lacks /app/index.js.`,
  );
  const forbiddenSources = appSources.filter((source) => /^\/app\/(dev|test)\//.test(source));
  assert.deepEqual(forbiddenSources, [], `The ${platform} bundle holds development files.`);
  console.log(`${platform}: ${appSources.length} app files, none from dev/ or test/`);
}
