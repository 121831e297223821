import {useQuery} from '@tanstack/react-query';
import {api} from '../../services/api/client';
import {useServices} from '../../services/appServices';
import {queryClient} from '../../store/queryClient';
import {PUSH_STATUS_KEY, usePushStatus} from './usePushStatus';

/**
 * Sends the device token to the server once per mount. As a query, a failed
 * registration is repeated on reconnect and on return to the foreground.
 */
export function usePushRegistration(): void {
  const {push} = useServices();
  const {data: status} = usePushStatus();

  useQuery({
    queryKey: ['push-registration', status],
    queryFn: async ({signal}) => {
      const registration = await push.register();
      if (registration !== null) {
        await api.PUT('/me/device-token', {body: registration, signal});
      }
      // `register` may have prompted for the permission.
      void queryClient.invalidateQueries({queryKey: PUSH_STATUS_KEY});
      return registration !== null;
    },
    enabled: status === 'granted' || status === 'undetermined',
    staleTime: Infinity,
    refetchOnMount: 'always',
    meta: {persistence: 'none'},
  });
}
