const localeFiles = require.context('./locales', true, /\.json$/);

/** `locales/LANGUAGE/NAMESPACE.json` becomes `resources[LANGUAGE][NAMESPACE]`. */
export const resources = {};

for (const filePath of localeFiles.keys()) {
  const [, language, namespace] = filePath.match(/(\w+)\/(\w+)\.json$/);
  resources[language] = { ...resources[language], [namespace]: localeFiles(filePath) };
}
