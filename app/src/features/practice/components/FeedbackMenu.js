import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { useErrorMessage } from '../../../shared/api';
import { BottomSheet, Card, Divider, ListRow, Notice, useToast } from '../../../shared/components';
import { practiceApi } from '../api';

/** The sheet behind a feedback card's menu button. */
export function FeedbackMenu({ item, onSavedChange, onReported, onClose }) {
  const { t } = useTranslation('practice');
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
  const [sendReport, { error, isLoading, originalArgs }] =
    practiceApi.useReportFeedbackItemMutation();

  async function reportItem(reason) {
    const result = await sendReport({ feedbackItemId: item.id, aiReportRequest: { reason } });
    if (result.error) return;
    onClose();
    onReported();
    showToast(t('menu.reportSent'));
  }

  function excludeFromReview() {
    onClose();
    onSavedChange(false);
  }

  const getReportProps = (reason) => ({
    title: t(`menu.${reason}.title`),
    subtitle: t(`menu.${reason}.description`),
    isDisabled: isLoading,
    trailing: isLoading && originalArgs.aiReportRequest.reason === reason && <ActivityIndicator />,
    onPress: () => reportItem(reason),
  });

  return (
    <BottomSheet isVisible title={t('menu.title')} onClose={onClose}>
      {error && <Notice tone="error" message={getErrorMessage(error)} />}
      {item.willAutoSave && (
        <Card isPadded={false}>
          <ListRow
            icon="remove-circle-outline"
            tone="neutral"
            title={t('menu.exclude')}
            trailing={null}
            onPress={excludeFromReview}
          />
        </Card>
      )}
      <Card isPadded={false}>
        <ListRow icon="flag-outline" tone="warning" {...getReportProps('wrong')} />
        <Divider />
        <ListRow icon="warning-outline" tone="warning" {...getReportProps('offensive')} />
      </Card>
    </BottomSheet>
  );
}
