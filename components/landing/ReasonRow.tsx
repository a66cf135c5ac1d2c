import type { ReactNode } from "react";
import type { IconName } from "@/components/ui/Icon";
import { ListRow } from "@/components/ui/ListRow";
import type { HazardKind } from "@/domain/assessment/fieldApproach";
import type { FieldReason } from "@/domain/assessment/fieldReasons";
import { isConcern } from "@/domain/assessment/level";
import type { Reason } from "@/domain/assessment/verdict";
import { levelLabels, type ReasonText } from "@/i18n/assessment";
import { LEVEL_TONES } from "./levelAppearance";

type ReasonKind = Exclude<(Reason | FieldReason)["kind"], "hazard">;

const REASON_ICONS: Record<ReasonKind | HazardKind, IconName> = {
  access: "car-outline",
  ballast: "weight-kilogram",
  builtUp: "home-group",
  clearLength: "arrow-expand-horizontal",
  daylight: "weather-sunset",
  endurance: "gauge",
  forest: "forest-outline",
  inReserve: "gauge-low",
  mapEdge: "map-outline",
  mast: "radio-tower",
  motorway: "highway",
  noObstacleMapped: "transmission-tower",
  noZones: "map-marker-question-outline",
  outsideDaylight: "weather-night",
  outsideMap: "map-outline",
  pastEndurance: "gauge-empty",
  powerLine: "transmission-tower",
  powerLineBeside: "transmission-tower",
  railway: "train",
  slope: "slope-uphill",
  slopeUnknown: "slope-uphill",
  steepSlope: "slope-uphill",
  surfaceWind: "windsock",
  treeRow: "tree-outline",
  unmapped: "help-circle-outline",
  unmappedField: "help-circle-outline",
  water: "waves",
  welcomePlace: "handshake-outline",
  windTurbine: "wind-turbine",
  zone: "map-marker-alert-outline",
};

/** Tells apart the reasons of one list. */
export function getReasonKey(reason: Reason | FieldReason): string {
  if (reason.kind === "hazard") {
    return `${reason.hazard.kind}-${reason.hazard.side}`;
  }
  return reason.kind === "welcomePlace" ? reason.place.id : reason.kind;
}

export function ReasonRow({
  reason,
  text,
}: {
  reason: Reason | FieldReason;
  text: ReasonText;
}): ReactNode {
  const { level } = reason;
  const isMinorHazard = reason.kind === "hazard" && !isConcern(level);
  return (
    <ListRow
      icon={REASON_ICONS[reason.kind === "hazard" ? reason.hazard.kind : reason.kind]}
      subtitle={isConcern(level) ? `${levelLabels[level]} · ${text.detail}` : text.detail}
      title={text.title}
      tone={isMinorHazard ? "neutral" : LEVEL_TONES[level]}
    />
  );
}
