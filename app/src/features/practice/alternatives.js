import { getChangeMarks, isMissedObjective } from './textMarks';

const normalizeWording = (text) => text.toLowerCase().replace(/[^\p{L}\p{N}]/gu, '');

/**
 * Classifies `item.alternative` by what it adds to `item.corrected`.
 *
 * @returns {'moreNatural' | 'wholeSentence' | 'anotherWay' | null} `moreNatural` for a different
 *   wording, `wholeSentence` for the learner's sentence around the correction, `anotherWay` for a
 *   missed objective's second model answer, and null when it adds nothing.
 */
export function getAlternativeKind(item) {
  const { corrected, alternative } = item;
  if (!alternative || normalizeWording(alternative) === normalizeWording(corrected)) return null;
  const hasCorrection = alternative.includes(corrected);
  if (isMissedObjective(item)) return hasCorrection ? null : 'anotherWay';
  return hasCorrection ? 'wholeSentence' : 'moreNatural';
}

/**
 * Missed objectives quote the same model answers. Only the first keeps its alternative, and
 * unconfirmed ones with the same correction become one item with all of their reasons. Confirmed
 * ones stay apart, because each is saved to Review unless the learner excludes it on its card.
 */
export function mergeMissedObjectives(items) {
  const objectives = [];
  for (const item of items.filter(isMissedObjective)) {
    const duplicate = objectives.find(
      (other) => !other.confirmed && !item.confirmed && other.corrected === item.corrected,
    );
    if (duplicate) duplicate.reason += `\n${item.reason}`;
    else
      objectives.push({ ...item, alternative: objectives.length === 0 ? item.alternative : null });
  }
  return [...items.filter((item) => !isMissedObjective(item)), ...objectives];
}

/** Returns the alternative for the whole answer, or null when a card shows a model answer. */
export function getAnswerAlternative({ items, alternative }) {
  return items.some(isMissedObjective) ? null : alternative;
}

/** Marks the item's change in its alternative. Empty unless the correction occurs exactly once. */
export function getAlternativeMarks({ original, corrected, alternative }) {
  const parts = alternative.split(corrected);
  if (parts.length !== 2) return [];
  const offset = [...parts[0]].length;
  return getChangeMarks(original, corrected).map((mark) => ({
    ...mark,
    startIndex: mark.startIndex + offset,
    endIndex: mark.endIndex + offset,
  }));
}
