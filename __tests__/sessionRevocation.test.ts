import {onlineManager} from '@tanstack/react-query';
import {waitFor} from '@testing-library/react-native';
import {configureApi} from '../src/services/api/config';
import type {TokenStorage} from '../src/services/appServices';
import {
  queueRevocation,
  startRevocationRetries,
} from '../src/services/sessionRevocation';
import {API_URL, createErrorResponse, createServices, mockApi} from './support';

const onError = jest.fn();
let storage: TokenStorage;
let stopRetries: (() => void) | undefined;

function mockLogout(respond: () => unknown) {
  return mockApi({'POST /auth/logout': respond});
}

function failConnection(): never {
  throw new TypeError('connection reset');
}

function waitForEmptyStorage() {
  return waitFor(async () => expect(await storage.readToken()).toBeNull());
}

beforeEach(() => {
  onError.mockClear();
  storage = createServices().revocationStorage;
  configureApi({baseUrl: API_URL, getToken: () => 'current-token', onError});
});

afterEach(() => stopRetries?.());

it('removes the token when the server confirms the revocation', async () => {
  mockLogout(() => ({}));

  await queueRevocation('token-1', storage);

  await waitForEmptyStorage();
});

it('stores the token and resolves before the server responds', async () => {
  let respond!: (body: object) => void;
  const response = new Promise(resolve => (respond = resolve));
  mockLogout(() => response);

  await queueRevocation('token-1', storage);

  expect(await storage.readToken()).toBe('token-1');
  respond({});
  await waitForEmptyStorage();
});

it('requests the revocation when the keystore rejects the token', async () => {
  const requests = mockLogout(() => ({}));
  jest.spyOn(storage, 'writeToken').mockRejectedValue(new Error('locked'));

  await expect(queueRevocation('token-1', storage)).rejects.toThrow('locked');

  await waitFor(() => expect(requests).toHaveLength(1));
});

it('revokes each pending session with its own token after a reconnect', async () => {
  onlineManager.setOnline(false);
  mockLogout(failConnection);
  await queueRevocation('token-1', storage);
  await queueRevocation('token-2', storage);
  await waitFor(() => expect(onError).toHaveBeenCalledTimes(2));
  stopRetries = startRevocationRetries(storage);
  const requests = mockLogout(() => ({}));

  onlineManager.setOnline(true);

  await waitForEmptyStorage();
  expect(requests.map(({headers}) => headers.get('Authorization'))).toEqual([
    'Bearer token-1',
    'Bearer token-2',
  ]);
});

it('keeps the token after a server error', async () => {
  mockLogout(() => createErrorResponse(500, {code: 'internal_error'}));

  await queueRevocation('token-1', storage);
  await waitFor(() => expect(onError).toHaveBeenCalled());

  expect(await storage.readToken()).toBe('token-1');
});

it('drops an expired token without attributing the 401 to the current session', async () => {
  await storage.writeToken('token-1');
  mockLogout(() => createErrorResponse(401, {code: 'unauthenticated'}));

  stopRetries = startRevocationRetries(storage);

  await waitForEmptyStorage();
  expect(onError).toHaveBeenLastCalledWith(expect.anything(), null);
});
