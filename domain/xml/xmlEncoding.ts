import { getBOMEncoding, isomorphicDecode } from "@exodus/bytes/encoding-lite.js";

const DECLARATION_BYTE_COUNT = 120;
const DECLARED_ENCODING = /<\?xml[^>]*encoding\s*=\s*["'](iso-8859-\d+|windows-\d+|latin\d)/i;

/** Returns the encoding label that an XML file states in its byte order mark or its declaration. */
export function getXmlEncoding(bytes: Uint8Array): string {
  const declaration = isomorphicDecode(bytes.subarray(0, DECLARATION_BYTE_COUNT));
  return getBOMEncoding(bytes) ?? declaration.match(DECLARED_ENCODING)?.[1] ?? "utf-8";
}
