import { type ReactNode, useDeferredValue } from "react";

/**
 * Keeps showing the previous `children` while React renders the new ones in short slices.
 * The state of a text input or a switch must lie inside, because it may not lag behind the user.
 */
export function DeferredUpdate({ children }: { children: ReactNode }): ReactNode {
  return useDeferredValue(children);
}
