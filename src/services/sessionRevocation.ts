import {focusManager, onlineManager} from '@tanstack/react-query';
import {hasErrorCode} from './api/ApiError';
import {api} from './api/client';
import type {TokenStorage} from './appServices';

/** The stored value holds every pending token. A bearer token contains no space. */
const TOKEN_SEPARATOR = ' ';

async function readPendingTokens(storage: TokenStorage): Promise<string[]> {
  return (await storage.readToken())?.split(TOKEN_SEPARATOR) ?? [];
}

function writePendingTokens(
  storage: TokenStorage,
  tokens: string[],
): Promise<void> {
  return tokens.length === 0
    ? storage.deleteToken()
    : storage.writeToken(tokens.join(TOKEN_SEPARATOR));
}

/** Returns true when the server no longer accepts `token`. */
async function requestRevocation(token: string): Promise<boolean> {
  try {
    await api.POST('/auth/logout', {
      headers: {Authorization: `Bearer ${token}`},
    });
    return true;
  } catch (error) {
    return hasErrorCode(error, 'unauthenticated');
  }
}

async function revokePendingToken(
  token: string,
  storage: TokenStorage,
): Promise<void> {
  if (await requestRevocation(token)) {
    const tokens = await readPendingTokens(storage);
    await writePendingTokens(
      storage,
      tokens.filter(pendingToken => pendingToken !== token),
    );
  }
}

async function revokePendingTokens(storage: TokenStorage): Promise<void> {
  for (const token of await readPendingTokens(storage)) {
    await revokePendingToken(token, storage);
  }
}

/**
 * Starts to end the server session of `token`, with its push registration, and
 * resolves before the response. `token` is pending in `storage` until the server confirms.
 */
export async function queueRevocation(
  token: string,
  storage: TokenStorage,
): Promise<void> {
  try {
    const tokens = await readPendingTokens(storage);
    await writePendingTokens(storage, [...tokens, token]);
  } finally {
    // Sent after a keystore error too, when it is the only attempt.
    revokePendingToken(token, storage).catch(() => {});
  }
}

/** Retries pending revocations now, on reconnect and on return to the foreground. Returns a function that stops it. */
export function startRevocationRetries(storage: TokenStorage): () => void {
  function retryRevocations(): void {
    if (onlineManager.isOnline()) {
      // A keystore error leaves the tokens for the next attempt.
      revokePendingTokens(storage).catch(() => {});
    }
  }

  const unsubscribeFunctions = [
    onlineManager.subscribe(retryRevocations),
    focusManager.subscribe(retryRevocations),
  ];
  retryRevocations();
  return (): void => unsubscribeFunctions.forEach(unsubscribe => unsubscribe());
}
