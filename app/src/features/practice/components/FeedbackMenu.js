import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { useErrorMessage } from '../../../shared/api';
import { BottomSheet, ListCard, ListRow, Notice, useToast } from '../../../shared/components';
import { practiceApi } from '../api';

/**
 * The sheet behind a feedback card's menu button.
 *
 * @param {object} props
 * @param {(reason: string) => Promise<void>} [props.sendReport] Reports an `item` that belongs to
 *   no attempt. It rejects with an `ApiError`.
 * @param {string} [props.textPrefix] The translation key that holds the title and the reasons.
 */
export function FeedbackMenu({
  item,
  textPrefix = 'menu',
  sendReport,
  onSavedChange,
  onReported,
  onClose,
}) {
  const { t } = useTranslation('practice');
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
  const [reportFeedbackItem] = practiceApi.useReportFeedbackItemMutation();
  const [{ pendingReason, error }, setRequest] = useState({});
  const sendAttemptReport = (reason) =>
    reportFeedbackItem({ feedbackItemId: item.id, aiReportRequest: { reason } }).unwrap();

  async function reportItem(reason) {
    setRequest({ pendingReason: reason });
    try {
      await (sendReport ?? sendAttemptReport)(reason);
    } catch (requestError) {
      return setRequest({ error: requestError });
    }
    onClose();
    onReported();
    showToast(t('menu.reportSent'));
  }

  function excludeFromReview() {
    onClose();
    onSavedChange(false);
  }

  const getReportProps = (reason) => ({
    title: t(`${textPrefix}.${reason}.title`),
    subtitle: t(`${textPrefix}.${reason}.description`),
    isDisabled: Boolean(pendingReason),
    trailing: pendingReason === reason && <ActivityIndicator />,
    onPress: () => reportItem(reason),
  });

  return (
    <BottomSheet isVisible title={t(`${textPrefix}.title`)} onClose={onClose}>
      {error && <Notice tone="error" message={getErrorMessage(error)} />}
      {item.willAutoSave && (
        <ListCard>
          <ListRow
            icon="remove-circle-outline"
            tone="neutral"
            title={t('menu.exclude')}
            trailing={null}
            onPress={excludeFromReview}
          />
        </ListCard>
      )}
      <ListCard>
        <ListRow icon="flag-outline" tone="warning" {...getReportProps('wrong')} />
        <ListRow icon="warning-outline" tone="warning" {...getReportProps('offensive')} />
      </ListCard>
    </BottomSheet>
  );
}
