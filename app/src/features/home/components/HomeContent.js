import { router } from 'expo-router';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { EmptyState } from '../../../shared/components';
import { AdSlot } from '../../billing';
import { selectAnswerEntries } from '../../practice';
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

/** Returns `entry` as a draft if its situation has an answer in the outbox that a stored Home predates. */
function linkQueuedAttempt(entry, answerEntries) {
  if (entry.attemptId) return entry;
  const answer = answerEntries.find(({ payload }) => payload.situationId === entry.situation.id);
  return answer ? { ...entry, reason: 'draft', attemptId: answer.payload.attemptId } : entry;
}

/**
 * @param {object} props
 * @param {import('../../../shared/api/generated/schema').components['schemas']['Home']} props.home
 * @param {import('react').ReactNode} [props.notices] Rendered below the recommendation.
 */
export const HomeContent = memo(function HomeContent({ home, notices }) {
  const { t } = useTranslation('home');
  const answerEntries = useSelector(selectAnswerEntries);
  const { today, week, newLoop, alternatives, canDos } = home;
  const recommendation =
    home.recommendation && linkQueuedAttempt(home.recommendation, answerEntries);
  const newEntries = (newLoop ? [newLoop, ...alternatives] : alternatives).map((entry) =>
    linkQueuedAttempt(entry, answerEntries),
  );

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
      {notices}
      <DueReviewRow serverCount={home.dueReviewCount} />
      <EntryTiles />
      {canDos.length > 0 && <CanDoBadges canDos={canDos} />}
      <PracticeList
        title={t('unfinished')}
        tone="warning"
        entries={listUnfinishedEntries({ ...home, recommendation })}
      />
      <PracticeList title={t('alternatives')} entries={newEntries} />
      {recommendation && <BrowseRow onPress={openSituations} />}
      {canDos.length === 0 && <LoopGuide />}
      <AdSlot />
    </>
  );
});
