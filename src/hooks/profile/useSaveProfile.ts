import {useMutation, type UseMutationResult} from '@tanstack/react-query';
import {api, unwrapResponse} from '../../services/api/client';
import type {Me, Schemas} from '../../services/api/types';
import {invalidateRoots} from '../queryKeys';
import {updateMe} from '../session/useMe';

export function useSaveProfile(): UseMutationResult<
  Me,
  Error,
  Schemas['ProfileFields']
> {
  return useMutation({
    mutationFn: body => unwrapResponse(api.PUT('/me/profile', {body})),
    onSuccess: me => {
      updateMe(me);
      // These show the user's own summary, or depend on their club or gender.
      void invalidateRoots('me', 'users', 'posts', 'comments', 'recruitments');
    },
  });
}
