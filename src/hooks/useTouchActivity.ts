import { useEffect, useMemo, useState } from 'react';

/** Covers the scroll that follows a fling, and the finger's return to tap a row. */
const SETTLE_TIME_MS = 2_000;

type TouchPhase = 'idle' | 'touching' | 'settling';

type TouchHandlerName =
  'onTouchStart' | 'onTouchEnd' | 'onTouchCancel' | 'onScrollBeginDrag' | 'onScrollEndDrag';

interface TouchActivity {
  /** True from a touch or drag until shortly after it ends. */
  isActive: boolean;
  scrollViewHandlers: Record<TouchHandlerName, () => void>;
}

export function useTouchActivity(): TouchActivity {
  const [phase, setPhase] = useState<TouchPhase>('idle');

  useEffect(() => {
    if (phase !== 'settling') return undefined;
    const timeout = setTimeout(() => setPhase('idle'), SETTLE_TIME_MS);
    return () => clearTimeout(timeout);
  }, [phase]);

  const scrollViewHandlers = useMemo(() => {
    const startTouch = () => setPhase('touching');
    const endTouch = () => setPhase('settling');
    return {
      onTouchStart: startTouch,
      onTouchEnd: endTouch,
      onTouchCancel: endTouch,
      onScrollBeginDrag: startTouch,
      onScrollEndDrag: endTouch,
    };
  }, []);

  return { isActive: phase !== 'idle', scrollViewHandlers };
}
