import { useRef, useState } from 'react';

/** A render process that is killed this often within the window is not restarted by itself. */
const MAX_RESTART_COUNT = 3;
const RESTART_WINDOW_MS = 60_000;

interface MapPage {
  /** Changes when the page must be mounted again. */
  key: number;
  status: 'loading' | 'loaded' | 'failed';
  setStatus(status: MapPage['status']): void;
  handleTerminate(): void;
  retry(): void;
}

/** Tracks the life cycle of the map page. */
export function useMapPage(): MapPage {
  const [key, setKey] = useState(0);
  const [status, setStatus] = useState<MapPage['status']>('loading');
  const restartTimesMs = useRef<number[]>([]);

  function restart(): void {
    setKey((previousKey) => previousKey + 1);
    setStatus('loading');
  }

  function handleTerminate(): void {
    const nowMs = Date.now();
    const recentTimesMs = restartTimesMs.current.filter((time) => nowMs - time < RESTART_WINDOW_MS);
    restartTimesMs.current = [...recentTimesMs, nowMs];
    if (recentTimesMs.length < MAX_RESTART_COUNT) restart();
    else setStatus('failed');
  }

  function retry(): void {
    restartTimesMs.current = [];
    restart();
  }

  return { key, status, setStatus, handleTerminate, retry };
}
