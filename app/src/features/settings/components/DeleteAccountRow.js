import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { ConfirmDialog, ListRow, Notice, useToast } from '../../../shared/components';
import { deleteAccount } from '../../../shared/session';

export function DeleteAccountRow() {
  const { t } = useTranslation('settings');
  const dispatch = useDispatch();
  const showToast = useToast();
  const [isDialogVisible, setIsDialogVisible] = useState(false);
  const [{ isLoading, error }, setRequest] = useState({});

  function openDialog() {
    setRequest({});
    setIsDialogVisible(true);
  }

  async function confirmDeletion() {
    setRequest({ isLoading: true });
    const result = await dispatch(deleteAccount());
    setRequest({ error: result.error });
    // In both cases the dialog is gone, with the session.
    if (!result.error) showToast(t('deletion.done'));
    if (result.error?.kind === 'unauthorized') {
      showToast(t('deletion.signedOut'), { isError: true });
    }
  }

  return (
    <>
      <ListRow
        icon="trash-outline"
        tone="error"
        title={t('deletion.action')}
        trailing={null}
        onPress={openDialog}
      />
      <ConfirmDialog
        isVisible={isDialogVisible}
        isDestructive
        isLoading={isLoading}
        error={error}
        title={t('deletion.title')}
        message={t('deletion.message')}
        confirmLabel={t('deletion.confirm')}
        onConfirm={confirmDeletion}
        onCancel={() => setIsDialogVisible(false)}
      >
        <Notice tone="warning" message={t('deletion.billing')} />
      </ConfirmDialog>
    </>
  );
}
