import type { ReactNode } from "react";
import { Badge } from "@/components/ui/Badge";
import { accountText } from "@/i18n/account";

export function PendingBadge(): ReactNode {
  return <Badge icon="clock-outline" label={accountText.sync.pending} tone="warning" />;
}
