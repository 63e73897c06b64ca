import { NotificationFeedbackType, notificationAsync, selectionAsync } from 'expo-haptics';

import type { HapticsAdapter } from '../models/adapters';

function ignoreFailure(feedback: Promise<void>): void {
  feedback.catch(() => undefined);
}

export const nativeHaptics: HapticsAdapter = {
  notifySuccess: () => ignoreFailure(notificationAsync(NotificationFeedbackType.Success)),
  notifyError: () => ignoreFailure(notificationAsync(NotificationFeedbackType.Error)),
  notifySelection: () => ignoreFailure(selectionAsync()),
};
