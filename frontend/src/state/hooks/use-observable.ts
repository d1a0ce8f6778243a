import { useSyncExternalStore } from 'react';

import type { ReadonlyObservable } from '../observable';

export function useObservable<Value>(
  observable: ReadonlyObservable<Value>,
): Value {
  return useSyncExternalStore(observable.subscribe, observable.get);
}

/** Re-renders only when the selected part changes, so `select` must return a stable identity. */
export function useSelector<Value, Selected>(
  observable: ReadonlyObservable<Value>,
  select: (value: Value) => Selected,
): Selected {
  return useSyncExternalStore(observable.subscribe, () =>
    select(observable.get()),
  );
}
