import {getLanguage} from '../../i18n';
import type {ApiError} from './ApiError';

export interface ApiConfig {
  /** The server's address, without a trailing slash. */
  baseUrl: string;
  getToken: () => string | null;
  onSuccess?: () => void;
  /** Receives each failure, with the token that its request carried. */
  onError: (error: ApiError, requestToken: string | null) => void;
}

let currentConfig: ApiConfig | null = null;

export function configureApi(config: ApiConfig): void {
  currentConfig = config;
}

export function getApiConfig(): ApiConfig {
  if (currentConfig === null) {
    throw new Error('configureApi must be called before the first request');
  }
  return currentConfig;
}

/** Resolves a server path, such as `/photos/<key>`, against the API address. */
export function resolveApiUrl(path: string): string {
  return getApiConfig().baseUrl + path;
}

export function getRequestHeaders(
  token: string | null,
): Record<string, string> {
  return {
    'Accept-Language': getLanguage(),
    ...(token !== null && {Authorization: `Bearer ${token}`}),
  };
}

/** Validates the API address of a release build and removes trailing slashes. */
export function parseReleaseApiUrl(value: string | undefined): string {
  if (value === undefined || !/^https:\/\/[^/\s]\S*$/.test(value)) {
    throw new Error(
      `EXPO_PUBLIC_API_URL must be an https:// address, got ${JSON.stringify(
        value,
      )}`,
    );
  }
  return value.replace(/\/+$/, '');
}
