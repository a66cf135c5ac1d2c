import { isomorphicDecode, TextDecoder } from "@exodus/bytes/encoding-lite.js";
import type { Task } from "@/domain/tasks/task";
import { getXmlEncoding } from "@/domain/xml/xmlEncoding";
import { OverlayFileError } from "../overlayFileError";
import { expandEntry, listKmlEntries } from "./kmzArchive";

const MAX_FILE_BYTES = 5 * 1024 * 1024;
const ZIP_SIGNATURE = "PK";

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

/** Returns the text of a KML file, or of a KMZ archive's main document and the names of its others. */
export function* readKmlText(bytes: Uint8Array): Task<{ otherFileNames: string[]; text: string }> {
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
    text: decodeXml(yield* expandEntry(bytes, mainName)),
  };
}
