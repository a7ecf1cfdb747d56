import { useEffect } from 'react';
import { View } from 'react-native';

import { playSuccessHaptic } from '../../../shared/audio';
import { Text, useAnnouncement } from '../../../shared/components';
import { createStyles } from '../../../shared/theme';
import { ScoreRing } from './ScoreRing';

export function ResultHeader({ score, previousScore, title, message }) {
  const styles = useStyles();
  useAnnouncement(title);

  useEffect(() => {
    if (score.isPassed) playSuccessHaptic();
  }, [score.isPassed]);

  return (
    <View style={styles.header}>
      <ScoreRing score={score.total} previousScore={previousScore} isPassed={score.isPassed} />
      <Text variant="title" role="heading" align="center" style={styles.title}>
        {title}
      </Text>
      <Text align="center">{message}</Text>
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  header: { alignItems: 'center', gap: 2, paddingTop: spacing.sm },
  title: { marginTop: spacing.sm },
}));
