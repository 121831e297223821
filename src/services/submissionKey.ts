import {randomUUID} from 'expo-crypto';

/** An idempotency key. The server answers a known key with the item that it stored for it. */
export interface SubmissionKey {
  clientId: string;
}

export function createSubmissionKey(): SubmissionKey {
  return {clientId: randomUUID()};
}
