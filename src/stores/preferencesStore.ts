import { z } from 'zod';

import { createPersistedStore } from './persistence';

const preferencesSchema = z.object({ language: z.enum(['system', 'es', 'en']) });

type Preferences = z.infer<typeof preferencesSchema>;
export type LanguagePreference = Preferences['language'];

export const usePreferencesStore = createPersistedStore<Preferences>(
  'preferences.v1',
  preferencesSchema,
  { language: 'system' },
);

export function setLanguagePreference(language: LanguagePreference): void {
  usePreferencesStore.setState({ language });
}
