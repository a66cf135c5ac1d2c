import type { OverlayFeature, ZoneRule } from "@/domain/overlays/overlay";
import type { OverlayFileErrorCode } from "@/domain/overlays/overlayFileError";
import {
  countFeatureKinds,
  type FeatureKind,
  getFeatureKind,
} from "@/domain/overlays/overlaySummary";
import type { SkipReason } from "@/domain/overlays/parseOverlayFile";
import { type Formatter, formatCount } from "./formatter";

const NO_BREAK_SPACE = "\u00a0";

export const overlayText = {
  title: "Overlays",
  importFile: "Import KML or KMZ",
  reading: (fileName: string, percent: number): string => `Reading ${fileName} · ${percent}%`,
  listFootnote: "Driftline warns you about the zones of every overlay that is switched on.",
  approximate: "Approximate and unofficial",
  hidden: "Off: not drawn, no warnings",
  unreadable: "Can’t be read. Delete it and import the file again.",
  useOverlay: (name: string): string => `Use ${name}`,
  fiestaPrompt: {
    title: "Flying at the fiesta?",
    body: "The built-in zones are approximate and incomplete. Import the organiser’s file before you fly.",
  },
  restore: {
    title: "Restore the fiesta overlay",
    subtitle: "The built-in zones and distance rings",
    confirmation: {
      title: "Restore the fiesta overlay?",
      body: "Your changes to its name and zones are undone.",
      confirmLabel: "Restore",
    },
  },
  empty: {
    title: "No overlays",
    body: "Import your club’s or an event’s prohibited zones. Driftline draws them on the map and warns you before you cross one.",
  },
  loadFailed: {
    title: "Your overlays can’t be read",
    body: "No zone is shown or checked until they open. Nothing has been deleted.",
  },
  recover: "Recover my zones",
  recoveredName: (number: number): string => `Recovered zones ${number}`,
  saveFailed: "That couldn’t be saved, so your overlays are unchanged. The phone may be full.",
  importFailed: (fileName: string | null): string => `${fileName ?? "The file"} wasn’t imported`,
  unchanged: "Your overlays are unchanged.",
  importErrors: {
    archiveDamaged: "This KMZ archive is damaged. Download it again.",
    archiveTooLarge: "This KMZ unpacks to more than 20 MB. Save it again without its pictures.",
    archiveWithoutKml: "This archive has no KML file in it. Ask for the zones as KML or KMZ.",
    fileTooLarge: "The file is larger than 5 MB. Ask for one with only the zones in it.",
    malformedXml: "The file is damaged or cut off, empty, or not KML. Download it again.",
    noFeatures:
      "The file has no zones or points with valid coordinates. Lines, pictures and links to online maps can’t be used as zones.",
    notKml: "This isn’t a KML file. It may be a web page or a GPX track.",
    tooComplex:
      "The file has more than 10,000 shapes, or nests them too deeply. Split it into smaller files.",
    unreadable: "The file couldn’t be opened. Save it to this phone first, then try again.",
    wrongEncoding:
      "The file’s letters aren’t in the encoding that it states. Save it again as UTF-8.",
  } satisfies Record<OverlayFileErrorCode | "unreadable", string>,
  preview: {
    title: "Check the import",
    drawnOnly: "Points and lines are drawn on the map. Only red and yellow zones give warnings.",
    assumedTitle: (count: number): string => `Rule for ${formatCount(count, "other area")}`,
    assumedFootnote:
      "For areas that the file colours neither red nor yellow. You can change each one later.",
    skipped: (count: number): string => `${formatCount(count, "item")} left out`,
    moreSkipped: (count: number): string => `and ${formatCount(count, "other")}`,
    destination: "Add or replace",
    add: { title: "Add as a new overlay", subtitle: "Your other overlays stay" },
    replace: (name: string): string => `Replace ${name}`,
    replaceDetail: "Its zones are deleted",
    replaceDetailWithRings: "Its zones are deleted; its rings stay",
    confirmAdd: "Add overlay",
    imported: (name: string): string => `${name} is on the map`,
  },
  skipReasons: {
    imageOverlay: "a picture, not a zone",
    invalidCoordinates: "coordinates missing or invalid",
    networkLink: "a link to another file",
    noGeometry: "has no shape",
    otherFile: "another file in the archive; import it separately",
    unsupportedGeometry: "a GPS track or 3D model",
  } satisfies Record<SkipReason, string>,
  detail: {
    rename: "Rename",
    download: { title: "Download the map here", subtitle: "To fly without a signal" },
    deleteOverlay: "Delete overlay",
    confirmDelete: (name: string) => ({
      title: `Delete ${name}?`,
      body: "Its zones leave the map, and Driftline stops warning you about them.",
      confirmLabel: "Delete",
      isDestructive: true,
    }),
    missing: {
      title: "This overlay is gone",
      body: "It was deleted or replaced.",
      action: "See overlays",
    },
  },
  name: "Name",
  nameTooLong: (maxLength: number): string => `Use at most ${maxLength} characters`,
  unnamed: "Unnamed",
  zone: {
    edit: "Edit rule",
    rule: "Rule",
    floor: "Lowest height allowed",
    datum: "Measured from",
    datums: { agl: "Ground (AGL)", msl: "Sea level (MSL)" },
    source: (overlayName: string): string => `From ${overlayName}`,
    above: (floor: string): string => `Stay above ${floor}`,
    assumedClass: "The file’s colours didn’t tell this rule.",
  },
  classes: {
    noOverflight: { title: "Red zone", subtitle: "No launch, landing or low flight" },
    noLanding: { title: "Yellow zone", subtitle: "No launch or landing" },
    unrestricted: { title: "Area", subtitle: "Drawn only, no warnings" },
    point: { title: "Point", subtitle: "Drawn only, no warnings" },
    line: { title: "Line", subtitle: "Drawn only, no warnings" },
  } satisfies Record<FeatureKind, { subtitle: string; title: string }>,
};

export function formatKindCount(kind: FeatureKind, count: number): string {
  return formatCount(count, overlayText.classes[kind].title.toLowerCase()).replaceAll(
    " ",
    NO_BREAK_SPACE
  );
}

/** Returns text such as "5 red zones · 2 points". */
export function describeFeatures(features: readonly OverlayFeature[]): string {
  return countFeatureKinds(features)
    .map(({ count, kind }) => formatKindCount(kind, count))
    .join(" · ");
}

export function describeFloor({ floor }: ZoneRule, format: Formatter): string {
  return `${format.altitude(floor.altitudeM).text} ${floor.datum.toUpperCase()}`;
}

export function describeRule(feature: OverlayFeature, format: Formatter): string {
  const kind = getFeatureKind(feature);
  return kind === "noOverflight"
    ? `${overlayText.classes.noLanding.subtitle}\n${overlayText.zone.above(describeFloor(feature.properties, format))}`
    : overlayText.classes[kind].subtitle;
}
