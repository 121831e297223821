import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Chip} from '../../../components/Chip';

interface SingleChoiceFilterProps<Value> {
  values: readonly Value[];
  selectedValue: Value | null;
  getLabel: (value: Value) => string;
  onChange: (value: Value | null) => void;
}

export function SingleChoiceFilter<Value extends string | number>({
  values,
  selectedValue,
  getLabel,
  onChange,
}: SingleChoiceFilterProps<Value>): ReactElement {
  const {t} = useTranslation();

  return (
    <View role="radiogroup" className="flex-row flex-wrap gap-x-2">
      {[null, ...values].map(value => (
        <Chip
          key={String(value)}
          role="radio"
          label={value === null ? t('search.any') : getLabel(value)}
          isSelected={value === selectedValue}
          onPress={() => onChange(value)}
        />
      ))}
    </View>
  );
}
