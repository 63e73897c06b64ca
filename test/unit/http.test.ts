import { ApiError, NetworkError } from '../../src/services/api/errors';
import { createRequestSender } from '../../src/services/api/http';

const INVALID_SESSION = { code: 'invalid_session', message: 'Sign in again.' };

function createSender(status, data, getToken = async () => 'token') {
  const callbacks = { onUnauthorized: jest.fn(), onReachabilityChange: jest.fn() };
  const transport = jest.fn(async (config) => ({
    config,
    status,
    data,
    headers: {},
    statusText: '',
  }));
  return {
    ...callbacks,
    transport,
    send: createRequestSender({ baseUrl: '', transport, getToken, ...callbacks }),
  };
}

test('a request carries the bearer token and a 10 second timeout', async () => {
  const { send, transport } = createSender(204, '');
  await send({ url: '/me' });
  expect(transport.mock.calls[0][0]).toMatchObject({
    timeout: 10_000,
    headers: { Authorization: 'Bearer token' },
  });
});

test('an error body becomes an ApiError with its code and wait', async () => {
  const { send } = createSender(422, {
    code: 'rate_limited',
    message: 'Wait.',
    retryAfterSeconds: 60,
  });
  await expect(send({ url: '/reports' })).rejects.toMatchObject({
    code: 'rate_limited',
    retryAfterSeconds: 60,
  });
});

test.each([200, 401, 502])(
  'an HTML page with status %i means offline, not signed out',
  async (status) => {
    const { send, onUnauthorized, onReachabilityChange } = createSender(status, '<html></html>');
    await expect(send({ url: '/me' })).rejects.toBeInstanceOf(NetworkError);
    expect(onReachabilityChange).toHaveBeenCalledWith(false);
    expect(onUnauthorized).not.toHaveBeenCalled();
  },
);

test.each([
  ['/me', 1],
  ['/auth/login', 0],
])('a 401 from %s ends the session %i times', async (url, callCount) => {
  const { send, onUnauthorized } = createSender(401, INVALID_SESSION);
  await expect(send({ url })).rejects.toBeInstanceOf(ApiError);
  expect(onUnauthorized).toHaveBeenCalledTimes(callCount);
});

test('a late 401 for a replaced token does not end the new session', async () => {
  const getToken = jest.fn().mockResolvedValueOnce('old').mockResolvedValue('new');
  const { send, onUnauthorized } = createSender(401, INVALID_SESSION, getToken);
  await expect(send({ url: '/me' })).rejects.toBeInstanceOf(ApiError);
  expect(onUnauthorized).not.toHaveBeenCalled();
});

test('a 401 for a guest ends no session', async () => {
  const { send, onUnauthorized } = createSender(401, INVALID_SESSION, async () => null);
  await expect(send({ url: '/me' })).rejects.toBeInstanceOf(ApiError);
  expect(onUnauthorized).not.toHaveBeenCalled();
});
