import { router } from 'expo-router';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { addDays, listDays } from '../../../shared/calendar';
import {
  Card,
  EmptyState,
  Header,
  Pill,
  Screen,
  Skeleton,
  SkeletonGroup,
  SkeletonRows,
  useIsShortScreen,
} from '../../../shared/components';
import { RefreshError, useTabData } from '../../../shared/offline';
import { useGetProgressQuery } from '../api';
import { ActivityCard } from '../components/ActivityCard';
import { CanDoList } from '../components/CanDoList';
import { MistakeList } from '../components/MistakeList';
import { createRateStatistic, StatisticsRow } from '../components/StatisticsRow';

function LevelPill({ level }) {
  const { t } = useTranslation('progress');
  const label = t('level', { level });
  // On a small phone the full label would wrap the title.
  const isShortScreen = useIsShortScreen();
  return (
    <View accessible role="img" aria-label={label}>
      <Pill label={isShortScreen ? level : label} />
    </View>
  );
}

const ProgressContent = memo(function ProgressContent({ progress, elapsedDays }) {
  const { t } = useTranslation('progress');
  const { transferRate, achievedCount, loopCount, days, canDos, nextSkillTag, mistakes } = progress;

  if (loopCount === 0 && canDos.length === 0) {
    return (
      <EmptyState
        icon="stats-chart"
        title={t('empty.title')}
        message={t('empty.message')}
        action={{ label: t('empty.action'), onPress: () => router.navigate('/') }}
      />
    );
  }

  const currentDays = listDays(days, addDays(days[0].date, elapsedDays), days.at(-1).dailyTarget);
  return (
    <>
      <StatisticsRow
        statistics={[
          createRateStatistic(t, transferRate),
          { label: t('statistics.canDos'), value: achievedCount },
          { label: t('statistics.loops'), value: loopCount },
        ]}
      />
      <ActivityCard days={currentDays} />
      <CanDoList canDos={canDos} nextSkillTag={nextSkillTag} />
      {mistakes.length > 0 && <MistakeList mistakes={mistakes} />}
    </>
  );
});

export function ProgressScreen() {
  const { t } = useTranslation('progress');
  const query = useTabData('progress', useGetProgressQuery(undefined, { refetchOnFocus: true }));
  const { data: progress, elapsedDays, error } = query;

  return (
    <Screen hasTabBar isRefreshing={query.isRefreshing} onRefresh={query.refreshData}>
      <Header
        overline={t('tab')}
        title={t('title')}
        trailing={progress && <LevelPill level={progress.level} />}
      />
      <RefreshError query={query} />
      {progress && <ProgressContent progress={progress} elapsedDays={elapsedDays} />}
      {!progress && !error && (
        <SkeletonGroup>
          <Card>
            <Skeleton height={44} />
          </Card>
          <Card>
            <Skeleton width="40%" />
            <Skeleton height={160} />
            <Skeleton height={24} />
          </Card>
          <Skeleton width="40%" />
          <SkeletonRows rowCount={2} />
        </SkeletonGroup>
      )}
    </Screen>
  );
}
