import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Checkbox, TextField } from '../../../shared/components';
import { LIMITS } from '../formSchemas';

export function useField(control, name) {
  const { t } = useTranslation('auth');
  const { field, fieldState } = useController({ control, name });
  return {
    ...field,
    error: fieldState.error && t(`validation.${fieldState.error.message}`, LIMITS),
  };
}

export function FormTextField({ control, name, ...textFieldProps }) {
  const { ref, value, error, onChange, onBlur } = useField(control, name);
  return (
    <TextField
      ref={ref}
      value={value}
      error={error}
      onChangeText={onChange}
      onBlur={onBlur}
      autoCapitalize="none"
      autoCorrect={false}
      {...textFieldProps}
    />
  );
}

export function FormCheckbox({ control, name, label }) {
  const { value, error, onChange } = useField(control, name);
  return <Checkbox label={label} isChecked={value} error={error} onChange={onChange} />;
}

/** The `email` field of `form`. By default its return key moves to the `password` field. */
export function EmailField({ form, ...textFieldProps }) {
  const { t } = useTranslation('auth');
  return (
    <FormTextField
      control={form.control}
      name="email"
      label={t('fields.email')}
      icon="mail-outline"
      inputMode="email"
      autoComplete="email"
      textContentType="username"
      enterKeyHint="next"
      submitBehavior="submit"
      onSubmitEditing={() => form.setFocus('password')}
      {...textFieldProps}
    />
  );
}

/** The `newPassword` field of `form`. Its return key calls `onSubmit`. */
export function NewPasswordField({ form, onSubmit }) {
  const { t } = useTranslation('auth');
  return (
    <FormTextField
      control={form.control}
      name="newPassword"
      label={t('fields.newPassword')}
      hint={t('fields.passwordHint', LIMITS)}
      icon="lock-closed-outline"
      isPassword
      autoComplete="new-password"
      enterKeyHint="go"
      onSubmitEditing={onSubmit}
    />
  );
}
