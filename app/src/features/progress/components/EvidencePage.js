import dayjs from 'dayjs';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Button,
  Card,
  Pill,
  RequestErrorNotice,
  SkeletonGroup,
  SkeletonText,
  Text,
} from '../../../shared/components';
import { createStyles } from '../../../shared/theme';
import { useListCanDoEvidenceQuery } from '../api';

const PAGE_SIZE = 10;

function EvidenceCard({ entry }) {
  const { t } = useTranslation('progress');
  const styles = useStyles();
  const { source, title, text, score, isPassed, isTyped, date } = entry;
  const details = [
    t('date', { date: dayjs(date).toDate() }),
    source === 'mission' && t('evidence.mission'),
    isTyped && t('evidence.typed'),
  ];

  return (
    <Card accessible style={styles.card}>
      <View style={styles.heading}>
        <Pill
          tone={isPassed ? 'primary' : 'warning'}
          icon={isPassed ? 'checkmark-circle' : 'refresh'}
          label={t(isPassed ? 'evidence.passed' : 'evidence.failed', { score })}
        />
        <Text variant="caption">{details.filter(Boolean).join(' · ')}</Text>
      </View>
      <Text variant="subheading" color="strong" canHoldHangul>
        {text}
      </Text>
      <Text variant="small" color="caption" canHoldHangul>
        {title}
      </Text>
    </Card>
  );
}

/** One page of a can-do's evidence, followed by the next page once the learner asks for it. */
export function EvidencePage({ skillTag, cursor }) {
  const { t } = useTranslation('progress');
  const [isNextPageVisible, setIsNextPageVisible] = useState(false);
  const {
    data: page,
    error,
    isFetching,
    refetch,
  } = useListCanDoEvidenceQuery({ skillTag, cursor, limit: PAGE_SIZE });

  if (!page && error) {
    const action = { label: t('common:retry'), isLoading: isFetching, onPress: refetch };
    return <RequestErrorNotice error={error} action={action} />;
  }
  if (!page) {
    return (
      <SkeletonGroup>
        <Card>
          <SkeletonText />
        </Card>
      </SkeletonGroup>
    );
  }
  return (
    <>
      {page.items.map((entry) => (
        <EvidenceCard key={entry.id} entry={entry} />
      ))}
      {page.nextCursor &&
        (isNextPageVisible ? (
          <EvidencePage skillTag={skillTag} cursor={page.nextCursor} />
        ) : (
          <Button
            variant="text"
            label={t('evidence.more')}
            onPress={() => setIsNextPageVisible(true)}
          />
        ))}
    </>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  card: { gap: spacing.sm },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
}));
