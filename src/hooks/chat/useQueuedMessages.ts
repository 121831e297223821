import {useShallow} from 'zustand/react/shallow';
import {
  useMessageQueueStore,
  type QueuedMessage,
} from '../../store/chat/messageQueue';

export function useQueuedMessages(conversationId: string): QueuedMessage[] {
  return useMessageQueueStore(
    useShallow(({messages}) =>
      messages.filter(message => message.conversationId === conversationId),
    ),
  );
}
