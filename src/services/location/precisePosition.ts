import { RULES } from '../../constants/rules.generated';
import type { LocationAdapter, Position } from '../../models/location';

export const POSITION_TIMEOUT_MS = 10_000;

export type PositionFailure = 'denied' | 'imprecise' | 'unavailable';
export type PositionResult = { position: Position } | { failure: PositionFailure };

/** A position is precise when its uncertainty is within the distance allowed for a report. */
export function isPrecise(position: Position): boolean {
  return (position.accuracyM ?? 0) <= RULES.reportMaxDistanceM;
}

async function readPositionWithTimeout(location: LocationAdapter): Promise<Position | null> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const timeout = new Promise<null>((resolve) => {
    timer = setTimeout(() => resolve(null), POSITION_TIMEOUT_MS);
  });
  const position = await Promise.race([location.getCurrentPosition().catch(() => null), timeout]);
  clearTimeout(timer);
  return position;
}

/** Asks for permission if needed, then reads a fresh position that is fit for a contribution. */
export async function readPrecisePosition(location: LocationAdapter): Promise<PositionResult> {
  const permission = await location.requestForegroundPermission();
  if (permission.status !== 'granted') return { failure: 'denied' };
  if (!permission.isPrecise) return { failure: 'imprecise' };

  const position = await readPositionWithTimeout(location);
  if (!position || Date.now() - position.timestampMs > RULES.positionMaxAgeSeconds * 1000) {
    return { failure: 'unavailable' };
  }
  return isPrecise(position) ? { position } : { failure: 'imprecise' };
}
