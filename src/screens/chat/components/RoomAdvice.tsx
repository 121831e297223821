import type {ReactElement} from 'react';
import {useConversationGame} from '../../../hooks/chat/useConversationGame';
import {SafetyAdvice} from '../../safety/components/SafetyAdvice';

export function RoomAdvice({
  conversationId,
}: {
  conversationId: string;
}): ReactElement | null {
  const {data: recruitment} = useConversationGame(conversationId);
  return recruitment === undefined ? null : (
    <SafetyAdvice topic={recruitment ? 'meeting' : 'chat'} />
  );
}
