import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../../shared/components';
import { SignOutDialog } from '../../auth';

export function SignOutRow() {
  const { t } = useTranslation('auth');
  const [isDialogVisible, setIsDialogVisible] = useState(false);
  return (
    <>
      <ListRow
        icon="log-out-outline"
        tone="error"
        title={t('signOut.action')}
        trailing={null}
        onPress={() => setIsDialogVisible(true)}
      />
      <SignOutDialog isVisible={isDialogVisible} onCancel={() => setIsDialogVisible(false)} />
    </>
  );
}
