import type {ReactElement} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Chip} from '../../../components/Chip';
import {Field} from '../../../components/Field';
import {Seats} from '../../../components/Seats';
import {
  CAPACITIES,
  type RecruitmentValues,
} from '../../../validation/recruitment';

export function CapacityField(): ReactElement {
  const {t} = useTranslation();
  const {field} = useController<RecruitmentValues, 'capacity'>({
    name: 'capacity',
  });
  const label = t('recruitments.form.capacity');

  return (
    <Field
      label={label}
      accessory={<Seats capacity={field.value} takenCount={0} size={18} />}>
      <View
        role="radiogroup"
        aria-label={label}
        className="flex-row flex-wrap gap-x-2">
        {CAPACITIES.map(capacity => (
          <Chip
            key={capacity}
            role="radio"
            label={t('recruitments.form.capacityValue', {value: capacity})}
            isSelected={capacity === field.value}
            onPress={() => field.onChange(capacity)}
          />
        ))}
      </View>
    </Field>
  );
}
