import { useEffect } from 'react';

import { i18n, resolveLanguage } from '../i18n';
import type { DeviceAdapter } from '../models/adapters';
import { usePreferencesStore } from '../stores/preferencesStore';
import { useAdapters } from './useAdapters';
import { useIsAppActive } from './useIsAppActive';

export function applyLanguagePreference(device: DeviceAdapter): void {
  const preference = usePreferencesStore.getState().language;
  const language =
    preference === 'system' ? resolveLanguage(device.getLanguageCodes()) : preference;
  if (language !== i18n.language) void i18n.changeLanguage(language);
}

/** Follows the preference, and the device's language, which Android changes without a restart. */
export function useLanguageSync(): void {
  const { device } = useAdapters();
  const preference = usePreferencesStore((state) => state.language);
  const isAppActive = useIsAppActive();
  useEffect(() => applyLanguagePreference(device), [device, isAppActive, preference]);
}
