import type { ReactNode } from "react";

/** The other people on the home map: group tracks, and the chase partner. */
export function CrewLayers(): ReactNode {
  return null;
}
