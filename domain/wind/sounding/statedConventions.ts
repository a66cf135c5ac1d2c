import type { StatedConventions } from "./soundingTable";

type Vocabulary<Key extends keyof StatedConventions> = Record<string, StatedConventions[Key]>;

const ALTITUDE_UNITS: Vocabulary<"altitudeUnit"> = {
  feet: "ft",
  ft: "ft",
  km: "km",
  m: "m",
  meter: "m",
  meters: "m",
  metre: "m",
  metres: "m",
};
const ALTITUDE_REFERENCES: Vocabulary<"altitudeReference"> = {
  agl: "agl",
  amsl: "msl",
  asl: "msl",
  gnd: "agl",
  ground: "agl",
  msl: "msl",
  sea: "msl",
};
const SPEED_UNITS: Vocabulary<"speedUnit"> = {
  kmh: "km/h",
  kn: "kt",
  knot: "kt",
  knots: "kt",
  kph: "km/h",
  kt: "kt",
  kts: "kt",
  mph: "mph",
  mps: "m/s",
  ms: "m/s",
  sknt: "kt",
};
const DIRECTION_SENSES: Vocabulary<"directionSense"> = {
  course: "to",
  drift: "to",
  from: "from",
  hdg: "to",
  heading: "to",
  to: "to",
  toward: "to",
  towards: "to",
  track: "to",
};
const NORTH_REFERENCES: Vocabulary<"north"> = {
  m: "magnetic",
  mag: "magnetic",
  magnetic: "magnetic",
  t: "true",
  true: "true",
};

export type ColumnRole = "height" | "direction" | "speed";

const ROLE_VOCABULARIES: Record<ColumnRole, { [Key in keyof StatedConventions]: Vocabulary<Key> }> =
  {
    direction: { directionSense: DIRECTION_SENSES, north: NORTH_REFERENCES },
    height: { altitudeReference: ALTITUDE_REFERENCES, altitudeUnit: ALTITUDE_UNITS },
    speed: { speedUnit: SPEED_UNITS },
  };

/** The words that qualify a number or a column name, as opposed to starting a new one. */
export const QUALIFIER_WORDS: ReadonlySet<string> = new Set([
  ...Object.values(ROLE_VOCABULARIES).flatMap((role) => Object.values(role).flatMap(Object.keys)),
  "deg",
  "degree",
  "degrees",
]);

const CAMEL_CASE_BOUNDARY = /([a-z]{3})([A-Z])/g;
const METERS_PER_SECOND = /(^|[^a-z])m(\/s(ec)?| s-1)(?![a-z])/g;
const KILOMETERS_PER_HOUR = /km\/hr?/g;
const LETTERS = /[a-zäöü]+/g;

/** Lowers the case, and spells the units that contain a slash without it. */
export function normalizeLabel(text: string): string {
  return text
    .replace(CAMEL_CASE_BOUNDARY, "$1 $2")
    .toLowerCase()
    .replace(KILOMETERS_PER_HOUR, "kmh")
    .replace(METERS_PER_SECOND, "$1mps");
}

export function getLabelWords(label: string): string[] {
  return label.match(LETTERS) ?? [];
}

/** Returns what the words of a normalized column name or number suffix state about `role`. */
export function readStatedConventions(role: ColumnRole, label: string): StatedConventions {
  const words = getLabelWords(label);
  return Object.fromEntries(
    Object.entries(ROLE_VOCABULARIES[role]).flatMap(([key, vocabulary]) =>
      words.filter((word) => Object.hasOwn(vocabulary, word)).map((word) => [key, vocabulary[word]])
    )
  );
}
