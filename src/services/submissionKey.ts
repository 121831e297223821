import {randomUUID} from 'expo-crypto';

/** An idempotency key with the content that it was issued for. */
export interface SubmissionKey {
  clientId: string;
  contentJson: string;
}

/**
 * Reuses `previousKey` for a retry of the same content. Edited content gets a
 * new key, because the server answers a known key with the original content.
 */
export function resolveSubmissionKey(
  previousKey: SubmissionKey | null,
  content: object,
): SubmissionKey {
  const contentJson = JSON.stringify(content);
  return previousKey?.contentJson === contentJson
    ? previousKey
    : {clientId: randomUUID(), contentJson};
}
