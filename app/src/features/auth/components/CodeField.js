import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';

import { FieldBox, FieldError, Text } from '../../../shared/components';
import { createStyles } from '../../../shared/theme';
import { extractCode, LIMITS } from '../formSchemas';
import { useField } from './FormFields';

const BOX_INDEXES = Array.from({ length: LIMITS.codeLength }, (_, index) => index);

/** The `code` field of `form`. One invisible input covers the boxes, so paste and autofill work. */
export function CodeField({ form, onComplete }) {
  const { t } = useTranslation('auth');
  const styles = useStyles();
  const { ref, value, error, onChange } = useField(form.control, 'code');
  const [isFocused, setIsFocused] = useState(false);
  const activeIndex = isFocused ? Math.min(value.length, LIMITS.codeLength - 1) : null;

  function changeText(text) {
    const code = extractCode(text, value);
    onChange(code);
    if (code.length === LIMITS.codeLength && code !== value) onComplete();
  }

  return (
    <View style={styles.field}>
      <Text variant="small" weight="semibold" color="strong">
        {t('fields.code')}
      </Text>
      <View>
        <View aria-hidden style={styles.boxes}>
          {BOX_INDEXES.map((index) => (
            <FieldBox
              key={index}
              isFocused={index === activeIndex}
              isInvalid={Boolean(error)}
              style={styles.box}
            >
              <Text variant="title" color="strong" maxFontSizeMultiplier={1.3}>
                {value[index]}
              </Text>
            </FieldBox>
          ))}
        </View>
        <TextInput
          ref={ref}
          aria-label={t('fields.code')}
          aria-invalid={Boolean(error)}
          value={value}
          autoFocus
          autoComplete="one-time-code"
          inputMode="numeric"
          caretHidden
          selectionColor="transparent"
          onChangeText={changeText}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[StyleSheet.absoluteFill, styles.input]}
        />
      </View>
      {error && <FieldError message={error} />}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  field: { gap: spacing.xs + 2 },
  boxes: { flexDirection: 'row', gap: spacing.sm },
  box: { flex: 1, minHeight: 56, justifyContent: 'center' },
  // iOS sends no touches to a view whose opacity is 0.01 or less.
  input: { opacity: 0.02, color: 'transparent' },
}));
