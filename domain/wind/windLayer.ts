import type { EpochMillis } from "@/domain/time/epoch";

/** `manual` is typed or imported. `measured` comes from a pibal or from a flight. */
export type WindLayerSource = "forecast" | "manual" | "measured";

export interface Wind {
  /** The true direction that the wind blows from. */
  directionDeg: number;
  speedMs: number;
}

export interface WindLayer extends Wind {
  /** Above mean sea level. */
  altitudeM: number;
  source: WindLayerSource;
  validAt: EpochMillis;
}
