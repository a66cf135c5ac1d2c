import type { Unsubscribe } from "./subscription";

export interface UploadRequest {
  /** A path in the `FileStore`, sent as the multipart field `file`. */
  filePath: string;
  /** The other multipart fields. */
  fields: Record<string, string>;
  headers: Record<string, string>;
  url: string;
}

export interface Network {
  /** Opens a WebSocket with `token` as the bearer credential of its handshake. */
  createSocket: (url: string, token: string) => WebSocket;
  /** Has no timeout of its own. */
  fetch: typeof fetch;
  /** Whether the phone has a connection. Only a request can tell whether the server answers. */
  isConnected: () => Promise<boolean>;
  /** The Driftline server's base URL, without a trailing slash. */
  serverUrl: string;
  subscribe: (listener: (isConnected: boolean) => void) => Unsubscribe;
  /** Resolves for every HTTP status, and rejects when the transfer fails. */
  uploadFile: (request: UploadRequest) => Promise<{ body: string; status: number }>;
}
