import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  BottomSheet,
  Button,
  RequestErrorNotice,
  Text,
  TextField,
  useAnnouncement,
  useToast,
} from '../../../shared/components';
import { useItemChange } from '../hooks/useItemChange';
import { deleteItem, editItem } from '../outboxHandlers';

const CHARACTER_LIMIT = 1000;
const SIDES = ['front', 'back'];

// Pasted text can hold NUL, which the server refuses.
const cleanText = (text) => text.replaceAll('\0', '').trim().normalize('NFC');

function getValidationError(text) {
  if (text === '') return 'required';
  return [...text].length > CHARACTER_LIMIT ? 'tooLong' : undefined;
}

/** Edits or deletes `item`. Closing it with unsaved text asks first. */
export function EditItemSheet({ item, onClose }) {
  const { t } = useTranslation('review');
  const showToast = useToast();
  const { saveChange, error } = useItemChange();
  const [texts, setTexts] = useState({ front: item.front, back: item.back });
  const [question, setQuestion] = useState(null);
  useAnnouncement(question && t(`dialogs.${question}.title`));

  const values = { front: cleanText(texts.front), back: cleanText(texts.back) };
  const isChanged = SIDES.some((side) => values[side] !== item[side]);
  const isValid = SIDES.every((side) => !getValidationError(values[side]));

  async function saveAndClose(thunk, messageKey) {
    if (!(await saveChange(thunk))) return setQuestion(null);
    showToast(t(messageKey));
    onClose();
  }

  // A page of this sheet, because iOS cannot close a dialog and the sheet under it together.
  if (question) {
    const cancelQuestion = () => setQuestion(null);
    const confirmDeletion = () => saveAndClose(deleteItem(item), 'edit.deleted');
    return (
      <BottomSheet
        isVisible
        title={t(`dialogs.${question}.title`)}
        onClose={cancelQuestion}
        footer={
          <>
            <Button
              variant="danger"
              label={t(`dialogs.${question}.confirm`)}
              onPress={question === 'delete' ? confirmDeletion : onClose}
            />
            <Button variant="text" label={t('common:cancel')} onPress={cancelQuestion} />
          </>
        }
      >
        <Text>{t(`dialogs.${question}.message`)}</Text>
      </BottomSheet>
    );
  }

  return (
    <BottomSheet
      isVisible
      title={t('edit.title')}
      onClose={isChanged ? () => setQuestion('discard') : onClose}
      footer={
        <>
          <Button
            label={t('edit.save')}
            isDisabled={!isChanged || !isValid}
            onPress={() => saveAndClose(editItem(item, values), 'edit.saved')}
          />
          <Button
            isCompact
            variant="dangerText"
            icon="trash-outline"
            label={t('edit.delete')}
            onPress={() => setQuestion('delete')}
          />
        </>
      }
    >
      {error && <RequestErrorNotice error={error} />}
      {SIDES.map((side) => {
        const validationError = getValidationError(values[side]);
        return (
          <TextField
            key={side}
            multiline
            autoCorrect={false}
            label={t(`edit.${side}`)}
            value={texts[side]}
            error={validationError && t(`edit.${validationError}`, { limit: CHARACTER_LIMIT })}
            onChangeText={(text) => setTexts((current) => ({ ...current, [side]: text }))}
          />
        );
      })}
    </BottomSheet>
  );
}
