/** From `fromMin` after the start, the balloon climbs or descends to `altitudeM` MSL and holds it. */
export interface AltitudeStep {
  altitudeM: number;
  fromMin: number;
}
