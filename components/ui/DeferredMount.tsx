import { type ReactNode, startTransition, useEffect, useState } from "react";

/**
 * Mounts `children` in a background render, which React divides into short slices, after the
 * surrounding frame has been shown. Each level of nesting is a commit of its own.
 */
export function DeferredMount({ children }: { children: ReactNode }): ReactNode {
  const [isMounted, setIsMounted] = useState(false);
  useEffect(() => {
    startTransition(() => setIsMounted(true));
  }, []);
  return isMounted ? children : null;
}
