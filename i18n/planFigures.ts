import type { BalloonProfile } from "@/domain/balloon/balloonProfile";
import type { BallastCheck, FuelCheck } from "@/domain/planning/checks/consumableChecks";
import type { DaylightCheck } from "@/domain/planning/checks/daylightCheck";
import type { PlanCheck } from "@/domain/planning/checks/planChecks";
import type { LoadSheet } from "@/domain/planning/loadSheet";
import type { EpochMillis } from "@/domain/time/epoch";
import type { DirectionSense } from "@/domain/wind/conventions";
import type { SurfaceWind } from "@/domain/wind/field/surfaceWind";
import { commonText } from "./common";
import { type Formatter, formatCount, formatDuration, formatNumber, formatTime } from "./formatter";
import { type CheckTextContext, describeZoneEncounter } from "./planChecks";
import { formatSupplyAmount } from "./supplies";
import { describeWind } from "./winds";

/** One line of a table of figures, on screen or in the briefing. */
export interface Figure {
  isTotal?: boolean;
  label: string;
  value: string;
}

export const CHECK_METHOD_TEXT: Partial<Record<PlanCheck["kind"], string>> = {
  fuel: "Endurance is the fuel on board divided by your balloon’s hourly use. It has to cover the flight and your reserve.",
  ballast:
    "Climbing above pressure height vents gas, and the gas cools at every sunset. A tenth of the ballast is kept for the landing.",
  surfaceWind:
    "The wind at treetop height, against your balloon’s limit. When the lowest known wind is far above the ground, it is only an estimate: measure the wind on the field.",
  daylight: "Times are local to the launch site. The light is checked all along the track.",
  thermals:
    "A high sun heats the ground, and the rising air makes a balloon hard to control and to land. This is a rule of thumb: cloud, snow or a strong inversion can keep the air still.",
  terrain:
    "The lowest height above the ground between the first climb and the final descent. Trees, masts and power lines come on top of the terrain.",
  zones: "Checked against the overlays that are switched on. They are not an airspace chart.",
  windReversal:
    "Two neighbouring wind layers blow in nearly opposite directions. The crosswind that the track shows between them may not exist. A pibal will tell.",
  briefing: "Driftline has no data on these. Tick each one once you have checked it elsewhere.",
};

export function describeSurfaceWindFigure(
  wind: SurfaceWind,
  sense: DirectionSense,
  format: Formatter
): string {
  const gust = wind.gustMs === null ? "" : `, gusts ${format.speed(wind.gustMs).text}`;
  const estimate = wind.isEstimate
    ? ` (estimated from ${format.altitude(wind.dataHeightAglM).text} AGL)`
    : "";
  return `${describeWind(wind, sense, format)}${gust}${estimate}`;
}

export function listMassFigures(sheet: LoadSheet, isGas: boolean, format: Formatter): Figure[] {
  const formatMass = (massKg: number | null): string =>
    massKg === null ? commonText.unknown : format.mass(massKg).text;
  const hasOccupants = !sheet.missingFigures.includes("occupants");
  const isComplete = hasOccupants && sheet.emptyMassKg !== null;
  return [
    { label: "Empty balloon", value: formatMass(sheet.emptyMassKg) },
    { label: isGas ? "Ballast" : "Fuel", value: formatMass(sheet.consumableKg) },
    { label: "People", value: formatMass(hasOccupants ? sheet.occupantsKg : null) },
    { label: "Equipment", value: formatMass(sheet.equipmentKg) },
    { isTotal: true, label: "Take-off mass", value: formatMass(isComplete ? sheet.totalKg : null) },
  ];
}

export function listLiftFigures(
  sheet: LoadSheet,
  maxTakeoffMassKg: number | null,
  format: Formatter
): Figure[] {
  const { lift, maxAltitudeM, permittedKg } = sheet;
  const figures: Figure[] = [
    { label: "Highest altitude", value: `${format.altitude(maxAltitudeM).text} MSL` },
  ];
  if (lift?.type === "hotAir") {
    figures.push(
      { label: "Temperature at launch", value: format.temperature(lift.launchTemperatureC).text },
      {
        label: "Air at that altitude",
        value: `${format.temperature(lift.ambientTemperatureC).text}, ${formatNumber(lift.pressureHpa)} hPa`,
      }
    );
  } else if (lift) {
    figures.push({
      label: "Pressure height",
      value: `${format.altitude(lift.pressureHeightM).text} MSL`,
    });
  }
  figures.push({ label: "Lift", value: lift ? format.mass(lift.liftKg).text : commonText.unknown });
  if (maxTakeoffMassKg !== null) {
    figures.push({ label: "Maximum take-off mass", value: format.mass(maxTakeoffMassKg).text });
  }
  const permitted = permittedKg === null ? commonText.unknown : format.mass(permittedKg).text;
  return [...figures, { isTotal: true, label: "Permitted mass", value: permitted }];
}

