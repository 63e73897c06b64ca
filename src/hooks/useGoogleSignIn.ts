import { useMutation } from '@tanstack/react-query';

import { getErrorCode, NetworkError } from '../services/api/errors';
import { useAdapters } from './useAdapters';
import { useServices } from './useServices';
import { useStartSession } from './useSignIn';

type Failure = 'account_disabled' | 'offline' | 'other';

interface GoogleSignIn {
  signIn: () => void;
  isSigningIn: boolean;
  failure: Failure | null;
}

function classifyError(error: Error): Failure {
  if (error instanceof NetworkError) return 'offline';
  return getErrorCode(error) === 'account_disabled' ? 'account_disabled' : 'other';
}

export function useGoogleSignIn(): GoogleSignIn {
  const { api } = useServices();
  const { googleSignIn } = useAdapters();
  const startSession = useStartSession();
  const { mutate, isPending, error } = useMutation({
    async mutationFn() {
      const { nonce } = await api.createNonce();
      const idToken = await googleSignIn.requestIdToken(nonce);
      if (idToken !== null) await startSession(await api.logInWithGoogle(idToken));
    },
  });
  return { signIn: mutate, isSigningIn: isPending, failure: error && classifyError(error) };
}
