import { FadeIn } from '../../../shared/components';
import { mergeMissedObjectives } from '../alternatives';
import { getItemsWithContext } from '../textMarks';
import { FeedbackCard } from './FeedbackCard';

const STAGGER_MS = 70;

/** The cards of `answer`, connected to the loop's save and report actions. */
export function FeedbackList({ answer, language, loop }) {
  return mergeMissedObjectives(getItemsWithContext(answer))
    .map(loop.applyItemChanges)
    .map((item, index) => (
      <FadeIn key={item.id} delayMs={index * STAGGER_MS}>
        <FeedbackCard
          item={item}
          language={language}
          onSavedChange={(isSaved) => loop.setFeedbackItemSaved(item, isSaved)}
          onReported={() => loop.markReported(item)}
        />
      </FadeIn>
    ));
}
