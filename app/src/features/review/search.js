// NFD splits Hangul into jamo, so a syllable that is still being typed matches as a prefix.
function normalizeText(text) {
  return text
    .normalize('NFD')
    .toLowerCase()
    .replace(/[\s\p{P}]/gu, '');
}

/** Returns a function that finds `items` by either side, ignoring case, spaces and punctuation. */
export function createItemSearch(items) {
  let normalizedTexts;
  return function findItems(query) {
    const normalizedQuery = normalizeText(query);
    if (normalizedQuery === '') return items;
    normalizedTexts ??= items.map((item) => [item.front, item.back].map(normalizeText).join('\n'));
    return items.filter((_, index) => normalizedTexts[index].includes(normalizedQuery));
  };
}
