import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Divider, Header, Kkachi, Screen } from '../../../shared/components';
import { createStyles } from '../../../shared/theme';
import { DictionaryHint, DictionarySheet } from '../../dictionary';
import { getAnswerAlternative } from '../alternatives';
import { FeedbackList } from '../components/FeedbackList';
import { ModelAnswerSection, SkillSection, TranslationSection } from '../components/GuideSections';
import { MisheardSheet } from '../components/MisheardSheet';
import { NoMistakesCard } from '../components/NoMistakesCard';
import { ObjectiveList } from '../components/ObjectiveList';
import { ScoreCapNotice, ScoreParts } from '../components/ScoreParts';
import { SpokenExample } from '../components/SpokenExample';
import { WordPressContext } from '../components/TargetText';
import { Transcript } from '../components/Transcript';

function SayFeedback({ loop, answer, language }) {
  const { t } = useTranslation('practice');
  const styles = useStyles();
  const [isMisheardSheetOpen, setIsMisheardSheetOpen] = useState(false);
  const alternative = getAnswerAlternative(answer);
  const canReplaceTranscript = !answer.isTyped && loop.attempt.step === 'think';

  return (
    <>
      <Transcript answer={answer} language={language} recording={loop.sentRecordings.say}>
        <DictionaryHint />
        {canReplaceTranscript && (
          <Button
            isCompact
            variant="text"
            icon="ear-outline"
            label={t('misheard.open')}
            onPress={() => setIsMisheardSheetOpen(true)}
            style={styles.misheard}
          />
        )}
      </Transcript>
      <FeedbackList answer={answer} language={language} loop={loop} />
      <ScoreCapNotice score={answer.score} />
      {answer.items.length === 0 && !answer.score.capReason && (
        <NoMistakesCard
          checkedErrorClasses={answer.checkedErrorClasses}
          alternative={answer.alternative}
          language={language}
        />
      )}
      {answer.items.length > 0 && alternative && (
        <SpokenExample
          overline={t('feedback.naturalAnswer')}
          text={alternative}
          language={language}
        />
      )}
      <MisheardSheet
        isVisible={isMisheardSheetOpen}
        onSelect={loop.reopenSay}
        onClose={() => setIsMisheardSheetOpen(false)}
      />
    </>
  );
}

export function ThinkStep({ header, loop }) {
  const { t } = useTranslation('practice');
  const { situation, think } = loop.attempt;
  const { answer, guide } = think;
  const language = situation.lang;
  const [wordSelection, setWordSelection] = useState(null);

  return (
    <Screen
      header={header}
      footer={
        <Button
          icon="mic"
          label={t(answer ? 'think.continue' : 'think.continueUnscored')}
          onPress={() => loop.openView('rebuild')}
        />
      }
    >
      <WordPressContext value={setWordSelection}>
        {answer ? (
          <SayFeedback loop={loop} answer={answer} language={language} />
        ) : (
          <View>
            <Header
              title={t('think.unscoredTitle')}
              subtitle={t('think.unscoredMessage')}
              trailing={<Kkachi pose="thinking" size={72} />}
            />
            <DictionaryHint />
          </View>
        )}
        <TranslationSection situation={situation} translation={guide.translation} />
        <SkillSection skill={guide.skill} language={language} />
        <ModelAnswerSection modelAnswers={guide.modelAnswers} language={language} loop={loop} />
        {answer && (
          <ScoreParts score={answer.score}>
            <Divider />
            <ObjectiveList objectives={answer.objectives} />
          </ScoreParts>
        )}
      </WordPressContext>
      <DictionarySheet selection={wordSelection} onClose={() => setWordSelection(null)} />
    </Screen>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  misheard: { alignSelf: 'flex-start', marginLeft: -spacing.md, marginBottom: -spacing.md },
}));
