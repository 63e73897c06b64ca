import type { DirectionId } from '../models/api';
import { createMemoryStore } from './persistence';

export interface ChosenStop {
  routeId: string;
  directionId: DirectionId;
  stopIndex: number;
}

/** The stop that the rider tapped, which replaces the nearest one until the next launch. */
export const useRiderStopStore = createMemoryStore<{ chosenStop: ChosenStop | null }>({
  chosenStop: null,
});

export function chooseRiderStop(chosenStop: ChosenStop | null): void {
  useRiderStopStore.setState({ chosenStop });
}
