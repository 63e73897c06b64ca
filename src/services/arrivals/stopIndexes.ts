/** Returns the index of the first stop after `distanceAlongM`, or the stop count past the last. */
export function findNextStopIndex(
  stopDistancesM: readonly number[],
  distanceAlongM: number,
): number {
  const index = stopDistancesM.findIndex((stopDistanceM) => stopDistanceM > distanceAlongM);
  return index === -1 ? stopDistancesM.length : index;
}

/** Returns the index of the stop closest to `distanceAlongM`, measured along the shape. */
export function findClosestStopIndex(
  stopDistancesM: readonly number[],
  distanceAlongM: number,
): number {
  const nextIndex = findNextStopIndex(stopDistancesM, distanceAlongM);
  const gapAheadM = (stopDistancesM[nextIndex] ?? Infinity) - distanceAlongM;
  const gapBehindM = distanceAlongM - (stopDistancesM[nextIndex - 1] ?? -Infinity);
  return gapAheadM < gapBehindM ? nextIndex : nextIndex - 1;
}
