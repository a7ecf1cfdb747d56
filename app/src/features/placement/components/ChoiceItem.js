import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { OptionCard, Text, useAnnouncement } from '../../../shared/components';
import { createStyles } from '../../../shared/theme';
import { usePlacementRequest } from '../hooks/usePlacementRequest';
import { submitChoices } from '../requests';
import { ItemActions } from './ItemActions';
import { ItemScreen } from './ItemScreen';
import { ListeningPlayer } from './ListeningPlayer';
import { Passage } from './Passage';

/** A listening or reading item. Its questions appear one at a time and are sent together. */
export function ChoiceItem({ placement, onClose }) {
  const { t } = useTranslation('placement');
  const styles = useStyles();
  const scrollRef = useRef(null);
  const { sendRequest, pendingName, error } = usePlacementRequest();
  const [earlierChoices, setEarlierChoices] = useState([]);
  const [selectedIndex, setSelectedIndex] = useState(null);
  const { skill, text, questions } = placement.item;
  const question = questions[earlierChoices.length];
  useAnnouncement(question.text);

  function answerQuestion(requestName, choice) {
    const choices = [...earlierChoices, choice];
    if (choices.length === questions.length) {
      sendRequest(requestName, submitChoices(placement, choices));
      return;
    }
    setEarlierChoices(choices);
    setSelectedIndex(null);
    scrollRef.current?.scrollTo({ y: 0 });
  }

  return (
    <ItemScreen
      placement={placement}
      onClose={onClose}
      error={error}
      scrollRef={scrollRef}
      footer={
        <ItemActions
          label={t('common:continue')}
          canAnswer={selectedIndex !== null}
          pendingName={pendingName}
          questionIndex={earlierChoices.length}
          onAnswer={() => answerQuestion('answer', selectedIndex)}
          onSkip={() => answerQuestion('skip', null)}
        />
      }
    >
      {skill === 'listening' ? (
        <ListeningPlayer text={text} language={placement.lang} />
      ) : (
        <Passage text={text} />
      )}
      <View style={styles.question}>
        {questions.length > 1 && (
          <Text variant="overline">
            {t('part', { number: earlierChoices.length + 1, total: questions.length })}
          </Text>
        )}
        <Text variant="subheading" color="heading" role="heading">
          {question.text}
        </Text>
      </View>
      <View role="radiogroup" aria-label={question.text} style={styles.options}>
        {question.options.map((option, index) => (
          <OptionCard
            key={option}
            title={option}
            isSelected={index === selectedIndex}
            isDisabled={Boolean(pendingName)}
            onPress={() => setSelectedIndex(index)}
          />
        ))}
      </View>
    </ItemScreen>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  question: { marginTop: spacing.xs },
  options: { gap: spacing.sm },
}));
