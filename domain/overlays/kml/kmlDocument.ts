import { DOMParser, type Document, type Element } from "@xmldom/xmldom";
import { OverlayFileError } from "../overlayFileError";

const NAMESPACE_DECLARATION = /xmlns:(\w+)\s*=\s*["']([^"']*)["']/g;
const KML_NAMESPACE = /^https?:\/\/(www\.opengis\.net|earth\.google\.com)\/kml\/\d/;
const TAG_PREFIX = /<(\/?)(\w+):/g;

/** Comments and CDATA sections are matched so that a tag inside one is passed over. */
const PART_TAG =
  /<!--[\s\S]*?(?:-->|$)|<!\[CDATA\[[\s\S]*?(?:\]\]>|$)|<(\/?)(?:\w+:)?(Placemark|StyleMap|Style|CascadingStyle)\b[^<>]*>/g;

/** Namespace URIs by prefix. */
export type Namespaces = Record<string, string>;

export function findNamespaces(text: string): Namespaces {
  return Object.fromEntries(
    Array.from(text.matchAll(NAMESPACE_DECLARATION), ([, prefix, uri]) => [prefix, uri])
  );
}

interface PartSpan {
  end: number;
  localName: string;
  start: number;
}

/** Yields the offsets of each placemark and shared style, so that a large file can be parsed in parts. */
export function* findPartSpans(text: string): Generator<PartSpan> {
  let openPart: Omit<PartSpan, "end"> | null = null;
  for (const { 0: tag, 1: closingSlash, 2: localName, index } of text.matchAll(PART_TAG)) {
    if (closingSlash === "") {
      openPart ??= { localName, start: index };
    }
    const isElementEnd = closingSlash === "/" || tag.endsWith("/>");
    if (openPart && isElementEnd && localName === openPart.localName) {
      yield { ...openPart, end: index + tag.length };
      openPart = null;
    }
  }
}

/** Parses well-formed XML only. KML elements lose their prefix, which togeojson does not read. */
export function parseKmlDocument(text: string, outerNamespaces: Namespaces): Document {
  const namespaces = { ...outerNamespaces, ...findNamespaces(text) };
  const unprefixedText = text.replace(TAG_PREFIX, (tagStart, slash, prefix) =>
    KML_NAMESPACE.test(namespaces[prefix]) ? `<${slash}` : tagStart
  );
  const parser = new DOMParser({
    locator: false,
    onError(level, message) {
      if (level !== "warning") {
        throw new Error(message);
      }
    },
    xmlns: namespaces,
  });
  try {
    return parser.parseFromString(unprefixedText, "text/xml");
  } catch (cause) {
    throw new OverlayFileError("malformedXml", {
      cause,
      message: `The file is not well-formed XML: ${(cause as Error).message}`,
    });
  }
}

export function findElements(parent: Document | Element, tagName: string): Element[] {
  return Array.from(parent.getElementsByTagName(tagName));
}

/** Returns the text of the direct child `tagName`, or "" without one. */
export function getChildText(parent: Element, tagName: string): string {
  const child = Array.from(parent.childNodes).find(({ nodeName }) => nodeName === tagName);
  return child?.textContent?.trim() ?? "";
}
