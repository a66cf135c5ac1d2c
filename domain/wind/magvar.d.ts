declare module "magvar" {
  export function magvar(lat: number, lon: number, altitudeKm: number, time: Date): number;
}
