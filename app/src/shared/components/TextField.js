import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';

import { MAX_FONT_SCALE, createStyles, getFontFamily, useTheme } from '../theme';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

/** The border and focus ring of an input. Its children form a row. */
export function FieldBox({ isFocused, isInvalid, style, children }) {
  const styles = useStyles();
  const focusStyle = isInvalid ? styles.focusedInvalid : styles.focused;
  return (
    <View style={[styles.box, isInvalid && styles.invalid, isFocused && focusStyle, style]}>
      {children}
    </View>
  );
}

export function FieldError({ message, style }) {
  const styles = useStyles();
  useAnnouncement(message);
  return (
    <View role="alert" style={[styles.error, style]}>
      <Icon name="alert-circle" size={16} color="error" style={styles.errorIcon} />
      <Text variant="small" color="error" style={styles.fill}>
        {message}
      </Text>
    </View>
  );
}

/**
 * @param {object} props Also accepts `ref` and the props of `TextInput`.
 * @param {string} props.label
 * @param {string} [props.icon] A leading Ionicons name.
 * @param {string} [props.error] Replaces `hint`.
 * @param {string} [props.hint]
 * @param {boolean} [props.isPassword] Hides the value and adds a visibility toggle.
 * @param {number} [props.characterLimit] Shows a counter. Longer text is kept, not truncated.
 */
export function TextField({
  label,
  icon,
  error,
  hint,
  isPassword = false,
  characterLimit,
  value,
  multiline,
  onFocus,
  onBlur,
  style,
  inputStyle,
  ...inputProps
}) {
  const { t } = useTranslation('components');
  const { colors, isDark } = useTheme();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  const characterCount = [...(value ?? '')].length;

  return (
    <View style={[styles.field, style]}>
      <View style={styles.labelRow}>
        <Text variant="small" weight="semibold" color="strong" style={styles.fill}>
          {label}
        </Text>
        {characterLimit !== undefined && (
          <Text variant="caption" color={characterCount > characterLimit ? 'error' : 'caption'}>
            {`${characterCount} / ${characterLimit}`}
          </Text>
        )}
      </View>
      <FieldBox isFocused={isFocused} isInvalid={Boolean(error)}>
        {icon && <Icon name={icon} color="caption" style={styles.icon} />}
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          // A phone ignores `aria-invalid`.
          accessibilityHint={error ?? hint}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          value={value}
          multiline={multiline}
          secureTextEntry={isPassword && !isRevealed}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          placeholderTextColor={colors.placeholder}
          selectionColor={colors.primary}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, multiline && styles.multiline, inputStyle]}
          {...inputProps}
        />
        {isPassword && (
          <IconButton
            icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
            label={t(isRevealed ? 'hidePassword' : 'showPassword')}
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
      </FieldBox>
      {error ? <FieldError message={error} /> : hint && <Text variant="caption">{hint}</Text>}
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, sizes, spacing }) => ({
  field: { gap: spacing.xs + 2 },
  fill: { flex: 1 },
  labelRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    backgroundColor: colors.surface,
    borderColor: colors.controlBorder,
    borderWidth: 1,
    borderRadius: radii.input,
  },
  focused: { borderColor: colors.primaryText, boxShadow: `0px 0px 0px 3px ${colors.highlight}` },
  focusedInvalid: { boxShadow: `0px 0px 0px 3px ${colors.errorTint}` },
  invalid: { borderColor: colors.error },
  icon: { marginLeft: spacing.md + 2 },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.control - 2,
    paddingHorizontal: spacing.md,
    // Any input can receive Hangul.
    fontFamily: getFontFamily('regular', true),
    fontSize: 16,
    color: colors.strong,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: {
    minHeight: 96,
    maxHeight: 160,
    paddingVertical: spacing.md,
    lineHeight: 24,
    textAlignVertical: 'top',
  },
  error: { flexDirection: 'row', gap: spacing.xs },
  errorIcon: { marginTop: 2 },
}));
