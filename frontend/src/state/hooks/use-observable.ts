import { use, useCallback, useSyncExternalStore } from 'react';

import { IsPausedContext } from '../contexts';
import type { ReadonlyObservable } from '../observable';

export function useObservable<Value>(
  observable: ReadonlyObservable<Value>,
): Value {
  return useSelector(observable, (value) => value);
}

/** Re-renders only when the selected part changes, so `selector` must return a stable identity. */
export function useSelector<Value, Selected>(
  observable: ReadonlyObservable<Value>,
  selector: (value: Value) => Selected,
): Selected {
  const isPaused = use(IsPausedContext);
  const subscribe = useCallback(
    (listener: () => void) => {
      function notifyUnlessPaused(): void {
        if (!isPaused?.get()) listener();
      }
      const unsubscribeFromValue = observable.subscribe(notifyUnlessPaused);
      const unsubscribeFromPause = isPaused?.subscribe(notifyUnlessPaused);
      return () => {
        unsubscribeFromValue();
        unsubscribeFromPause?.();
      };
    },
    [observable, isPaused],
  );
  return useSyncExternalStore(subscribe, () => selector(observable.get()));
}
