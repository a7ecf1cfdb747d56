import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { useErrorMessage } from '../../../shared/api';
import { BottomSheet, Button, Notice, Text } from '../../../shared/components';
import { practiceApi } from '../api';
import { removeDraft } from '../draftsSlice';
import { withdrawAnswer } from '../submitAnswer';

/** Asks before leaving an unfinished loop. The draft is already saved, unless it is discarded here. */
export function ExitSheet({ attemptId, onLeave, onClose }) {
  const { t } = useTranslation('practice');
  const dispatch = useDispatch();
  const getErrorMessage = useErrorMessage();
  const [discardAttempt, { error, isLoading }] = practiceApi.useDiscardAttemptMutation();

  async function discardLoop() {
    const result = await discardAttempt(attemptId);
    // not_found follows a discard whose response was lost.
    if (result.error && result.error.code !== 'not_found') return;
    dispatch(withdrawAnswer(attemptId));
    dispatch(removeDraft(attemptId));
    onLeave();
  }

  return (
    <BottomSheet
      isVisible
      title={t('exit.title')}
      onClose={() => !isLoading && onClose()}
      footer={
        <>
          <Button label={t('exit.save')} isDisabled={isLoading} onPress={onLeave} />
          <Button variant="text" label={t('exit.stay')} isDisabled={isLoading} onPress={onClose} />
          <Button
            variant="dangerText"
            label={t('exit.discard')}
            isLoading={isLoading}
            onPress={discardLoop}
          />
        </>
      }
    >
      <Text>{t('exit.message')}</Text>
      {error && (
        <Notice tone="error" title={t('exit.discardFailed')} message={getErrorMessage(error)} />
      )}
    </BottomSheet>
  );
}
