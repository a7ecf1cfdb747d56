import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { TextField, useIsShortScreen } from '../../../shared/components';
import { useDraft } from '../hooks/useDraft';
import { usePlacementRequest } from '../hooks/usePlacementRequest';
import { skipItem, submitText } from '../requests';
import { getSubmitLabelKey } from '../submitLabel';
import { ItemActions } from './ItemActions';
import { ItemScreen } from './ItemScreen';
import { Prompt } from './Prompt';

const CHARACTER_LIMIT = 1000;

export function WritingItem({ placement, onClose }) {
  const { t } = useTranslation('placement');
  const isShortScreen = useIsShortScreen();
  const request = usePlacementRequest();
  const [{ text }, changeDraft] = useDraft(placement);
  const isEmpty = text.trim() === '';
  const isTooLong = [...text].length > CHARACTER_LIMIT;

  return (
    <ItemScreen
      placement={placement}
      onClose={onClose}
      error={request.error}
      footer={
        <ItemActions
          label={t(getSubmitLabelKey(request))}
          canAnswer={!isEmpty && !isTooLong}
          pendingName={request.pendingName}
          onAnswer={() => request.sendRequest('answer', submitText(placement, text))}
          // It disappears with the first character, so that one tap cannot discard an answer.
          onSkip={isEmpty ? () => request.sendRequest('skip', skipItem(placement)) : undefined}
        />
      }
    >
      <Prompt text={placement.item.text} hint={t('writing.hint')} />
      <TextField
        multiline
        // The score is for what the learner can write, so the keyboard must not correct it.
        autoCorrect={false}
        spellCheck={false}
        readOnly={Boolean(request.pendingName)}
        label={t('audio:answerLabel')}
        placeholder={t('writing.placeholder', {
          language: t(`common:languages.${placement.lang}`),
        })}
        value={text}
        onChangeText={(value) => changeDraft({ text: value })}
        characterLimit={CHARACTER_LIMIT}
        error={isTooLong ? t('audio:tooLong', { limit: CHARACTER_LIMIT }) : undefined}
        inputStyle={!isShortScreen && styles.input}
      />
    </ItemScreen>
  );
}

const styles = StyleSheet.create({ input: { minHeight: 200, maxHeight: 200 } });
