import { useEffect, useState } from 'react';

const HOLD_DURATION_MS = 400;

/**
 * Returns `value`, and a function that keeps the current one until `HOLD_DURATION_MS` after its
 * last call. A list holds its order on a tap, so that the tapped row shows its result before it
 * moves and the next tap finds its row at the same position.
 */
export function useHeldValue<Value extends object>(
  value: Value,
): [heldValue: Value, holdValue: () => void] {
  const [heldValue, setHeldValue] = useState(value);
  const [holdCount, setHoldCount] = useState(0);

  if (holdCount === 0 && heldValue !== value) setHeldValue(value);

  useEffect(() => {
    if (holdCount === 0) return;
    const timer = setTimeout(() => setHoldCount(0), HOLD_DURATION_MS);
    return () => clearTimeout(timer);
  }, [holdCount]);

  return [heldValue, () => setHoldCount((count) => count + 1)];
}
