import dayjs from 'dayjs';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Card,
  PagedList,
  Pill,
  RequestErrorNotice,
  SkeletonGroup,
  SkeletonText,
  Text,
} from '../../../shared/components';
import { createStyles } from '../../../shared/theme';
import { useListEvidencePagesInfiniteQuery } from '../api';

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

function PageErrorNotice({ error, isRetrying, onRetry }) {
  const { t } = useTranslation();
  const action = { label: t('retry'), isLoading: isRetrying, onPress: onRetry };
  return <RequestErrorNotice error={error} action={action} />;
}

export function EvidenceList({ skillTag }) {
  const { t } = useTranslation('progress');
  const query = useListEvidencePagesInfiniteQuery(skillTag);
  return (
    <PagedList
      query={query}
      renderPage={(entries) =>
        entries.map((entry) => <EvidenceCard key={entry.id} entry={entry} />)
      }
      moreLabel={t('evidence.more')}
      PageError={PageErrorNotice}
      skeleton={
        <SkeletonGroup>
          <Card>
            <SkeletonText />
          </Card>
        </SkeletonGroup>
      }
    />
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
