import type { BalloonProfile } from "@/domain/balloon/balloonProfile";
import type { TankUnit } from "@/domain/balloon/tankUnit";
import { getConsumableCapacityKg } from "@/domain/planning/loadSheet";
import { type Formatter, formatCount } from "./formatter";
import { formatSupplyAmount } from "./supplies";

export const balloonText = {
  title: "Balloons",
  create: "Create profile",
  empty: {
    title: "No balloons yet",
    body: "Describe your balloon once. Driftline then checks lift and fuel for every plan, and shows your tanks in flight.",
  },
  edit: (name: string): string => `Edit ${name}`,
  selectionHint: "The ticked balloon is used for your plan and your next flight.",
  types: { hotAir: "Hot air", gas: "Gas" },
  gasTypes: { hydrogen: "Hydrogen", helium: "Helium" },
  form: {
    newTitle: "New balloon",
    editTitle: "Edit balloon",
    save: "Save profile",
    name: "Name",
    namePlaceholder: "Name or registration",
    type: "Kind of balloon",
    envelopeVolume: "Envelope volume",
    volumeUnit: "Unit",
    fuel: "Fuel",
    tankUnit: "Tank unit",

    tank: (number: number): string => `Tank ${number}`,
    tankHint: "The propane that a full tank holds.",
    addTank: "Add tank",
    removeTank: (number: number): string => `Remove tank ${number}`,
    burnRate: "Fuel use",
    burnRateHint: (low: string, high: string): string =>
      `A sport balloon burns ${low} to ${high} an hour.`,
    gas: "Gas and ballast",
    gasType: "Lifting gas",
    gasVolume: "Gas at launch",
    gasVolumeHint: "Leave empty for a full envelope.",
    gasExceedsEnvelope: "This is more than the envelope holds",
    ballast: "Ballast",
    masses: "Load sheet",
    massesHint: "From your flight manual. Without the empty mass, the load can’t be checked.",
    emptyMass: "Empty mass (optional)",
    emptyMassHint: {
      hotAir: "Envelope, basket, burner and empty tanks.",
      gas: "Envelope and basket, without ballast.",
    },
    maxTakeoffMass: "Maximum take-off mass (optional)",
    belowEmptyMass: "This must be more than the empty mass",
    envelopeTemperature: "Envelope temperature",
    limits: "How you fly",
    climbRate: "Climb rate",
    descentRate: "Descent rate",
    surfaceWindLimit: "Surface wind limit",
    reserve: "Reserve",
  },
  delete: {
    action: "Delete profile",
    title: (name: string): string => `Delete ${name}?`,
    body: "Your logbook and saved plans keep their copy of this balloon.",
  },
  missing: {
    title: "This balloon was deleted",
    body: "Choose another one, or create a new profile.",
  },
};

export function describeProfile(
  profile: BalloonProfile,
  format: Formatter,
  tankUnit: TankUnit
): string {
  const volume = format.volume(profile.envelopeVolumeM3).text;
  const capacity = getConsumableCapacityKg(profile);
  return profile.type === "gas"
    ? `${balloonText.gasTypes[profile.gasType]} · ${volume}\n${format.mass(capacity).text} of ballast`
    : `${balloonText.types.hotAir} · ${volume}\n${formatSupplyAmount(capacity, tankUnit, { capacity }).text} in ${formatCount(profile.tanks.length, "tank")}`;
}
