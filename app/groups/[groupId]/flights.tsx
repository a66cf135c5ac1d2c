import type { ReactNode } from "react";
import { GroupGate } from "@/components/groups/GroupGate";
import { GroupFlightsScreen } from "@/components/groups/GroupFlightsScreen";

export default function GroupFlightsRoute(): ReactNode {
  return <GroupGate screen={GroupFlightsScreen} />;
}
