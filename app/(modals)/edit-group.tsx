import type { ReactNode } from "react";
import { GroupEditor } from "@/components/groups/GroupEditor";
import { GroupGate } from "@/components/groups/GroupGate";

export default function EditGroupRoute(): ReactNode {
  return <GroupGate screen={GroupEditor} />;
}
