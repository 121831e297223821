import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import {api, unwrapResponse} from '../../services/api/client';
import type {Schemas} from '../../services/api/types';
import {queryClient} from '../../store/queryClient';
import {usePushStatus} from '../notifications/usePushStatus';
import {QUERY_ROOTS} from '../queryKeys';
import {showErrorToast} from '../showErrorToast';

type NotificationSettings = Schemas['NotificationSettings'];

const SETTINGS_KEY = [...QUERY_ROOTS.settings, 'notifications'];

export function useNotificationSettings(): UseQueryResult<NotificationSettings> {
  return useQuery({
    queryKey: SETTINGS_KEY,
    queryFn: ({signal}) =>
      unwrapResponse(api.GET('/me/notification-settings', {signal})),
  });
}

/** The mutation's variable is whether the type is enabled. */
export function useSaveNotificationType(
  type: Schemas['NotificationType'],
): UseMutationResult<NotificationSettings, Error, boolean> {
  return useMutation({
    // Each response holds every switch, so requests run in order.
    scope: {id: 'notification-settings'},
    mutationFn: isEnabled =>
      unwrapResponse(
        api.PUT('/me/notification-settings', {
          body: {notification_type: type, is_enabled: isEnabled},
        }),
      ),
    onSuccess: async settings => {
      await queryClient.cancelQueries({queryKey: SETTINGS_KEY});
      queryClient.setQueryData(SETTINGS_KEY, settings);
    },
    onError: error => showErrorToast(error),
  });
}

/** Why push notifications cannot arrive, or null when they can. */
export function usePushRestriction(): 'denied' | 'unavailable' | null {
  const {data: status} = usePushStatus();
  const {data: settings} = useNotificationSettings();

  if (status === 'unavailable' || settings?.is_push_available === false) {
    return 'unavailable';
  }
  return status === 'denied' ? 'denied' : null;
}
