import {Fragment, type ReactElement, type ReactNode} from 'react';
import {View} from 'react-native';

import {OptionRow} from './OptionRow';
import {Sheet, type SheetProps} from './Sheet';
import {Text} from './Text';

export interface Option<Value> {
  value: Value;
  label: string;
  description?: string;
  leading?: ReactNode;
  /** A heading shared by consecutive options. */
  group?: string;
}

interface OptionSheetProps<Value>
  extends Pick<SheetProps, 'isOpen' | 'onClose' | 'title'> {
  options: Option<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
}

export function OptionSheet<Value extends string | number>({
  options,
  value,
  onChange,
  ...sheetProps
}: OptionSheetProps<Value>): ReactElement {
  function selectValue(selectedValue: Value): void {
    onChange(selectedValue);
    sheetProps.onClose();
  }

  return (
    <Sheet {...sheetProps}>
      <View role="radiogroup" aria-label={sheetProps.title}>
        {options.map((option, index) => (
          <Fragment key={option.value}>
            {option.group !== options[index - 1]?.group && (
              <Text variant="label" color="accent-text" className="pb-1 pt-4">
                {option.group}
              </Text>
            )}
            <OptionRow
              label={option.label}
              description={option.description}
              leading={option.leading}
              isSelected={option.value === value}
              onPress={() => selectValue(option.value)}
            />
          </Fragment>
        ))}
      </View>
    </Sheet>
  );
}
