import type {ReactElement} from 'react';
import {useController, type Control} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Chip} from '../../../components/Chip';
import {Field} from '../../../components/Field';
import {FormTextField} from '../../../components/FormTextField';
import {SelectField} from '../../../components/SelectField';
import {useLanguage} from '../../../components/useLanguage';
import {useErrorText} from '../../../components/useErrorText';
import {REGIONS} from '../../../constants/prefectures';
import {useMe} from '../../../hooks/session/useMe';
import {formatFullDate, formatJstTime, toJstDate} from '../../../utils/dates';
import {
  GENDERS,
  listBirthYears,
  MAX_NICKNAME_LENGTH,
  type ProfileValues,
} from '../../../validation/profile';

export interface ProfileFieldProps {
  control: Control<ProfileValues>;
}

function GenderField({control}: ProfileFieldProps): ReactElement {
  const {t} = useTranslation();
  const {field, fieldState} = useController({control, name: 'gender'});
  const error = useErrorText(fieldState.error);
  const changeableAt = useMe().data?.gender_changeable_at;
  const hint = changeableAt
    ? t('profile.genderLockedHint', {
        date: formatFullDate(toJstDate(changeableAt), t),
        time: formatJstTime(changeableAt),
      })
    : t('profile.genderHint');

  return (
    <Field label={t('profile.gender')} hint={hint} error={error}>
      <View
        role="radiogroup"
        aria-label={t('profile.gender')}
        className="-my-1 flex-row flex-wrap gap-x-2">
        {GENDERS.map(gender => (
          <Chip
            key={gender}
            role="radio"
            label={t(`components.gender.${gender}`)}
            isSelected={field.value === gender}
            isDisabled={Boolean(changeableAt) && field.value !== gender}
            onPress={() => field.onChange(gender)}
          />
        ))}
      </View>
    </Field>
  );
}

function BirthYearField({control}: ProfileFieldProps): ReactElement {
  const {t} = useTranslation();
  const {field, fieldState} = useController({control, name: 'birth_year'});
  const error = useErrorText(fieldState.error);
  const options = listBirthYears().map(year => ({
    value: year,
    label: t('profile.year', {year}),
    group: t('profile.decade', {year: year - (year % 10)}),
  }));

  return (
    <SelectField
      label={t('profile.birthYear')}
      hint={t('profile.birthYearHint')}
      icon="cake"
      options={options}
      value={field.value}
      onChange={field.onChange}
      error={error}
    />
  );
}

function PrefectureField({control}: ProfileFieldProps): ReactElement {
  const {t} = useTranslation();
  const language = useLanguage();
  const {field, fieldState} = useController({control, name: 'prefecture_code'});
  const error = useErrorText(fieldState.error);
  const options = REGIONS.flatMap(region =>
    region.prefectures.map(prefecture => ({
      value: prefecture.code,
      label: prefecture[language],
      group: region[language],
    })),
  );

  return (
    <SelectField
      label={t('profile.prefecture')}
      icon="location"
      options={options}
      value={field.value}
      onChange={field.onChange}
      error={error}
    />
  );
}

/** Nickname, gender, birth year and prefecture. */
export function BasicFields({control}: ProfileFieldProps): ReactElement {
  const {t} = useTranslation();
  return (
    <>
      <FormTextField
        control={control}
        name="nickname"
        label={t('profile.nickname')}
        placeholder={t('profile.nicknamePlaceholder')}
        hint={t('profile.nicknameHint')}
        characterLimit={MAX_NICKNAME_LENGTH}
        autoComplete="nickname"
        returnKeyType="done"
      />
      <GenderField control={control} />
      <BirthYearField control={control} />
      <PrefectureField control={control} />
    </>
  );
}
