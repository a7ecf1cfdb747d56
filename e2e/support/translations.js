const { readdirSync } = require('node:fs');
const path = require('node:path');

const LOCALES_DIRECTORY = path.join(__dirname, '../../app/src/shared/i18n/locales');

/** Returns the app's translation files for `language`, keyed by namespace. */
function loadTranslations(language) {
  const directory = path.join(LOCALES_DIRECTORY, language);
  return Object.fromEntries(
    readdirSync(directory).map((fileName) => [
      path.basename(fileName, '.json'),
      require(path.join(directory, fileName)),
    ]),
  );
}

module.exports = { loadTranslations };
