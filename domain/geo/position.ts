/** A WGS 84 position in decimal degrees. */
export interface LatLon {
  lat: number;
  lon: number;
}

/** A geographic box. `west` is greater than `east` when the box crosses the antimeridian. */
export interface Bounds {
  east: number;
  north: number;
  south: number;
  west: number;
}

/** An ellipse on the ground. `bearingDeg` is the major axis, clockwise from true north. */
export interface Ellipse extends LatLon {
  bearingDeg: number;
  semiMajorM: number;
  semiMinorM: number;
}
