import type {ReactElement} from 'react';
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {TextField, type TextFieldProps} from './TextField';

interface FormTextFieldProps<Values extends FieldValues, Output>
  extends Omit<
    TextFieldProps,
    'value' | 'onChangeText' | 'onBlur' | 'error' | 'ref'
  > {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
}

/** A `TextField` bound to react-hook-form. The field's error message is a translation key. */
export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: FormTextFieldProps<Values, Output>): ReactElement {
  const {t} = useTranslation();
  const {field, fieldState} = useController({control, name});
  const errorKey = fieldState.error?.message;

  return (
    <TextField
      ref={field.ref}
      value={field.value}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={
        errorKey &&
        t(errorKey, {defaultValue: errorKey, limit: props.characterLimit})
      }
      {...props}
    />
  );
}
