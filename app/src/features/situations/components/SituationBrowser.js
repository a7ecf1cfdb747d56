import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  EmptyState,
  RequestErrorNotice,
  RequestErrorState,
  SegmentedControl,
  Skeleton,
  SkeletonGroup,
  SkeletonRows,
  Text,
} from '../../../shared/components';
import { useRefresh } from '../../../shared/offline';
import { useCurrentUser } from '../../../shared/session';
import { LEVELS } from '../../onboarding';
import { useGetCatalogQuery } from '../api';
import { GoalFilter } from './GoalFilter';
import { SkillGroup } from './SkillGroup';

function SituationList({ filter, hasProgress, onSelect }) {
  const { t } = useTranslation('situations');
  const { currentData: catalog, error, isFetching, refetch } = useGetCatalogQuery(filter);
  useRefresh(refetch);

  if (!catalog && error) {
    return <RequestErrorState error={error} isRetrying={isFetching} onRetry={refetch} />;
  }
  if (!catalog) {
    return (
      <SkeletonGroup>
        <Skeleton width="45%" height={12} />
        <SkeletonRows rowCount={4} />
        <SkeletonRows rowCount={4} />
      </SkeletonGroup>
    );
  }
  if (catalog.skills.length === 0) {
    return <EmptyState title={t('empty.title')} message={t('empty.message')} />;
  }

  const situations = catalog.skills.flatMap((skill) => skill.situations);
  const summary = [
    t(`common:levels.${filter.level}`),
    hasProgress &&
      t('doneCount', {
        done: situations.filter(({ isCompleted }) => isCompleted).length,
        total: situations.length,
      }),
  ];
  return (
    <>
      <RequestErrorNotice
        error={error}
        action={{ label: t('common:retry'), isLoading: isFetching, onPress: refetch }}
      />
      <Text variant="overline">{summary.filter(Boolean).join(' · ')}</Text>
      {catalog.skills.map((skill) => (
        <SkillGroup
          key={skill.canDo.skillTag}
          skill={skill}
          hasProgress={hasProgress}
          onSelect={onSelect}
        />
      ))}
    </>
  );
}

/**
 * Goal and level filters above the situations that fit. It belongs inside a scrolling `Screen`.
 *
 * @param {object} props
 * @param {(situation: object) => void} props.onSelect Receives the API's `CatalogSituation`.
 * @param {boolean} [props.hasProgress] Shows can-do progress and what is done or in progress.
 */
export function SituationBrowser({ onSelect, hasProgress = false }) {
  const { t } = useTranslation('situations');
  const user = useCurrentUser();
  const [goal, setGoal] = useState(user?.goal);
  const [level, setLevel] = useState(user?.level);

  return (
    <>
      <GoalFilter value={goal} onChange={setGoal} />
      <SegmentedControl
        isFullWidth
        label={t('level')}
        options={LEVELS.map((value) => ({ value, label: value }))}
        value={level}
        onChange={setLevel}
      />
      <SituationList filter={{ goal, level }} hasProgress={hasProgress} onSelect={onSelect} />
    </>
  );
}
