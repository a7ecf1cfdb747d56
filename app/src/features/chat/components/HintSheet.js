import { useTranslation } from 'react-i18next';

import { BottomSheet, Button, Section, Text } from '../../../shared/components';
import { ObjectiveList, SpokenExample, WordPressContext } from '../../practice';
import { listExamples } from '../examples';

// They keep a free conversation going once its objectives are met.
const OPEN_QUESTIONS = {
  en: ['What do you recommend?', 'Could you tell me more about that?'],
  ko: ['어떻게 생각하세요?', '조금 더 자세히 말씀해 주세요.'],
};

/** The current scene's objectives, with an example for each one that is still open. */
export function HintSheet({ chat, onClose }) {
  const { t } = useTranslation('chat');
  const scene = chat.scenes.at(-1);
  const examples = listExamples(scene.objectives).map(({ example }) => example);
  return (
    <BottomSheet
      isVisible
      title={t('hint.title')}
      onClose={onClose}
      footer={<Button label={t('hint.dismiss')} onPress={onClose} />}
    >
      <Text variant="small" canHoldHangul={chat.lang === 'en'}>
        {scene.promptTranslation}
      </Text>
      <ObjectiveList objectives={scene.objectives} />
      {/* iOS cannot present the dictionary's sheet above this one. */}
      <WordPressContext value={undefined}>
        <Section title={t('hint.examples')}>
          {examples.length === 0 && <Text variant="small">{t('hint.allMet')}</Text>}
          {(examples.length > 0 ? examples : OPEN_QUESTIONS[chat.lang]).map((example) => (
            <SpokenExample key={example} text={example} language={chat.lang} />
          ))}
        </Section>
      </WordPressContext>
    </BottomSheet>
  );
}
