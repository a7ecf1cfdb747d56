export { isOnboardingComplete } from './profileOptions';
export { onboardingSlice } from './onboardingSlice';
export { OnboardingScreen } from './screens/OnboardingScreen';
