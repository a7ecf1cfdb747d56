import fs from 'node:fs';
import path from 'node:path';

import glyphMap from '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/Ionicons.json';

const SITUATIONS_DIRECTORY = path.join(__dirname, '../../server/content/situations');

function listSituationIcons() {
  return fs
    .readdirSync(SITUATIONS_DIRECTORY, { recursive: true })
    .filter((fileName) => fileName.endsWith('.yaml'))
    .map((fileName) => fs.readFileSync(path.join(SITUATIONS_DIRECTORY, fileName), 'utf8'))
    .flatMap((source) => [...source.matchAll(/^ +icon: (\S+)/gm)].map((match) => match[1]));
}

test('every situation has an icon that Ionicons draws as an outline', () => {
  const icons = listSituationIcons();

  expect(icons).toHaveLength(900);
  expect(icons.filter((icon) => !(`${icon}-outline` in glyphMap))).toEqual([]);
});
