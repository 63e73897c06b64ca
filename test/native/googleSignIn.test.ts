import { openAuthSessionAsync } from 'expo-web-browser';
import { Platform } from 'react-native';
import { GoogleOneTapSignIn } from 'react-native-nitro-google-signin';

jest.mock('expo-constants', () => ({ expoConfig: { ios: { bundleIdentifier: 'mx.example' } } }));
jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock('expo-crypto', () => {
  const crypto = jest.requireActual('node:crypto');
  return {
    CryptoDigestAlgorithm: {},
    CryptoEncoding: {},
    getRandomValues: (array) => crypto.randomFillSync(array),
    digestStringAsync: async (_, text) => crypto.hash('sha256', text, 'base64'),
  };
});
jest.mock('react-native-nitro-google-signin', () => ({
  GoogleOneTapSignIn: {
    configure: jest.fn(),
    checkPlayServices: jest.fn(),
    presentExplicitSignIn: jest.fn(),
  },
}));

process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID = 'ios-client';
process.env.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID = 'web-client';
const { nativeGoogleSignIn } = jest.requireActual('../../src/native/googleSignIn');

function redirectWith(query) {
  openAuthSessionAsync.mockImplementation(async (authorizationUrl, redirectUri) => {
    const state = new URL(authorizationUrl).searchParams.get('state');
    return { type: 'success', url: `${redirectUri}?state=${state}&${query}` };
  });
}

function mockTokenResponse(body) {
  return jest.spyOn(globalThis, 'fetch').mockResolvedValue({
    ok: true,
    headers: new Map([['content-type', 'application/json']]),
    json: async () => body,
    text: async () => JSON.stringify(body),
  });
}

if (Platform.OS === 'ios') {
  beforeEach(() => mockTokenResponse({ access_token: 'access', id_token: 'id-token' }));

  test('the authorization request carries the nonce, PKCE and the bundle redirect', async () => {
    redirectWith('code=code-1');

    await nativeGoogleSignIn.requestIdToken('nonce-1');

    const { searchParams } = new URL(openAuthSessionAsync.mock.lastCall[0]);
    expect(Object.fromEntries(searchParams)).toMatchObject({
      client_id: 'ios-client',
      redirect_uri: 'mx.example:/oauthredirect',
      response_type: 'code',
      code_challenge_method: 'S256',
      nonce: 'nonce-1',
    });
  });

  test('the code is exchanged for the ID token, with a verifier and no secret', async () => {
    redirectWith('code=code-1');

    expect(await nativeGoogleSignIn.requestIdToken('nonce-1')).toBe('id-token');
    expect(Object.fromEntries(new URLSearchParams(fetch.mock.lastCall[1].body))).toEqual({
      grant_type: 'authorization_code',
      client_id: 'ios-client',
      redirect_uri: 'mx.example:/oauthredirect',
      code: 'code-1',
      code_verifier: expect.stringMatching(/^\w{43,}$/),
    });
  });

  test('closing the browser resolves to null', async () => {
    openAuthSessionAsync.mockResolvedValue({ type: 'cancel' });

    expect(await nativeGoogleSignIn.requestIdToken('nonce-1')).toBeNull();
  });

  test('declining consent resolves to null', async () => {
    redirectWith('error=access_denied');

    expect(await nativeGoogleSignIn.requestIdToken('nonce-1')).toBeNull();
  });

  test('a failed exchange rejects', async () => {
    redirectWith('code=code-1');
    mockTokenResponse({ error: 'invalid_grant' });

    await expect(nativeGoogleSignIn.requestIdToken('nonce-1')).rejects.toMatchObject({
      code: 'invalid_grant',
    });
  });
} else {
  const { configure, presentExplicitSignIn } = GoogleOneTapSignIn;

  test('Credential Manager receives the nonce and returns the ID token', async () => {
    presentExplicitSignIn.mockResolvedValue({ type: 'success', data: { idToken: 'id-token' } });

    expect(await nativeGoogleSignIn.requestIdToken('nonce-1')).toBe('id-token');
    expect(configure).toHaveBeenLastCalledWith({ webClientId: 'web-client', nonce: 'nonce-1' });
  });

  test('closing the chooser resolves to null', async () => {
    presentExplicitSignIn.mockResolvedValue({ type: 'cancelled', data: null });

    expect(await nativeGoogleSignIn.requestIdToken('nonce-1')).toBeNull();
  });

  test('a device with no Google account rejects', async () => {
    presentExplicitSignIn.mockResolvedValue({ type: 'noSavedCredentialFound', data: null });

    await expect(nativeGoogleSignIn.requestIdToken('nonce-1')).rejects.toThrow('noSavedCredential');
  });
}
