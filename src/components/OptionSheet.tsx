import {Fragment, type ReactElement, type ReactNode} from 'react';
import {View} from 'react-native';

import {Chip} from './Chip';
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

/** A longer list wraps as chips, which fit about four times as many options on screen. */
const MAX_ROW_COUNT = 14;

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

  const isChipLayout = options.length > MAX_ROW_COUNT;

  return (
    <Sheet {...sheetProps}>
      <View
        role="radiogroup"
        aria-label={sheetProps.title}
        className={isChipLayout ? 'flex-row flex-wrap gap-x-2' : ''}>
        {options.map((option, index) => {
          const optionProps = {
            label: option.label,
            leading: option.leading,
            isSelected: option.value === value,
            onPress: (): void => selectValue(option.value),
          };

          return (
            <Fragment key={option.value}>
              {option.group !== options[index - 1]?.group && (
                <Text
                  variant="label"
                  color="text-muted"
                  className="w-full pb-1 pt-3">
                  {option.group}
                </Text>
              )}
              {isChipLayout ? (
                <Chip role="radio" {...optionProps} />
              ) : (
                <OptionRow description={option.description} {...optionProps} />
              )}
            </Fragment>
          );
        })}
      </View>
    </Sheet>
  );
}
