import {useState, type ReactElement} from 'react';

import {OptionSheet, type Option} from './OptionSheet';
import {PickerField, type PickerFieldProps} from './PickerField';

interface SelectFieldProps<Value>
  extends Omit<PickerFieldProps, 'valueLabel' | 'leading' | 'onPress'> {
  options: Option<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
}

export function SelectField<Value extends string | number>({
  options,
  value,
  onChange,
  ...fieldProps
}: SelectFieldProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find(option => option.value === value);

  return (
    <>
      <PickerField
        {...fieldProps}
        valueLabel={selectedOption?.label}
        leading={selectedOption?.leading}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        title={fieldProps.label}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        options={options}
        value={value}
        onChange={onChange}
      />
    </>
  );
}
