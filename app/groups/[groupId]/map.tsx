import type { ReactNode } from "react";
import { GroupGate } from "@/components/groups/GroupGate";
import { GroupMapScreen } from "@/components/groups/GroupMapScreen";

export default function GroupMapRoute(): ReactNode {
  return <GroupGate screen={GroupMapScreen} />;
}
