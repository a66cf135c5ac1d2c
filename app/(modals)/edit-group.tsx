import type { ReactNode } from "react";
import { GroupGate } from "@/components/groups/GroupGate";
import { GroupEditor } from "@/components/groups/GroupEditor";

export default function EditGroupRoute(): ReactNode {
  return <GroupGate screen={GroupEditor} />;
}
