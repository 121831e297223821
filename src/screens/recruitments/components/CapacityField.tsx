import type {ReactElement} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';
import {Field} from '../../../components/Field';
import {Seats} from '../../../components/Seats';
import {Text} from '../../../components/Text';
import {COMPACT_FONT_SCALE} from '../../../components/theme/typography';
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
      <View role="radiogroup" aria-label={label} className="flex-row gap-2">
        {CAPACITIES.map(capacity => {
          const isSelected = capacity === field.value;

          return (
            <Pressable
              key={capacity}
              role="radio"
              aria-checked={isSelected}
              onPress={() => field.onChange(capacity)}
              className={`min-h-11 flex-1 items-center justify-center rounded-full border active:opacity-70 ${
                isSelected
                  ? 'border-inverse bg-inverse'
                  : 'border-border bg-surface'
              }`}>
              <Text
                weight="semibold"
                color={isSelected ? 'on-inverse' : 'text'}
                maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
                {t('recruitments.form.capacityValue', {value: capacity})}
              </Text>
            </Pressable>
          );
        })}
      </View>
    </Field>
  );
}
