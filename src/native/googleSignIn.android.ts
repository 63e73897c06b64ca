import { GoogleOneTapSignIn } from 'react-native-nitro-google-signin';

import type { GoogleSignInAdapter } from '../models/googleSignIn';

const WEB_CLIENT_ID = process.env.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID ?? '';

/** Signs in through Android's Credential Manager. */
export const nativeGoogleSignIn: GoogleSignInAdapter = {
  isConfigured: WEB_CLIENT_ID !== '',

  async requestIdToken(nonce) {
    GoogleOneTapSignIn.configure({ webClientId: WEB_CLIENT_ID, nonce });
    await GoogleOneTapSignIn.checkPlayServices();
    const { type, data } = await GoogleOneTapSignIn.presentExplicitSignIn();
    if (type === 'cancelled') return null;
    if (!data) throw new Error(`Credential Manager returned "${type}" without an ID token`);
    return data.idToken;
  },
};
