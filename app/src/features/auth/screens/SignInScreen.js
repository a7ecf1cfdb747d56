import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { router, useLocalSearchParams } from 'expo-router';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useLogInMutation } from '../../../shared/api';
import {
  Button,
  Header,
  Kkachi,
  RequestErrorNotice,
  useIsShortScreen,
} from '../../../shared/components';
import { AuthScreen } from '../components/AuthScreen';
import { EmailField, FormTextField } from '../components/FormFields';
import { signInSchema } from '../formSchemas';

export function SignInScreen() {
  const { t } = useTranslation('auth');
  const isShortScreen = useIsShortScreen();
  const { email = '' } = useLocalSearchParams();
  const [logIn, { error, isLoading }] = useLogInMutation();
  const form = useForm({
    resolver: standardSchemaResolver(signInSchema),
    defaultValues: { email, password: '' },
  });
  const submitForm = form.handleSubmit((credentials) => logIn(credentials));

  const signUpAction = error?.code === 'wrong_credentials' && {
    label: t('signIn.createAccount'),
    onPress: () =>
      router.replace({ pathname: '/sign-up', params: { email: form.getValues('email') } }),
  };

  return (
    <AuthScreen
      footer={
        <>
          <RequestErrorNotice error={error} action={signUpAction} />
          <Button label={t('signIn.submit')} isLoading={isLoading} onPress={submitForm} />
        </>
      }
    >
      <Header
        title={t('signIn.title')}
        subtitle={t('signIn.subtitle')}
        trailing={!isShortScreen && <Kkachi size={72} />}
      />
      <EmailField form={form} />
      <FormTextField
        control={form.control}
        name="password"
        label={t('fields.password')}
        icon="lock-closed-outline"
        isPassword
        autoComplete="current-password"
        enterKeyHint="go"
        onSubmitEditing={submitForm}
      />
      <Button
        isCompact
        variant="text"
        label={t('signIn.forgotPassword')}
        onPress={() =>
          router.navigate({
            pathname: '/reset-password',
            params: { email: form.getValues('email') },
          })
        }
      />
    </AuthScreen>
  );
}
