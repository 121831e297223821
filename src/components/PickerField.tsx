import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable} from 'react-native';

import {Field, type FieldProps} from './Field';
import {Icon, type IconName} from './Icon';
import {Text} from './Text';

export interface PickerFieldProps extends FieldProps {
  /** The selected value as text; undefined shows `placeholder`. */
  valueLabel?: string;
  placeholder?: string;
  icon?: IconName;
  leading?: ReactNode;
  onPress: () => void;
  isDisabled?: boolean;
}

/** A field that opens a picker instead of the keyboard. */
export function PickerField({
  valueLabel,
  placeholder,
  icon,
  leading,
  onPress,
  isDisabled = false,
  ...fieldProps
}: PickerFieldProps): ReactElement {
  const {t} = useTranslation();
  const text = valueLabel ?? placeholder ?? t('components.select');

  return (
    <Field {...fieldProps}>
      <Pressable
        role="button"
        aria-label={`${fieldProps.label}, ${text}`}
        disabled={isDisabled}
        onPress={() => onPress()}
        className={`min-h-[55px] flex-row items-center gap-2 rounded-field border-[1.5px] px-4 py-2 active:opacity-70 ${
          isDisabled ? 'bg-surface-muted' : 'bg-surface'
        } ${fieldProps.error ? 'border-danger' : 'border-border'}`}>
        {leading}
        {icon && <Icon name={icon} color="text-muted" />}
        <Text
          variant="heading"
          weight="regular"
          color={valueLabel === undefined ? 'text-muted' : 'text'}
          className="flex-1">
          {text}
        </Text>
        <Icon
          name={isDisabled ? 'lock' : 'down'}
          size={18}
          color="text-muted"
        />
      </Pressable>
    </Field>
  );
}
