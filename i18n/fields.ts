import type { HazardKind } from "@/domain/assessment/fieldApproach";
import type { FieldReason } from "@/domain/assessment/fieldReasons";
import { isConcern } from "@/domain/assessment/level";
import type { RankedField } from "@/domain/assessment/rankFields";
import { formatCoordinates } from "@/domain/geo/coordinates";
import type { AccessPoint, CandidateField, FieldKind } from "@/domain/terrain/groundData";
import { convertToBaseUnit } from "@/domain/units/units";
import type { ReasonText } from "./assessment";
import type { Formatter } from "./formatter";
import { describeDescent } from "./minutes";

const FIELD_NAMES: Record<FieldKind, string> = {
  meadow: "Meadow",
  farmland: "Farmland",
  unmapped: "Unmapped",
};

const HAZARD_NAMES: Record<HazardKind, string> = {
  powerLine: "Power line",
  mast: "Mast",
  windTurbine: "Wind turbine",
  treeRow: "Trees or a hedge",
  railway: "Railway",
  motorway: "Motorway",
  forest: "Trees",
  water: "Water",
  builtUp: "Built-up land",
  mapEdge: "Edge of the map",
};

const FIXED_REASONS = {
  noObstacleMapped: {
    title: "No obstacle mapped in your path",
    detail: "The map misses small power lines and fences. Look for poles.",
  },
  unmappedField: {
    title: "Nothing is mapped here",
    detail: "Usually farmland, but check the surface from the air",
  },
  inReserve: { title: "Lands in your reserve", detail: "An earlier field keeps the reserve" },
  pastEndurance: { title: "Beyond your endurance", detail: "Fuel or ballast runs out before it" },
  outsideDaylight: { title: "Lands with the sun down", detail: "Wires are hard to see" },
} satisfies Partial<Record<FieldReason["kind"], ReasonText>>;

const FIELD_LENGTH_STEP = 10;
const NOTABLE_MISS_M = 500;

/** Returns "Meadow, 6.2 ha". */
export function describeField(
  { areaM2, kind }: Pick<CandidateField, "areaM2" | "kind">,
  format: Formatter
): string {
  return `${FIELD_NAMES[kind]}, ${format.area(areaM2).text}`;
}

/** Returns a message for a crew that does not use the app. */
export function createFieldMessage(field: CandidateField, format: Formatter): string {
  const { access } = field;
  return [
    `Landing field (${describeField(field, format)}): ${formatCoordinates(field)}`,
    access ? `Drive to: ${formatCoordinates(access)}` : describeAccess(null, format).title,
  ].join("\n");
}

/** Unlike `format.distance`, keeps to metres or feet: every field would be 0.2 or 0.3 mi long. */
function formatFieldLength(lengthM: number, format: Formatter): string {
  const stepM = convertToBaseUnit(FIELD_LENGTH_STEP, format.units.length);
  return format.length(Math.round(lengthM / stepM) * stepM).text;
}

function describeAccess(access: AccessPoint | null, format: Formatter): ReasonText {
  if (!access) {
    return { title: "No road or track mapped nearby", detail: "Expect a long carry" };
  }
  const isTrack = access.kind === "track";
  const distance =
    access.distanceM < 20 ? "at the edge" : `${format.distance(access.distanceM).text} away`;
  return {
    title: `${isTrack ? "Track" : "Road"} ${distance}`,
    detail: isTrack
      ? "The crew’s access point. A farm track may need permission."
      : "The crew’s access point",
  };
}

function describeSlope(slopePercent: number | null, isGood: boolean): ReasonText {
  if (slopePercent === null) {
    return { title: "Slope unknown", detail: "The map here has no fine elevation" };
  }
  const gentleTitle = slopePercent < 3 ? "Level ground" : "Gentle slope";
  return {
    title: isGood ? gentleTitle : "Steep slope",
    detail: `About ${slopePercent}% across the field`,
  };
}

export function describeFieldReason(reason: FieldReason, format: Formatter): ReasonText {
  switch (reason.kind) {
    case "clearLength": {
      const clear = formatFieldLength(reason.clearLengthM, format);
      return {
        title:
          reason.level === "good"
            ? `${clear} clear along the wind`
            : `Only ${clear} along the wind`,
        detail: `About ${formatFieldLength(reason.neededLengthM, format)} suits this wind and approach`,
      };
    }
    case "hazard": {
      const { distanceM, kind, side } = reason.hazard;
      const distance = format.distance(distanceM).text;
      return side === "downwind"
        ? {
            title: `${HAZARD_NAMES[kind]} ${distance} downwind`,
            detail: "Past the far edge, if you overshoot",
          }
        : {
            title: `${HAZARD_NAMES[kind]} on the approach`,
            detail: `${distance} before the field`,
          };
    }
    case "powerLineBeside":
      return {
        title: `Power line ${format.distance(reason.distanceM).text} to the side`,
        detail: "A wind shift could put it in your way",
      };
    case "slope":
      return describeSlope(reason.slopePercent, reason.level === "good");
    case "access":
      return describeAccess(reason.access, format);
    case "welcomePlace":
      return {
        title: `Welcome: ${reason.place.name}`,
        detail: reason.place.notes || "One of your places",
      };
    default:
      return FIXED_REASONS[reason.kind];
  }
}

/** Returns the field's main concern, or else what matters most about it. */
function describeMainPoint({ descent, field, reasons }: RankedField, format: Formatter): string {
  const mainReason = reasons.find(({ kind, level }) => isConcern(level) || kind === "welcomePlace");
  if (mainReason) {
    return describeFieldReason(mainReason, format).title;
  }
  return descent.missM > NOTABLE_MISS_M
    ? `${format.distance(descent.missM).text} off track`
    : describeAccess(field.access, format).title;
}

export function summarizeField(
  ranked: RankedField,
  isInFlight: boolean,
  format: Formatter
): string {
  return `${describeDescent(ranked.descent.descentStartMin, isInFlight)} · ${describeMainPoint(ranked, format)}`;
}

export function describeReach({ descent, field }: RankedField, format: Formatter): ReasonText {
  const isOnTrack = descent.missM <= Math.sqrt(field.areaM2) / 2;
  return {
    title: isOnTrack
      ? "On the predicted track"
      : `${format.distance(descent.missM).text} off the predicted track`,
    detail: `The wind could shift your landing by ${format.distance(descent.radiusM).text}`,
  };
}
