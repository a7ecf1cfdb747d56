import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { router, useLocalSearchParams } from 'expo-router';
import { useRef } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { useRegisterAccountMutation } from '../../../shared/api';
import { Button, Card, Divider, Header, RequestErrorNotice } from '../../../shared/components';
import { useDeviceProfile } from '../../../shared/session';
import { createStyles } from '../../../shared/theme';
import { LegalLinks } from '../../legal';
import { selectIsAgeRefused } from '../authSlice';
import { AuthScreen } from '../components/AuthScreen';
import { EmailField, FormCheckbox, FormTextField } from '../components/FormFields';
import { LIMITS, signUpSchema } from '../formSchemas';
import { AdultsOnlyScreen } from './AdultsOnlyScreen';

const EMPTY_VALUES = {
  password: '',
  birthYear: '',
  isAdultConfirmed: false,
  hasAcceptedTerms: false,
};

function ConsentCard({ control }) {
  const { t } = useTranslation('auth');
  const styles = useStyles();
  return (
    <Card style={styles.consents}>
      <FormCheckbox
        control={control}
        name="isAdultConfirmed"
        label={t('fields.adultConfirmation')}
      />
      <FormCheckbox control={control} name="hasAcceptedTerms" label={t('fields.terms')} />
      <Divider />
      <LegalLinks />
    </Card>
  );
}

export function SignUpScreen() {
  const { t } = useTranslation('auth');
  const { email = '' } = useLocalSearchParams();
  const isAgeRefused = useSelector(selectIsAgeRefused);
  const deviceProfile = useDeviceProfile();
  const [registerAccount, { error, isLoading }] = useRegisterAccountMutation();
  const form = useForm({
    resolver: standardSchemaResolver(signUpSchema),
    defaultValues: { ...EMPTY_VALUES, email },
  });
  const scrollRef = useRef(null);

  // The form focuses an invalid text field, but checkboxes cannot take focus and may be off screen.
  function revealConsentErrors(errors) {
    if (!errors.email && !errors.password && !errors.birthYear) scrollRef.current.scrollToEnd();
  }

  function submitForm() {
    return form.handleSubmit(
      (values) => registerAccount({ ...values, ...deviceProfile }),
      revealConsentErrors,
    )();
  }

  if (isAgeRefused) return <AdultsOnlyScreen />;

  const signInAction = error?.code === 'email_taken' && {
    label: t('signUp.signIn'),
    onPress: () =>
      router.replace({ pathname: '/sign-in', params: { email: form.getValues('email') } }),
  };

  return (
    <AuthScreen
      scrollRef={scrollRef}
      footer={
        <>
          <RequestErrorNotice error={error} action={signInAction} />
          <Button label={t('signUp.submit')} isLoading={isLoading} onPress={submitForm} />
        </>
      }
    >
      <Header title={t('signUp.title')} subtitle={t('signUp.subtitle')} />
      <EmailField form={form} />
      <FormTextField
        control={form.control}
        name="password"
        label={t('fields.password')}
        hint={t('fields.passwordHint', LIMITS)}
        icon="lock-closed-outline"
        isPassword
        autoComplete="new-password"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('birthYear')}
      />
      <FormTextField
        control={form.control}
        name="birthYear"
        label={t('fields.birthYear')}
        placeholder={t('fields.birthYearPlaceholder')}
        icon="calendar-outline"
        inputMode="numeric"
        autoComplete="bday-year"
        enterKeyHint="done"
      />
      <ConsentCard control={form.control} />
    </AuthScreen>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  consents: { gap: spacing.xs, paddingTop: spacing.sm, paddingBottom: spacing.xs },
}));
