import { useEffect, useState } from 'react';

/** Returns the device time, refreshed every `intervalMs` while `isEnabled`. */
export function useNow(intervalMs: number, isEnabled = true): number {
  const [nowMs, setNowMs] = useState(Date.now);
  useEffect(() => {
    if (!isEnabled) return undefined;
    const updateNow = () => setNowMs(Date.now());
    const timeout = setTimeout(updateNow);
    const interval = setInterval(updateNow, intervalMs);
    return () => {
      clearTimeout(timeout);
      clearInterval(interval);
    };
  }, [intervalMs, isEnabled]);
  return nowMs;
}
