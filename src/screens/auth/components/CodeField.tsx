import type {ReactElement} from 'react';
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Pressable} from 'react-native';
import {Field} from '../../../components/Field';
import {showToast} from '../../../components/showToast';
import {Text} from '../../../components/Text';
import {useErrorText} from '../../../components/useErrorText';
import {useRequestCode} from '../../../hooks/auth/useRequestCode';
import {useResendCountdown} from '../../../hooks/auth/useResendCountdown';
import {showErrorToast} from '../../../hooks/showErrorToast';
import {CodeInput} from './CodeInput';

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

  return seconds > 0 ? (
    <Text variant="caption" color="text-muted" className="shrink">
      {t('auth.resendCodeIn', {seconds})}
    </Text>
  ) : (
    // The negative margins keep a 44-point touch target from growing the label row.
    <Pressable
      role="button"
      aria-busy={requestCode.isPending}
      disabled={requestCode.isPending}
      onPress={resendCode}
      className={`-mb-2 -mt-[18px] min-h-11 shrink justify-end pb-2 active:opacity-70 ${
        requestCode.isPending ? 'opacity-40' : ''
      }`}>
      <Text variant="label" color="accent-text">
        {t('auth.resendCode')}
      </Text>
    </Pressable>
  );
}

/** The input for a mailed one-time code, with its resend button. */
export function CodeField<Values extends FieldValues>({
  control,
  name,
  email,
}: CodeFieldProps<Values>): ReactElement {
  const {t} = useTranslation();
  const {field, fieldState} = useController({control, name});
  const error = useErrorText(fieldState.error);

  return (
    <Field
      label={t('auth.code')}
      hint={t('auth.codeHint')}
      error={error}
      accessory={<ResendButton email={email} />}>
      <CodeInput
        ref={field.ref}
        label={t('auth.code')}
        value={field.value}
        onChange={field.onChange}
        onBlur={field.onBlur}
        error={error}
      />
    </Field>
  );
}
