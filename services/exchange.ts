import type { LatLon } from "@/domain/geo/position";

export interface PickedFile {
  mimeType: string | null;
  name: string;
  readBytes: () => Promise<Uint8Array>;
  /** Known before the content is read, so that an oversize file can be refused. */
  sizeBytes: number;
}

/** Each method resolves to null when the user cancels. */
export interface Pickers {
  pickDocument: () => Promise<PickedFile | null>;
  pickImage: () => Promise<PickedFile | null>;
}

/** Opens the system share sheet. The platforms do not report whether anything was sent. */
export interface Sharing {
  shareFile: (file: { content: string; mimeType: string; name: string }) => Promise<void>;
  sharePdf: (document: { html: string; name: string }) => Promise<void>;
  shareText: (text: string) => Promise<void>;
}

export interface Clipboard {
  getText: () => Promise<string>;
  setText: (text: string) => Promise<void>;
}

export interface Links {
  /** Opens this app's page in the system settings. */
  openAppSettings: () => Promise<void>;
  /** Opens driving directions in the phone's maps app. */
  openDirections: (destination: LatLon) => Promise<void>;
}
