import { RULES } from '../../constants/rules.generated';
import type { PositionRequest } from '../../models/api';
import type { Position } from '../../models/location';

/** Without a tolerance, updates that are 4.99 s apart would be sent every 20 s. */
const MIN_INTERVAL_MS = RULES.positionIntervalSeconds * 1000 - 500;

function getPositionAgeSeconds(position: Position): number {
  return Math.max(0, (Date.now() - position.timestampMs) / 1000);
}

export function isStale(position: Position): boolean {
  return getPositionAgeSeconds(position) > RULES.positionMaxAgeSeconds;
}

/** Five decimals are about 1 m, which is finer than any fix and shortens the request. */
function roundCoordinate(degrees: number): number {
  return Number(degrees.toFixed(5));
}

/**
 * Throttles positions by measurement time and sends one request at a time. The queue holds only
 * the newest unsent position, since the server shows no other. `send` resolves to false to keep
 * its position queued.
 */
export function createUploader(send: (request: PositionRequest) => Promise<boolean>) {
  let queuedPosition: Position | null = null;
  let lastQueuedAtMs = -Infinity;
  let isSending = false;

  async function flush(): Promise<void> {
    const position = queuedPosition;
    if (!position || isSending) return;
    if (isStale(position)) {
      queuedPosition = null;
      return;
    }

    isSending = true;
    const isSent = await send({
      lat: roundCoordinate(position.lat),
      lon: roundCoordinate(position.lon),
      ageSeconds: Math.round(getPositionAgeSeconds(position)),
      accuracyM: position.accuracyM === null ? null : Math.round(position.accuracyM),
    }).finally(() => {
      isSending = false;
    });
    if (isSent && queuedPosition === position) queuedPosition = null;
  }

  return {
    flush,

    async enqueue(position: Position): Promise<void> {
      // The absolute value keeps uploads going after the device clock is set back.
      if (Math.abs(position.timestampMs - lastQueuedAtMs) < MIN_INTERVAL_MS) return;
      queuedPosition = position;
      lastQueuedAtMs = position.timestampMs;
      await flush();
    },

    /** Empties the queue and starts the interval at `lastSentAtMs`. */
    reset(lastSentAtMs = -Infinity): void {
      queuedPosition = null;
      lastQueuedAtMs = lastSentAtMs;
    },
  };
}
