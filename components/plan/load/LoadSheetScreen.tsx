import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { openNewProfile, openProfile } from "@/components/balloons/BalloonsScreen";
import { LiveForm } from "@/components/forms/LiveForm";
import { LiveFormScreen } from "@/components/forms/LiveFormScreen";
import { NumberField } from "@/components/forms/TextField";
import { AppText } from "@/components/ui/AppText";
import { Badge } from "@/components/ui/Badge";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { EmptyState } from "@/components/ui/EmptyState";
import { Screen } from "@/components/ui/Screen";
import { getToneColors } from "@/constants/Colors";
import { Radius, Space } from "@/constants/Layout";
import type { BalloonProfile } from "@/domain/balloon/balloonProfile";
import { checkLoad, type LoadCheck } from "@/domain/planning/checks/loadCheck";
import type { FlightPlan } from "@/domain/planning/flightPlan";
import { goBack } from "@/hooks/navigation";
import { useColors } from "@/hooks/useColors";
import { useFormatter } from "@/hooks/useFormatter";
import { balloonText } from "@/i18n/balloons";
import { loadText } from "@/i18n/plan";
import { CHECK_STATUS_TEXT, describeLoad } from "@/i18n/planChecks";
import { describeLiftBasis, listLiftFigures, listMassFigures } from "@/i18n/planFigures";
import { usePlanDraftStore } from "@/store/usePlanDraftStore";
import { useSupplyEntryStore } from "@/store/useSupplyEntryStore";
import { CHECK_STATUS_ICONS, CHECK_STATUS_TONES } from "../checks/checkAppearance";
import { FigureTable } from "../FigureTable";
import { PlanEditorGate } from "../PlanEditorGate";
import { CargoFields } from "./CargoFields";
import { convertToPlanLoad, createLoadFormValues, createLoadSchema } from "./loadForm";
import { OccupantFields } from "./OccupantFields";

function LoadSummary({ check }: { check: LoadCheck }): ReactNode {
  const colors = useColors();
  const { detail, title } = describeLoad(check, useFormatter());
  const { limitKg, sheet, status } = check;
  const tone = CHECK_STATUS_TONES[status];
  const progress =
    status === "unknown" || limitKg === null ? 0 : Math.min(1, sheet.totalKg / limitKg);
  return (
    <Card
      title={title}
      trailing={
        status === "unknown" ? null : (
          <Badge icon={CHECK_STATUS_ICONS[status]} label={CHECK_STATUS_TEXT[status]} tone={tone} />
        )
      }
    >
      <View aria-hidden style={[styles.barTrack, { backgroundColor: colors.outline }]}>
        <View
          style={[
            styles.bar,
            { backgroundColor: getToneColors(colors, tone).content, width: `${progress * 100}%` },
          ]}
        />
      </View>
      <AppText color="secondaryText" variant="caption">
        {detail}
      </AppText>
    </Card>
  );
}

function LoadForm({ plan, profile }: { plan: FlightPlan; profile: BalloonProfile }): ReactNode {
  const format = useFormatter();
  const updateDraft = usePlanDraftStore((state) => state.updateDraft);
  const fuelUnit = useSupplyEntryStore((state) => state.fuelUnit);
  const { units } = format;
  const check = checkLoad(plan, profile);
  const isGas = profile.type === "gas";
  return (
    <LiveForm
      initialValues={createLoadFormValues(plan, profile, units, fuelUnit)}
      onChange={(form) => updateDraft({ load: convertToPlanLoad(form, plan, profile, units) })}
      onDone={goBack}
      schema={createLoadSchema(profile, units)}
    >
      <LiveFormScreen title={loadText.title}>
        <LoadSummary check={check} />
        {isGas ? null : (
          <NumberField
            isSigned
            label={loadText.temperature}
            name="temperature"
            unit={units.temperature}
          />
        )}
        <CargoFields profile={profile} />
        <OccupantFields />
        <Card title={loadText.masses}>
          <FigureTable figures={listMassFigures(check.sheet, isGas, format)} />
        </Card>
        <Card title={loadText.lift}>
          <FigureTable figures={listLiftFigures(check.sheet, profile.maxTakeoffMassKg, format)} />
          <AppText color="secondaryText" variant="caption">
            {describeLiftBasis(profile, format)}
          </AppText>
        </Card>
        <Button
          label={balloonText.edit(profile.name)}
          onPress={() => openProfile(profile.id)}
          variant="secondary"
        />
      </LiveFormScreen>
    </LiveForm>
  );
}

function renderLoadSheet(plan: FlightPlan): ReactNode {
  return plan.profile ? (
    <LoadForm plan={plan} profile={plan.profile} />
  ) : (
    <Screen kind="modal" title={loadText.title}>
      <EmptyState
        {...balloonText.empty}
        action={{ label: balloonText.create, onPress: openNewProfile }}
      />
    </Screen>
  );
}

export function LoadSheetScreen(): ReactNode {
  return <PlanEditorGate renderEditor={renderLoadSheet} title={loadText.title} />;
}

const styles = StyleSheet.create({
  bar: { height: Space.sm },
  barTrack: { borderRadius: Radius.pill, overflow: "hidden" },
});
