import {useMutation, type UseMutationResult} from '@tanstack/react-query';
import {useServices} from '../../services/appServices';
import {queueRevocation} from '../../services/sessionRevocation';
import {endSession, getSessionToken} from '../../store/session';

export function useSignOut(): UseMutationResult<void, Error, void> {
  const {push, tokenStorage, revocationStorage} = useServices();
  return useMutation({
    mutationFn: async () => {
      const token = getSessionToken();
      // Signing out of the device must succeed even if either step fails.
      await Promise.allSettled([
        token !== null && queueRevocation(token, revocationStorage),
        push.unregister(),
      ]);
      await endSession(tokenStorage);
    },
  });
}
