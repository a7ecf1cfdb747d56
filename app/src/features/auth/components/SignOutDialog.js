import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { ConfirmDialog, Notice } from '../../../shared/components';
import { selectPendingEntries } from '../../../shared/outbox';
import { signOut } from '../../../shared/session';

export function SignOutDialog({ isVisible, onCancel }) {
  const { t } = useTranslation('auth');
  const dispatch = useDispatch();
  const unsentCount = useSelector(selectPendingEntries).length;

  return (
    <ConfirmDialog
      isVisible={isVisible}
      isDestructive
      icon="log-out-outline"
      title={t('signOut.title')}
      message={t('signOut.message')}
      confirmLabel={t(unsentCount > 0 ? 'signOut.actionWithUnsent' : 'signOut.action')}
      onConfirm={() => dispatch(signOut())}
      onCancel={onCancel}
    >
      {unsentCount > 0 && (
        <Notice tone="warning" message={t('signOut.unsent', { count: unsentCount })} />
      )}
    </ConfirmDialog>
  );
}
