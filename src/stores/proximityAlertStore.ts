import { createMemoryStore } from './persistence';

/** `target` identifies the route direction whose vehicles the rider is waiting for. */
export const useProximityAlertStore = createMemoryStore<{ target: string | null }>({
  target: null,
});

export function setAlertTarget(target: string | null): void {
  useProximityAlertStore.setState({ target });
}
