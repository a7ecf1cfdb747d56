import { Redirect } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  FadeIn,
  Header,
  RequestErrorNotice,
  Screen,
  StepBar,
} from '../../../shared/components';
import { createStyles } from '../../../shared/theme';
import { SignOutDialog } from '../../auth';
import { DailyTargetQuestion, GoalQuestion, TargetLanguageQuestion } from '../components/Questions';
import { useOnboarding } from '../hooks/useOnboarding';
import { STEP_FIELDS } from '../profileOptions';

const QUESTIONS = {
  targetLang: TargetLanguageQuestion,
  goal: GoalQuestion,
  dailyTarget: DailyTargetQuestion,
};

export function OnboardingScreen() {
  const { t } = useTranslation('onboarding');
  const styles = useStyles();
  const { stepIndex, field, answers, savedUser, isSaving, error, setAnswer, goBack, goForward } =
    useOnboarding();
  const [isSignOutVisible, setIsSignOutVisible] = useState(false);
  const Question = QUESTIONS[field];
  const progress = { step: stepIndex + 1, total: STEP_FIELDS.length };

  // For a language that already has a level, the route guard opens Home.
  if (savedUser?.level === null) return <Redirect href="/placement" />;

  return (
    <Screen
      header={
        <StepBar
          label={t('progress', progress)}
          number={progress.step}
          total={progress.total}
          onBack={stepIndex === 0 ? () => setIsSignOutVisible(true) : goBack}
        />
      }
      footer={
        <>
          <RequestErrorNotice error={error} />
          <Button
            label={t('common:continue')}
            isDisabled={answers[field] === null}
            isLoading={isSaving}
            cooldownKey={field}
            onPress={goForward}
          />
        </>
      }
    >
      <FadeIn key={field} style={styles.page}>
        <Header
          title={t(`${field}.title`, { language: t(`common:languages.${answers.targetLang}`) })}
          subtitle={t(`${field}.subtitle`)}
        />
        <Question value={answers[field]} onChange={setAnswer} />
      </FadeIn>
      <SignOutDialog isVisible={isSignOutVisible} onCancel={() => setIsSignOutVisible(false)} />
    </Screen>
  );
}

const useStyles = createStyles(({ spacing }) => ({ page: { gap: spacing.lg } }));
