import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { Button, IconButton, TextField } from '../../../shared/components';
import { createStyles } from '../../../shared/theme';
import { draftChanged, draftSent, selectDraft } from '../chatDraftsSlice';

const CHARACTER_LIMIT = 1000;

/** Edits the chat's stored draft. `onSend(text)` returns the turn, or null if it was not sent. */
export function TextComposer({ chat: { id: chatId, lang }, isBusy, onSend, onSpeak, onEnd }) {
  const { t } = useTranslation('chat');
  const styles = useStyles();
  const dispatch = useDispatch();
  const { text } = useSelector((state) => selectDraft(state, chatId));
  const isTooLong = [...text].length > CHARACTER_LIMIT;
  const canSend = !isBusy && !isTooLong && text.trim() !== '';

  function sendText() {
    const turn = canSend && onSend(text.trim());
    if (turn) dispatch(draftSent({ chatId, turn }));
  }

  return (
    <View style={styles.composer}>
      <TextField
        autoFocus
        multiline
        autoCorrect={false}
        label={t('composer.label', { language: t(`common:languages.${lang}`) })}
        value={text}
        characterLimit={isTooLong ? CHARACTER_LIMIT : undefined}
        error={isTooLong ? t('composer.tooLong', { limit: CHARACTER_LIMIT }) : undefined}
        returnKeyType="send"
        submitBehavior="submit"
        inputStyle={styles.input}
        onChangeText={(value) => dispatch(draftChanged({ chatId, text: value }))}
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

const useStyles = createStyles(({ sizes, spacing }) => ({
  input: { minHeight: sizes.control, maxHeight: 96 },
  composer: { gap: spacing.sm },
  actions: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  send: { flex: 1 },
}));
