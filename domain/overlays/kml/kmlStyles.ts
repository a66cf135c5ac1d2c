import type { Element } from "@xmldom/xmldom";
import type { ZoneClass } from "../overlay";
import { findElements, getChildText } from "./kmlDocument";

interface SharedStyle {
  /** The id of the style that a StyleMap refers to, or "". */
  referencedId: string;
  zoneClass: ZoneClass | null;
}

/** The styles that placemarks can refer to, by id. */
export type SharedStyles = Map<string, SharedStyle>;

/** KML writes a colour as aabbggrr. One with an alpha of 00 is invisible. */
const KML_COLOR = /^#?(?!00)[\da-f]{2}([\da-f]{2})([\da-f]{2})([\da-f]{2})$/i;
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
function classifyStyle(parent: Element): ZoneClass | null {
  const [fill] = findElements(parent, "PolyStyle");
  const [outline] = findElements(parent, "LineStyle");
  const isFilled = fill && getChildText(fill, "fill") !== "0";
  const fillClass = isFilled ? classifyColor(getChildText(fill, "color")) : null;
  return fillClass ?? (outline ? classifyColor(getChildText(outline, "color")) : null);
}

/** Returns the id that the `styleUrl` of `element` refers to. */
function getStyleId(element: Element): string {
  return getChildText(element, "styleUrl").replace("#", "");
}

/** `element` is a Style, a StyleMap, or the gx:CascadingStyle that Google Earth on the web writes. */
export function addSharedStyle(styles: SharedStyles, element: Element): void {
  const id = element.getAttribute("id") || element.getAttribute("kml:id");
  const style =
    element.nodeName === "StyleMap"
      ? findElements(element, "Pair").find((pair) => getChildText(pair, "key") === "normal")
      : element;
  if (id && style) {
    styles.set(id, { referencedId: getStyleId(style), zoneClass: classifyStyle(style) });
  }
}

/** Returns the class that the placemark's own style tells, or else the shared style that it refers to. */
export function classifyPlacemark(placemark: Element, styles: SharedStyles): ZoneClass | null {
  const style = styles.get(getStyleId(placemark));
  const referencedStyle = style && styles.get(style.referencedId);
  return classifyStyle(placemark) ?? style?.zoneClass ?? referencedStyle?.zoneClass ?? null;
}
