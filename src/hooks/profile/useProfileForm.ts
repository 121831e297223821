import {zodResolver} from '@hookform/resolvers/zod';
import {useForm, type UseFormReturn} from 'react-hook-form';
import type {Photo} from '../../services/api/types';
import {profileSchema, type ProfileValues} from '../../validation/profile';
import {usePhotoUploads, type PhotoUploads} from '../photos/usePhotoUploads';
import {useFormSubmit, type FormSubmit} from '../useFormSubmit';
import {useSaveProfile} from './useSaveProfile';

export interface ProfileForm extends FormSubmit {
  form: UseFormReturn<ProfileValues>;
  photoUploads: PhotoUploads;
  isSaved: boolean;
}

/** The state that Profile setup and Edit profile share. */
export function useProfileForm(
  initialValues: Partial<ProfileValues>,
  initialPhotos: Photo[] = [],
): ProfileForm {
  const form = useForm<ProfileValues>({
    resolver: zodResolver(profileSchema),
    mode: 'onTouched',
    defaultValues: {
      nickname: '',
      favourite_player: '',
      bio: '',
      ...initialValues,
    },
  });
  const photoUploads = usePhotoUploads('square', initialPhotos);
  const saveProfile = useSaveProfile();
  const submission = useFormSubmit(form, values =>
    saveProfile.mutateAsync({
      ...values,
      photo_ids: photoUploads.photos.map(photo => photo.id),
    }),
  );

  return {...submission, form, photoUploads, isSaved: saveProfile.isSuccess};
}
