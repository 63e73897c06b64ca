export interface LocalNotification {
  title: string;
  body: string;
  /** The route that a tap on the notification opens. */
  routeId?: string;
}

/** Notifications that the device raises itself, with no push vendor. */
export interface LocalNotifier {
  /**
   * Creates the Android channel, which Settings lists as `channelName`, then prompts if needed.
   * Resolves to whether notifications are allowed.
   */
  requestPermission(channelName: string): Promise<boolean>;
  /** Shows `notification` at once with a vibration, in the foreground or the background. */
  show(notification: LocalNotification): Promise<void>;
}
