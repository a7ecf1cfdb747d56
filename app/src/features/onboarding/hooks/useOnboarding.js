import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { useSkipPlacementMutation, useUpdateProfileMutation } from '../../../shared/api';
import { answerChanged, selectOnboarding, stepOpened } from '../onboardingSlice';
import { STEP_FIELDS } from '../profileOptions';

/** After the last step the profile is complete, and the route guard opens Home. */
export function useOnboarding() {
  const dispatch = useDispatch();
  const { stepIndex, answers } = useSelector(selectOnboarding);
  const [updateProfile, profileRequest] = useUpdateProfileMutation();
  const [skipPlacement, placementRequest] = useSkipPlacementMutation();
  const field = STEP_FIELDS[stepIndex];
  const isLastStep = stepIndex === STEP_FIELDS.length - 1;

  useEffect(() => {
    if (Platform.OS !== 'android' || stepIndex === 0) return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      dispatch(stepOpened(stepIndex - 1));
      return true;
    });
    return () => subscription.remove();
  }, [dispatch, stepIndex]);

  async function saveAnswers() {
    placementRequest.reset();
    const { error } = await updateProfile(answers);
    if (!error) await skipPlacement();
  }

  return {
    stepIndex,
    field,
    answers,
    isLastStep,
    isSaving: profileRequest.isLoading || placementRequest.isLoading,
    error: isLastStep ? (profileRequest.error ?? placementRequest.error) : undefined,
    setAnswer: (value) => dispatch(answerChanged({ field, value })),
    goBack: () => dispatch(stepOpened(stepIndex - 1)),
    goForward: isLastStep ? saveAnswers : () => dispatch(stepOpened(stepIndex + 1)),
  };
}
