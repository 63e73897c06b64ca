import type { LocationPermission, Position } from '../models/location';
import { createMemoryStore } from './persistence';

interface LocationState {
  /** Null until the permission has been read. */
  permission: LocationPermission | null;
  position: Position | null;
  /** True when the device produced no position in time, or location services are off. */
  isUnavailable: boolean;
}

export const useLocationStore = createMemoryStore<LocationState>({
  permission: null,
  position: null,
  isUnavailable: false,
});
