import type { ComponentType, Ref } from 'react';

import type { LatLon } from './geo';
import type { ShapePoint } from './shape';

export type MapLineKind = 'route' | 'muted' | 'network' | 'walk';

export interface MapLine {
  id: string;
  /** `#RRGGBB`. The map corrects a colour that would be invisible on the current theme. */
  color: string;
  points: readonly LatLon[];
  kind: MapLineKind;
}

export interface MapStop extends LatLon {
  id: string;
  name: string;
  color: string;
  isSelected: boolean;
}

export interface MapVehicle extends LatLon {
  id: string;
  type: 'saw_pass' | 'boarded' | 'trip';
  mode: 'bus' | 'transmetro' | 'metro';
  color: string;
  /** Direction of travel in degrees, clockwise from north. */
  bearing: number;
  /** Localized text of the label pill, which is also the marker's accessible name. */
  label: string;
  isFaded: boolean;
  isDimmed: boolean;
  isOwn: boolean;
  isPremium: boolean;
  isSelected: boolean;
  /**
   * A slice of the shape that ends at `lat`, `lon`. When the position changes, the marker glides
   * from the closest point of this path to its end. Without a path it moves at once.
   */
  path?: ShapePoint[];
}

export interface MapPin extends LatLon {
  kind: 'origin' | 'destination' | 'exit';
}

export interface MapRider extends LatLon {
  accuracyM: number | null;
}

export type MapCamera =
  | { type: 'fit'; points: readonly LatLon[]; maxZoom: number }
  | { type: 'center'; center: LatLon; zoom: number };

/** Width in points of each edge that panels cover. */
export interface MapInsets {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

export interface MapAppearance {
  isDark: boolean;
  isMotionReduced: boolean;
  /** Multiplies the text size of the vehicles' labels. */
  fontScale: number;
  /** BCP 47 tag of the labels' language. */
  language: string;
  /** The map's accessible name. */
  title: string;
}

/** Everything that the map page draws. The app sends each property only when it changes. */
export interface MapScene {
  appearance: MapAppearance;
  insets: MapInsets;
  lines: readonly MapLine[];
  stops: readonly MapStop[];
  vehicles: readonly MapVehicle[];
  pins: readonly MapPin[];
  rider: MapRider | null;
  /** Applied when it changes by value; null leaves the camera where it is. */
  camera: MapCamera | null;
}

export interface MapHostHandle {
  postMessage(message: string): void;
}

export interface MapHostProps {
  ref: Ref<MapHostHandle>;
  onMessage(message: string): void;
  /** The page could not be loaded, or the system killed its render process. */
  onTerminate(): void;
}

/** Runs the map page and reads the bundled tile archive for it. */
export interface MapHost {
  View: ComponentType<MapHostProps>;
  /** Resolves to the archive's bytes from `offset`, fewer than `length` at the end of the file. */
  readTileRange(offset: number, length: number): Promise<Uint8Array>;
}
