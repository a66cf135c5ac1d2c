export const MAX_GPX_MEGABYTES = 50;
export const MAX_GPX_POINT_COUNT = 500_000;
export const MAX_GPX_FLIGHT_COUNT = 500;

export type GpxField = "lat" | "lon" | "ele" | "time";

export type GpxFault =
  | { code: "fileTooLarge" | "tooManyPoints" | "tooManyFlights" | "notGpx" | "wrongEncoding" }
  | { code: "noTrack" | "noTimes" | "noAltitudes" }
  | { code: "malformedXml"; lineNumber: number }
  | { code: "invalidValue"; field: GpxField; lineNumber: number; value: string };

export class GpxFileError extends Error {
  readonly fault: GpxFault;

  constructor(fault: GpxFault, options?: ErrorOptions) {
    super(`The GPX file was refused: ${JSON.stringify(fault)}.`, options);
    this.name = "GpxFileError";
    this.fault = fault;
  }
}

export function checkGpxFileSize(sizeBytes: number): void {
  if (sizeBytes > MAX_GPX_MEGABYTES * 1024 * 1024) {
    throw new GpxFileError({ code: "fileTooLarge" });
  }
}
