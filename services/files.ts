export interface DirectoryEntry {
  isDirectory: boolean;
  name: string;
}

/**
 * The app's private documents directory. Paths are relative and use "/".
 * Writes create missing directories and reject when the disk is full. A missing file reads as null.
 */
export interface FileStore {
  /** Not atomic: a killed process can leave a truncated tail. */
  appendText: (path: string, text: string) => Promise<void>;
  /** Deletes a file, or a directory with its content. A missing path is not an error. */
  delete: (path: string) => Promise<void>;
  /** Returns the plain, percent-decoded path that the map's `tileCachePath` takes. */
  getAbsolutePath: (path: string) => string;
  getAvailableBytes: () => Promise<number>;
  getSizeBytes: (path: string) => Promise<number | null>;
  /** A missing directory is empty. */
  list: (directory: string) => Promise<DirectoryEntry[]>;
  /** Reads a file that ships with the app. `assetModule` is the value of its import. */
  readAsset: (assetModule: number) => Promise<Uint8Array>;
  readBytes: (path: string) => Promise<Uint8Array | null>;
  /** Returns at most `byteCount` bytes; fewer at the end of the file. */
  readRange: (path: string, offset: number, byteCount: number) => Promise<Uint8Array | null>;
  readText: (path: string) => Promise<string | null>;
  /** Atomic: a reader gets the previous content or the new content, never a part. */
  write: (path: string, content: string | Uint8Array) => Promise<void>;
}
