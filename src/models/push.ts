export interface PushToken {
  token: string;
  platform: 'ios' | 'android';
}

export interface PushMessage {
  /** The route that the message names, if any. */
  routeId: string | null;
}

export interface PushService {
  /** Resolves to null when the device has no token, which is normal without push credentials. */
  getDeviceToken(): Promise<PushToken | null>;
  /** Starts receiving messages for `token`; `onTokenChange` is called if the system replaces it. */
  register(token: PushToken, onTokenChange: () => void): void;
  /** Invalidates the registered token, so that this device receives no more messages. */
  unregister(): Promise<void>;
  /** Subscribes to messages that the rider opens, including the one that launched the app. */
  onMessage(listener: (message: PushMessage) => void): () => void;
}
