import {zodResolver} from '@hookform/resolvers/zod';
import type {ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {useAuthentication} from '../../hooks/auth/useAuthentication';
import {useFormSubmit} from '../../hooks/useFormSubmit';
import type {ScreenProps} from '../../utils/navigation';
import {codeSignInSchema} from '../../validation/auth';
import {AuthFormScreen} from './components/AuthFormScreen';
import {CodeField} from './components/CodeField';
import {ConsentField} from './components/ConsentField';

/** Signs in with a code. It creates the account of a new address, so it asks for consent. */
export function CodeSignInScreen({
  route,
}: ScreenProps<'CodeSignIn'>): ReactElement {
  const {t} = useTranslation();
  const {email} = route.params;
  const {signInWithCode} = useAuthentication();
  const form = useForm({
    resolver: zodResolver(codeSignInSchema),
    defaultValues: {code: '', is_adult_confirmed: false},
  });
  const submission = useFormSubmit(form, values =>
    signInWithCode({email, ...values}),
  );

  return (
    <AuthFormScreen
      illustration="mail"
      title={t('auth.checkMail')}
      description={t('auth.codeSentTo', {email})}
      submitLabel={t('auth.signIn')}
      submission={submission}>
      <CodeField control={form.control} name="code" email={email} />
      <ConsentField control={form.control} name="is_adult_confirmed" />
    </AuthFormScreen>
  );
}
