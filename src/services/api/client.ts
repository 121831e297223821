import createClient from 'openapi-fetch';
import {ApiError, parseApiError} from './ApiError';
import {getApiConfig, getRequestHeaders, resolveApiUrl} from './config';
import type {paths} from './schema';

const REQUEST_TIMEOUT_MS = 15_000;

/** Resolves the path per request: the entry point supplies the address after this module loads. */
class ApiRequest extends Request {
  constructor(path: RequestInfo | URL, init?: RequestInit) {
    super(resolveApiUrl(String(path)), init);
  }
}

/** On Android, Expo's `response.text()` never settles after an abort or a lost connection. */
function readBodyText(
  response: Response,
  signal: AbortSignal,
): Promise<string> {
  return new Promise((resolve, reject) => {
    signal.addEventListener('abort', () =>
      reject(new Error('request aborted while reading the response body')),
    );
    response.text().then(resolve, reject);
  });
}

/** Reads the entire body within the timeout, since a connection can stall after the headers. */
async function fetchWithTimeout(request: Request): Promise<Response> {
  const controller = new AbortController();
  const abortRequest = (): void => controller.abort();
  const timeoutId = setTimeout(abortRequest, REQUEST_TIMEOUT_MS);
  request.signal?.addEventListener('abort', abortRequest);
  try {
    const response = await fetch(request, {signal: controller.signal});
    const bodyText = await readBodyText(response, controller.signal);
    if (!response.ok) {
      throw parseApiError(response.status, bodyText);
    }
    return new Response(bodyText || null, {status: response.status});
  } catch (error) {
    if (error instanceof ApiError || request.signal?.aborted) {
      throw error;
    }
    throw new ApiError(0, {
      code: controller.signal.aborted ? 'timeout' : 'network',
    });
  } finally {
    clearTimeout(timeoutId);
    request.signal?.removeEventListener('abort', abortRequest);
  }
}

async function sendRequest(request: Request): Promise<Response> {
  const {getToken, onSuccess, onError} = getApiConfig();
  // A request with its own credentials does not belong to the current session.
  const token = request.headers.has('Authorization') ? null : getToken();
  for (const [name, value] of Object.entries(getRequestHeaders(token))) {
    request.headers.set(name, value);
  }
  try {
    const response = await fetchWithTimeout(request);
    onSuccess?.();
    return response;
  } catch (error) {
    if (error instanceof ApiError) {
      onError(error, token);
    }
    throw error;
  }
}

/** The typed client. A call rejects with `ApiError` unless the status is 2xx. */
export const api = createClient<paths>({
  Request: ApiRequest,
  fetch: sendRequest,
  // The server reads a list parameter as comma-separated values.
  querySerializer: {array: {style: 'form', explode: false}},
});

/** Returns the body of a call: `unwrapResponse(api.GET('/me'))`. */
export async function unwrapResponse<Data>(
  call: Promise<{data?: Data}>,
): Promise<Data> {
  // `api` rejects on every failure, so `data` is the operation's success body.
  return (await call).data as Data;
}
