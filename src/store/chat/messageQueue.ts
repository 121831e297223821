import {randomUUID} from 'expo-crypto';
import type {ErrorCode} from '../../services/api/types';
import {createUserStore} from '../createUserStore';

const MAX_ATTEMPT_COUNT = 3;
/** Keeps the stored queue under Android's limit of 2 MB per value. */
export const MAX_QUEUE_LENGTH = 200;

export interface QueuedMessage {
  /** The idempotency key. Every attempt carries the same one. */
  clientId: string;
  conversationId: string;
  body: string;
  queuedAt: string;
  /** `failed` waits for the user's retry; `refused` is never sent again. */
  status: 'pending' | 'failed' | 'refused';
  failedAttemptCount: number;
  refusalCode?: ErrorCode;
}

/** The messages that the server has not acknowledged, in the order written. */
export const useMessageQueueStore = createUserStore<{
  messages: QueuedMessage[];
}>('message-queue', () => ({messages: []}));

let lastWrite: unknown;

export function getQueuedMessages(): QueuedMessage[] {
  return useMessageQueueStore.getState().messages;
}

export function findQueuedMessage(clientId: string): QueuedMessage | undefined {
  return getQueuedMessages().find(message => message.clientId === clientId);
}

function setQueuedMessages(messages: QueuedMessage[]): void {
  lastWrite = useMessageQueueStore.setState({messages});
}

/** Resolves when the queue's current state is in storage, or the write has failed. */
export async function waitForQueueWrite(): Promise<void> {
  // A subscriber runs inside `setState`, before `lastWrite` is assigned.
  await Promise.resolve();
  await Promise.allSettled([lastWrite]);
}

function updateQueuedMessage(
  clientId: string,
  getChanges: (message: QueuedMessage) => Partial<QueuedMessage>,
): void {
  setQueuedMessages(
    getQueuedMessages().map(message =>
      message.clientId === clientId
        ? {...message, ...getChanges(message)}
        : message,
    ),
  );
}

/** Returns false, and queues nothing, when `MAX_QUEUE_LENGTH` messages are unsent. */
export function enqueueMessage(conversationId: string, body: string): boolean {
  const messages = getQueuedMessages();
  if (messages.length >= MAX_QUEUE_LENGTH) {
    return false;
  }
  setQueuedMessages([
    ...messages,
    {
      clientId: randomUUID(),
      conversationId,
      body,
      queuedAt: new Date().toISOString(),
      status: 'pending',
      failedAttemptCount: 0,
    },
  ]);
  return true;
}

export function removeQueuedMessages(clientIds: string[]): void {
  const messages = getQueuedMessages();
  const remainingMessages = messages.filter(
    message => !clientIds.includes(message.clientId),
  );
  if (remainingMessages.length < messages.length) {
    setQueuedMessages(remainingMessages);
  }
}

export function recordFailedAttempt(clientId: string): void {
  updateQueuedMessage(clientId, message => {
    const failedAttemptCount = message.failedAttemptCount + 1;
    return {
      failedAttemptCount,
      status: failedAttemptCount < MAX_ATTEMPT_COUNT ? 'pending' : 'failed',
    };
  });
}

export function recordRefusal(clientId: string, refusalCode: ErrorCode): void {
  updateQueuedMessage(clientId, () => ({status: 'refused', refusalCode}));
}

/** Gives a failed message three new attempts. Has no effect in any other status. */
export function retryQueuedMessage(clientId: string): void {
  updateQueuedMessage(clientId, ({status}) =>
    status === 'failed' ? {status: 'pending', failedAttemptCount: 0} : {},
  );
}
