import type { ReactNode } from "react";
import { CHECK_ICONS, CHECK_STATUS_TONES } from "@/components/plan/checks/checkAppearance";
import { ListGroup } from "@/components/ui/ListGroup";
import { ListRow } from "@/components/ui/ListRow";
import { listProblems } from "@/domain/solvers/planVariants";
import { MILLIS_PER_MINUTE } from "@/domain/time/epoch";
import { useFormatter } from "@/hooks/useFormatter";
import { useNow } from "@/hooks/useNow";
import type { PlanVariant } from "@/hooks/usePlanVariants";
import { CHECK_STATUS_TEXT, describeCheck } from "@/i18n/planChecks";
import { planToolsText } from "@/i18n/planTools";

/** Lists the checks that a variant of the plan does not pass, the worst first. */
export function VariantChecks({ variant }: { variant: PlanVariant }): ReactNode {
  const { plan, summary } = variant;
  const context = {
    format: useFormatter(),
    now: useNow(MILLIS_PER_MINUTE),
    timeZone: plan.timeZone,
  };
  if (!summary) {
    return (
      <ListGroup>
        <ListRow icon="dots-horizontal" title={planToolsText.checking} tone="neutral" />
      </ListGroup>
    );
  }
  const openChecks = [
    ...listProblems(summary),
    ...summary.checks.filter(({ status }) => status === "unknown"),
  ];
  return (
    <ListGroup>
      {openChecks.length === 0 ? (
        <ListRow
          icon="check"
          subtitle={planToolsText.allChecked}
          title={planToolsText.noProblems}
          tone="success"
        />
      ) : null}
      {openChecks.map((check) => {
        const { detail, title } = describeCheck(check, context);
        return (
          <ListRow
            icon={CHECK_ICONS[check.kind]}
            key={check.kind}
            subtitle={`${CHECK_STATUS_TEXT[check.status]}: ${detail}`}
            title={title}
            tone={CHECK_STATUS_TONES[check.status]}
          />
        );
      })}
    </ListGroup>
  );
}
