import { useTranslation } from 'react-i18next';

import { ProgressRing, Text, useIsShortScreen } from '../../../shared/components';
import { useCountUp } from '../hooks/useCountUp';

const MAX_SCORE = 100;

/** A score of 0–100 that counts up, with "was N" under it when there is a `previousScore`. */
export function ScoreRing({ score, previousScore = null, isPassed = true }) {
  const { t } = useTranslation('practice');
  const isShortScreen = useIsShortScreen();
  const shownScore = useCountUp(score);
  return (
    <ProgressRing
      label={t('score.label', { score })}
      value={Math.round(shownScore)}
      max={MAX_SCORE}
      size={isShortScreen ? 120 : 144}
      strokeWidth={isShortScreen ? 10 : 12}
      color={isPassed ? 'primaryText' : 'accent'}
      trackColor={isPassed ? 'highlight' : 'track'}
    >
      <Text variant={isShortScreen ? 'display' : 'score'} maxFontSizeMultiplier={1.1}>
        {Math.round(shownScore)}
      </Text>
      {previousScore !== null && (
        <Text variant="caption" maxFontSizeMultiplier={1.1}>
          {t('score.previous', { score: previousScore })}
        </Text>
      )}
    </ProgressRing>
  );
}
