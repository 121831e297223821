import {zodResolver} from '@hookform/resolvers/zod';
import type {ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {FormTextField} from '../../components/FormTextField';
import {useAuthentication} from '../../hooks/auth/useAuthentication';
import {useFormSubmit} from '../../hooks/useFormSubmit';
import {hasErrorCode} from '../../services/api/ApiError';
import type {ScreenProps} from '../../utils/navigation';
import {signUpSchema} from '../../validation/auth';
import {FormErrorNotice} from '../common/FormErrorNotice';
import {AuthFormScreen} from './components/AuthFormScreen';
import {CodeField} from './components/CodeField';
import {ConsentField} from './components/ConsentField';
import {NEW_PASSWORD_INPUT_PROPS} from './components/inputProps';

export function SignUpScreen({
  navigation,
  route,
}: ScreenProps<'SignUp'>): ReactElement {
  const {t} = useTranslation();
  const {email} = route.params;
  const {signUp} = useAuthentication();
  const form = useForm({
    resolver: zodResolver(signUpSchema),
    defaultValues: {code: '', password: '', is_adult_confirmed: false},
  });
  const submission = useFormSubmit(form, values => signUp({email, ...values}));

  return (
    <AuthFormScreen
      illustration="mail"
      title={t('auth.checkMail')}
      description={t('auth.codeSentTo', {email})}
      submitLabel={t('auth.createAccount')}
      submission={submission}
      errorNotice={
        hasErrorCode(submission.formError, 'email_already_registered') && (
          <>
            <FormErrorNotice error={submission.formError} />
            <Button
              variant="inverse"
              label={t('auth.goToSignIn')}
              onPress={() => navigation.replace('SignIn', {email})}
            />
          </>
        )
      }>
      <CodeField control={form.control} name="code" email={email} />
      <FormTextField
        {...NEW_PASSWORD_INPUT_PROPS}
        control={form.control}
        name="password"
        label={t('auth.password')}
        hint={t('auth.passwordHint')}
      />
      <ConsentField control={form.control} name="is_adult_confirmed" />
    </AuthFormScreen>
  );
}
