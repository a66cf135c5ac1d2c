import type { ReactNode } from "react";
import { Badge } from "@/components/ui/Badge";
import type { PlanCheck } from "@/domain/planning/checks/planChecks";
import { planText } from "@/i18n/plan";

export function CheckSummaryBadge({ checks }: { checks: readonly PlanCheck[] }): ReactNode {
  const failCount = checks.filter(({ status }) => status === "fail").length;
  const openCount = checks.filter(({ status }) => status !== "pass").length;
  if (failCount > 0) {
    return <Badge icon="alert-octagon" label={planText.checks.problems(failCount)} tone="error" />;
  }
  return openCount > 0 ? (
    <Badge label={planText.checks.toCheck(openCount)} tone="warning" />
  ) : (
    <Badge icon="check" label={planText.checks.allChecked} tone="success" />
  );
}
