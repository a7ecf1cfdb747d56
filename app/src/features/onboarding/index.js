export { DailyTargetQuestion, GoalQuestion, TargetLanguageQuestion } from './components/Questions';
export { GOAL_ICONS, GOALS, LEVELS, hasLearningPlan, isOnboardingComplete } from './profileOptions';
export { onboardingReopened, onboardingSlice } from './onboardingSlice';
export { OnboardingScreen } from './screens/OnboardingScreen';
