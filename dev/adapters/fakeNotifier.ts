import type { LocalNotification, LocalNotifier } from '../../src/models/notifications';

export interface FakeNotifier extends LocalNotifier {
  /** Every notification passed to `show`, oldest first. */
  readonly shown: LocalNotification[];
  setPermissionAnswer(isGranted: boolean): void;
}

export function createFakeNotifier(): FakeNotifier {
  const shown: LocalNotification[] = [];
  let permissionAnswer = true;
  return {
    shown,
    setPermissionAnswer(isGranted) {
      permissionAnswer = isGranted;
    },
    requestPermission: async () => permissionAnswer,
    async show(notification) {
      shown.push(notification);
    },
  };
}
