// biome-ignore-all lint/suspicious/useAwait: `async` turns a full disk into a rejection, as on the phone.
import type { FileStore } from "@/services/files";

export const DOCUMENTS_PATH = "/documents/";

interface MemoryFileOptions {
  /** The files by path. The store reads and changes this map. */
  contents?: Map<string, Uint8Array>;
  isDiskFull?: () => boolean;
  onChange?: (path: string) => void;
  readAsset?: FileStore["readAsset"];
}

/** Appends in amortised constant time, by writing into the spare capacity behind `bytes`. */
function appendBytes(
  bytes: Uint8Array,
  addition: Uint8Array,
  ownedBuffers: WeakSet<object>
): Uint8Array {
  const length = bytes.length + addition.length;
  let target = new Uint8Array(bytes.buffer);
  if (!ownedBuffers.has(bytes.buffer) || target.length < length) {
    target = new Uint8Array(2 * length);
    target.set(bytes);
    ownedBuffers.add(target.buffer);
  }
  target.set(addition, bytes.length);
  return target.subarray(0, length);
}

export function createMemoryFiles({
  contents = new Map(),
  isDiskFull = () => false,
  onChange,
  readAsset = (assetModule) =>
    Promise.reject(new Error(`No reader was given for assetModule ${assetModule}.`)),
}: MemoryFileOptions = {}): FileStore {
  const encoder = new TextEncoder();
  const decoder = new TextDecoder();
  const ownedBuffers = new WeakSet<object>();

  function storeFile(path: string, createBytes: () => Uint8Array): void {
    if (isDiskFull()) {
      throw new Error(`No space left on device while writing path "${path}".`);
    }
    contents.set(path, createBytes());
    onChange?.(path);
  }

  function getPathsUnder(directory: string): string[] {
    return [...contents.keys()].filter((path) => path.startsWith(`${directory}/`));
  }

  return {
    appendText: async (path, text) =>
      storeFile(path, () =>
        appendBytes(contents.get(path) ?? new Uint8Array(), encoder.encode(text), ownedBuffers)
      ),
    async delete(path) {
      for (const deletedPath of contents.has(path) ? [path] : getPathsUnder(path)) {
        contents.delete(deletedPath);
        onChange?.(deletedPath);
      }
    },
    getAbsolutePath: (path) => DOCUMENTS_PATH + path,
    getAvailableBytes: async () => (isDiskFull() ? 0 : 8e9),
    getSizeBytes: async (path) => contents.get(path)?.length ?? null,
    async list(directory) {
      const segmentLists = getPathsUnder(directory).map((path) =>
        path.slice(directory.length + 1).split("/")
      );
      const isDirectoryByName = new Map(
        segmentLists.map((segments) => [segments[0], segments.length > 1])
      );
      return [...isDirectoryByName].map(([name, isDirectory]) => ({ isDirectory, name }));
    },
    readAsset,
    readBytes: async (path) => contents.get(path)?.slice() ?? null,
    readRange: async (path, offset, byteCount) =>
      contents.get(path)?.slice(offset, offset + byteCount) ?? null,
    async readText(path) {
      const bytes = contents.get(path);
      return bytes ? decoder.decode(bytes) : null;
    },
    write: async (path, content) =>
      storeFile(path, () =>
        typeof content === "string" ? encoder.encode(content) : new Uint8Array(content)
      ),
  };
}
