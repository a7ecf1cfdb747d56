/**
 * @typedef {object} Mark
 * @property {number} startIndex In code points, as the server counts them.
 * @property {number} endIndex Exclusive.
 * @property {'confirmed' | 'uncertain' | 'changed'} kind
 */

// Korean is compared by syllable, so that a particle stands out; other text by word.
const COMPARISON_UNIT_PATTERN = /[A-Za-z0-9'’]+|[\s\S]/gu;
const WORD_PATTERN = /[\p{L}\p{N}]+(?:['’][\p{L}\p{N}]+)*/gu;
const SHORT_WORD_PATTERN = /^[A-Za-z]{1,3}$/;
const NEXT_WORD_PATTERN = /^ [A-Za-z0-9'’-]+/;

const countCodePoints = (text) => [...text].length;

export const isMissedObjective = (item) => item.errorClass === 'objective';

/** Returns a mark for each feedback item, except a missed objective, which spans the whole text. */
export function getFeedbackMarks(items) {
  return items
    .filter((item) => !isMissedObjective(item))
    .map((item) => ({ ...item.span, kind: item.confirmed ? 'confirmed' : 'uncertain' }));
}

/**
 * Returns `answer.items` for display. A correction of one short English word takes in the next
 * word ("a apple" to "an apple"), unless another item corrects that word.
 */
export function getItemsWithContext({ transcript, items }) {
  const codePoints = [...transcript];
  const marks = getFeedbackMarks(items);
  return items.map((item) => {
    const { endIndex } = item.span;
    const [context] = codePoints.slice(endIndex).join('').match(NEXT_WORD_PATTERN) ?? [];
    const isNextWordMarked = marks.some((mark) => mark.startIndex === endIndex + 1);
    if (!context || isNextWordMarked || !SHORT_WORD_PATTERN.test(item.corrected)) return item;
    return { ...item, original: item.original + context, corrected: item.corrected + context };
  });
}

function countEqualUnits(firstUnits, secondUnits) {
  const index = firstUnits.findIndex((unit, unitIndex) => unit !== secondUnits[unitIndex]);
  return index === -1 ? firstUnits.length : index;
}

/** Marks the part of `corrected` between the start and the end that it shares with `original`. */
export function getChangeMarks(original, corrected) {
  const originalUnits = original.match(COMPARISON_UNIT_PATTERN) ?? [];
  const correctedUnits = corrected.match(COMPARISON_UNIT_PATTERN) ?? [];
  const prefixLength = countEqualUnits(correctedUnits, originalUnits);
  const suffixLength = countEqualUnits(
    correctedUnits.slice(prefixLength).reverse(),
    originalUnits.slice(prefixLength).reverse(),
  );
  const prefix = correctedUnits.slice(0, prefixLength).join('');
  const change = correctedUnits.slice(prefixLength, correctedUnits.length - suffixLength).join('');
  if (change.trim() === '') return [];

  const endIndex = countCodePoints(prefix + change.trimEnd());
  return [{ startIndex: endIndex - countCodePoints(change.trim()), endIndex, kind: 'changed' }];
}

/** True when `corrected` adds whole words and keeps every word of `original`, in order. */
export function isWordInsertion(original, corrected) {
  const originalWords = original.toLowerCase().match(WORD_PATTERN) ?? [];
  const correctedWords = corrected.toLowerCase().match(WORD_PATTERN) ?? [];
  const keptCount = correctedWords.reduce(
    (count, word) => (word === originalWords[count] ? count + 1 : count),
    0,
  );
  return keptCount === originalWords.length && correctedWords.length > keptCount;
}

function findWordSpans(text) {
  return [...text.matchAll(WORD_PATTERN)].map((match) => {
    const startIndex = countCodePoints(text.slice(0, match.index));
    return { startIndex, endIndex: startIndex + countCodePoints(match[0]), word: match[0] };
  });
}

/**
 * Cuts `text` at the edges of `marks` and, with `shouldSplitWords`, of words.
 *
 * @returns {{text: string, kind?: string, word?: string, wordIndex?: number}[]} `word` is the
 *   whole word that the segment is part of, and `wordIndex` its first code point in `text`.
 */
export function splitIntoSegments(text, marks, shouldSplitWords) {
  const codePoints = [...text];
  const words = shouldSplitWords ? findWordSpans(text) : [];
  const edges = [...marks, ...words].flatMap((span) => [span.startIndex, span.endIndex]);
  const startIndexes = [...new Set([0, ...edges])]
    .filter((index) => index < codePoints.length)
    .sort((first, second) => first - second);

  return startIndexes.map((startIndex, position) => {
    const containsStart = (span) => span.startIndex <= startIndex && startIndex < span.endIndex;
    const wordSpan = words.find(containsStart);
    return {
      text: codePoints.slice(startIndex, startIndexes[position + 1]).join(''),
      kind: marks.find(containsStart)?.kind,
      word: wordSpan?.word,
      wordIndex: wordSpan?.startIndex,
    };
  });
}
