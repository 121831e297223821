import {
  useMutation,
  useQueryClient,
  type UseMutationResult,
} from '@tanstack/react-query';
import {api, unwrapResponse} from '../../services/api/client';
import type {Schemas} from '../../services/api/types';
import {getUserDetailKey} from '../discovery/useUserDetail';
import {invalidateRoots} from '../queryKeys';
import {updateMe} from '../session/useMe';

export function useSendLike(
  userId: string,
): UseMutationResult<Schemas['LikeResult'], Error, void> {
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn: () =>
      unwrapResponse(api.POST('/likes', {body: {user_id: userId}})),
    onSuccess: outcome => updateMe({like_balance: outcome.like_balance}),
    // A request that failed without a response may still have been committed.
    onSettled: () => {
      void queryClient.invalidateQueries({queryKey: getUserDetailKey(userId)});
      void invalidateRoots('me', 'likes', 'ledger', 'conversations');
    },
  });
}
