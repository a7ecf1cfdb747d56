import { useDispatch, useSelector } from 'react-redux';

import { useUpdateProfileMutation } from '../../../shared/api';
import { useHardwareBack } from '../../../shared/useHardwareBack';
import { answerChanged, selectOnboarding, stepOpened } from '../onboardingSlice';
import { STEP_FIELDS } from '../profileOptions';

/** The last step saves the answers to the profile. */
export function useOnboarding() {
  const dispatch = useDispatch();
  const { stepIndex, answers } = useSelector(selectOnboarding);
  const [updateProfile, profileRequest] = useUpdateProfileMutation();
  const field = STEP_FIELDS[stepIndex];
  const isLastStep = stepIndex === STEP_FIELDS.length - 1;

  const goBack = () => dispatch(stepOpened(stepIndex - 1));
  useHardwareBack(stepIndex > 0 ? goBack : null);

  return {
    stepIndex,
    field,
    answers,
    isSaving: profileRequest.isLoading,
    savedUser: profileRequest.data,
    error: isLastStep ? profileRequest.error : undefined,
    setAnswer: (value) => dispatch(answerChanged({ field, value })),
    goBack,
    goForward: () => (isLastStep ? updateProfile(answers) : dispatch(stepOpened(stepIndex + 1))),
  };
}
