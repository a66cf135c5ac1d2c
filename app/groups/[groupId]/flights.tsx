import type { ReactNode } from "react";
import { GroupFlightsScreen } from "@/components/groups/GroupFlightsScreen";
import { GroupGate } from "@/components/groups/GroupGate";

export default function GroupFlightsRoute(): ReactNode {
  return <GroupGate screen={GroupFlightsScreen} />;
}
