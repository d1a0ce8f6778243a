import {
  type PropsWithChildren,
  type ReactElement,
  useEffect,
  useState,
} from 'react';

import { IsPausedContext } from './contexts';
import { Observable } from './observable';

/** While `isPaused`, state changes re-render none of `children`. They catch up when it ends. */
export function UpdateBoundary({
  isPaused,
  children,
}: PropsWithChildren<{ isPaused: boolean }>): ReactElement {
  // A boolean context value would re-render every subscriber on each pause.
  const [observable] = useState(() => new Observable(isPaused));

  useEffect(() => observable.set(isPaused), [isPaused, observable]);

  return <IsPausedContext value={observable}>{children}</IsPausedContext>;
}
