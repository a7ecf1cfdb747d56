import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  BottomSheet,
  Button,
  ConfirmDialog,
  RequestErrorNotice,
  TextField,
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
  const [openDialog, setOpenDialog] = useState(null);

  const values = { front: cleanText(texts.front), back: cleanText(texts.back) };
  const isChanged = SIDES.some((side) => values[side] !== item[side]);
  const isValid = SIDES.every((side) => !getValidationError(values[side]));

  async function saveAndClose(thunk, messageKey) {
    setOpenDialog(null);
    if (!(await saveChange(thunk))) return;
    showToast(t(messageKey));
    onClose();
  }

  return (
    <BottomSheet
      isVisible
      title={t('edit.title')}
      onClose={isChanged ? () => setOpenDialog('discard') : onClose}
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
            onPress={() => setOpenDialog('delete')}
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
      {openDialog && (
        <ConfirmDialog
          isVisible
          isDestructive
          icon={openDialog === 'delete' ? 'trash-outline' : 'create-outline'}
          title={t(`dialogs.${openDialog}.title`)}
          message={t(`dialogs.${openDialog}.message`)}
          confirmLabel={t(`dialogs.${openDialog}.confirm`)}
          onConfirm={
            openDialog === 'delete' ? () => saveAndClose(deleteItem(item), 'edit.deleted') : onClose
          }
          onCancel={() => setOpenDialog(null)}
        />
      )}
    </BottomSheet>
  );
}
