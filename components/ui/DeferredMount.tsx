import { type ReactNode, useDeferredValue } from "react";

/**
 * Mounts `children` in a background render, which React divides into short slices, after the
 * surrounding frame has been shown. Later updates are not deferred.
 */
export function DeferredMount({ children }: { children: ReactNode }): ReactNode {
  const isMounted = useDeferredValue(true, false);
  return isMounted ? children : null;
}
