// The iOS adapter. Android resolves googleSignIn.android.ts, because Google accepts no
// custom-scheme redirect there.
import { AuthRequest, exchangeCodeAsync } from 'expo-auth-session';
import Constants from 'expo-constants';

import type { GoogleSignInAdapter } from '../models/googleSignIn';

const CLIENT_ID = process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID ?? '';

const DISCOVERY = {
  authorizationEndpoint: 'https://accounts.google.com/o/oauth2/v2/auth',
  tokenEndpoint: 'https://oauth2.googleapis.com/token',
};

export const nativeGoogleSignIn: GoogleSignInAdapter = {
  isConfigured: CLIENT_ID !== '',

  async requestIdToken(nonce) {
    const redirectUri = `${Constants.expoConfig?.ios?.bundleIdentifier}:/oauthredirect`;
    const request = new AuthRequest({
      clientId: CLIENT_ID,
      redirectUri,
      scopes: ['openid', 'email', 'profile'],
      extraParams: { nonce, prompt: 'select_account' },
    });

    const result = await request.promptAsync(DISCOVERY);
    // "access_denied" is the Cancel button of Google's consent page.
    if (result.type === 'error' && result.params.error !== 'access_denied') {
      throw new Error(`Google authorization failed: ${result.error?.code}`);
    }
    if (result.type !== 'success') return null;

    const { idToken } = await exchangeCodeAsync(
      {
        clientId: CLIENT_ID,
        redirectUri,
        code: result.params.code ?? '',
        extraParams: { code_verifier: request.codeVerifier ?? '' },
      },
      DISCOVERY,
    );
    if (!idToken) throw new Error('The token response has no id_token');
    return idToken;
  },
};
