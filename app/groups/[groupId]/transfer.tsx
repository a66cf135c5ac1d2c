import type { ReactNode } from "react";
import { GroupGate } from "@/components/groups/GroupGate";
import { TransferScreen } from "@/components/groups/TransferScreen";

export default function TransferRoute(): ReactNode {
  return <GroupGate screen={TransferScreen} />;
}
