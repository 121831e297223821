import {zodResolver} from '@hookform/resolvers/zod';
import type {ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {FormTextField} from '../../components/FormTextField';
import {Notice} from '../../components/Notice';
import {showToast} from '../../components/showToast';
import {useAuthentication} from '../../hooks/auth/useAuthentication';
import {useFormSubmit} from '../../hooks/useFormSubmit';
import {hasErrorCode} from '../../services/api/ApiError';
import type {ScreenProps} from '../../utils/navigation';
import {passwordResetSchema} from '../../validation/auth';
import {AuthFormScreen} from './components/AuthFormScreen';
import {CodeField} from './components/CodeField';
import {NEW_PASSWORD_INPUT_PROPS} from './components/inputProps';

export function PasswordResetScreen({
  route,
}: ScreenProps<'PasswordReset'>): ReactElement {
  const {t} = useTranslation();
  const {email} = route.params;
  const {resetPassword} = useAuthentication();
  const form = useForm({
    resolver: zodResolver(passwordResetSchema),
    defaultValues: {code: '', password: ''},
  });
  const submission = useFormSubmit(form, async values => {
    await resetPassword({email, ...values});
    showToast({type: 'success', message: t('auth.passwordSaved')});
  });

  return (
    <AuthFormScreen
      illustration="mail"
      title={t('auth.checkMail')}
      description={t('auth.codeSentTo', {email})}
      submitLabel={t('auth.resetAndSignIn')}
      submission={submission}
      errorNotice={
        hasErrorCode(submission.formError, 'not_found') && (
          <Notice tone="danger" message={t('auth.noAccount')} />
        )
      }>
      <CodeField control={form.control} name="code" email={email} />
      <FormTextField
        {...NEW_PASSWORD_INPUT_PROPS}
        control={form.control}
        name="password"
        label={t('auth.newPassword')}
        hint={t('auth.passwordHint')}
        returnKeyType="go"
        onSubmitEditing={submission.submitForm}
      />
    </AuthFormScreen>
  );
}
