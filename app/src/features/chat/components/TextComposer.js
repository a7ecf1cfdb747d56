import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, IconButton, TextField } from '../../../shared/components';
import { createStyles } from '../../../shared/theme';

const CHARACTER_LIMIT = 1000;

export function TextComposer({ text, language, isBusy, onChange, onSend, onSpeak, onEnd }) {
  const { t } = useTranslation('chat');
  const styles = useStyles();
  const isTooLong = [...text].length > CHARACTER_LIMIT;
  const canSend = !isBusy && !isTooLong && text.trim() !== '';
  const sendText = () => canSend && onSend(text.trim());
  return (
    <View style={styles.composer}>
      <TextField
        autoFocus
        autoCorrect={false}
        label={t('composer.label', { language: t(`common:languages.${language}`) })}
        value={text}
        characterLimit={isTooLong ? CHARACTER_LIMIT : undefined}
        error={isTooLong ? t('composer.tooLong', { limit: CHARACTER_LIMIT }) : undefined}
        returnKeyType="send"
        submitBehavior="submit"
        onChangeText={onChange}
        onSubmitEditing={sendText}
      />
      <View style={styles.actions}>
        <IconButton icon="mic" tone="primary" label={t('controls.speak')} onPress={onSpeak} />
        <Button
          isCompact
          icon="arrow-up"
          label={t('composer.send')}
          isDisabled={!canSend}
          style={styles.send}
          onPress={sendText}
        />
        <IconButton icon="close" tone="error" label={t('controls.end')} onPress={onEnd} />
      </View>
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  composer: { gap: spacing.sm },
  actions: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  send: { flex: 1 },
}));
