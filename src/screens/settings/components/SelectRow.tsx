import {useState, type ReactElement} from 'react';
import {ListRow, type ListRowProps} from '../../../components/ListRow';
import {OptionSheet, type Option} from '../../../components/OptionSheet';

interface SelectRowProps<Value>
  extends Pick<ListRowProps, 'title' | 'icon' | 'tone'> {
  options: Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
}

/** A row that shows the selected option and opens a sheet to change it. */
export function SelectRow<Value extends string>({
  options,
  value,
  onChange,
  ...rowProps
}: SelectRowProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <ListRow
        {...rowProps}
        value={options.find(option => option.value === value)?.label}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={rowProps.title}
        options={options}
        value={value}
        onChange={onChange}
      />
    </>
  );
}
