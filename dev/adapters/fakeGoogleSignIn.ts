import type { GoogleSignInAdapter } from '../../src/models/googleSignIn';
import { createPromptOverlay } from './promptOverlay';

interface FakeAccount {
  subject: string;
  verified_email: string;
  given_name: string;
}

export function createFakeGoogleSignIn() {
  const { Overlay, requestChoice } = createPromptOverlay<FakeAccount | 'failure' | null>({
    title: 'Test account chooser',
    description: 'Choose an account to continue to Ahí Viene',
    choices: {
      'ana@example.com': { subject: '1001', verified_email: 'ana@example.com', given_name: 'Ana' },
      'beto@example.com': {
        subject: '1002',
        verified_email: 'beto@example.com',
        given_name: 'Beto',
      },
      'Fail the sign-in': 'failure',
      'Close the chooser': null,
    },
  });

  const adapter: GoogleSignInAdapter = {
    isConfigured: true,
    /** The dev server's fake verifier accepts unsigned JSON as the token. */
    async requestIdToken(nonce) {
      const choice = await requestChoice();
      if (choice === 'failure') throw new Error('The fake Google sign-in failed');
      return choice && JSON.stringify({ ...choice, nonce });
    },
  };
  return { ...adapter, Overlay };
}
