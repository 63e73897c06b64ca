import type { ComponentType } from 'react';

export interface AdSlotProps {
  onRemoveAds: () => void;
}

/** The content of the banner under the map. Its container fixes the height. */
export type AdSlot = ComponentType<AdSlotProps>;
