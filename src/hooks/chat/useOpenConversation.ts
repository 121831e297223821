import {useMutation, type UseMutationResult} from '@tanstack/react-query';
import {api, unwrapResponse} from '../../services/api/client';
import {invalidateRoots} from '../queryKeys';

interface OpenConversationVariables {
  userId: string;
  /** The cost that the user saw. The server refuses a higher one. */
  expectedCost: number;
}

export function useOpenConversation(): UseMutationResult<
  {id: string},
  Error,
  OpenConversationVariables
> {
  return useMutation({
    mutationFn: ({userId, expectedCost}) =>
      unwrapResponse(
        api.POST('/conversations', {
          body: {user_id: userId, expected_cost: expectedCost},
        }),
      ),
    onSettled: () => {
      void invalidateRoots('me', 'ledger', 'conversations', 'users');
    },
  });
}
