import {zodResolver} from '@hookform/resolvers/zod';
import type {ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {FormTextField} from '../../components/FormTextField';
import {useRequestCode} from '../../hooks/auth/useRequestCode';
import {useFormSubmit} from '../../hooks/useFormSubmit';
import type {ScreenProps} from '../../utils/navigation';
import {codeRequestSchema} from '../../validation/auth';
import {AuthFormScreen} from './components/AuthFormScreen';
import {EMAIL_INPUT_PROPS} from './components/inputProps';

/** Mails a one-time code, then opens the screen that uses it. */
export function CodeRequestScreen({
  navigation,
  route,
}: ScreenProps<'CodeRequest'>): ReactElement {
  const {t} = useTranslation();
  const {nextRoute, email: initialEmail = ''} = route.params;
  const requestCode = useRequestCode();
  const form = useForm({
    resolver: zodResolver(codeRequestSchema),
    defaultValues: {email: initialEmail},
  });
  const submission = useFormSubmit(form, async ({email}) => {
    await requestCode.mutateAsync(email);
    navigation.navigate(nextRoute, {email});
  });

  return (
    <AuthFormScreen
      illustration={nextRoute === 'SignUp' ? 'noRecruitments' : 'key'}
      title={t(`auth.codeRequest.${nextRoute}.title`)}
      description={t(`auth.codeRequest.${nextRoute}.description`)}
      submitLabel={t('auth.sendCode')}
      submission={submission}>
      <FormTextField
        {...EMAIL_INPUT_PROPS}
        control={form.control}
        name="email"
        label={t('auth.email')}
        hint={t('auth.emailHint')}
        autoFocus
        returnKeyType="send"
        onSubmitEditing={submission.submitForm}
      />
    </AuthFormScreen>
  );
}
