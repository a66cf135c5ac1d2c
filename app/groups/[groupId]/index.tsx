import type { ReactNode } from "react";
import { GroupGate } from "@/components/groups/GroupGate";
import { GroupScreen } from "@/components/groups/GroupScreen";

export default function GroupRoute(): ReactNode {
  return <GroupGate screen={GroupScreen} />;
}
