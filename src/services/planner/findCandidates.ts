import { WALKING_SPEED_MPS } from '../../constants/speeds';
import type { Network, Route } from '../../models/api';
import type { LatLon } from '../../models/geo';
import type { MaxTransfers } from '../../models/plan';
import { memoizeByObject } from '../../utils/memoize';
import {
  findNodesWithin,
  getStopGraph,
  type NodeMatch,
  type StopGraph,
  type StopNode,
  type StopPattern,
  type StopVisit,
} from '../catalogue/stopGraph';
import { type RideEndpoint, sweepPattern } from './sweepPattern';

export const MAX_WALK_M = 800;
const MAX_TRANSFER_WALK_M = 300;

export interface Ride {
  previous: Ride | null;
  /** Distance walked to `board`. */
  walkM: number;
  board: StopVisit;
  alight: StopVisit;
}

/** The fastest trip on one sequence of routes. */
export interface Candidate {
  lastRide: Ride;
  finalWalkM: number;
  seconds: number;
}

/** The start of a trip, up to where the rider walks to the next boarding. */
interface PartialTrip {
  lastRide: Ride | null;
  seconds: number;
  /** The routes ridden so far, as digits in base `routeCount + 1`. */
  sequenceKey: number;
  walks: NodeMatch[];
}

interface Boarding extends RideEndpoint {
  previous: Ride | null;
  walkM: number;
}

interface Alighting extends RideEndpoint {
  walkM: number;
}

/** The fastest way to the destination after boarding at `board`, with no further transfer. */
interface FinalRide {
  board: StopVisit;
  alighting: Alighting;
  seconds: number;
  /** Another final ride from the same stop. A linked list allocates far less than an array a stop. */
  next: FinalRide | undefined;
}

/** Sparse, indexed by `StopNode.index`. */
type FinalRidesByNode = (FinalRide | undefined)[];

/** Transfer walks by `StopNode.index`, filled as searches reach each stop. */
const getTransferCache = memoizeByObject(
  (graph: StopGraph) => new Array<NodeMatch[] | undefined>(graph.nodes.length),
);

function getOrInsert<Key, Value>(map: Map<Key, Value>, key: Key, create: () => Value): Value {
  let value = map.get(key);
  if (value === undefined) {
    value = create();
    map.set(key, value);
  }
  return value;
}

function createTransferFinder(graph: StopGraph): (node: StopNode) => NodeMatch[] {
  const cache = getTransferCache(graph);
  return (node) => (cache[node.index] ??= findNodesWithin(graph, node.stop, MAX_TRANSFER_WALK_M));
}

function findFinalRides(graph: StopGraph, destination: LatLon): FinalRidesByNode {
  const alightingsByPattern = new Map<StopPattern, Alighting[]>();
  for (const { node, distanceM } of findNodesWithin(graph, destination, MAX_WALK_M)) {
    for (const visit of node.visits) {
      const { pattern } = visit;
      const alightings = getOrInsert(alightingsByPattern, pattern, () => createSlots(pattern));
      alightings[visit.index] = { visit, walkM: distanceM, seconds: distanceM / WALKING_SPEED_MPS };
    }
  }

  const finalRides: FinalRidesByNode = new Array(graph.nodes.length);
  alightingsByPattern.forEach((alightings, pattern) => {
    sweepPattern(pattern, alightings, -1, (board, alighting, seconds) => {
      const nodeIndex = board.node.index;
      finalRides[nodeIndex] = { board, alighting, seconds, next: finalRides[nodeIndex] };
    });
  });
  return finalRides;
}

function createSlots<Endpoint>(pattern: StopPattern): Endpoint[] {
  return new Array<Endpoint>(pattern.visits.length);
}

/**
 * Adds one ride to each trip, on `allowedPatterns` when given, and calls `onTrip` for every stop
 * where it can end. There are thousands, so the caller decides whether to keep them.
 */
