import type {ReactElement} from 'react';
import type {Control, FieldPathByValue, FieldValues} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../../components/Button';
import {FormTextField} from '../../../components/FormTextField';
import {showToast} from '../../../components/showToast';
import {Text} from '../../../components/Text';
import {useRequestCode} from '../../../hooks/auth/useRequestCode';
import {useResendCountdown} from '../../../hooks/auth/useResendCountdown';
import {showErrorToast} from '../../../hooks/showErrorToast';

interface CodeFieldProps<Values extends FieldValues> {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
  email: string;
}

function ResendButton({email}: {email: string}): ReactElement {
  const {t} = useTranslation();
  const requestCode = useRequestCode();
  const seconds = useResendCountdown();

  function resendCode(): void {
    requestCode.mutate(email, {
      onSuccess: () =>
        showToast({type: 'success', message: t('auth.codeResent')}),
      onError: showErrorToast,
    });
  }

  return (
    <View className="-mb-4 min-h-11 items-end justify-center">
      {seconds > 0 ? (
        <Text variant="label" color="text-muted" className="px-1">
          {t('auth.resendCodeIn', {seconds})}
        </Text>
      ) : (
        <Button
          variant="link"
          size="small"
          label={t('auth.resendCode')}
          isPending={requestCode.isPending}
          onPress={resendCode}
          className="-mr-2.5"
        />
      )}
    </View>
  );
}

/** The input for a mailed one-time code, with its resend button. */
export function CodeField<Values extends FieldValues>({
  control,
  name,
  email,
}: CodeFieldProps<Values>): ReactElement {
  const {t} = useTranslation();
  return (
    <View>
      <FormTextField
        control={control}
        name={name}
        label={t('auth.code')}
        placeholder="000000"
        keyboardType="number-pad"
        autoComplete="one-time-code"
        autoFocus
        style={styles.input}
      />
      <ResendButton email={email} />
    </View>
  );
}

const styles = StyleSheet.create({
  input: {
    fontSize: 26,
    fontWeight: '700',
    letterSpacing: 8,
    textAlign: 'center',
  },
});
