import {onlineManager} from '@tanstack/react-query';
import type {ErrorCode} from '../../services/api/types';
import type {FrameOfType} from '../../services/socket/frames';
import type {LiveSocket} from '../../services/socket/LiveSocket';
import {SECOND_MS} from '../../utils/dates';
import {
  findQueuedMessage,
  getQueuedMessages,
  recordFailedAttempt,
  recordRefusal,
  waitForQueueWrite,
} from './messageQueue';

export const SENDER_TIMINGS = {
  ackTimeoutMs: 10 * SECOND_MS,
  /** The delay after a transient server error. */
  retryDelayMs: 2 * SECOND_MS,
};

export type SenderTimings = typeof SENDER_TIMINGS;

const TRANSIENT_ERROR_CODES: ErrorCode[] = [
  'internal_error',
  'request_timeout',
  'service_unavailable',
];

/**
 * Sends the queue's pending messages, one at a time so that they are stored in
 * order. A message stops being in flight when it leaves the queue.
 */
export class MessageSender {
  private readonly socket: LiveSocket;
  private readonly timings: SenderTimings;
  private inFlightClientId: string | null = null;
  private isPaused = false;
  private timerId: ReturnType<typeof setTimeout> | undefined;

  constructor(socket: LiveSocket, timings: SenderTimings = SENDER_TIMINGS) {
    this.socket = socket;
    this.timings = timings;
  }

  /** Call it after each change of the queue or of connectivity. */
  async sendNextMessage(): Promise<void> {
    if (this.inFlightClientId && !findQueuedMessage(this.inFlightClientId)) {
      this.reset();
    }
    const message = getQueuedMessages().find(
      ({status}) => status === 'pending',
    );
    await waitForQueueWrite();
    // A change during the write has started another call, which takes over.
    const isCurrent =
      message === getQueuedMessages().find(({status}) => status === 'pending');
    if (message === undefined || !isCurrent || !this.canSend()) {
      return;
    }
    this.inFlightClientId = message.clientId;
    this.timerId = setTimeout(
      () => this.socket.scheduleReconnect(),
      this.timings.ackTimeoutMs,
    );
    this.socket.sendFrame({
      type: 'message.send',
      client_id: message.clientId,
      conversation_id: message.conversationId,
      body: message.body,
    });
  }

  /** Counts the attempt in flight as failed, unless the device went offline. */
  handleDisconnect(): void {
    const clientId = this.inFlightClientId;
    if (clientId !== null) {
      this.reset();
      if (onlineManager.isOnline()) {
        recordFailedAttempt(clientId);
      }
    }
  }

  handleError({
    code,
    client_id: clientId,
    retry_after_seconds: retryAfterSeconds,
  }: FrameOfType<'error'>): void {
    if (!clientId || clientId !== this.inFlightClientId) {
      return;
    }
    this.reset();
    if (code === 'rate_limited' || code === 'unauthenticated') {
      // Neither is about the message, so it stays pending and keeps its attempts.
      this.pause(
        retryAfterSeconds
          ? retryAfterSeconds * SECOND_MS
          : this.timings.retryDelayMs,
      );
    } else if (TRANSIENT_ERROR_CODES.includes(code)) {
      this.pause(this.timings.retryDelayMs);
      recordFailedAttempt(clientId);
    } else {
      recordRefusal(clientId, code);
    }
  }

  /** Cancels the timer and forgets the attempt in flight without counting it. */
  reset(): void {
    clearTimeout(this.timerId);
    this.inFlightClientId = null;
    this.isPaused = false;
  }

  private canSend(): boolean {
    return (
      this.inFlightClientId === null &&
      !this.isPaused &&
      this.socket.isReady &&
      onlineManager.isOnline()
    );
  }

  private pause(delayMs: number): void {
    this.isPaused = true;
    this.timerId = setTimeout(() => {
      this.reset();
      void this.sendNextMessage();
    }, delayMs);
  }
}
