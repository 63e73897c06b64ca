export interface GoogleSignInAdapter {
  /** False when this platform has no OAuth client ID; the Google button is then hidden. */
  isConfigured: boolean;
  /** Resolves to an ID token whose `nonce` claim is `nonce`, or to null when the rider cancels. */
  requestIdToken(nonce: string): Promise<string | null>;
}
