import KDBush from 'kdbush';

import type { Network, Route, RouteDirection, Stop } from '../../models/api';
import type { LatLon } from '../../models/geo';
import { memoizeByObject } from '../../utils/memoize';
import { getSearchBox, measureDistance } from '../geometry/distance';

const SPATIAL_INDEX_NODE_SIZE = 16;

export interface StopNode {
  stop: Stop;
  /** Position in `StopGraph.nodes`. */
  index: number;
  visits: StopVisit[];
}

/** The ordered stop visits of one route direction. */
export interface StopPattern {
  route: Route;
  /** Position of `route` in the network's routes. */
  routeIndex: number;
  direction: RouteDirection;
  visits: StopVisit[];
}

export interface StopVisit {
  node: StopNode;
  pattern: StopPattern;
  /** Position in `pattern.visits`. */
  index: number;
  distanceAlongM: number;
}

export interface NodeMatch {
  node: StopNode;
  distanceM: number;
}

/** Stops linked to the directions that visit them, with a spatial index. */
export interface StopGraph {
  nodes: StopNode[];
  routeCount: number;
  spatialIndex: KDBush;
}

export const getStopGraph = memoizeByObject(({ stops, routes }: Network): StopGraph => {
  const nodesById = new Map<string, StopNode>();
  const spatialIndex = new KDBush(stops.length, SPATIAL_INDEX_NODE_SIZE);
  const nodes = stops.map((stop, index) => {
    const node: StopNode = { stop, index, visits: [] };
    nodesById.set(stop.id, node);
    spatialIndex.add(stop.lon, stop.lat);
    return node;
  });
  spatialIndex.finish();

  routes.forEach((route, routeIndex) => {
    for (const direction of route.directions) {
      const pattern: StopPattern = { route, routeIndex, direction, visits: [] };
      pattern.visits = direction.stopIds.map((stopId, index) => {
        const node = nodesById.get(stopId);
        if (!node) throw new Error(`Route ${route.id} refers to unknown stop ${stopId}`);
        const visit = { node, pattern, index, distanceAlongM: direction.stopDistancesM[index] };
        node.visits.push(visit);
        return visit;
      });
    }
  });
  return { nodes, routeCount: routes.length, spatialIndex };
});

/** Returns the stops at most `radiusM` from `point`, in no particular order. */
export function findNodesWithin(graph: StopGraph, point: LatLon, radiusM: number): NodeMatch[] {
  const matches: NodeMatch[] = [];
  for (const nodeIndex of graph.spatialIndex.range(...getSearchBox(point, radiusM))) {
    const node = graph.nodes[nodeIndex];
    const distanceM = measureDistance(point, node.stop);
    if (distanceM <= radiusM) matches.push({ node, distanceM });
  }
  return matches;
}
