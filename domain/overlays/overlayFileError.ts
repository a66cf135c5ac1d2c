export type OverlayFileErrorCode =
  | "fileTooLarge"
  | "archiveTooLarge"
  | "archiveDamaged"
  | "archiveWithoutKml"
  | "wrongEncoding"
  | "malformedXml"
  | "notKml"
  | "tooComplex"
  | "noFeatures";

export class OverlayFileError extends Error {
  readonly code: OverlayFileErrorCode;

  constructor(code: OverlayFileErrorCode, options: { cause?: unknown; message: string }) {
    super(options.message, options);
    this.name = "OverlayFileError";
    this.code = code;
  }
}
