import { useEffect, useState } from 'react';

/**
 * Returns `value` one frame late, so that work that depends on it does not delay a tap's frame.
 * Unlike `useDeferredValue`, it starts no render that React can discard, which FlashList requires.
 */
export function usePaintedValue<Value>(value: Value): Value {
  const [paintedValue, setPaintedValue] = useState(() => value);

  useEffect(() => {
    const frameId = requestAnimationFrame(() => setPaintedValue(() => value));
    return () => cancelAnimationFrame(frameId);
  }, [value]);

  return paintedValue;
}
