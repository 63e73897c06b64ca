import type { LatLon } from './geo';

export interface ShapePoint extends LatLon {
  distanceAlongM: number;
}

/** The decoded line of one route direction. It has at least two points. */
export interface Shape {
  points: ShapePoint[];
  lengthM: number;
}

export interface ShapePosition extends ShapePoint {
  /** Direction of travel, in degrees clockwise from north, in [0, 360). */
  bearing: number;
}

export interface ShapeProjection extends ShapePosition {
  /** Distance from the projected point to the shape. */
  offsetM: number;
}

/** An inclusive range of distances along a shape. */
export interface ShapeRange {
  fromM: number;
  toM: number;
}
