import { useMemo, useState } from 'react';

import type { Endpoints, MaxTransfers, Plan, PlanOption } from '../models/plan';
import { planTrip } from '../services/planner/planTrip';
import { useCatalogue } from './useCatalogue';

interface Selection {
  /** The endpoints that this selection belongs to. */
  endpoints: Endpoints;
  maxTransfers: MaxTransfers;
  optionId: string | null;
  isOpen: boolean;
  /** Null while the map frames the whole trip. */
  framedLegIndex: number | null;
}

export interface PlanOptions extends Pick<Selection, 'maxTransfers' | 'framedLegIndex'> {
  /** Null until both endpoints are set. */
  plan: Plan | null;
  /** The option drawn on the map; null when the suggested walk is, or when there is none. */
  shownOption: PlanOption | null;
  /** The option whose steps are in the panel. */
  openedOption: PlanOption | null;
  openOption: (optionId: string) => void;
  closeOption: () => void;
  frameLeg: (legIndex: number) => void;
  allowTwoTransfers: () => void;
}

function createSelection(endpoints: Endpoints): Selection {
  return { endpoints, maxTransfers: 1, optionId: null, isOpen: false, framedLegIndex: null };
}

/** Plans the trip between `endpoints`. The rider's selection is reset when they change. */
export function usePlanOptions(endpoints: Endpoints): PlanOptions {
  const index = useCatalogue();
  const [storedSelection, setSelection] = useState(() => createSelection(endpoints));
  const selection =
    storedSelection.endpoints === endpoints ? storedSelection : createSelection(endpoints);
  const { maxTransfers, framedLegIndex } = selection;
  const { origin, destination } = endpoints;

  const plan = useMemo(
    () => origin && destination && planTrip(index, origin, destination, maxTransfers),
    [destination, index, maxTransfers, origin],
  );
  const selectedOption = plan?.options.find(({ id }) => id === selection.optionId) ?? null;
  const defaultOption = plan?.walk ? null : (plan?.options[0] ?? null);

  return {
    plan,
    maxTransfers,
    framedLegIndex,
    shownOption: selectedOption ?? defaultOption,
    openedOption: selection.isOpen ? selectedOption : null,
    openOption: (optionId) => setSelection({ ...selection, optionId, isOpen: true }),
    closeOption: () =>
      setSelection({
        ...selection,
        // The map returns to the suggested walk, which has no card to select it with.
        optionId: plan?.walk ? null : selection.optionId,
        isOpen: false,
        framedLegIndex: null,
      }),
    frameLeg: (legIndex) => setSelection({ ...selection, framedLegIndex: legIndex }),
    allowTwoTransfers: () => setSelection({ ...selection, maxTransfers: 2 }),
  };
}
