import Flatbush from 'flatbush';

import type { Route, RouteDirection } from '../../models/api';
import type { LatLon } from '../../models/geo';
import { memoizeByObject } from '../../utils/memoize';
import type { CatalogueIndex } from '../../models/catalogue';

/** Indexing runs of segments instead of single ones makes the index this many times smaller. */
const SEGMENTS_PER_RUN = 16;

/** The consecutive segments from `points[firstIndex]` to `points[lastIndex]`, with their bounds. */
export interface SegmentRun {
  route: Route;
  direction: RouteDirection;
  points: LatLon[];
  firstIndex: number;
  lastIndex: number;
  west: number;
  south: number;
  east: number;
  north: number;
}

function splitIntoRuns(route: Route, direction: RouteDirection, points: LatLon[]): SegmentRun[] {
  const runs: SegmentRun[] = [];
  for (let firstIndex = 0; firstIndex < points.length - 1; firstIndex += SEGMENTS_PER_RUN) {
    const lastIndex = Math.min(firstIndex + SEGMENTS_PER_RUN, points.length - 1);
    let { lon: west, lat: south, lon: east, lat: north } = points[firstIndex];
    for (let index = firstIndex + 1; index <= lastIndex; index++) {
      const { lat, lon } = points[index];
      if (lon < west) west = lon;
      if (lon > east) east = lon;
      if (lat < south) south = lat;
      if (lat > north) north = lat;
    }
    runs.push({ route, direction, points, firstIndex, lastIndex, west, south, east, north });
  }
  return runs;
}

/** Builds the R-tree of all shapes. The network must have at least one route. */
export const getSegmentIndex = memoizeByObject((index: CatalogueIndex) => {
  const runs = index.network.routes.flatMap((route) =>
    route.directions.flatMap((direction) =>
      splitIntoRuns(route, direction, index.getShape(direction).points),
    ),
  );
  const spatialIndex = new Flatbush(runs.length);
  for (const run of runs) spatialIndex.add(run.west, run.south, run.east, run.north);
  spatialIndex.finish();
  return { runs, spatialIndex };
});
