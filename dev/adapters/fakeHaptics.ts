import type { HapticsAdapter } from '../../src/models/adapters';

export interface FakeHaptics extends HapticsAdapter {
  events: ('success' | 'error' | 'selection')[];
}

export function createFakeHaptics(): FakeHaptics {
  const events: FakeHaptics['events'] = [];
  return {
    events,
    notifySuccess: () => void events.push('success'),
    notifyError: () => void events.push('error'),
    notifySelection: () => void events.push('selection'),
  };
}
