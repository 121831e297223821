import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button';
import {Notice} from '../../../components/Notice';
import type {ProfileForm} from '../../../hooks/profile/useProfileForm';
import {FormErrorNotice} from '../../shared/FormErrorNotice';

interface SaveProfileFooterProps {
  label: string;
  profileForm: ProfileForm;
}

export function SaveProfileFooter({
  label,
  profileForm,
}: SaveProfileFooterProps): ReactElement {
  const {t} = useTranslation();
  const {form, formError, isPending, photoUploads, submitForm} = profileForm;
  // The invalid field may be scrolled out of view.
  const hasFieldError =
    form.formState.isSubmitted && Object.keys(form.formState.errors).length > 0;

  return (
    <>
      {hasFieldError && (
        <Notice tone="danger" message={t('errors.code.validation_failed')} />
      )}
      <FormErrorNotice error={formError} />
      <Button
        label={label}
        isPending={isPending}
        isDisabled={photoUploads.hasUnfinishedUpload}
        onPress={submitForm}
      />
    </>
  );
}
