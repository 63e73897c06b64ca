import type { TripTarget } from '../services/trip/tripRoute';
import { createMemoryStore } from './persistence';

interface SharingFlowState {
  isStarting: boolean;
  /** The trip that the rider asked to share while another one is active. */
  conflictingTarget: TripTarget | null;
}

export const useSharingFlowStore = createMemoryStore<SharingFlowState>({
  isStarting: false,
  conflictingTarget: null,
});

export function setConflictingTarget(conflictingTarget: TripTarget | null): void {
  useSharingFlowStore.setState({ conflictingTarget });
}
