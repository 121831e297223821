import {zodResolver} from '@hookform/resolvers/zod';
import type {ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '../../components/Button';
import {FormTextField} from '../../components/FormTextField';
import {useAuthentication} from '../../hooks/auth/useAuthentication';
import {useFormSubmit} from '../../hooks/useFormSubmit';
import type {ScreenProps} from '../../utils/navigation';
import {passwordSignInSchema} from '../../validation/auth';
import {AuthFormScreen} from './components/AuthFormScreen';
import {
  CURRENT_PASSWORD_INPUT_PROPS,
  EMAIL_INPUT_PROPS,
} from './components/inputProps';

export function SignInScreen({
  navigation,
  route,
}: ScreenProps<'SignIn'>): ReactElement {
  const {t} = useTranslation();
  const {signInWithPassword} = useAuthentication();
  const form = useForm({
    resolver: zodResolver(passwordSignInSchema),
    defaultValues: {email: route.params?.email ?? '', password: ''},
  });
  const submission = useFormSubmit(form, signInWithPassword);

  function openCodeRequest(nextRoute: 'CodeSignIn' | 'PasswordReset'): void {
    navigation.navigate('CodeRequest', {
      nextRoute,
      email: form.getValues('email'),
    });
  }

  return (
    <AuthFormScreen
      illustration="noChats"
      title={t('auth.passwordSignIn.title')}
      description={t('auth.passwordSignIn.description')}
      submitLabel={t('auth.signIn')}
      submission={submission}>
      <FormTextField
        {...EMAIL_INPUT_PROPS}
        control={form.control}
        name="email"
        label={t('auth.email')}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <View>
        <FormTextField
          {...CURRENT_PASSWORD_INPUT_PROPS}
          control={form.control}
          name="password"
          label={t('auth.password')}
          returnKeyType="go"
          onSubmitEditing={submission.submitForm}
        />
        <Button
          variant="link"
          size="small"
          label={t('auth.passwordSignIn.forgotPassword')}
          onPress={() => openCodeRequest('PasswordReset')}
          className="-mr-2.5 self-end"
        />
      </View>
      <Button
        variant="muted"
        icon="key"
        label={t('auth.passwordSignIn.useCode')}
        onPress={() => openCodeRequest('CodeSignIn')}
      />
    </AuthFormScreen>
  );
}
