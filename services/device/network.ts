import { File, Paths, UploadType } from "expo-file-system";
import { addNetworkStateListener, getNetworkStateAsync } from "expo-network";
import type { Network } from "@/services/network";

const UPLOAD_TIMEOUT_MILLIS = 300_000;
const TRAILING_SLASHES = /\/+$/;

/** React Native's constructor takes headers, which the DOM's type does not declare. */
type NativeWebSocketConstructor = new (
  url: string,
  protocols: null,
  options: { headers: Record<string, string> }
) => WebSocket;

export function createDeviceNetwork(serverUrl: string): Network {
  return {
    createSocket: (url, token) =>
      new (WebSocket as unknown as NativeWebSocketConstructor)(url, null, {
        headers: { Authorization: `Bearer ${token}` },
      }),
    fetch: (input, init) => fetch(input, init),
    isConnected: async () => (await getNetworkStateAsync()).isConnected !== false,
    serverUrl: serverUrl.replace(TRAILING_SLASHES, ""),
    subscribe(listener) {
      const subscription = addNetworkStateListener((state) =>
        listener(state.isConnected !== false)
      );
      return () => subscription.remove();
    },
    uploadFile: ({ fields, filePath, headers, url }) =>
      new File(Paths.document, filePath).upload(url, {
        fieldName: "file",
        headers,
        mimeType: "application/octet-stream",
        parameters: fields,
        // A background session on iOS waits for a connection instead of failing.
        sessionType: "foreground",
        signal: AbortSignal.timeout(UPLOAD_TIMEOUT_MILLIS),
        uploadType: UploadType.MULTIPART,
      }),
  };
}
