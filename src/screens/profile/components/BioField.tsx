import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {FormTextField} from '../../../components/FormTextField';
import {MAX_BIO_LENGTH} from '../../../validation/profile';
import type {ProfileFieldProps} from './BasicFields';

export function BioField({control}: ProfileFieldProps): ReactElement {
  const {t} = useTranslation();
  return (
    <FormTextField
      control={control}
      name="bio"
      label={t('profile.bio')}
      placeholder={t('profile.bioPlaceholder')}
      characterLimit={MAX_BIO_LENGTH}
      multiline
    />
  );
}
