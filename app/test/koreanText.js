import { getDefaultNormalizer } from 'expo-router/testing-library';

const normalizeWhitespace = getDefaultNormalizer();

/** Options for a text query. On Android, `Text` puts word joiners between Hangul syllables. */
export const IGNORING_WORD_JOINERS = {
  normalizer: (text) => normalizeWhitespace(text.replaceAll('\u2060', '')),
};
