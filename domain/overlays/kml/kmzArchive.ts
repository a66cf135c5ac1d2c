import { Unzip, type UnzipFileInfo, UnzipInflate, unzipSync } from "fflate";
import type { Task } from "@/domain/tasks/task";
import { OverlayFileError } from "../overlayFileError";

const MAX_EXPANDED_BYTES = 20 * 1024 * 1024;
const CHUNK_BYTES = 1024;
const KML_ENTRY_NAME = /^(?!__MACOSX\/).*\.kml$/i;

function createDamageError(cause?: unknown): OverlayFileError {
  return new OverlayFileError("archiveDamaged", {
    cause,
    message: "The KMZ archive cannot be expanded.",
  });
}

function checkExpandedSize(expandedBytes: number): void {
  if (expandedBytes > MAX_EXPANDED_BYTES) {
    throw new OverlayFileError("archiveTooLarge", {
      message: `The KMZ archive expands to ${expandedBytes} bytes or more; the limit is ${MAX_EXPANDED_BYTES}.`,
    });
  }
}

/** Returns the names of the archive's KML files, without expanding anything. */
export function listKmlEntries(archive: Uint8Array): string[] {
  const entries: UnzipFileInfo[] = [];
  try {
    unzipSync(archive, {
      filter(entry) {
        entries.push(entry);
        return false;
      },
    });
  } catch (cause) {
    throw createDamageError(cause);
  }
  checkExpandedSize(entries.reduce((sum, entry) => sum + entry.originalSize, 0));
  return entries.map(({ name }) => name).filter((name) => KML_ENTRY_NAME.test(name));
}

/** Expands one entry in chunks. The size limit applies to its real size, not the declared one. */
export function* expandEntry(archive: Uint8Array, entryName: string): Task<Uint8Array> {
  const content = new Uint8Array(MAX_EXPANDED_BYTES);
  let byteCount = 0;
  let isComplete = false;
  const unzip = new Unzip((entry) => {
    if (entry.name === entryName && !isComplete) {
      entry.ondata = (error, chunk, isLastChunk) => {
        if (error) {
          throw error;
        }
        checkExpandedSize(byteCount + chunk.length);
        content.set(chunk, byteCount);
        byteCount += chunk.length;
        isComplete = isLastChunk;
      };
      entry.start();
    }
  });
  unzip.register(UnzipInflate);
  for (let offset = 0; offset < archive.length; offset += CHUNK_BYTES) {
    try {
      unzip.push(archive.subarray(offset, offset + CHUNK_BYTES));
    } catch (cause) {
      throw cause instanceof OverlayFileError ? cause : createDamageError(cause);
    }
    if (isComplete) {
      return content.subarray(0, byteCount);
    }
    yield;
  }
  throw createDamageError();
}
