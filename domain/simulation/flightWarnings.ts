import type { Task } from "@/domain/tasks/task";
import { MILLIS_PER_MINUTE } from "@/domain/time/epoch";
import type { WindField } from "@/domain/wind/field/windField";
import { findWindReversals, type WindReversal } from "@/domain/wind/field/windReversals";
import type { SimulatedPoint } from "./driftStep";

/** Times are minutes after the start. */
export type FlightWarning =
  /** The profile is below the ground by more than the terrain's uncertainty. */
  | { kind: "belowTerrain"; depthM: number; fromMin: number; toMin: number }
  /** From here on the nearest forecast node or time is held. */
  | { kind: "outsideForecast"; fromMin: number }
  | ({ kind: "windReversal"; fromMin: number } & WindReversal);

/** Reversals are looked for once in each hour of 10 s steps. */
const POINTS_PER_LEG = 360;

function getMinute(track: readonly SimulatedPoint[], point: SimulatedPoint): number {
  return (point.t - track[0].t) / MILLIS_PER_MINUTE;
}

function findTerrainContacts(track: readonly SimulatedPoint[]): FlightWarning[] {
  const contacts: Extract<FlightWarning, { kind: "belowTerrain" }>[] = [];
  let contact: (typeof contacts)[number] | null = null;
  for (const point of track) {
    const depthM = point.groundM - point.altM;
    if (point.groundUncertaintyM === null || depthM <= point.groundUncertaintyM) {
      contact = null;
    } else if (contact) {
      contact.depthM = Math.max(contact.depthM, depthM);
      contact.toMin = getMinute(track, point);
    } else {
      const minute = getMinute(track, point);
      contact = { depthM, fromMin: minute, kind: "belowTerrain", toMin: minute };
      contacts.push(contact);
    }
  }
  return contacts;
}

/** Returns the reversals of the first leg that has any. */
function* findReversals(field: WindField, track: readonly SimulatedPoint[]): Task<FlightWarning[]> {
  for (let index = 0; index < track.length - 1; index += POINTS_PER_LEG) {
    const leg = track.slice(index, index + POINTS_PER_LEG + 1);
    const altitudes = leg.map((point) => point.altM);
    const { altM, groundM, lat, lon, t } = leg[Math.floor(leg.length / 2)];
    const reversals = findWindReversals(
      field,
      { altM, groundM, lat, lon, t },
      Math.min(...altitudes),
      Math.max(...altitudes)
    );
    if (reversals.length > 0) {
      return reversals.map((reversal) => {
        const entry = leg.find(
          (point) => point.altM > reversal.lowerAltitudeM && point.altM < reversal.upperAltitudeM
        );
        return { ...reversal, fromMin: getMinute(track, entry ?? leg[0]), kind: "windReversal" };
      });
    }
    yield;
  }
  return [];
}

export function* findFlightWarnings(
  field: WindField,
  track: readonly SimulatedPoint[]
): Task<FlightWarning[]> {
  const warnings = [...findTerrainContacts(track), ...(yield* findReversals(field, track))];
  const firstOutside = track.find((point) => point.wind.isOutsideForecast);
  if (firstOutside) {
    warnings.push({ fromMin: getMinute(track, firstOutside), kind: "outsideForecast" });
  }
  return warnings;
}
