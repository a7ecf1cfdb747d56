import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useLocalSearchParams } from 'expo-router';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useRequestPasswordResetMutation } from '../../../shared/api';
import {
  Button,
  Header,
  Kkachi,
  RequestErrorNotice,
  useIsShortScreen,
} from '../../../shared/components';
import { useHardwareBack } from '../../../shared/useHardwareBack';
import { AuthScreen } from '../components/AuthScreen';
import { EmailField } from '../components/FormFields';
import { ResetConfirmation } from '../components/ResetConfirmation';
import { resetRequestSchema } from '../formSchemas';

export function ResetPasswordScreen() {
  const { t } = useTranslation('auth');
  const isShortScreen = useIsShortScreen();
  const { email = '' } = useLocalSearchParams();
  const [requestReset, request] = useRequestPasswordResetMutation();
  const form = useForm({
    resolver: standardSchemaResolver(resetRequestSchema),
    defaultValues: { email },
  });
  const submitForm = form.handleSubmit(async (values) => {
    // The return key stays active, and a second request would revoke the first code.
    if (!request.isLoading) await requestReset(values);
  });
  useHardwareBack(request.isSuccess ? request.reset : null);

  if (request.isSuccess) {
    return <ResetConfirmation email={request.originalArgs.email} onBack={request.reset} />;
  }
  return (
    <AuthScreen
      footer={
        <>
          <RequestErrorNotice error={request.error} />
          <Button label={t('reset.send')} isLoading={request.isLoading} onPress={submitForm} />
        </>
      }
    >
      <Header
        title={t('reset.title')}
        subtitle={t('reset.subtitle')}
        trailing={!isShortScreen && <Kkachi pose="thinking" size={72} />}
      />
      <EmailField form={form} enterKeyHint="send" onSubmitEditing={submitForm} />
    </AuthScreen>
  );
}
