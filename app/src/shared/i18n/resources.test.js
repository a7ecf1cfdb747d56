import { resources } from './resources';

const PLURAL_SUFFIX = /_(zero|one|other)$/;

function listEntries(value, key = '') {
  if (typeof value === 'string') return [[key, value]];
  return Object.entries(value).flatMap(([name, child]) => listEntries(child, `${key}.${name}`));
}

/** Maps each key, without its plural suffix, to the placeholders that its forms use. */
function getPlaceholdersByKey(namespaceResource) {
  const placeholdersByKey = {};
  for (const [key, text] of listEntries(namespaceResource)) {
    const baseKey = key.replace(PLURAL_SUFFIX, '');
    const placeholders = text.match(/{{.+?}}/g) ?? [];
    placeholdersByKey[baseKey] = new Set([...(placeholdersByKey[baseKey] ?? []), ...placeholders]);
  }
  return placeholdersByKey;
}

test('English and Korean have the same namespaces', () => {
  expect(Object.keys(resources.ko).sort()).toEqual(Object.keys(resources.en).sort());
});

test.each(Object.keys(resources.en))(
  '%s has the same keys and placeholders in both languages',
  (namespace) => {
    expect(getPlaceholdersByKey(resources.ko[namespace])).toEqual(
      getPlaceholdersByKey(resources.en[namespace]),
    );
  },
);

test.each([
  ['en', ['one', 'other']],
  ['ko', ['other']],
])('every plural key in %s has the forms %j', (language, forms) => {
  const keys = listEntries(resources[language]).map(([key]) => key);
  const expectedKeys = keys
    .filter((key) => PLURAL_SUFFIX.test(key))
    .flatMap((key) => forms.map((form) => key.replace(PLURAL_SUFFIX, `_${form}`)));

  expect(keys).toEqual(expect.arrayContaining(expectedKeys));
});
