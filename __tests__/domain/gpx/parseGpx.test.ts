import fc from "fast-check";
import { parseGpx } from "../../support/gpxFiles";

const START_TIME = Date.UTC(2026, 5, 14, 5);

function createPoint(second, fields = {}) {
  const {
    ele = "400",
    lat = "50.5",
    time = new Date(START_TIME + second * 1000).toISOString(),
  } = fields;
  return `<trkpt lat="${lat}" lon="11.5"><ele>${ele}</ele><time>${time}</time></trkpt>`;
}

function createTrackElement(points, name = "Föhn") {
  return `<trk><name>${name}</name><trkseg>${points.join("\n")}</trkseg></trk>`;
}

const createFile = (points) => `<gpx>${createTrackElement(points)}</gpx>`;
const TWO_POINTS = [createPoint(0), createPoint(2)];
const CLEAN_FILE = createFile(TWO_POINTS);

function getFault(content) {
  try {
    parseGpx(content);
    return null;
  } catch (error) {
    return error.fault;
  }
}

test("a track becomes a flight with its name and points", () => {
  expect(parseGpx(CLEAN_FILE).flights).toMatchObject([
    {
      name: "Föhn",
      points: [{ altM: 400, lat: 50.5, lon: 11.5, t: START_TIME }, { t: START_TIME + 2000 }],
    },
  ]);
});

test.each([
  ["a UTF-8 byte order mark", `\ufeff${CLEAN_FILE}`],
  ["UTF-16", Buffer.from(`\ufeff${CLEAN_FILE}`, "utf16le")],
  [
    "declared Latin-1",
    Buffer.from(`<?xml version="1.0" encoding="ISO-8859-1"?>${CLEAN_FILE}`, "latin1"),
  ],
  ["a blank first line", `\n<?xml version="1.0"?>${CLEAN_FILE}`],
  ["a namespace prefix", CLEAN_FILE.replace(/<(\/?)/g, "<$1g:")],
  ["a decimal comma", CLEAN_FILE.replaceAll("50.5", "50,500")],
  ["a time zone offset", CLEAN_FILE.replace("05:00:00.000Z", "07:00:00+02:00")],
  ["a time without a zone", CLEAN_FILE.replace("05:00:00.000Z", "05:00:00")],
  ["a CDATA name", CLEAN_FILE.replace("Föhn", "<![CDATA[Föhn]]>")],
  [
    "extensions",
    CLEAN_FILE.replace("</trkpt>", "<extensions><x:ele>9</x:ele></extensions></trkpt>"),
  ],
  ["points out of order", createFile([TWO_POINTS[1], TWO_POINTS[0]])],
  ["two segments", createFile([TWO_POINTS[0], "</trkseg><trkseg>", TWO_POINTS[1]])],
])("a file with %s gives the same result", (_, content) => {
  expect(parseGpx(content)).toEqual(parseGpx(CLEAN_FILE));
});

test("each track is a flight", () => {
  const tracks = [createTrackElement(TWO_POINTS, "One"), createTrackElement(TWO_POINTS, "Two")];
  expect(parseGpx(`<gpx>${tracks.join("")}</gpx>`).flights.map(({ name }) => name)).toEqual([
    "One",
    "Two",
  ]);
});

test("a pause of a day inside a track separates two flights", () => {
  expect(
    parseGpx(createFile([0, 2, 86_400, 86_402].map((second) => createPoint(second)))).flights
  ).toHaveLength(2);
});

test("a missing altitude is interpolated", () => {
  const file = createFile([
    createPoint(0),
    createPoint(1, { ele: "" }),
    createPoint(4, { ele: "440" }),
  ]);
  expect(parseGpx(file).flights[0].points.map(({ altM }) => altM)).toEqual([400, 410, 440]);
});

test("every point that is omitted or changed is counted", () => {
  const oddPoints = [
    createPoint(2),
    createPoint(3, { time: "" }),
    createPoint(4, { ele: "" }),
    createPoint(1e6),
  ];
  expect(parseGpx(createFile([...TWO_POINTS, ...oddPoints])).pointCounts).toEqual({
    interpolated: 1,
    repeated: 1,
    untimed: 1,
    unusable: 1,
  });
});

test.each([
  ["notGpx", ""],
  ["notGpx", "time,lat,lon"],
  ["notGpx", "<kml/>"],
  ["notGpx", `<gpx>${"<a>".repeat(100)}`],
  ["wrongEncoding", Buffer.from(CLEAN_FILE, "latin1")],
  ["malformedXml", CLEAN_FILE.slice(0, -20)],
  ["malformedXml", `<!DOCTYPE gpx [<!ENTITY a "b">]>${CLEAN_FILE.replace("Föhn", "&a;")}`],
  ["noTrack", '<gpx><rte><rtept lat="1" lon="2"/></rte></gpx>'],
  ["noTimes", CLEAN_FILE.replace(/<time>.*?<\/time>/g, "")],
  ["noAltitudes", CLEAN_FILE.replace(/<ele>.*?<\/ele>/g, "")],
  ["tooManyFlights", `<gpx>${createTrackElement(TWO_POINTS).repeat(501)}</gpx>`],
])("a file is refused as %s (%#)", (code, content) => {
  expect(getFault(content).code).toBe(code);
});

test.each([
  ["lat", "91"],
  ["lat", ""],
  ["ele", "1,200"],
  ["time", "01/02/2026 05:00"],
  ["time", "2026-13-01T05:00:00Z"],
])("the %s value '%s' is refused with its line", (field, value) => {
  expect(getFault(createFile([createPoint(0), createPoint(2, { [field]: value })]))).toEqual({
    code: "invalidValue",
    field,
    lineNumber: 2,
    value,
  });
});

test("a file that is cut off anywhere is refused", () => {
  fc.assert(
    fc.property(fc.nat(CLEAN_FILE.length - 1), (length) => {
      expect(getFault(CLEAN_FILE.slice(0, length))).toHaveProperty("code");
    }),
    { seed: 1 }
  );
});

test.each([
  ["a comment", `<!-- ${createPoint(4)}${createPoint(6)} -->`],
  ["CDATA", `<![CDATA[${createPoint(4)}${createPoint(6)}]]>`],
  ["an extension", `<extensions>${createPoint(4)}${createPoint(6)}</extensions>`],
])("points inside %s are not part of the track", (_, markup) => {
  expect(parseGpx(createFile([...TWO_POINTS, markup])).flights[0].points).toHaveLength(2);
});

test("a bad value after thousands of plain points is reported at its line", () => {
  const points = Array.from({ length: 3000 }, (_, second) => createPoint(second));
  expect(getFault(createFile([...points, createPoint(3000, { lat: "91.5" })]))).toMatchObject({
    field: "lat",
    lineNumber: 3001,
  });
});
