import type {ReactElement} from 'react';
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';

import {TextField, type TextFieldProps} from './TextField';
import {useErrorText} from './useErrorText';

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
  const {field, fieldState} = useController({control, name});
  const error = useErrorText(fieldState.error, props.characterLimit);

  return (
    <TextField
      ref={field.ref}
      value={field.value}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={error}
      {...props}
    />
  );
}
