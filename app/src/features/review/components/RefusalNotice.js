import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { useErrorMessage } from '../../../shared/api';
import { Notice } from '../../../shared/components';
import { removeEntry } from '../../../shared/outbox';
import { selectRefusedEntries } from '../selectors';

/** The oldest grade, edit or deletion that the server refused. Dismissing it shows the next. */
export function RefusalNotice() {
  const { t } = useTranslation('review');
  const dispatch = useDispatch();
  const getErrorMessage = useErrorMessage();
  const [entry] = useSelector(selectRefusedEntries);
  if (!entry) return null;

  const { id, type, payload, refusal } = entry;
  return (
    <Notice
      tone="warning"
      title={t(`refusal.${type}`, { text: payload.back })}
      message={refusal.code === 'not_found' ? t('refusal.deleted') : getErrorMessage(refusal)}
      action={{
        label: t('refusal.dismiss'),
        cooldownKey: id,
        onPress: () => dispatch(removeEntry(id)),
      }}
    />
  );
}
