import { useState } from 'react';

import type { LatLon } from '../models/geo';
import type { MapCamera } from '../models/map';
import type { EndpointKind } from '../models/plan';

const START_ZOOM = 13.5;
const TAP_ZOOM = 15.5;

interface CrosshairState {
  kind: EndpointKind | null;
  /** Undefined until the rider touches the map; null once they drag it. */
  camera?: MapCamera | null;
  point?: LatLon;
  isMoving?: boolean;
}

export interface Crosshair {
  /** The point under the crosshair; null while the map moves or before it reports its centre. */
  point: LatLon | null;
  camera: MapCamera | null;
  handleUserMove: () => void;
  handleCameraIdle: (center: LatLon) => void;
  centerOn: (point: LatLon) => void;
}

/** Tracks the map's centre while the rider picks `kind`, starting at `startPoint`. */
export function useCrosshair(kind: EndpointKind | null, startPoint: LatLon | null): Crosshair {
  const [state, setState] = useState<CrosshairState>({ kind });
  if (state.kind !== kind) setState({ kind });

  const startCamera: MapCamera | null = startPoint && {
    type: 'center',
    center: { lat: startPoint.lat, lon: startPoint.lon },
    zoom: START_ZOOM,
  };
  return {
    point: state.isMoving ? null : (state.point ?? startPoint),
    camera: state.camera === undefined ? startCamera : state.camera,
    handleUserMove: () => setState({ kind, camera: null, isMoving: true }),
    handleCameraIdle: (point) => setState((current) => ({ ...current, point, isMoving: false })),
    centerOn: (point) =>
      setState({ kind, point, camera: { type: 'center', center: point, zoom: TAP_ZOOM } }),
  };
}
