import type {ErrorCode} from '../../services/api/types';
import type {QueuedMessage} from '../../store/chat/messageQueue';
import {toJstDate, type IsoDate} from '../../utils/dates';
import type {Message} from './messageHistory';

export type MessageStatus =
  | 'received'
  | 'sent'
  | 'read'
  | QueuedMessage['status'];

interface RowContent {
  /** The client id of an own message, so its row survives the ack; otherwise the message id. */
  id: string;
  /** Null when staff have hidden the message. */
  body: string | null;
  timestamp: string;
  status: MessageStatus;
  refusalCode?: ErrorCode;
}

/** All values are primitives, so a memoized row renders only when one of them changes. */
export interface MessageRowData extends RowContent {
  /** Set on the first message of a JST date. */
  separatorDate?: IsoDate;
  /** The preceding row is from the same sender on the same date. */
  isContinuation: boolean;
}

interface RowSources {
  messages: Message[];
  queuedMessages: QueuedMessage[];
  partnerId: string;
  partnerReadSequenceNumber: number;
}

function toStoredContent(
  message: Message,
  {partnerId, partnerReadSequenceNumber}: RowSources,
): RowContent {
  const content = {body: message.body, timestamp: message.created_at};
  if (message.sender_id === partnerId) {
    return {...content, id: message.id, status: 'received'};
  }
  const isRead = message.sequence_number <= partnerReadSequenceNumber;
  return {...content, id: message.client_id, status: isRead ? 'read' : 'sent'};
}

function toQueuedContent(message: QueuedMessage): RowContent {
  return {
    id: message.clientId,
    body: message.body,
    timestamp: message.queuedAt,
    status: message.status,
    refusalCode: message.refusalCode,
  };
}

/** Lists the stored messages, then the queued ones. */
export function buildMessageRows(sources: RowSources): MessageRowData[] {
  const storedContents = sources.messages.map(message =>
    toStoredContent(message, sources),
  );
  const storedIds = new Set(storedContents.map(content => content.id));
  const queuedContents = sources.queuedMessages
    .map(toQueuedContent)
    .filter(content => !storedIds.has(content.id));
  let latestDate = '';

  return [...storedContents, ...queuedContents].map((content, index, all) => {
    const date = toJstDate(content.timestamp);
    // A queued message can be older than the rows above it.
    const isNewDate = date > latestDate;
    latestDate = isNewDate ? date : latestDate;
    return {
      ...content,
      separatorDate: isNewDate ? date : undefined,
      isContinuation:
        !isNewDate &&
        (all[index - 1].status === 'received') ===
          (content.status === 'received'),
    };
  });
}
