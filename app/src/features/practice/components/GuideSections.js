import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SpeakButton } from '../../../shared/audio';
import { Card, Divider, Section, Text } from '../../../shared/components';
import { createStyles } from '../../../shared/theme';
import { SaveButton } from './SaveButton';
import { SpokenExample } from './SpokenExample';
import { TargetText } from './TargetText';

// Longer text takes the card's whole width, with its buttons below it.
const LONG_LINE_LENGTH = 120;

function TranslatedLine({ text, translation, language, children }) {
  const styles = useStyles();
  const isLong = Math.max(text.length, translation.length) > LONG_LINE_LENGTH;
  return (
    <View style={!isLong && styles.line}>
      <View style={isLong ? styles.longLabels : styles.labels}>
        <TargetText text={text} language={language} variant="label" />
        {translation !== text && <Text variant="small">{translation}</Text>}
      </View>
      <View style={[styles.actions, isLong && styles.longActions]}>
        {children}
        <SpeakButton text={text} language={language} size={36} />
      </View>
    </View>
  );
}

export function TranslationSection({ situation, translation }) {
  const { t } = useTranslation('practice');
  const { lang: language, promptText, openingLine } = situation;
  return (
    <Section title={t('guide.situation')}>
      <Card>
        <TranslatedLine
          text={promptText}
          translation={translation.promptText}
          language={language}
        />
        <Divider />
        <TranslatedLine
          text={openingLine}
          translation={translation.openingLine}
          language={language}
        />
      </Card>
    </Section>
  );
}

export function SkillSection({ skill, language }) {
  const { t } = useTranslation('practice');
  const styles = useStyles();
  return (
    <Section title={t('guide.skill')}>
      <Card>
        <View style={styles.skill}>
          <Text variant="subheading" color="heading">
            {skill.name}
          </Text>
          <Text variant="small">{skill.explanation}</Text>
        </View>
        <View style={styles.examples}>
          {skill.examples.map((example) => (
            <SpokenExample key={example} text={example} language={language} />
          ))}
        </View>
      </Card>
    </Section>
  );
}

export function ModelAnswerSection({ modelAnswers, language, loop }) {
  const { t } = useTranslation('practice');
  return (
    <Section title={t('guide.modelAnswers')}>
      <Card>
        {modelAnswers.map(loop.applyItemChanges).map((modelAnswer, index) => (
          <Fragment key={modelAnswer.id}>
            {index > 0 && <Divider />}
            <TranslatedLine
              text={modelAnswer.text}
              translation={modelAnswer.translation}
              language={language}
            >
              <SaveButton
                text={modelAnswer.text}
                isSaved={modelAnswer.isSaved}
                onChange={(isSaved) => loop.setModelAnswerSaved(modelAnswer, isSaved)}
              />
            </TranslatedLine>
          </Fragment>
        ))}
      </Card>
    </Section>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  labels: { flex: 1, gap: 2 },
  actions: { flexDirection: 'row', marginRight: -spacing.xs },
  longLabels: { gap: spacing.xs },
  longActions: { alignSelf: 'flex-end', marginBottom: -spacing.xs },
  skill: { gap: spacing.xs },
  examples: { gap: spacing.sm },
}));
