import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, Card, Divider, Notice, Text } from '../../../shared/components';
import { getItemsWithContext, isMissedObjective } from '../textMarks';
import { Correction } from './Correction';
import { ObjectiveList } from './ObjectiveList';
import { SpokenExample } from './SpokenExample';

/** What to aim for in Rebuild. The model answer opens on request and never while recording. */
export function RebuildHints({ attempt, isRecording, onModelAnswerLayout }) {
  const { t } = useTranslation('practice');
  const [isModelAnswerOpen, setIsModelAnswerOpen] = useState(false);
  const language = attempt.situation.lang;
  const { guide } = attempt.think;
  const answer = attempt.rebuild?.answer ?? attempt.think.answer;
  const corrections = (answer ? getItemsWithContext(answer) : []).filter(
    (item) => item.confirmed && !isMissedObjective(item),
  );
  const objectives =
    answer?.objectives ?? guide.objectiveLabels.map((label) => ({ label, isMet: false }));

  function renderModelAnswer() {
    if (isRecording) {
      return <Notice icon="eye-off-outline" message={t('rebuild.modelAnswerHidden')} />;
    }
    if (isModelAnswerOpen) {
      return (
        <View onLayout={onModelAnswerLayout}>
          <SpokenExample
            overline={t('rebuild.modelAnswer')}
            text={guide.modelAnswers[0].text}
            language={language}
          />
        </View>
      );
    }
    return (
      <Button
        isCompact
        variant="tonal"
        icon="eye-outline"
        label={t('rebuild.showModelAnswer')}
        onPress={() => setIsModelAnswerOpen(true)}
      />
    );
  }

  return (
    <Card>
      <Text variant="overline" role="heading" style={styles.title}>
        {t('rebuild.hints')}
      </Text>
      {corrections.map((item) => (
        <Correction key={item.id} item={item} language={language} variant="subheading" />
      ))}
      {corrections.length > 0 && <Divider />}
      <ObjectiveList objectives={objectives} />
      {renderModelAnswer()}
    </Card>
  );
}

const styles = StyleSheet.create({ title: { marginBottom: -4 } });
