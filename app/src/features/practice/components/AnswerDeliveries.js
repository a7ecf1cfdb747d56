import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { useErrorMessage } from '../../../shared/api';
import { ListCard, ListRow, Notice } from '../../../shared/components';
import { feedbackShown, selectArrivals } from '../arrivalsSlice';
import { selectAnswerEntries, withdrawAnswer } from '../submitAnswer';

function QueuedAnswer({ entry: { payload, recordingId, refusal } }) {
  const { t } = useTranslation('practice');
  const dispatch = useDispatch();
  const getErrorMessage = useErrorMessage();
  const { attemptId, situationTitle } = payload;

  if (refusal) {
    return (
      <Notice
        tone="warning"
        title={t('deliveries.refused', { situationTitle })}
        message={getErrorMessage(refusal)}
        action={{
          label: t('deliveries.dismiss'),
          onPress: () => dispatch(withdrawAnswer(attemptId)),
        }}
      />
    );
  }
  return (
    <ListCard>
      <ListRow
        icon="cloud-upload-outline"
        tone="neutral"
        title={t(`deliveries.queued.${recordingId ? 'voice' : 'text'}`)}
        subtitle={situationTitle}
      />
    </ListCard>
  );
}

/** Home's rows for answers that wait to be sent, were refused, or have unseen feedback. */
export function AnswerDeliveries() {
  const { t } = useTranslation('practice');
  const dispatch = useDispatch();
  const entries = useSelector(selectAnswerEntries);
  const titlesByAttemptId = useSelector(selectArrivals);

  function openFeedback(attemptId) {
    dispatch(feedbackShown(attemptId));
    router.navigate(`/practice/${attemptId}`);
  }

  return (
    <>
      {Object.entries(titlesByAttemptId).map(([attemptId, situationTitle]) => (
        <ListCard key={attemptId}>
          <ListRow
            icon="sparkles"
            title={t('deliveries.arrived')}
            subtitle={situationTitle}
            onPress={() => openFeedback(attemptId)}
          />
        </ListCard>
      ))}
      {entries.map((entry) => (
        <QueuedAnswer key={entry.id} entry={entry} />
      ))}
    </>
  );
}
