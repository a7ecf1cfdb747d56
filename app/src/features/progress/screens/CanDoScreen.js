import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Button,
  Card,
  NavigationBar,
  Screen,
  Section,
  Skeleton,
  SkeletonGroup,
  SkeletonRows,
  SkeletonText,
  Text,
} from '../../../shared/components';
import { navigateBack } from '../../../shared/navigation';
import { RefreshError } from '../../../shared/offline';
import { createStyles } from '../../../shared/theme';
import { CanDoMarker } from '../../practice';
import { useGetCanDoQuery } from '../api';
import { EvidenceList } from '../components/EvidenceList';
import { createRateStatistic, StatisticsRow } from '../components/StatisticsRow';

function CanDoContent({ canDo }) {
  const { t } = useTranslation('progress');
  const styles = useStyles();
  const { achievedAt, requiredSuccesses, transferSuccesses } = canDo;

  return (
    <>
      <View style={styles.summary}>
        <CanDoMarker canDo={canDo} size={64} />
        <View style={styles.labels}>
          <Text variant="heading" role="heading">
            {canDo.statement}
          </Text>
          <Text variant="small">
            {achievedAt
              ? t('canDo.achievedOn', { date: new Date(achievedAt) })
              : t('practice:canDo.remaining', { count: requiredSuccesses - transferSuccesses })}
          </Text>
        </View>
      </View>
      <StatisticsRow
        statistics={[
          createRateStatistic(t, canDo.transferRate),
          { label: t('statistics.evidence'), value: canDo.evidenceCount },
          { label: t('statistics.tries'), value: canDo.transferTries },
        ]}
      />
      <Section title={t('evidence.title')}>
        <EvidenceList skillTag={canDo.skillTag} />
      </Section>
      <Section title={t('practice:guide.skill')}>
        <Card>
          <Text variant="small">{canDo.explanation}</Text>
        </Card>
      </Section>
    </>
  );
}

export function CanDoScreen() {
  const { t } = useTranslation('progress');
  const { skillTag } = useLocalSearchParams();
  const query = useGetCanDoQuery(skillTag, { refetchOnFocus: true });
  const { data: canDo, error } = query;
  const situationId = canDo?.practiceSituationId;

  const footer = situationId && (
    <Button
      icon="mic"
      label={t('canDo.practise')}
      onPress={() => router.navigate({ pathname: '/practice/new', params: { situationId } })}
    />
  );

  return (
    <Screen
      header={<NavigationBar title={canDo?.skillName} onBack={navigateBack} />}
      footer={footer}
    >
      <RefreshError query={query} />
      {canDo && <CanDoContent canDo={canDo} />}
      {!canDo && !error && (
        <SkeletonGroup>
          <SkeletonRows />
          <Card>
            <Skeleton height={44} />
          </Card>
          <Skeleton width="40%" />
          <Card>
            <SkeletonText />
          </Card>
        </SkeletonGroup>
      )}
    </Screen>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  labels: { flex: 1, gap: spacing.xs },
}));
