import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, Notice, ProgressBar, Text } from '../../../shared/components';
import { createStyles } from '../../../shared/theme';

const PART_NAMES = ['objectives', 'skill', 'accuracy'];

/** Says why the total was held under the pass mark. Renders nothing when it was not. */
export function ScoreCapNotice({ score }) {
  const { t } = useTranslation('practice');
  if (!score.capReason) return null;
  return (
    <Notice tone="warning" title={t('score.capped')} message={t(`capReasons.${score.capReason}`)} />
  );
}

/** A card with the total and the three parts of `score`. Children go below the parts. */
export function ScoreParts({ score, children }) {
  const { t } = useTranslation('practice');
  const styles = useStyles();
  return (
    <Card>
      <View style={styles.row}>
        <Text variant="overline" role="heading" style={styles.name}>
          {t('score.title')}
        </Text>
        <Text variant="heading">{t('score.total', { score: score.total })}</Text>
      </View>
      {PART_NAMES.map((name) => {
        const { points, maxPoints } = score[name];
        return (
          <View key={name} accessible style={styles.part}>
            <View style={styles.row}>
              <Text variant="small" style={styles.name}>
                {t(`score.parts.${name}`)}
              </Text>
              <Text variant="small" weight="semibold" color="strong">
                {`${points} / ${maxPoints}`}
              </Text>
            </View>
            <ProgressBar value={points} max={maxPoints} height={6} />
          </View>
        );
      })}
      {children}
    </Card>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  name: { flex: 1 },
  part: { gap: spacing.xs },
}));
