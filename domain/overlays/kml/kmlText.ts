import { isomorphicDecode, TextDecoder } from "@exodus/bytes/encoding-lite.js";
import { type UnzipFileInfo, unzipSync } from "fflate";
import { getXmlEncoding } from "@/domain/xml/xmlEncoding";
import { OverlayFileError } from "../overlayFileError";

const BYTES_PER_MEGABYTE = 1024 * 1024;
const MAX_FILE_BYTES = 5 * BYTES_PER_MEGABYTE;
const MAX_EXPANDED_BYTES = 20 * BYTES_PER_MEGABYTE;

const ZIP_SIGNATURE = "PK";
const KML_ENTRY_NAME = /^(?!__MACOSX\/).*\.kml$/i;

export function checkOverlayFileSize(sizeBytes: number): void {
  if (sizeBytes > MAX_FILE_BYTES) {
    throw new OverlayFileError("fileTooLarge", {
      message: `The file has ${sizeBytes} bytes; the limit is ${MAX_FILE_BYTES}.`,
    });
  }
}

function decodeXml(bytes: Uint8Array): string {
  const encoding = getXmlEncoding(bytes);
  try {
    return new TextDecoder(encoding, { fatal: true }).decode(bytes).trim();
  } catch (cause) {
    throw new OverlayFileError("wrongEncoding", {
      cause,
      message: `The file is not ${encoding} text.`,
    });
  }
}

function unzipEntries(bytes: Uint8Array, filter: (entry: UnzipFileInfo) => boolean) {
  try {
    return unzipSync(bytes, { filter });
  } catch (cause) {
    throw new OverlayFileError("archiveDamaged", {
      cause,
      message: "The KMZ archive cannot be expanded.",
    });
  }
}

/** Returns the names of the archive's KML files, without expanding anything. */
function listKmlEntries(bytes: Uint8Array): string[] {
  const entries: UnzipFileInfo[] = [];
  unzipEntries(bytes, (entry) => {
    entries.push(entry);
    return false;
  });
  const expandedBytes = entries.reduce((sum, entry) => sum + entry.originalSize, 0);
  if (expandedBytes > MAX_EXPANDED_BYTES) {
    throw new OverlayFileError("archiveTooLarge", {
      message: `The KMZ archive expands to ${expandedBytes} bytes; the limit is ${MAX_EXPANDED_BYTES}.`,
    });
  }
  return entries.map(({ name }) => name).filter((name) => KML_ENTRY_NAME.test(name));
}

/** Returns the text of a KML file, or of a KMZ archive's main document and the names of its others. */
export function readKmlText(bytes: Uint8Array): { otherFileNames: string[]; text: string } {
  checkOverlayFileSize(bytes.length);
  if (isomorphicDecode(bytes.subarray(0, ZIP_SIGNATURE.length)) !== ZIP_SIGNATURE) {
    return { otherFileNames: [], text: decodeXml(bytes) };
  }
  const names = listKmlEntries(bytes);
  if (names.length === 0) {
    throw new OverlayFileError("archiveWithoutKml", {
      message: "The KMZ archive contains no KML file.",
    });
  }
  const mainName = names.includes("doc.kml") ? "doc.kml" : names[0];
  return {
    otherFileNames: names.filter((name) => name !== mainName),
    text: decodeXml(unzipEntries(bytes, ({ name }) => name === mainName)[mainName]),
  };
}
