export type BalloonType = "hotAir" | "gas";
export type GasType = "hydrogen" | "helium";

export interface Tank {
  capacityKg: number;
  id: string;
}

interface BalloonProfileBase {
  climbRateMs: number;
  descentRateMs: number;
  /** Envelope, basket, burner and empty tanks. Null when the pilot has not entered it. */
  emptyMassKg: number | null;
  envelopeVolumeM3: number;
  id: string;
  maxTakeoffMassKg: number | null;
  name: string;
  reserveMin: number;
  surfaceWindLimitMs: number;
}

export interface HotAirProfile extends BalloonProfileBase {
  burnKgPerHour: number;
  envelopeTemperatureC: number;
  tanks: Tank[];
  type: "hotAir";
}

export interface GasProfile extends BalloonProfileBase {
  ballastKg: number;
  /** The gas in the envelope at launch. */
  gasM3: number;
  gasType: GasType;
  type: "gas";
}

export type BalloonProfile = HotAirProfile | GasProfile;
