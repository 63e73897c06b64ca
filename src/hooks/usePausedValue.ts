import { useState } from 'react';

/** Returns `value`, or while `isPaused` the value from before the pause. */
export function usePausedValue<Value>(value: Value, isPaused: boolean): Value {
  const [lastValue, setLastValue] = useState(value);
  if (!isPaused && value !== lastValue) setLastValue(value);
  return lastValue;
}
