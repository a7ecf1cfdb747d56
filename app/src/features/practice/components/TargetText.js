import { createContext, useContext } from 'react';

import { Text } from '../../../shared/components';
import { createStyles } from '../../../shared/theme';
import { splitIntoSegments } from '../textMarks';

/** Supplies `onWordPress` to every `TargetText` below it. */
export const WordPressContext = createContext(undefined);

const MARK_COLORS = { confirmed: 'error', uncertain: 'warning', changed: 'strong' };

/**
 * Text in the language being learned. Other props go to `Text`.
 *
 * @param {object} props
 * @param {string} props.text
 * @param {'en' | 'ko'} props.language
 * @param {import('../textMarks').Mark[]} [props.marks]
 * @param {(press: {word: string, text: string, index: number, language: string}) => void}
 *   [props.onWordPress] Makes every word pressable; `index` is its first code point in `text`.
 *   It defaults to the value of `WordPressContext`.
 */
export function TargetText({ text, language, marks = [], onWordPress, ...textProps }) {
  const styles = useStyles();
  const inheritedHandler = useContext(WordPressContext);
  const handleWordPress = onWordPress ?? inheritedHandler;
  const segments = splitIntoSegments(text, marks, Boolean(handleWordPress));

  return (
    <Text variant="target" accessibilityLanguage={language} {...textProps}>
      {segments.map(({ text: segmentText, kind, word, wordIndex }, index) =>
        kind || word ? (
          <Text
            key={index}
            color={MARK_COLORS[kind]}
            onPress={word && (() => handleWordPress({ word, text, index: wordIndex, language }))}
            style={kind && styles[kind]}
          >
            {segmentText}
          </Text>
        ) : (
          segmentText
        ),
      )}
    </Text>
  );
}

// Android draws every underline solid and in the text's colour, so the kinds also differ in tint.
const useStyles = createStyles(({ colors }) => ({
  confirmed: {
    textDecorationLine: 'underline',
    backgroundColor: colors.errorTint,
    borderRadius: 4,
  },
  uncertain: {
    textDecorationLine: 'underline',
    textDecorationStyle: 'dotted',
    backgroundColor: colors.warningTint,
    borderRadius: 4,
  },
  changed: { backgroundColor: colors.highlight, borderRadius: 4 },
}));
