import type {ReactElement} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Field} from '../../../components/Field';
import type {RecruitmentValues} from '../../../validation/recruitment';
import {ConditionChips} from './ConditionChips';

export function ConditionsField(): ReactElement {
  const {t} = useTranslation();
  const {field} = useController<RecruitmentValues, 'conditions'>({
    name: 'conditions',
  });

  return (
    <Field
      label={t('recruitments.form.conditions')}
      hint={
        field.value.includes('women_only')
          ? t('recruitments.form.womenOnlyHint')
          : undefined
      }>
      <View className="flex-row flex-wrap gap-x-2">
        <ConditionChips value={field.value} onChange={field.onChange} />
      </View>
    </Field>
  );
}
