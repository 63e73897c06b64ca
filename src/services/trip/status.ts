import type { SharingStatus, TripSession, TripState } from '../../models/trip';

const WEAK_SIGNAL_MS = 30_000;
const INTERRUPTION_NOTICE_MS = 45_000;

/** Returns the most serious condition of `session` that the rider should know about. */
export function getSharingStatus(
  session: TripSession,
  { trackingMode, isUploadFailing }: Pick<TripState, 'trackingMode' | 'isUploadFailing'>,
  nowMs: number,
): SharingStatus {
  if (session.isPaused || trackingMode === 'off') return 'paused';
  if (trackingMode === 'starting') return 'starting';
  if (isUploadFailing) return 'offline';
  if (session.trip.isOffRoute) return 'off_route';
  if (session.resumedAtMs !== null && nowMs - session.resumedAtMs < INTERRUPTION_NOTICE_MS) {
    return 'interrupted';
  }
  if (nowMs - session.lastAccurateAtMs > WEAK_SIGNAL_MS) return 'weak_signal';
  return trackingMode === 'foreground' ? 'foreground_only' : 'sharing';
}
