import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ListenButton } from '../../../shared/audio';
import { Pill, Text, useIsShortScreen } from '../../../shared/components';
import { createStyles } from '../../../shared/theme';
import { getFeedbackMarks } from '../textMarks';
import { TargetText } from './TargetText';

const LONG_TRANSCRIPT_LENGTH = 140;

/** The learner's answer with its feedback spans marked. `recording` adds a replay button. */
export function Transcript({ answer, language, recording, children }) {
  const { t } = useTranslation('practice');
  const styles = useStyles();
  const { transcript, isTyped, items } = answer;
  const isDense = useIsShortScreen() || transcript.length > LONG_TRANSCRIPT_LENGTH;
  return (
    <View>
      <View style={styles.header}>
        <Text variant="overline" role="heading" style={styles.title}>
          {t(isTyped ? 'transcript.typedTitle' : 'transcript.spokenTitle')}
        </Text>
        {isTyped && <Pill icon="keypad-outline" label={t('transcript.typed')} />}
        {!isTyped && recording && <ListenButton recording={recording} style={styles.listen} />}
      </View>
      <TargetText
        text={transcript}
        language={language}
        marks={getFeedbackMarks(items)}
        variant={isDense ? 'subheading' : 'target'}
      />
      {children}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  header: { flexDirection: 'row', alignItems: 'center', minHeight: 28, marginBottom: spacing.xs },
  title: { flex: 1 },
  listen: { marginVertical: -spacing.sm, marginRight: -spacing.md },
}));
