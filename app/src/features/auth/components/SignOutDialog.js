import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { ConfirmDialog } from '../../../shared/components';
import { signOut } from '../../../shared/session';

export function SignOutDialog({ isVisible, onCancel }) {
  const { t } = useTranslation('auth');
  const dispatch = useDispatch();
  const [isSigningOut, setIsSigningOut] = useState(false);

  function confirmSignOut() {
    setIsSigningOut(true);
    dispatch(signOut());
  }

  return (
    <ConfirmDialog
      isVisible={isVisible}
      isDestructive
      isLoading={isSigningOut}
      icon="log-out-outline"
      title={t('signOut.title')}
      message={t('signOut.message')}
      confirmLabel={t('signOut.action')}
      onConfirm={confirmSignOut}
      onCancel={onCancel}
    />
  );
}
