import type { ReactNode } from "react";
import { usePlanComputation } from "@/hooks/usePlanComputation";
import { PlanResultContext } from "@/hooks/usePlanResult";

export function PlanResultProvider({ children }: { children: ReactNode }): ReactNode {
  return <PlanResultContext value={usePlanComputation()}>{children}</PlanResultContext>;
}
