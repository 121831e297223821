import type {ReactElement} from 'react';
import {useFormContext, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Chip} from '../../../components/Chip';
import {ChipRow} from '../../../components/ChipRow';
import {FormTextField} from '../../../components/FormTextField';
import {MAX_SEAT_AREA_LENGTH, type PlanValues} from '../../../validation/plan';

export function SeatAreaField(): ReactElement {
  const {t} = useTranslation();
  const {control, setValue} = useFormContext<PlanValues>();
  const seatArea = useWatch({control, name: 'seat_area'});

  return (
    <View className="gap-2">
      <FormTextField
        control={control}
        name="seat_area"
        label={t('games.plan.seatArea')}
        placeholder={t('games.plan.seatAreaPlaceholder')}
        hint={t('games.plan.seatAreaHint')}
        characterLimit={MAX_SEAT_AREA_LENGTH}
        returnKeyType="done"
      />
      <ChipRow>
        {t('games.plan.seatAreas', {returnObjects: true}).map(suggestion => (
          <Chip
            key={suggestion}
            label={suggestion}
            isSelected={suggestion === seatArea}
            onPress={() =>
              setValue('seat_area', suggestion === seatArea ? '' : suggestion, {
                shouldDirty: true,
                shouldValidate: true,
              })
            }
          />
        ))}
      </ChipRow>
    </View>
  );
}
