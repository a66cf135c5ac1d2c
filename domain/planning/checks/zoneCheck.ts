import { getBounds } from "@/domain/geo/bounds";
import type { Zone } from "@/domain/overlays/overlay";
import { findZonesAt, type ZoneIndex } from "@/domain/overlays/zoneIndex";
import { findZoneViolations } from "@/domain/overlays/zoneViolations";
import type { SimulatedPoint } from "@/domain/simulation/driftStep";
import type { SimulatedFlight } from "@/domain/simulation/simulateFlight";
import type { Task } from "@/domain/tasks/task";
import type { Terrain } from "@/domain/terrain/terrain";
import { getElapsedMin } from "../trackSampling";
import { type CheckStatus, getWorstStatus } from "./checkStatus";

const POINTS_PER_LEG = 120;

/** In descending severity. */
const ENCOUNTER_KINDS = ["launch", "landing", "tooLow", "maybeTooLow", "overflight"] as const;
export type ZoneEncounterKind = (typeof ENCOUNTER_KINDS)[number];

const ENCOUNTER_STATUS: Record<ZoneEncounterKind, CheckStatus> = {
  landing: "fail",
  launch: "fail",
  maybeTooLow: "caution",
  overflight: "pass",
  tooLow: "fail",
};

export interface ZoneEncounter {
  altitudeM: number;
  /** Null where the ground elevation is unknown. */
  heightAglM: number | null;
  kind: ZoneEncounterKind;
  minute: number;
  zone: Zone;
}

export interface ZoneCheck {
  /** The most severe encounter with each zone, the most severe first. */
  encounters: ZoneEncounter[];
  kind: "zones";
  status: CheckStatus;
}

function listZonesAtPoint(
  zones: ZoneIndex,
  track: readonly SimulatedPoint[],
  point: SimulatedPoint,
  kind: ZoneEncounterKind
): ZoneEncounter[] {
  return findZonesAt(zones, point).map((zone) => ({
    altitudeM: point.altM,
    heightAglM: point.groundUncertaintyM === null ? null : point.altM - point.groundM,
    kind,
    minute: getElapsedMin(track, point),
    zone,
  }));
}

function isNearZone(zones: ZoneIndex, leg: readonly SimulatedPoint[]): boolean {
  const { east, north, south, west } = getBounds(leg);
  return zones.searchZones({ lat: south, lon: west }, { lat: north, lon: east }).length > 0;
}

function keepMostSevere(encounters: ZoneEncounter[]): ZoneEncounter[] {
  const encounterByZone = new Map<Zone, ZoneEncounter>();
  for (const kind of ENCOUNTER_KINDS) {
    for (const encounter of encounters) {
      if (encounter.kind === kind && !encounterByZone.has(encounter.zone)) {
        encounterByZone.set(encounter.zone, encounter);
      }
    }
  }
  return [...encounterByZone.values()];
}

export function* checkZones(
  { landing, track }: SimulatedFlight,
  zones: ZoneIndex,
  terrain: Terrain
): Task<ZoneCheck> {
  const candidates = [
    ...listZonesAtPoint(zones, track, track[0], "launch"),
    ...listZonesAtPoint(zones, track, landing, "landing"),
  ];
  for (let index = 0; index < track.length - 1; index += POINTS_PER_LEG) {
    const leg = track.slice(index, index + POINTS_PER_LEG + 1);
    if (isNearZone(zones, leg)) {
      for (const { heightAglM, isCertain, point, zone } of findZoneViolations(
        zones,
        leg,
        terrain
      )) {
        const kind = isCertain ? "tooLow" : "maybeTooLow";
        const minute = getElapsedMin(track, point);
        candidates.push({ altitudeM: point.altM, heightAglM, kind, minute, zone });
      }
      candidates.push(
        ...leg.flatMap((point) => listZonesAtPoint(zones, track, point, "overflight"))
      );
    }
    yield;
  }
  const encounters = keepMostSevere(candidates);
  const status = getWorstStatus(encounters.map(({ kind }) => ENCOUNTER_STATUS[kind]));
  return { encounters, kind: "zones", status };
}
