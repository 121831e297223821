import type {ProfileValues} from '../validation/profile';
import {createUserStore} from './createUserStore';

/** The answers of Profile setup. Android can stop the app while the photo picker is open. */
export const useProfileDraftStore = createUserStore<Partial<ProfileValues>>(
  'profile-draft',
  () => ({}),
);
