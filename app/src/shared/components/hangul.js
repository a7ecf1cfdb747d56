const HANGUL_PATTERN = /[\u1100-\u11FF\u3130-\u318F\uAC00-\uD7A3]/;
const HANGUL_BREAK_PATTERN = /([\uAC00-\uD7A3](?=\S)|\S(?=[\uAC00-\uD7A3]))/g;
const WORD_JOINER = '\u2060';

export function containsHangul(text) {
  return HANGUL_PATTERN.test(text);
}

/** Removes the line-break opportunities inside each Korean word of `text`. */
export function joinHangulWords(text) {
  return text.replace(HANGUL_BREAK_PATTERN, `$1${WORD_JOINER}`);
}
