import { FIESTA_OVERLAY } from "@/domain/overlays/fiestaOverlay";
import type { Overlay, OverlayFeature } from "@/domain/overlays/overlay";
import type { FileStore } from "@/services/files";
import { readVersionedFile, writeVersionedFile } from "@/services/flights/versionedFile";

const DIRECTORY = "overlays";
const INDEX_NAME = "index.json";
const INDEX_PATH = `${DIRECTORY}/${INDEX_NAME}`;

export interface StoredOverlay extends Overlay {
  /** Null while the overlay has the features that ship with the app. */
  featuresFileId: string | null;
  /** True when the features' file cannot be read. `features` is then empty. */
  isUnreadable: boolean;
  isVisible: boolean;
}

type IndexEntry = Omit<StoredOverlay, "features" | "isUnreadable">;

export const STORED_FIESTA_OVERLAY: StoredOverlay = {
  ...FIESTA_OVERLAY,
  featuresFileId: null,
  isUnreadable: false,
  isVisible: true,
};

function toIndexEntry({ features, isUnreadable, ...entry }: StoredOverlay): IndexEntry {
  return entry;
}

function getFeaturesPath(featuresFileId: string): string {
  return `${DIRECTORY}/${featuresFileId}.json`;
}

async function readOverlay(files: FileStore, entry: IndexEntry): Promise<StoredOverlay> {
  const features = entry.featuresFileId
    ? await readVersionedFile<OverlayFeature[]>(files, getFeaturesPath(entry.featuresFileId)).catch(
        () => null
      )
    : FIESTA_OVERLAY.features;
  return { ...entry, features: features ?? [], isUnreadable: features === null };
}

/** A fresh install has the fiesta overlay. Rejects when the list of overlays cannot be read. */
export async function readOverlays(files: FileStore): Promise<StoredOverlay[]> {
  const entries = await readVersionedFile<IndexEntry[]>(files, INDEX_PATH);
  return entries
    ? Promise.all(entries.map((entry) => readOverlay(files, entry)))
    : [STORED_FIESTA_OVERLAY];
}

/** Deletes the files of `overlays` that `keptOverlays` do not use. A file left behind is harmless. */
async function deleteUnusedFiles(
  files: FileStore,
  overlays: readonly StoredOverlay[],
  keptOverlays: readonly StoredOverlay[]
): Promise<void> {
  for (const { featuresFileId } of overlays) {
    if (featuresFileId && !keptOverlays.some((kept) => kept.featuresFileId === featuresFileId)) {
      await files.delete(getFeaturesPath(featuresFileId)).catch(() => undefined);
    }
  }
}

/**
 * Replaces `previous` with `next`. Changed features need a new `featuresFileId`: no file is
 * rewritten, so the one atomic write of the index applies the whole change or none of it.
 */
export async function writeOverlays(
  files: FileStore,
  previous: readonly StoredOverlay[],
  next: readonly StoredOverlay[]
): Promise<void> {
  const storedFileIds = new Set(previous.map(({ featuresFileId }) => featuresFileId));
  try {
    for (const { features, featuresFileId } of next) {
      if (featuresFileId && !storedFileIds.has(featuresFileId)) {
        await writeVersionedFile(files, getFeaturesPath(featuresFileId), features);
      }
    }
    await writeVersionedFile(files, INDEX_PATH, next.map(toIndexEntry));
  } catch (error) {
    await deleteUnusedFiles(files, next, previous);
    throw error;
  }
  await deleteUnusedFiles(files, previous, next);
}

/** Replaces an unreadable index with one that lists every features file, and the fiesta overlay. */
export async function rebuildOverlayIndex(
  files: FileStore,
  getName: (number: number) => string
): Promise<void> {
  const entries = (await files.list(DIRECTORY))
    .filter(({ name }) => name !== INDEX_NAME)
    .map(({ name }) => name.replace(".json", ""))
    .map(
      (id, index): IndexEntry => ({
        featuresFileId: id,
        id,
        isVisible: true,
        name: getName(index + 1),
        ringCenter: null,
        ringRadiiM: [],
        source: "kml",
      })
    );
  await writeVersionedFile(files, INDEX_PATH, [...entries, toIndexEntry(STORED_FIESTA_OVERLAY)]);
}
