import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useChangePasswordMutation } from '../../../shared/api';
import {
  Button,
  NavigationBar,
  Notice,
  RequestErrorNotice,
  Screen,
  useToast,
} from '../../../shared/components';
import { useNavigateBack } from '../../../shared/navigation';
import { FormTextField, NewPasswordField } from '../components/FormFields';
import { passwordChangeSchema } from '../formSchemas';

export function ChangePasswordScreen() {
  const { t } = useTranslation('auth');
  const showToast = useToast();
  const navigateBack = useNavigateBack();
  const [changePassword, { error, isLoading }] = useChangePasswordMutation();
  const form = useForm({
    resolver: standardSchemaResolver(passwordChangeSchema),
    defaultValues: { currentPassword: '', newPassword: '' },
  });

  const submitForm = form.handleSubmit(async (values) => {
    const result = await changePassword(values);
    if (result.error?.code === 'wrong_password') {
      form.setError('currentPassword', { message: 'wrongPassword' }, { shouldFocus: true });
    }
    if (result.error) return;
    showToast(t('changePassword.done'));
    navigateBack();
  });

  return (
    <Screen
      header={<NavigationBar title={t('changePassword.title')} onBack={navigateBack} />}
      footer={
        <>
          {error?.code !== 'wrong_password' && <RequestErrorNotice error={error} />}
          <Button label={t('changePassword.submit')} isLoading={isLoading} onPress={submitForm} />
        </>
      }
    >
      <FormTextField
        control={form.control}
        name="currentPassword"
        label={t('fields.currentPassword')}
        hint={t('changePassword.forgotten')}
        icon="key-outline"
        isPassword
        autoComplete="current-password"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('newPassword')}
      />
      <NewPasswordField form={form} onSubmit={submitForm} />
      <Notice message={t('changePassword.note')} />
    </Screen>
  );
}
