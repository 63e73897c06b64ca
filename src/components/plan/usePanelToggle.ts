import { useRef, useState } from 'react';

import type { MapPanelHandle } from '../common/MapPanel';

/** Lets a control inside a `MapPanel` expand and collapse it. Spread `panelProps` on the panel. */
export function usePanelToggle() {
  const ref = useRef<MapPanelHandle>(null);
  const [isExpanded, onExpandedChange] = useState(false);
  const toggle = (): void => (isExpanded ? ref.current?.collapse() : ref.current?.expand());
  return { isExpanded, toggle, panelProps: { ref, onExpandedChange } };
}
