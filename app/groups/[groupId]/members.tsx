import type { ReactNode } from "react";
import { GroupGate } from "@/components/groups/GroupGate";
import { MembersScreen } from "@/components/groups/MembersScreen";

export default function MembersRoute(): ReactNode {
  return <GroupGate screen={MembersScreen} />;
}
