import type {ReactElement} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {ClubBadge} from '../../../components/ClubBadge';
import {ClubGrid} from '../../../components/ClubGrid';
import {useClubs} from '../../../components/ClubsContext';
import {FieldError} from '../../../components/Field';
import {SelectField} from '../../../components/SelectField';
import {useErrorText} from '../../../components/useErrorText';
import type {ProfileFieldProps} from './BasicFields';

/** The full-screen choice of Profile setup. */
export function ClubGridField({control}: ProfileFieldProps): ReactElement {
  const {field, fieldState} = useController({control, name: 'club_id'});
  const error = useErrorText(fieldState.error);
  return (
    <View className="gap-2">
      {error ? <FieldError message={error} /> : null}
      <ClubGrid selectedIds={[field.value]} onPressClub={field.onChange} />
    </View>
  );
}

/** The one-line choice of Edit profile. */
export function ClubSelectField({control}: ProfileFieldProps): ReactElement {
  const {t} = useTranslation();
  const {field, fieldState} = useController({control, name: 'club_id'});
  const error = useErrorText(fieldState.error);
  const options = useClubs().map(club => ({
    value: club.id,
    label: club.name,
    leading: <ClubBadge clubId={club.id} size={28} />,
  }));

  return (
    <SelectField
      label={t('profile.club')}
      options={options}
      value={field.value}
      onChange={field.onChange}
      error={error}
    />
  );
}