function extendTrips(
  graph: StopGraph,
  trips: PartialTrip[],
  onTrip: (trip: PartialTrip) => void,
  allowedPatterns?: Set<StopPattern>,
): void {
  const boardingsBySequence = new Map<number, Map<StopPattern, Boarding[]>>();
  for (const { lastRide, seconds: tripSeconds, sequenceKey, walks } of trips) {
    const boardingsByPattern = getOrInsert(boardingsBySequence, sequenceKey, () => new Map());
    for (const { node, distanceM } of walks) {
      const seconds = tripSeconds + distanceM / WALKING_SPEED_MPS;
      for (const visit of node.visits) {
        const { pattern } = visit;
        if (allowedPatterns && !allowedPatterns.has(pattern)) continue;
        const boardings = getOrInsert(boardingsByPattern, pattern, () => createSlots(pattern));
        if (seconds < (boardings[visit.index]?.seconds ?? Infinity)) {
          boardings[visit.index] = { visit, seconds, previous: lastRide, walkM: distanceM };
        }
      }
    }
  }

  const findTransfers = createTransferFinder(graph);
  boardingsBySequence.forEach((boardingsByPattern, previousKey) => {
    boardingsByPattern.forEach((boardings, pattern) => {
      const sequenceKey = appendRoute(graph, previousKey, pattern);
      sweepPattern(pattern, boardings, 1, (alight, { previous, walkM, visit }, seconds) => {
        const lastRide = { previous, walkM, board: visit, alight };
        onTrip({ lastRide, seconds, sequenceKey, walks: findTransfers(alight.node) });
      });
    });
  });
}

function appendRoute(graph: StopGraph, sequenceKey: number, pattern: StopPattern): number {
  return sequenceKey * (graph.routeCount + 1) + pattern.routeIndex + 1;
}

/** Ends `trip` with each final ride, and keeps the fastest result for each route sequence. */
function completeTrip(
  graph: StopGraph,
  { lastRide: previous, seconds: tripSeconds, sequenceKey, walks }: PartialTrip,
  finalRides: FinalRidesByNode,
  candidatesBySequence: Map<number, Candidate>,
): void {
  for (const walk of walks) {
    for (let ride = finalRides[walk.node.index]; ride; ride = ride.next) {
      const { board, alighting } = ride;
      const key = appendRoute(graph, sequenceKey, board.pattern);
      const seconds = tripSeconds + walk.distanceM / WALKING_SPEED_MPS + ride.seconds;
      const fastest = candidatesBySequence.get(key);
      if (fastest && fastest.seconds <= seconds) continue;
      const lastRide = { previous, walkM: walk.distanceM, board, alight: alighting.visit };
      candidatesBySequence.set(key, { lastRide, finalWalkM: alighting.walkM, seconds });
    }
  }
}

/** Returns the patterns that stop within a transfer walk of a final ride. */
function findFeederPatterns(graph: StopGraph, finalRides: FinalRidesByNode): Set<StopPattern> {
  const findTransfers = createTransferFinder(graph);
  const patterns = new Set<StopPattern>();
  for (const boardingNode of graph.nodes) {
    if (!finalRides[boardingNode.index]) continue;
    for (const { node } of findTransfers(boardingNode)) {
      for (const { pattern } of node.visits) patterns.add(pattern);
    }
  }
  return patterns;
}

/**
 * Returns the fastest trip of every valid route sequence with the fewest transfers, up to
 * `maxTransfers`, in no particular order. A sequence may repeat a route, as when the rider stays on
 * it past a terminal.
 */
export function findCandidates(
  network: Network,
  origin: LatLon,
  destination: LatLon,
  maxTransfers: MaxTransfers,
): Candidate[] {
  const graph = getStopGraph(network);
  const finalRides = findFinalRides(graph, destination);
  const walks = findNodesWithin(graph, origin, MAX_WALK_M);
  const startTrip = { lastRide: null, seconds: 0, sequenceKey: 0, walks };
  const candidates = new Map<number, Candidate>();
  const complete = (trip: PartialTrip) => completeTrip(graph, trip, finalRides, candidates);

  complete(startTrip);
  if (candidates.size === 0) extendTrips(graph, [startTrip], complete);
  if (candidates.size === 0 && maxTransfers === 2) {
    const oneRideTrips: PartialTrip[] = [];
    extendTrips(graph, [startTrip], (trip) => oneRideTrips.push(trip));
    extendTrips(graph, oneRideTrips, complete, findFeederPatterns(graph, finalRides));
  }
  return Array.from(candidates.values());
}

/** Returns the rides of `candidate` in travel order. */
export function listRides(candidate: Candidate): Ride[] {
  const rides: Ride[] = [];
  for (let ride: Ride | null = candidate.lastRide; ride; ride = ride.previous) rides.unshift(ride);
  return rides;
}

export function listRoutes(candidate: Candidate): Route[] {
  return listRides(candidate).map(({ board }) => board.pattern.route);
}
