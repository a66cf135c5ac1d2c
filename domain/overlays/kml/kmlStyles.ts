import type { Document, Element } from "@xmldom/xmldom";
import type { ZoneClass } from "../overlay";
import { findElements, getChildText } from "./kmlDocument";

/** The class that each shared style tells, by its `styleUrl`. */
export type StyleClasses = Map<string, ZoneClass | null>;

/** KML writes a colour as aabbggrr. */
const KML_COLOR = /^#?[\da-f]{2}([\da-f]{2})([\da-f]{2})([\da-f]{2})$/i;
const MIN_CHROMA = 60;
const RED_HUE_RANGE_DEG = [-25, 20];
const YELLOW_HUE_RANGE_DEG = [35, 70];

function classifyColor(color: string): ZoneClass | null {
  const channels = color.match(KML_COLOR)?.slice(1);
  if (!channels) {
    return null;
  }
  const [blue, green, red] = channels.map((channel) => Number.parseInt(channel, 16));
  if (Math.max(red, green, blue) - Math.min(red, green, blue) < MIN_CHROMA) {
    return null;
  }
  const hueDeg =
    (Math.atan2(Math.sqrt(3) * (green - blue), 2 * red - green - blue) * 180) / Math.PI;
  const isHueIn = ([min, max]: number[]) => hueDeg >= min && hueDeg <= max;
  if (isHueIn(RED_HUE_RANGE_DEG)) {
    return "noOverflight";
  }
  return isHueIn(YELLOW_HUE_RANGE_DEG) ? "noLanding" : null;
}

/** Reads the styles inside `parent`. The fill decides, and the outline where the fill does not. */
export function classifyStyle(parent: Element): ZoneClass | null {
  const [fill] = findElements(parent, "PolyStyle");
  const [outline] = findElements(parent, "LineStyle");
  const isFilled = fill && getChildText(fill, "fill") !== "0";
  const fillClass = isFilled ? classifyColor(getChildText(fill, "color")) : null;
  return fillClass ?? (outline ? classifyColor(getChildText(outline, "color")) : null);
}

/** Returns the id that the `styleUrl` of `element` refers to. */
export function getStyleId(element: Element): string {
  return getChildText(element, "styleUrl").replace("#", "");
}

export function readStyleClasses(document: Document): StyleClasses {
  const classes: StyleClasses = new Map();
  for (const style of findElements(document, "Style")) {
    classes.set(style.getAttribute("id") ?? "", classifyStyle(style));
  }
  // Google Earth on the web wraps each style in this element, which carries the id.
  for (const style of findElements(document, "gx:CascadingStyle")) {
    classes.set(style.getAttribute("kml:id") ?? "", classifyStyle(style));
  }
  classes.delete("");
  for (const styleMap of findElements(document, "StyleMap")) {
    const id = styleMap.getAttribute("id");
    const normalPair = findElements(styleMap, "Pair").find(
      (pair) => getChildText(pair, "key") === "normal"
    );
    if (id && normalPair) {
      classes.set(id, classifyStyle(normalPair) ?? classes.get(getStyleId(normalPair)) ?? null);
    }
  }
  return classes;
}
