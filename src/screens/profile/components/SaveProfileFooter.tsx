import type {ReactElement} from 'react';
import {Button} from '../../../components/Button';
import type {ProfileForm} from '../../../hooks/profile/useProfileForm';
import {FormErrorNotice} from '../../common/FormErrorNotice';
import {InvalidFieldsHint} from '../../common/InvalidFieldsHint';

interface SaveProfileFooterProps {
  label: string;
  profileForm: ProfileForm;
}

export function SaveProfileFooter({
  label,
  profileForm,
}: SaveProfileFooterProps): ReactElement {
  const {formError, hasFieldError, isPending, photoUploads, submitForm} =
    profileForm;
  return (
    <>
      {hasFieldError && <InvalidFieldsHint />}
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
