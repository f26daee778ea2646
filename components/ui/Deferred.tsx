import { type ReactNode, useDeferredValue } from 'react';

/** Mounts `children` in a background render, so that they don't delay a screen's first frame. */
export function Deferred({ children }: { children: ReactNode }): ReactNode {
  const isMounted = useDeferredValue(true, false);
  return isMounted ? children : null;
}
