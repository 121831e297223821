import {api, unwrapResponse} from '../src/services/api/client';
import {configureApi} from '../src/services/api/config';
import {getErrorMessage} from '../src/services/api/errorMessages';
import {API_URL, createErrorResponse, mockApi} from './support/mockApi';

beforeEach(() => {
  configureApi({
    baseUrl: API_URL,
    getToken: () => 'token-1',
    onError: () => {},
  });
});

afterEach(() => jest.useRealTimers());

it('sends the token and returns the body', async () => {
  const requests = mockApi({'GET /me': () => ({like_balance: 3})});

  expect(await unwrapResponse(api.GET('/me'))).toEqual({like_balance: 3});
  expect(requests[0].headers.get('Authorization')).toBe('Bearer token-1');
});

it('rejects with the code and field errors of an error body', async () => {
  mockApi({
    'GET /me': () =>
      createErrorResponse(422, {
        code: 'validation_failed',
        field_errors: {nickname: 'too_long'},
      }),
  });

  await expect(api.GET('/me')).rejects.toMatchObject({
    code: 'validation_failed',
    fieldErrors: {nickname: 'too_long'},
  });
});

it('reports an HTML error page as a transient unexpected response', async () => {
  mockApi({'GET /me': () => new Response('<html>', {status: 502})});

  await expect(api.GET('/me')).rejects.toMatchObject({
    code: 'unexpected_response',
    isTransient: true,
  });
});

it('reports a failed connection as a network error', async () => {
  mockApi({'GET /me': () => Promise.reject(new TypeError('connection reset'))});

  await expect(api.GET('/me')).rejects.toMatchObject({code: 'network'});
});

it('aborts a request that never completes', async () => {
  jest.useFakeTimers();
  global.fetch = (_request, {signal}) =>
    new Promise((_resolve, reject) => signal.addEventListener('abort', reject));

  const result = api.GET('/me').catch(error => error);
  await jest.advanceTimersByTimeAsync(15_000);

  expect(await result).toMatchObject({code: 'timeout'});
});

it('times out when the response body never settles, as on Android', async () => {
  jest.useFakeTimers();
  global.fetch = async () => ({ok: true, text: () => new Promise(() => {})});

  const result = api.GET('/me').catch(error => error);
  await jest.advanceTimersByTimeAsync(15_000);

  expect(await result).toMatchObject({code: 'timeout'});
});

it('tells the user when a rate limit ends', async () => {
  mockApi({
    'GET /me': () =>
      createErrorResponse(429, {
        code: 'rate_limited',
        retry_after_seconds: 130,
      }),
  });

  expect(await api.GET('/me').catch(getErrorMessage)).toContain('3分後');
});

it('uses the generic message for an unknown code', async () => {
  mockApi({'GET /me': () => createErrorResponse(409, {code: 'added_later'})});

  expect(await api.GET('/me').catch(getErrorMessage)).toBe(
    '問題が起きました。もう一度お試しください。',
  );
});
