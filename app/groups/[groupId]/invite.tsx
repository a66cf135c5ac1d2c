import type { ReactNode } from "react";
import { GroupGate } from "@/components/groups/GroupGate";
import { InviteScreen } from "@/components/groups/InviteScreen";

export default function InviteRoute(): ReactNode {
  return <GroupGate screen={InviteScreen} />;
}
