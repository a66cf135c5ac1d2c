import type { ReactNode } from "react";
import { Badge } from "@/components/ui/Badge";
import { useIsPending } from "@/hooks/account/useAccountQuery";
import { groupsText } from "@/i18n/groups";
import type { Group } from "@/services/account/applyWrites";
import { PendingBadge } from "./PendingBadge";

/** The one thing about a group that needs attention, or `fallback`. */
export function GroupBadge({ fallback, group }: { fallback?: ReactNode; group: Group }): ReactNode {
  const isPending = useIsPending((write) =>
    write.kind === "createGroup"
      ? write.group.id === group.id
      : "groupId" in write && write.groupId === group.id
  );
  if (isPending) {
    return <PendingBadge />;
  }
  return group.status === "expired" ? (
    <Badge icon="calendar-remove-outline" label={groupsText.expired} tone="neutral" />
  ) : (
    fallback
  );
}
