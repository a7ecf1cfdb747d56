import { Children, createContext, isValidElement, useContext } from 'react';
import { Platform, StyleSheet, Text as NativeText } from 'react-native';

import { useLanguage } from '../i18n';
import { MAX_FONT_SCALE, TEXT_VARIANTS, getFontFamily, useTheme } from '../theme';
import { containsHangul, joinHangulWords } from './hangul';

const ParentTextContext = createContext(null);

function hasHangulChild(children) {
  return Children.toArray(children).some((child) =>
    isValidElement(child) ? hasHangulChild(child.props.children) : containsHangul(String(child)),
  );
}

// iOS and browsers have a setting that wraps Korean between words; Android needs word joiners.
function prepareChildren(children) {
  if (Platform.OS !== 'android') return children;
  return Children.map(children, (child) =>
    typeof child === 'string' ? joinHangulWords(child) : child,
  );
}

/**
 * All text in the app. A nested `Text` inherits what it does not set.
 *
 * @param {object} props Also accepts the props of React Native's `Text`.
 * @param {keyof typeof TEXT_VARIANTS} [props.variant]
 * @param {string} [props.color] A colour token, such as `primaryText`.
 * @param {'regular' | 'semibold' | 'bold'} [props.weight]
 * @param {'left' | 'center' | 'right'} [props.align]
 * @param {boolean} [props.canHoldHangul] Always uses Pretendard, so that neighbouring texts match
 *   when only some of them contain Hangul.
 */
export function Text({
  variant,
  color,
  weight,
  align,
  canHoldHangul,
  style,
  children,
  ...textProps
}) {
  const { colors } = useTheme();
  const language = useLanguage();
  const parent = useContext(ParentTextContext);

  const inherited = parent && !variant ? parent : TEXT_VARIANTS[variant ?? 'body'];
  const resolved = {
    fontSize: inherited.fontSize,
    lineHeight: inherited.lineHeight,
    weight: weight ?? inherited.weight,
    color: color ?? inherited.color,
    isKorean: canHoldHangul || parent?.isKorean || language === 'ko' || hasHangulChild(children),
  };
  const fontStyle = {
    fontFamily: getFontFamily(resolved.weight, resolved.isKorean),
    fontSize: resolved.fontSize,
    lineHeight: resolved.lineHeight,
    color: colors[resolved.color],
    textAlign: align,
  };

  return (
    <NativeText
      lineBreakStrategyIOS="hangul-word"
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[styles.text, variant === 'overline' && styles.overline, fontStyle, style]}
      {...textProps}
    >
      <ParentTextContext value={resolved}>{prepareChildren(children)}</ParentTextContext>
    </NativeText>
  );
}

const styles = StyleSheet.create({
  text: Platform.select({ web: { wordBreak: 'keep-all' }, default: {} }),
  overline: { letterSpacing: 0.6, textTransform: 'uppercase' },
});
