import {useMutation, type UseMutationResult} from '@tanstack/react-query';
import {api} from '../../services/api/client';
import {useServices} from '../../services/appServices';
import {endSession} from '../../store/session';

export function useSignOut(): UseMutationResult<void, Error, void> {
  const {push, tokenStorage} = useServices();
  return useMutation({
    mutationFn: async () => {
      // Signing out of the device must also work while the server is unreachable.
      await Promise.allSettled([api.POST('/auth/logout'), push.unregister()]);
      await endSession(tokenStorage);
    },
  });
}
