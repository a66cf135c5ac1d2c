import { unzipSync } from "fflate";
import type { FileStore } from "@/services/files";
import { cacheByFileStore } from "./cacheByFileStore";
import { forEachInSlices } from "./forEachInSlices";

export const BUNDLE_DIRECTORY = "maps/bundle";

/** Holds the bundle's version, and is written after the last tile. */
const MARKER_PATH = `${BUNDLE_DIRECTORY}/extracted`;

const ARCHIVE_PART_COUNT = 4;

/** An entry is named `layer/theme/z/x/y`, in the archive and below `BUNDLE_DIRECTORY`. */
export interface BundleExtractor {
  /** Writes every remaining entry, low zooms first. Resolves to whether there was any. */
  extractAll: (files: FileStore) => Promise<boolean>;
  /** Writes the named entries ahead of the others. Resolves to whether any was still missing. */
  extractEntries: (files: FileStore, names: readonly string[]) => Promise<boolean>;
  readEntry: (files: FileStore, name: string) => Promise<Uint8Array | null>;
}

/** Copying every entry out of the archive in one step would block the thread for several frames. */
async function readEntries(archive: Uint8Array): Promise<Map<string, Uint8Array>> {
  const entries = new Map<string, Uint8Array>();
  await forEachInSlices(new Array(ARCHIVE_PART_COUNT).keys(), (partIndex) => {
    let entryIndex = 0;
    const isInPart = (): boolean => {
      entryIndex += 1;
      return entryIndex % ARCHIVE_PART_COUNT === partIndex;
    };
    for (const [name, bytes] of Object.entries(unzipSync(archive, { filter: isInPart }))) {
      entries.set(name, bytes);
    }
  });
  return entries;
}

function sortByZoom(names: Iterable<string>): string[] {
  return Array.from(names, (name) => ({ name, z: Number(name.split("/")[2]) }))
    .sort((a, b) => a.z - b.z)
    .map(({ name }) => name);
}

/** The native map reads tiles from a directory only, so the bundled archive is extracted once. */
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
