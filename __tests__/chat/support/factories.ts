import type {Message} from '../../../src/hooks/chat/messageHistory';
import type {Conversation} from '../../../src/hooks/chat/useConversations';

export const USER_ID = 'user-1';
export const PARTNER_ID = 'user-2';
export const CONVERSATION_ID = 'conversation-1';
export const SESSION = {token: 'token-1', userId: USER_ID};
export const PAGE_SIZE = 50;

export function createMessage(
  sequenceNumber: number,
  overrides: Partial<Message> = {},
): Message {
  return {
    id: `message-${sequenceNumber}`,
    conversation_id: CONVERSATION_ID,
    sequence_number: sequenceNumber,
    sender_id: PARTNER_ID,
    client_id: `client-${sequenceNumber}`,
    body: `メッセージ ${sequenceNumber}`,
    created_at: '2027-04-12T03:00:00Z',
    ...overrides,
  };
}

export function createMessages(messageCount: number): Message[] {
  return Array.from({length: messageCount}, (_, index) =>
    createMessage(index + 1),
  );
}

export function createConversation(
  overrides: Partial<Conversation> = {},
): Conversation {
  return {
    id: CONVERSATION_ID,
    partner: {
      user_id: PARTNER_ID,
      nickname: 'なつき',
      club_id: 2,
      prefecture_code: 27,
      gender: 'female',
      fan_level: 'regular',
      age_decade: 20,
      last_seen: 'hour',
      thumbnail_url: null,
    },
    open_reason: 'friends',
    last_message: null,
    last_message_at: '2027-04-12T03:00:00Z',
    last_sequence_number: 0,
    unread_count: 0,
    read_sequence_number: 0,
    partner_read_sequence_number: 0,
    ...overrides,
  };
}

/** The response of `GET /conversations/{id}/messages` for `query`. */
export function createMessagePage(messages: Message[], query: URLSearchParams) {
  const before = Number(query.get('before_sequence_number') ?? Infinity);
  return {
    items: messages
      .filter(message => message.sequence_number < before)
      .slice(-PAGE_SIZE)
      .reverse(),
  };
}
