import { router } from "expo-router";
import type { ReactNode } from "react";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { ListGroup } from "@/components/ui/ListGroup";
import { ChoiceRow } from "@/components/ui/ListRow";
import { ModalSheet } from "@/components/ui/ModalSheet";
import { Notice } from "@/components/ui/Notice";
import type { PlanCheck } from "@/domain/planning/checks/planChecks";
import type { FlightPlan } from "@/domain/planning/flightPlan";
import { BRIEFING_ITEMS, type BriefingItem } from "@/domain/planning/planDraft";
import {
  BRIEFING_ITEM_TEXT,
  CHECK_STATUS_TEXT,
  type CheckTextContext,
  describeCheck,
} from "@/i18n/planChecks";
import { CHECK_METHOD_TEXT, listCheckFigures } from "@/i18n/planFigures";
import { usePlanDraftStore } from "@/store/usePlanDraftStore";
import { useWindPreferencesStore } from "@/store/useWindPreferencesStore";
import { FigureTable } from "../FigureTable";
import { CHECK_STATUS_ICONS, CHECK_STATUS_TONES } from "./checkAppearance";
import { CHECK_FIXES } from "./checkFixes";

function BriefingChecklist({ plan }: { plan: FlightPlan }): ReactNode {
  const updateDraft = usePlanDraftStore((state) => state.updateDraft);
  const { confirmedItems, launchTime } = plan;

  function toggleItem(item: BriefingItem): void {
    const value = confirmedItems.includes(item)
      ? confirmedItems.filter((confirmed) => confirmed !== item)
      : [...confirmedItems, item];
    updateDraft({ confirmedItems: { launchTime, value } });
  }

  return (
    <ListGroup>
      {BRIEFING_ITEMS.map((item) => (
        <ChoiceRow
          isSelected={confirmedItems.includes(item)}
          key={item}
          onPress={() => toggleItem(item)}
          role="checkbox"
          title={BRIEFING_ITEM_TEXT[item]}
        />
      ))}
    </ListGroup>
  );
}

interface CheckDetailsProps {
  check: PlanCheck;
  context: CheckTextContext;
  onClose: () => void;
  plan: FlightPlan;
}

/** The figures and the method of one check, and the ways to fix it. */
export function CheckDetails({ check, context, onClose, plan }: CheckDetailsProps): ReactNode {
  const { detail, title } = describeCheck(check, context);
  const sense = useWindPreferencesStore((state) => state.directionSense);
  const figures = listCheckFigures(check, context, sense);
  return (
    <ModalSheet isVisible onClose={onClose} title={title}>
      {check.kind === "briefing" ? (
        <BriefingChecklist plan={plan} />
      ) : (
        <Notice
          body={detail}
          icon={CHECK_STATUS_ICONS[check.status]}
          title={CHECK_STATUS_TEXT[check.status]}
          tone={CHECK_STATUS_TONES[check.status]}
        />
      )}
      {figures.length > 0 ? (
        <Card>
          <FigureTable figures={figures} />
        </Card>
      ) : null}
      <AppText color="secondaryText" variant="caption">
        {CHECK_METHOD_TEXT[check.kind]}
      </AppText>
      {CHECK_FIXES[check.kind]?.map(({ href, label }, index) => (
        <Button
          key={label}
          label={label}
          onPress={() => {
            onClose();
            router.push(href);
          }}
          variant={index === 0 ? "primary" : "secondary"}
        />
      ))}
    </ModalSheet>
  );
}
