import type { PlanEndpoints } from '../../hooks/usePlanEndpoints';
import type { CatalogueIndex } from '../../models/catalogue';
import type { LatLon } from '../../models/geo';
import type { MapCamera, MapLine, MapPin, MapStop } from '../../models/map';
import type { PlanLeg, PlanOption } from '../../models/plan';
import type { Arrival } from '../../services/arrivals/arrivals';
import { sliceShape } from '../../services/geometry/shape';
import { getRouteColor } from '../../utils/color';

const MAX_FIT_ZOOM = 16;

interface TripSceneInput {
  origin: LatLon;
  destination: LatLon;
  option: PlanOption | null;
  isWalkSuggested: boolean;
  /** Null frames the whole trip. */
  framedLegIndex: number | null;
  walkColor: string;
}

interface TripScene {
  lines: MapLine[];
  stops: MapStop[];
  camera: MapCamera;
}

const toLatLon = ({ lat, lon }: LatLon): LatLon => ({ lat, lon });

function createRideLine(index: CatalogueIndex, leg: PlanLeg, legIndex: number): MapLine {
  const shape = index.getShape(leg.direction);
  const points = sliceShape(shape, leg.boardStop.distanceAlongM, leg.alightStop.distanceAlongM);
  return {
    id: `ride-${legIndex}`,
    kind: 'route',
    color: getRouteColor(leg.route),
    points: points.map(toLatLon),
  };
}

function createLegStops(index: CatalogueIndex, leg: PlanLeg): MapStop[] {
  const { route, direction, boardStop, alightStop } = leg;
  const color = getRouteColor(route);
  return index
    .getDirectionStops(direction)
    .slice(boardStop.index, alightStop.index + 1)
    .map(({ id, name, lat, lon, index: stopIndex }) => {
      const isSelected = stopIndex === boardStop.index || stopIndex === alightStop.index;
      return { id, name, lat, lon, color, isSelected };
    });
}

/** Draws the ridden part of each leg, and a straight dashed line for each walk. */
export function createTripScene(index: CatalogueIndex, input: TripSceneInput): TripScene {
  const { origin, destination, option, isWalkSuggested, framedLegIndex, walkColor } = input;
  const legs = option?.legs ?? [];
  const rideLines = legs.map((leg, legIndex) => createRideLine(index, leg, legIndex));

  const walkStarts = [origin, ...legs.map(({ alightStop }) => alightStop)].map(toLatLon);
  const walkEnds = [...legs.map(({ boardStop }) => boardStop), destination].map(toLatLon);
  const walkLines = walkStarts.map((start, walkIndex): MapLine => ({
    id: `walk-${walkIndex}`,
    kind: 'walk',
    color: walkColor,
    points: [start, walkEnds[walkIndex]],
  }));

  const framedLines =
    option && framedLegIndex !== null
      ? [rideLines[framedLegIndex], ...walkLines.slice(framedLegIndex, framedLegIndex + 2)]
      : [...rideLines, ...walkLines];
  return {
    lines: option || isWalkSuggested ? [...rideLines, ...walkLines] : [],
    stops: legs.flatMap((leg) => createLegStops(index, leg)),
    camera: {
      type: 'fit',
      points: framedLines.flatMap(({ points }) => points),
      maxZoom: MAX_FIT_ZOOM,
    },
  };
}

/** Returns the line from the farthest of `arrivals` to the boarding stop, if one is before it. */
export function createApproachLines(
  index: CatalogueIndex,
  leg: PlanLeg,
  arrivals: Arrival[],
): MapLine[] {
  const toM = leg.boardStop.distanceAlongM;
  const fromM = Math.min(...arrivals.map(({ vehicle }) => vehicle.distanceAlongM));
  if (fromM >= toM) return [];
  const points = sliceShape(index.getShape(leg.direction), fromM, toM).map(toLatLon);
  return [{ id: 'approach', kind: 'muted', color: getRouteColor(leg.route), points }];
}

/**
 * Returns a pin for each endpoint that is set, except the one under the crosshair and one that the
 * rider's own marker already shows.
 */
export function createEndpointPins({
  endpoints,
  pickingKind,
  isRiderLocationStale,
}: PlanEndpoints): MapPin[] {
  return (['origin', 'destination'] as const).flatMap((kind) => {
    const endpoint = endpoints[kind];
    if (!endpoint || kind === pickingKind) return [];
    return endpoint.isRiderLocation && !isRiderLocationStale ? [] : { kind, ...toLatLon(endpoint) };
  });
}
