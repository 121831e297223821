import {useIsFocused} from '@react-navigation/native';
import {focusManager, useMutation} from '@tanstack/react-query';
import {useEffect, useSyncExternalStore} from 'react';
import {useIsOnline} from '../../components/useIsOnline';
import {api} from '../../services/api/client';
import {ApiError} from '../../services/api/ApiError';

const MAX_RETRY_COUNT = 3;

function subscribeToForeground(listener: () => void): () => void {
  return focusManager.subscribe(listener);
}

/** Reports `sequenceNumber` as read while the room is on screen and the app is in the foreground. */
export function useReadMarker(
  conversationId: string,
  sequenceNumber: number | undefined,
): void {
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();
  const isInForeground = useSyncExternalStore(subscribeToForeground, () =>
    focusManager.isFocused(),
  );
  const {mutate: markAsRead} = useMutation({
    mutationFn: (readSequenceNumber: number) =>
      api.POST('/conversations/{conversation_id}/read', {
        params: {path: {conversation_id: conversationId}},
        body: {sequence_number: readSequenceNumber},
      }),
    retry: (failureCount, error) =>
      failureCount < MAX_RETRY_COUNT &&
      error instanceof ApiError &&
      error.isTransient,
  });
  const canReport = isFocused && isInForeground && isOnline;

  useEffect(() => {
    if (canReport && sequenceNumber !== undefined) {
      markAsRead(sequenceNumber);
    }
  }, [canReport, sequenceNumber, markAsRead]);
}
