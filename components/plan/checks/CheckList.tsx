import { router } from "expo-router";
import { type ReactNode, startTransition, useState } from "react";
import { StyleSheet, View } from "react-native";
import { Icon, IconTile } from "@/components/ui/Icon";
import { ListGroup } from "@/components/ui/ListGroup";
import { ListRow } from "@/components/ui/ListRow";
import { Section } from "@/components/ui/Section";
import { getToneColors } from "@/constants/Colors";
import { Radius } from "@/constants/Layout";
import type { Bounds } from "@/domain/geo/position";
import type { PlanCheck } from "@/domain/planning/checks/planChecks";
import type { FlightPlan } from "@/domain/planning/flightPlan";
import { MILLIS_PER_MINUTE } from "@/domain/time/epoch";
import { useColors } from "@/hooks/useColors";
import { useFormatter } from "@/hooks/useFormatter";
import { useNow } from "@/hooks/useNow";
import { planText } from "@/i18n/plan";
import { CHECK_STATUS_TEXT, describeCheck } from "@/i18n/planChecks";
import { CheckDetails } from "./CheckDetails";
import { CHECK_ICONS, CHECK_STATUS_ICONS, CHECK_STATUS_TONES } from "./checkAppearance";
import { getCheckHref } from "./checkFixes";

/** The subject's icon, with the status as a badge on its corner. */
function CheckIcon({ check: { kind, status } }: { check: PlanCheck }): ReactNode {
  const colors = useColors();
  const tone = CHECK_STATUS_TONES[status];
  return (
    <View>
      <IconTile name={CHECK_ICONS[kind]} tone={tone} />
      <View style={[styles.badge, { backgroundColor: colors.surface }]}>
        <Icon
          color={getToneColors(colors, tone).content}
          name={CHECK_STATUS_ICONS[status]}
          size={16}
        />
      </View>
    </View>
  );
}

interface CheckListProps {
  bounds: Bounds | null;
  checks: readonly PlanCheck[];
  plan: FlightPlan;
}

export function CheckList({ bounds, checks, plan }: CheckListProps): ReactNode {
  const { launch, timeZone } = plan;
  const context = {
    format: useFormatter(),
    now: useNow(MILLIS_PER_MINUTE),
    timeZone,
  };
  const [openKind, setOpenKind] = useState<PlanCheck["kind"] | null>(null);
  const openCheck = checks.find(({ kind }) => kind === openKind);

  function showCheck(check: PlanCheck): void {
    const href = getCheckHref(check, bounds, launch.name);
    if (href) {
      router.push(href);
    } else {
      startTransition(() => setOpenKind(check.kind));
    }
  }

  return (
    <Section title={planText.checks.title}>
      <ListGroup>
        {checks.map((check) => {
          const { detail, title } = describeCheck(check, context);
          return (
            <ListRow
              accessibilityLabel={`${CHECK_STATUS_TEXT[check.status]}: ${title}. ${detail}`}
              key={check.kind}
              leading={<CheckIcon check={check} />}
              onPress={() => showCheck(check)}
              subtitle={
                check.status === "fail" || check.status === "caution"
                  ? `${CHECK_STATUS_TEXT[check.status]} · ${detail}`
                  : detail
              }
              title={title}
            />
          );
        })}
      </ListGroup>
      {openCheck ? (
        <CheckDetails
          check={openCheck}
          context={context}
          onClose={() => setOpenKind(null)}
          plan={plan}
        />
      ) : null}
    </Section>
  );
}

const styles = StyleSheet.create({
  badge: { borderRadius: Radius.pill, bottom: -5, padding: 1, position: "absolute", right: -6 },
});
