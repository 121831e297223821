import {zodResolver} from '@hookform/resolvers/zod';
import type {ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {FormTextField} from '../../components/FormTextField';
import {Notice} from '../../components/Notice';
import {showToast} from '../../components/showToast';
import {changePassword} from '../../hooks/auth/changePassword';
import {useMe} from '../../hooks/session/useMe';
import {useFormSubmit} from '../../hooks/useFormSubmit';
import type {ScreenProps} from '../../utils/navigation';
import {firstPasswordSchema, passwordChangeSchema} from '../../validation/auth';
import {AuthFormScreen} from './components/AuthFormScreen';
import {
  CURRENT_PASSWORD_INPUT_PROPS,
  NEW_PASSWORD_INPUT_PROPS,
} from './components/inputProps';

/** Changes the password, or sets the first one of an account that signed up by code. */
export function ChangePasswordScreen({
  navigation,
}: ScreenProps<'ChangePassword'>): ReactElement {
  const {t} = useTranslation();
  const hasPassword = useMe().data?.has_password ?? true;
  const form = useForm({
    resolver: zodResolver(
      hasPassword ? passwordChangeSchema : firstPasswordSchema,
    ),
    defaultValues: {current_password: '', password: ''},
  });
  const submission = useFormSubmit(form, async values => {
    await changePassword(values);
    showToast({type: 'success', message: t('auth.passwordSaved')});
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  });

  return (
    <AuthFormScreen
      illustration="key"
      title={t(
        hasPassword
          ? 'auth.changePassword.title'
          : 'auth.changePassword.firstTitle',
      )}
      description={t('auth.changePassword.description')}
      submitLabel={t('common.save')}
      submission={submission}>
      {hasPassword && (
        <FormTextField
          {...CURRENT_PASSWORD_INPUT_PROPS}
          control={form.control}
          name="current_password"
          label={t('auth.currentPassword')}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('password')}
        />
      )}
      <FormTextField
        {...NEW_PASSWORD_INPUT_PROPS}
        control={form.control}
        name="password"
        label={t('auth.newPassword')}
        hint={t('auth.passwordHint')}
        returnKeyType="done"
        onSubmitEditing={submission.submitForm}
      />
      {hasPassword && <Notice message={t('auth.changePassword.forgotten')} />}
    </AuthFormScreen>
  );
}
