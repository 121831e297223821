import type {ErrorCode, FieldErrorCode} from './types';

/** Failures for which the server sent no error body. */
export type TransportErrorCode = 'network' | 'timeout' | 'unexpected_response';
export type ApiErrorCode = ErrorCode | TransportErrorCode;

interface ErrorBody {
  code: ApiErrorCode;
  field_errors?: Record<string, FieldErrorCode> | null;
  retry_after_seconds?: number | null;
}

export class ApiError extends Error {
  readonly code: ApiErrorCode;
  /** The HTTP status, or 0 when no response arrived. */
  readonly status: number;
  readonly fieldErrors: Record<string, FieldErrorCode>;
  readonly retryAfterSeconds: number | null;

  constructor(status: number, body: ErrorBody) {
    super(`API request failed with status ${status} and code ${body.code}`);
    this.name = 'ApiError';
    this.code = body.code;
    this.status = status;
    this.fieldErrors = body.field_errors ?? {};
    this.retryAfterSeconds = body.retry_after_seconds ?? null;
  }

  /** True when the same request may succeed later without any change. */
  get isTransient(): boolean {
    return this.status === 0 || this.status >= 500;
  }
}

function isErrorBody(value: unknown): value is ErrorBody {
  return (
    typeof value === 'object' &&
    value !== null &&
    'code' in value &&
    typeof value.code === 'string'
  );
}

/** Parses an error response. A proxy's HTML page becomes `unexpected_response`. */
export function parseApiError(status: number, bodyText: string): ApiError {
  let body: unknown;
  try {
    body = JSON.parse(bodyText);
  } catch {
    body = null;
  }
  return new ApiError(
    status,
    isErrorBody(body) ? body : {code: 'unexpected_response'},
  );
}

export function hasErrorCode(
  error: unknown,
  ...codes: ApiErrorCode[]
): boolean {
  return error instanceof ApiError && codes.includes(error.code);
}

/** For a DELETE: a retry after a lost response finds the target already deleted, which is a success. */
export function ignoreNotFound(error: unknown): void {
  if (!hasErrorCode(error, 'not_found')) {
    throw error;
  }
}
