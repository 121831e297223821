import type {PhotoUser} from '../../components/UserPhoto';
import {useMe} from './useMe';

/** The signed-in user in the form that `Avatar` takes, or null without a profile. */
export function usePhotoUser(): PhotoUser | null {
  const profile = useMe().data?.profile;
  return profile
    ? {
        nickname: profile.nickname,
        club_id: profile.club_id,
        thumbnail_url: profile.photos[0]?.thumbnail_url,
      }
    : null;
}
