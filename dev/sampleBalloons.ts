import type { GasProfile, HotAirProfile } from "@/domain/balloon/balloonProfile";
import { PROFILE_DEFAULTS } from "@/domain/balloon/profileDefaults";

const { envelopeTemperatureC, ...COMMON_DEFAULTS } = PROFILE_DEFAULTS;

export const SAMPLE_HOT_AIR_BALLOON: HotAirProfile = {
  ...COMMON_DEFAULTS,
  burnKgPerHour: 38,
  emptyMassKg: 290,
  envelopeTemperatureC,
  envelopeVolumeM3: 2974,
  id: "sample-hot-air",
  maxTakeoffMassKg: 952,
  name: "Blue Heron",
  tanks: ["a", "b", "c"].map((letter) => ({ capacityKg: 30, id: `tank-${letter}` })),
  type: "hotAir",
};

export const SAMPLE_GAS_BALLOON: GasProfile = {
  ...COMMON_DEFAULTS,
  ballastKg: 650,
  emptyMassKg: 230,
  envelopeVolumeM3: 1000,
  gasM3: 1000,
  gasType: "hydrogen",
  id: "sample-gas",
  maxTakeoffMassKg: null,
  name: "Night Owl",
  type: "gas",
};
