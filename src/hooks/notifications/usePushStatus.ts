import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import {useServices} from '../../services/appServices';
import type {PushStatus} from '../../services/push';

export const PUSH_STATUS_KEY = ['push-status'];

/** The device's permission. It is read again when the user returns from the device settings. */
export function usePushStatus(): UseQueryResult<PushStatus> {
  const {push} = useServices();
  return useQuery({
    queryKey: PUSH_STATUS_KEY,
    queryFn: () => push.getStatus(),
    meta: {persistence: 'none'},
  });
}
