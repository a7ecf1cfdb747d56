import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  useConfirmPasswordResetMutation,
  useRequestPasswordResetMutation,
} from '../../../shared/api';
import { Button, Header, RequestErrorNotice, Text, useToast } from '../../../shared/components';
import { resetConfirmationSchema } from '../formSchemas';
import { AuthScreen } from './AuthScreen';
import { CodeField } from './CodeField';
import { NewPasswordField } from './FormFields';

const RESEND_DELAY_MS = 30_000;

/** Counts by the clock, because timers pause while the learner is in the mail app. */
function useResendDelay() {
  const [remainingMs, setRemainingMs] = useState(RESEND_DELAY_MS);
  const [endTime, setEndTime] = useState(() => Date.now() + RESEND_DELAY_MS);
  const isWaiting = remainingMs > 0;

  useEffect(() => {
    if (!isWaiting) return undefined;
    const intervalId = setInterval(() => setRemainingMs(endTime - Date.now()), 1000);
    return () => clearInterval(intervalId);
  }, [endTime, isWaiting]);

  function restartDelay() {
    setEndTime(Date.now() + RESEND_DELAY_MS);
    setRemainingMs(RESEND_DELAY_MS);
  }

  return { isWaiting, seconds: Math.ceil(remainingMs / 1000), restartDelay };
}

/** Takes the code that was mailed to `email` and a new password. Success signs the learner in. */
export function ResetConfirmation({ email, onBack }) {
  const { t } = useTranslation('auth');
  const showToast = useToast();
  const [confirmReset, confirmation] = useConfirmPasswordResetMutation();
  const [requestReset, resending] = useRequestPasswordResetMutation();
  const { isWaiting, seconds, restartDelay } = useResendDelay();
  const form = useForm({
    resolver: standardSchemaResolver(resetConfirmationSchema),
    defaultValues: { code: '', newPassword: '' },
  });

  const submitForm = form.handleSubmit(async (values) => {
    resending.reset();
    const { error } = await confirmReset({ email, ...values });
    if (!error) showToast(t('changePassword.done'));
    if (error?.code === 'invalid_code') {
      form.setError('code', { message: 'invalidCode' }, { shouldFocus: true });
    }
  });

  async function resendCode() {
    confirmation.reset();
    if ((await requestReset({ email })).error) return;
    restartDelay();
    form.resetField('code');
    showToast(t('reset.resent'));
  }

  const error = resending.error ?? confirmation.error;

  return (
    <AuthScreen
      onBack={onBack}
      footer={
        <>
          {error?.code !== 'invalid_code' && <RequestErrorNotice error={error} />}
          <Button
            label={t('reset.submit')}
            isLoading={confirmation.isLoading}
            onPress={submitForm}
          />
        </>
      }
    >
      <Header title={t('reset.codeTitle')} subtitle={t('reset.codeSubtitle')} />
      <Text variant="label" color="primaryText">
        {email}
      </Text>
      <CodeField form={form} onComplete={() => form.setFocus('newPassword')} />
      <NewPasswordField form={form} onSubmit={submitForm} />
      {isWaiting ? (
        <Text variant="small" color="caption" align="center">
          {t('reset.resendIn', { seconds })}
        </Text>
      ) : (
        <Button
          isCompact
          variant="text"
          label={t('reset.resend')}
          isLoading={resending.isLoading}
          onPress={resendCode}
        />
      )}
    </AuthScreen>
  );
}
