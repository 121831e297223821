import {useMutation, type UseMutationResult} from '@tanstack/react-query';
import {useServices} from '../../services/appServices';
import {revokeSession} from '../../services/sessionRevocation';
import {endSession, getSessionToken} from '../../store/session';

export function useSignOut(): UseMutationResult<void, Error, void> {
  const {push, tokenStorage, revocationStorage} = useServices();
  return useMutation({
    mutationFn: async () => {
      const token = getSessionToken();
      // Signing out of the device must also work while the server is unreachable.
      await Promise.allSettled([
        token !== null && revokeSession(token, revocationStorage),
        push.unregister(),
      ]);
      await endSession(tokenStorage);
    },
  });
}
