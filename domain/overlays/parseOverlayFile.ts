import { kml } from "@tmcw/togeojson";
import type { Document, Element } from "@xmldom/xmldom";
import { runTask, type Task } from "@/domain/tasks/task";
import { getFeatureBounds } from "./featureBounds";
import {
  findElements,
  findNamespaces,
  findPartSpans,
  getChildText,
  parseKmlDocument,
} from "./kml/kmlDocument";
import { flattenGeometry, type GeometryFault, removeFaultyGeometries } from "./kml/kmlGeometry";
import { addSharedStyle, classifyPlacemark, type SharedStyles } from "./kml/kmlStyles";
import { readKmlText } from "./kml/kmlText";
import { toPlainDescription, toPlainName } from "./kml/plainText";
import { DEFAULT_ZONE_FLOOR, type OverlayFeature } from "./overlay";
import { OverlayFileError } from "./overlayFileError";

const MAX_FEATURE_COUNT = 10_000;

export type SkipReason =
  | GeometryFault
  | "noGeometry"
  | "imageOverlay"
  | "networkLink"
  | "otherFile";

export interface SkippedItem {
  name: string;
  reason: SkipReason;
}

export interface ParsedOverlay {
  features: OverlayFeature[];
  /** The document's own name, or "" without one. */
  name: string;
  skipped: SkippedItem[];
}

const SKIPPED_ELEMENTS: Record<string, SkipReason> = {
  GroundOverlay: "imageOverlay",
  NetworkLink: "networkLink",
  PhotoOverlay: "imageOverlay",
  ScreenOverlay: "imageOverlay",
};

function getName(element: Element): string {
  return toPlainName(getChildText(element, "name"));
}

function checkFeatureCount(featureCount: number): void {
  if (featureCount > MAX_FEATURE_COUNT) {
    throw new OverlayFileError("tooComplex", {
      message: `The file has more than ${MAX_FEATURE_COUNT} features.`,
    });
  }
}

/** `document` has one Placemark as its root. */
function* readPlacemark(
  document: Document,
  styles: SharedStyles
): Task<Omit<ParsedOverlay, "name">> {
  const placemark = document.documentElement as Element;
  const name = getName(placemark);
  const reasons: SkipReason[] = yield* removeFaultyGeometries(placemark);
  const [converted] = kml(document).features;
  yield;
  const geometries = flattenGeometry(converted.geometry);
  if (geometries.length === 0 && reasons.length === 0) {
    reasons.push("noGeometry");
  }
  const zoneClass = classifyPlacemark(placemark, styles);
  const description = toPlainDescription(getChildText(placemark, "description"));
  const features = geometries.map(
    (geometry): OverlayFeature => ({
      geometry,
      properties: {
        description,
        floor: DEFAULT_ZONE_FLOOR,
        isClassAssumed: geometry.type === "Polygon" && !zoneClass,
        name,
        // A polygon of unknown class gets the stricter one.
        zoneClass: zoneClass ?? (geometry.type === "Polygon" ? "noOverflight" : "unrestricted"),
      },
      type: "Feature",
    })
  );
  return { features, skipped: reasons.map((reason) => ({ name, reason })) };
}

/** Reads everything but the placemarks and styles, whose text has been cut out of `document`. */
function readContainer(document: Document): ParsedOverlay {
  const rootName = document.documentElement?.nodeName ?? "";
  if (!["kml", "Document", "Folder", "Placemark"].includes(rootName)) {
    throw new OverlayFileError("notKml", { message: `The root element is <${rootName}>.` });
  }
  const [container] = [...findElements(document, "Document"), ...findElements(document, "Folder")];
  return {
    features: [],
    name: container ? getName(container) : "",
    skipped: Object.entries(SKIPPED_ELEMENTS).flatMap(([tagName, reason]) =>
      findElements(document, tagName).map((element) => ({ name: getName(element), reason }))
    ),
  };
}

/** Cuts the placemarks and shared styles out of `text`. `containerText` is the rest. */
function* splitKmlText(text: string) {
  const placemarkTexts: string[] = [];
  const styleTexts: string[] = [];
  let containerText = "";
  let offset = 0;
  for (const { end, localName, start } of findPartSpans(text)) {
    // The first part leaves an empty placemark behind, because it can be the root element.
    containerText += text.slice(offset, start) + (offset === 0 ? "<Placemark/>" : "");
    offset = end;
    (localName === "Placemark" ? placemarkTexts : styleTexts).push(text.slice(start, end));
    checkFeatureCount(placemarkTexts.length);
    yield;
  }
  return { containerText: containerText + text.slice(offset), placemarkTexts, styleTexts };
}

/** `parseOverlayFile` as a task. `onProgress` receives the parsed fraction of the text. */
export function* createOverlayParseTask(
  bytes: Uint8Array,
  onProgress?: (fraction: number) => void
): Task<ParsedOverlay> {
  const { otherFileNames, text } = yield* readKmlText(bytes);
  const { containerText, placemarkTexts, styleTexts } = yield* splitKmlText(text);
  const overlay = readContainer(parseKmlDocument(containerText, {}));
  const namespaces = findNamespaces(containerText);

  let parsedLength = 0;
  function* parsePart(partText: string): Task<Document> {
    onProgress?.(parsedLength / text.length);
    parsedLength += partText.length;
    yield;
    return parseKmlDocument(partText, namespaces);
  }

  const styles: SharedStyles = new Map();
  for (const styleText of styleTexts) {
    addSharedStyle(styles, (yield* parsePart(styleText)).documentElement as Element);
  }
  for (const placemarkText of placemarkTexts) {
    const placemark = yield* readPlacemark(yield* parsePart(placemarkText), styles);
    checkFeatureCount(
      overlay.features.length + placemark.features.length + placemark.skipped.length
    );
    // The map and the zone index need every feature's bounds, and here that work is in slices.
    placemark.features.forEach(getFeatureBounds);
    overlay.features.push(...placemark.features);
    overlay.skipped.push(...placemark.skipped);
  }
  for (const name of otherFileNames) {
    overlay.skipped.push({ name, reason: "otherFile" });
  }

  if (overlay.features.every(({ geometry }) => geometry.type === "LineString")) {
    throw new OverlayFileError("noFeatures", {
      message: `The file has no valid polygon or point; ${overlay.skipped.length} items were skipped.`,
    });
  }
  return overlay;
}

/** Reads a KML or KMZ file. Throws an `OverlayFileError` that names the cause of a refusal. */
export function parseOverlayFile(bytes: Uint8Array): ParsedOverlay {
  return runTask(createOverlayParseTask(bytes));
}
