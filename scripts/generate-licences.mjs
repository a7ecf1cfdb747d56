// Writes the licence notices that the app shows: its fonts and its direct dependencies.
import { existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';

const OUTPUT_PATH = 'app/src/features/legal/licences.json';
const FONT_NAMES = ['Montserrat', 'Pretendard'];
const LICENCE_FILE_PATTERN = /^licen[cs]e/i;

const require = createRequire(path.resolve('app/package.json'));
const readText = (filePath) => readFileSync(filePath, 'utf8').replaceAll('\r', '').trim();

function describeFont(name) {
  return { name, licence: 'OFL-1.1', text: readText(`app/src/assets/fonts/${name}-LICENSE.txt`) };
}

function describeLibrary(name) {
  const directory = require.resolve
    .paths(name)
    .map((modulesDirectory) => path.join(modulesDirectory, name))
    .find(existsSync);
  const { license, homepage } = require(path.join(directory, 'package.json'));
  const fileName = readdirSync(directory).find((entry) => LICENCE_FILE_PATTERN.test(entry));
  // Some packages ship no licence file.
  const text = fileName
    ? readText(path.join(directory, fileName))
    : `${license}\n\n${homepage ?? `https://www.npmjs.com/package/${name}`}`;
  return { name, licence: license, text };
}

const notices = {
  fonts: FONT_NAMES.map(describeFont),
  libraries: Object.keys(require('./package.json').dependencies).map(describeLibrary),
};
writeFileSync(OUTPUT_PATH, `${JSON.stringify(notices, null, 2)}\n`);
