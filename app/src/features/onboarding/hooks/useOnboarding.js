import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { useUpdateProfileMutation } from '../../../shared/api';
import { answerChanged, selectOnboarding, stepOpened } from '../onboardingSlice';
import { STEP_FIELDS } from '../profileOptions';

/** The last step saves the answers to the profile. */
export function useOnboarding() {
  const dispatch = useDispatch();
  const { stepIndex, answers } = useSelector(selectOnboarding);
  const [updateProfile, profileRequest] = useUpdateProfileMutation();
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

  return {
    stepIndex,
    field,
    answers,
    isSaving: profileRequest.isLoading,
    savedUser: profileRequest.data,
    error: isLastStep ? profileRequest.error : undefined,
    setAnswer: (value) => dispatch(answerChanged({ field, value })),
    goBack: () => dispatch(stepOpened(stepIndex - 1)),
    goForward: () => (isLastStep ? updateProfile(answers) : dispatch(stepOpened(stepIndex + 1))),
  };
}
