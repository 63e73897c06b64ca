import type { PushMessage, PushService } from '../../src/models/push';

export function createFakePush() {
  const listeners = new Set<(message: PushMessage) => void>();
  let tokenIndex = 1;
  let registration: { token: string; onTokenChange: () => void } | null = null;

  const service: PushService = {
    getDeviceToken: async () => ({ token: `fake-token-${tokenIndex}`, platform: 'android' }),
    register({ token }, onTokenChange) {
      registration = { token, onTokenChange };
    },
    async unregister() {
      registration = null;
    },
    onMessage(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };

  return {
    ...service,
    getRegisteredToken: () => registration?.token ?? null,
    replaceToken() {
      tokenIndex += 1;
      registration?.onTokenChange();
    },
    /** Delivers `message` as if the rider had tapped its notification. */
    emitMessage: (message: PushMessage) => listeners.forEach((listener) => listener(message)),
  };
}
