import type { ReactNode } from "react";
import { MapScaffold } from "@/components/map/MapScaffold";

/** The home map of a pilot on the ground. `children` are further map layers. */
export function PlanMap({ children }: { children: ReactNode }): ReactNode {
  return <MapScaffold>{children}</MapScaffold>;
}
