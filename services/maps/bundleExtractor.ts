import { Unzip } from "fflate";
import type { FileStore } from "@/services/files";
import { cacheByFileStore } from "./cacheByFileStore";
import { forEachInSlices } from "./forEachInSlices";

export const BUNDLE_DIRECTORY = "maps/bundle";

/** Holds the bundle's version, and is written after the last tile. */
const MARKER_PATH = `${BUNDLE_DIRECTORY}/extracted`;

const CHUNK_BYTES = 16_384;

/** An entry is named `layer/theme/z/x/y`, in the archive and below `BUNDLE_DIRECTORY`. */
export interface BundleExtractor {
  /** Writes every remaining entry, low zooms first. Resolves to whether there was any. */
  extractAll: (files: FileStore) => Promise<boolean>;
  /** Writes the named entries ahead of the others. Resolves to whether any was still missing. */
  extractEntries: (files: FileStore, names: readonly string[]) => Promise<boolean>;
  readEntry: (files: FileStore, name: string) => Promise<Uint8Array | null>;
}

/** Reads in chunks, because `unzipSync` would block the thread for several frames. */
async function readEntries(archive: Uint8Array): Promise<Map<string, Uint8Array>> {
  const entries = new Map<string, Uint8Array>();
  const unzip = new Unzip((entry) => {
    const content = new Uint8Array(entry.originalSize ?? 0);
    let byteCount = 0;
    entry.ondata = (_error, chunk) => {
      content.set(chunk, byteCount);
      byteCount += chunk.length;
    };
    entry.start();
    entries.set(entry.name, content);
  });
  await forEachInSlices(new Array(Math.ceil(archive.length / CHUNK_BYTES)).keys(), (index) =>
    unzip.push(archive.subarray(index * CHUNK_BYTES, (index + 1) * CHUNK_BYTES))
  );
  return entries;
}

function sortByZoom(names: Iterable<string>): string[] {
  return Array.from(names, (name) => ({ name, z: Number(name.split("/")[2]) }))
    .sort((a, b) => a.z - b.z)
    .map(({ name }) => name);
}

/** The native map reads tiles from a directory only, so the uncompressed archive is extracted once. */
export function createBundleExtractor(assetModule: number, version: string): BundleExtractor {
  const loadPendingEntries = cacheByFileStore(async (files) => {
    const extractedVersion = await files.readText(MARKER_PATH);
    if (extractedVersion === version) {
      return new Map<string, Uint8Array>();
    }
    if (extractedVersion !== null) {
      await files.delete(BUNDLE_DIRECTORY);
    }
    return readEntries(await files.readAsset(assetModule));
  });

  async function extractEntries(files: FileStore, names: readonly string[]): Promise<boolean> {
    const pendingEntries = await loadPendingEntries(files);
    const pendingNames = names.filter((name) => pendingEntries.has(name));
    await forEachInSlices(pendingNames, async (name) => {
      const bytes = pendingEntries.get(name);
      if (bytes) {
        await files.write(`${BUNDLE_DIRECTORY}/${name}`, bytes);
        pendingEntries.delete(name);
      }
    });
    return pendingNames.length > 0;
  }

  return {
    extractAll: cacheByFileStore(async (files) => {
      const hasExtracted = await extractEntries(
        files,
        sortByZoom((await loadPendingEntries(files)).keys())
      );
      if ((await files.readText(MARKER_PATH)) !== version) {
        await files.write(MARKER_PATH, version);
      }
      return hasExtracted;
    }),
    extractEntries,
    async readEntry(files, name) {
      const pendingEntries = await loadPendingEntries(files);
      return pendingEntries.get(name) ?? files.readBytes(`${BUNDLE_DIRECTORY}/${name}`);
    },
  };
}
