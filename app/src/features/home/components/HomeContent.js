import { router } from 'expo-router';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../../shared/components';
import { AdSlot } from '../../billing';
import { DueReviewRow } from '../../review';
import { BrowseRow } from './BrowseRow';
import { CanDoBadges } from './CanDoBadges';
import { EntryTiles } from './EntryTiles';
import { LoopGuide } from './LoopGuide';
import { PracticeList } from './PracticeList';
import { RecommendationCard } from './RecommendationCard';
import { TodayCard } from './TodayCard';

const openSituations = () => router.navigate('/situations');

/** Returns the drafts and queued Live steps other than the recommended one. */
function listUnfinishedEntries({ drafts, queuedLives, recommendation }) {
  const createEntries = (attempts, reason) =>
    attempts.map(({ id, situation }) => ({ reason, situation, attemptId: id }));
  return [...createEntries(drafts, 'draft'), ...createEntries(queuedLives, 'queuedLive')].filter(
    ({ attemptId }) => attemptId !== recommendation?.attemptId,
  );
}

/** @param {{home: import('../../../shared/api/generated/schema').components['schemas']['Home']}} props */
export const HomeContent = memo(function HomeContent({ home }) {
  const { t } = useTranslation('home');
  const { today, week, recommendation, newLoop, alternatives, canDos } = home;

  return (
    <>
      <TodayCard today={today} week={week} />
      {recommendation ? (
        <RecommendationCard recommendation={recommendation} />
      ) : (
        <EmptyState
          title={t('empty.title')}
          message={t('empty.message')}
          action={{ label: t('situations:entry'), onPress: openSituations }}
        />
      )}
      <DueReviewRow serverCount={home.dueReviewCount} />
      <EntryTiles />
      {canDos.length > 0 && <CanDoBadges canDos={canDos} />}
      <PracticeList title={t('unfinished')} tone="warning" entries={listUnfinishedEntries(home)} />
      <PracticeList
        title={t('alternatives')}
        entries={newLoop ? [newLoop, ...alternatives] : alternatives}
      />
      {recommendation && <BrowseRow onPress={openSituations} />}
      {canDos.length === 0 && <LoopGuide />}
      <AdSlot />
    </>
  );
});
