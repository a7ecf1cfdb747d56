import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, ProgressBar, Section, Text } from '../../../shared/components';
import { createStyles } from '../../../shared/theme';
import { isWordInsertion } from '../../practice';

function MistakeRow({ mistake, maxCount }) {
  const { t } = useTranslation('progress');
  const styles = useStyles();
  const { errorClass, attemptCount, original, corrected } = mistake;
  const name = t(`practice:errorClasses.${errorClass}`);
  const frequency = t('mistakes.count', { count: attemptCount });
  const isStruck = !isWordInsertion(original, corrected);

  return (
    <View
      accessible
      role="group"
      aria-label={`${name}, ${frequency}. ${t('mistakes.example', { original, corrected })}`}
      style={styles.mistake}
    >
      <View style={styles.labels}>
        <Text variant="label" style={styles.name}>
          {name[0].toUpperCase() + name.slice(1)}
        </Text>
        <Text variant="caption">{frequency}</Text>
      </View>
      <ProgressBar value={attemptCount} max={maxCount} color="accent" height={6} />
      <Text variant="small" canHoldHangul>
        <Text color={isStruck ? 'error' : 'caption'} style={isStruck && styles.struck}>
          {original}
        </Text>
        {'  →  '}
        <Text color="primaryText" weight="semibold">
          {corrected}
        </Text>
      </Text>
    </View>
  );
}

/** `mistakes` has the most frequent first. */
export function MistakeList({ mistakes }) {
  const { t } = useTranslation('progress');
  const styles = useStyles();
  return (
    <Section title={t('mistakes.title')}>
      <Card style={styles.card}>
        {mistakes.map((mistake) => (
          <MistakeRow
            key={mistake.errorClass}
            mistake={mistake}
            maxCount={mistakes[0].attemptCount}
          />
        ))}
        <Text variant="caption">{t('mistakes.note')}</Text>
      </Card>
    </Section>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  card: { gap: spacing.lg },
  mistake: { gap: spacing.xs + 2 },
  labels: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  name: { flex: 1 },
  struck: { textDecorationLine: 'line-through' },
}));