export function describeLiftBasis(profile: BalloonProfile, format: Formatter): string {
  const envelope =
    profile.type === "gas"
      ? `${format.volume(profile.gasM3).text} of ${profile.gasType}`
      : `${format.volume(profile.envelopeVolumeM3).text} at ${format.temperature(profile.envelopeTemperatureC).text}`;
  return `${envelope}, in the standard atmosphere. Your flight manual remains the authority.`;
}

/** Returns a mass of propane with its volume, such as "189 lb (45 gal)". */
function describeFuelMass(massKg: number, format: Formatter): string {
  const volumeUnit = format.units.mass === "lb" ? "gal" : "L";
  const volume = formatSupplyAmount(massKg, volumeUnit, { capacity: massKg });
  return `${format.mass(massKg).text} (${volume.text})`;
}

export function listFuelFigures(check: FuelCheck, format: Formatter): Figure[] {
  const { burnKgPerHour, enduranceMin, fuelKg, minutesLeftAtLanding, reserveMin } = check;
  return [
    { label: "Fuel on board", value: describeFuelMass(fuelKg, format) },
    { label: "Use per hour", value: describeFuelMass(burnKgPerHour, format) },
    { label: "Endurance", value: formatDuration(Math.floor(enduranceMin)) },
    { label: "Flight", value: formatDuration(enduranceMin - minutesLeftAtLanding) },
    { label: "Reserve", value: formatDuration(reserveMin) },
    {
      isTotal: true,
      label: minutesLeftAtLanding < reserveMin ? "Short by" : "Spare",
      value: formatDuration(Math.abs(Math.floor(minutesLeftAtLanding - reserveMin))),
    },
  ];
}

export function listBallastFigures(check: BallastCheck, format: Formatter): Figure[] {
  return [
    { label: "Pressure height", value: `${format.altitude(check.pressureHeightM).text} MSL` },
    { label: "Climb above it", value: format.mass(check.climbKg).text },
    {
      label: `Cooling at ${formatCount(check.nightCount, "sunset")}`,
      value: format.mass(check.nightsKg).text,
    },
    { label: "Kept for the landing", value: format.mass(check.landingKg).text },
    { isTotal: true, label: "Ballast needed", value: format.mass(check.requiredKg).text },
    { label: "Ballast on board", value: format.mass(check.ballastKg).text },
  ];
}

export function listSunFigures(
  { landingSunTimes, sunTimes }: DaylightCheck,
  timeZone: string
): Figure[] {
  const formatEvent = (time: EpochMillis | null, style: "time" | "weekdayTime" = "time"): string =>
    time === null ? "None this day" : formatTime(time, style, timeZone);
  return [
    { label: "Civil dawn", value: formatEvent(sunTimes.dawn) },
    { label: "Sunrise", value: formatEvent(sunTimes.sunrise) },
    { label: "Sunset", value: formatEvent(sunTimes.sunset) },
    { label: "Civil dusk", value: formatEvent(sunTimes.dusk) },
    ...(landingSunTimes
      ? [
          {
            label: "Sunrise where you land",
            value: formatEvent(landingSunTimes.sunrise, "weekdayTime"),
          },
          {
            label: "Sunset where you land",
            value: formatEvent(landingSunTimes.sunset, "weekdayTime"),
          },
        ]
      : []),
  ];
}

/** Returns the figures behind a check, beyond those in its description. */
export function listCheckFigures(
  check: PlanCheck,
  { format, timeZone }: CheckTextContext,
  sense: DirectionSense
): Figure[] {
  switch (check.kind) {
    case "fuel":
      return listFuelFigures(check, format);
    case "ballast":
      return listBallastFigures(check, format);
    case "surfaceWind":
      return [
        { label: "Launch", value: describeSurfaceWindFigure(check.launchWind, sense, format) },
        { label: "Landing", value: describeSurfaceWindFigure(check.landingWind, sense, format) },
        { label: "Your limit", value: format.speed(check.limitMs).text },
      ];
    case "daylight":
      return listSunFigures(check, timeZone);
    case "zones":
      return check.encounters.slice(1).map((encounter) => {
        const { detail, title } = describeZoneEncounter(encounter, format);
        return { label: title, value: detail };
      });
    default:
      return [];
  }
}
