import { router } from 'expo-router';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { playSuccessHaptic, playTapHaptic } from '../../../shared/audio';
import {
  Button,
  Card,
  EmptyState,
  ProgressBar,
  RequestErrorNotice,
  Screen,
  Skeleton,
  SkeletonText,
} from '../../../shared/components';
import { EditItemSheet } from '../components/EditItemSheet';
import { GradeButtons } from '../components/GradeButtons';
import { ItemsPlaceholder } from '../components/ItemsPlaceholder';
import { RefusalNotice } from '../components/RefusalNotice';
import { ReviewCard } from '../components/ReviewCard';
import { ReviewHeader, openSavedItems } from '../components/ReviewHeader';
import { UnsyncedPill } from '../components/UnsyncedPill';
import { formatNextReview } from '../dueDates';
import { useDueItems } from '../hooks/useDueItems';
import { useGradedCount } from '../hooks/useGradedCount';
import { useItemChange } from '../hooks/useItemChange';
import { useSyncOnFocus } from '../hooks/useSyncOnFocus';
import { gradeItem } from '../outboxHandlers';
import { selectHasData, selectRefusedEntries } from '../selectors';

function DueCard({ item, gradedCount, remainingCount, onGraded, onEdit }) {
  const { t } = useTranslation('review');
  const { saveChange, error } = useItemChange();
  const [isRevealed, setIsRevealed] = useState(false);
  const scrollRef = useRef(null);
  const position = gradedCount + 1;
  const total = gradedCount + remainingCount;

  async function saveGrade(grade) {
    if (!(await saveChange(gradeItem(item, grade)))) return;
    onGraded();
    if (remainingCount === 1) playSuccessHaptic();
    else playTapHaptic();
  }

  return (
    <Screen
      hasTabBar
      scrollRef={scrollRef}
      footer={
        <>
          {error && <RequestErrorNotice error={error} />}
          {isRevealed ? (
            <GradeButtons item={item} onGrade={saveGrade} />
          ) : (
            <Button
              icon="eye-outline"
              label={t('reveal')}
              cooldownKey={item.id}
              onPress={() => setIsRevealed(true)}
            />
          )}
        </>
      }
    >
      <ReviewHeader hasItems title={t('position', { position, total })} status={<UnsyncedPill />} />
      <ProgressBar value={position} max={total} label={t('progress')} />
      <RefusalNotice />
      <ReviewCard
        item={item}
        isRevealed={isRevealed}
        hasNext={remainingCount > 1}
        onEdit={() => onEdit(item)}
        // A long cue leaves the answer below the visible area.
        onAnswerLayout={() => scrollRef.current.scrollToEnd()}
      />
    </Screen>
  );
}

function NothingDue({ items, now, gradedCount, action }) {
  const { t } = useTranslation('review');
  const hasItems = items.length > 0;
  const isFinished = hasItems && gradedCount > 0;
  return (
    <EmptyState
      pose={isFinished ? 'celebrating' : 'idle'}
      icon={isFinished ? 'checkmark' : 'albums-outline'}
      title={isFinished ? t('finished', { count: gradedCount }) : t('empty.title')}
      message={hasItems ? formatNextReview(t, items, now) : t('empty.message')}
      action={action}
      secondaryAction={hasItems && { label: t('saved.browse'), onPress: openSavedItems }}
    >
      {hasItems && <UnsyncedPill />}
    </EmptyState>
  );
}

/** The due items of the target language, one card at a time. */
export function ReviewScreen() {
  const { t } = useTranslation('review');
  const { items, dueItems, now } = useDueItems();
  const hasData = useSelector(selectHasData);
  const [gradedCount, incrementGradedCount] = useGradedCount(now);
  const [editedItem, setEditedItem] = useState(null);
  useSyncOnFocus();
  const practiceAction = {
    label: t('empty.action'),
    icon: 'mic',
    onPress: () => router.navigate('/'),
  };
  // A refusal notice would push the empty state's own button under the tab bar.
  const isActionPinned = useSelector(selectRefusedEntries).length > 0 && hasData;

  return (
    <>
      {hasData && dueItems.length > 0 ? (
        <DueCard
          key={dueItems[0].id}
          item={dueItems[0]}
          gradedCount={gradedCount}
          remainingCount={dueItems.length}
          onGraded={incrementGradedCount}
          onEdit={setEditedItem}
        />
      ) : (
        <Screen hasTabBar footer={isActionPinned && <Button {...practiceAction} />}>
          <ReviewHeader hasItems={items.length > 0} title={t('title')} />
          <RefusalNotice />
          {hasData ? (
            <NothingDue
              items={items}
              now={now}
              gradedCount={gradedCount}
              action={!isActionPinned && practiceAction}
            />
          ) : (
            <ItemsPlaceholder>
              <Skeleton height={8} />
              <Card>
                <Skeleton width="25%" height={28} />
                <SkeletonText lineCount={2} />
                <Skeleton height={140} />
              </Card>
              <Skeleton height={52} radius={16} />
            </ItemsPlaceholder>
          )}
        </Screen>
      )}
      {editedItem && <EditItemSheet item={editedItem} onClose={() => setEditedItem(null)} />}
    </>
  );
}
