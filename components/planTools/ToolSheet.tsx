import type { ComponentProps, ReactNode } from "react";
import { MapSheet } from "@/components/ui/MapSheet";
import { WindStatusChip } from "@/components/winds/WindStatusChip";
import { usePlanResult } from "@/hooks/usePlanResult";

/** The sheet of a planning tool. It ends with the source and age of the wind. */
export function ToolSheet({ children, ...props }: ComponentProps<typeof MapSheet>): ReactNode {
  const { windStatus } = usePlanResult();
  return (
    <MapSheet {...props}>
      {children}
      <WindStatusChip status={windStatus} />
    </MapSheet>
  );
}
