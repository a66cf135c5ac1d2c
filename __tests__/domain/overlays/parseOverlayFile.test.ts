import fc from "fast-check";
import { zipSync } from "fflate";
import { OverlayFileError } from "@/domain/overlays/overlayFileError";
import { createOverlayParseTask, parseOverlayFile } from "@/domain/overlays/parseOverlayFile";
import { runTask } from "@/domain/tasks/task";

const TRIANGLE = "11.5,49.9,0 11.6,49.9,0 11.6,50.0,0 11.5,49.9,0";
const createRing = (coordinates) =>
  `<LinearRing><coordinates>${coordinates}</coordinates></LinearRing>`;
const createPolygon = (coordinates = TRIANGLE) =>
  `<Polygon><outerBoundaryIs>${createRing(coordinates)}</outerBoundaryIs></Polygon>`;
const createPlacemark = (name, content = createPolygon()) =>
  `<Placemark><name>${name}</name>${content}</Placemark>`;
const createKml = (content, encoding = "UTF-8") => `<?xml version="1.0" encoding="${encoding}"?>
<kml xmlns="http://www.opengis.net/kml/2.2">
<Document><name>Zones</name>
${content}
</Document></kml>`;
const parseContent = (content) => parseOverlayFile(Buffer.from(createKml(content)));
const errorWithCode = (code) => expect.objectContaining({ code });

const NAME = "Gestüt Müller";
const KML = createKml(createPlacemark(NAME));

describe("the same file saved another way", () => {
  test.each([
    ["UTF-8 with a byte order mark", Buffer.from(`\uFEFF${KML}`)],
    ["UTF-16 LE", Buffer.from(`\uFEFF${KML}`, "utf16le")],
    ["UTF-16 BE", Buffer.from(`\uFEFF${KML}`, "utf16le").swap16()],
    ["declared Latin-1", Buffer.from(createKml(createPlacemark(NAME), "ISO-8859-1"), "latin1")],
    ["CRLF line ends", Buffer.from(KML.replaceAll("\n", "\r\n"))],
    ["decomposed accents", Buffer.from(KML.normalize("NFD"))],
    ["a blank first line", Buffer.from(`\n${KML}`)],
    ["spaces after commas", Buffer.from(KML.replaceAll(",", ", "))],
    [
      "a namespace prefix",
      Buffer.from(KML.replace(/<(\/?)(?=\w)/g, "<$1k:").replace("xmlns", "xmlns:k")),
    ],
    ["KMZ", zipSync({ "doc.kml": Buffer.from(KML), "__MACOSX/._doc.kml": new Uint8Array(4) })],
  ])("%s gives the same result", (_, bytes) => {
    expect(parseOverlayFile(bytes)).toEqual(parseOverlayFile(Buffer.from(KML)));
  });
});

describe("skipped items", () => {
  test("of three zones, the one without coordinates is reported", () => {
    const { features, skipped } = parseContent(
      createPlacemark("A") + createPlacemark("B", createPolygon("")) + createPlacemark("C")
    );
    expect(features.map(({ properties }) => properties.name)).toEqual(["A", "C"]);
    expect(skipped).toEqual([{ name: "B", reason: "invalidCoordinates" }]);
  });

  test.each([
    ["a vertex that is not a number", createPolygon(`${TRIANGLE} north,east`)],
    ["a latitude past the pole", createPolygon("35,-106 36,-106 36,-107")],
    ["decimal commas", createPolygon("11,5,49,9 11,6,49,9 11,6,50,0")],
    ["a point with decimal commas", "<Point><coordinates>11,5,49,9</coordinates></Point>"],
    [
      "a hole without an outline",
      `<Polygon><innerBoundaryIs>${createRing(TRIANGLE)}</innerBoundaryIs></Polygon>`,
    ],
    [
      "one faulty part among several",
      `<MultiGeometry>${createPolygon()}${createPolygon("1,2")}</MultiGeometry>`,
    ],
  ])("%s is reported", (_, geometry) => {
    expect(parseContent(createPlacemark("A") + createPlacemark("B", geometry)).skipped).toEqual([
      { name: "B", reason: "invalidCoordinates" },
    ]);
  });

  test("a ground overlay is reported and becomes no zone", () => {
    const box = "<north>2</north><south>1</south><east>2</east><west>1</west>";
    const overlay = `<GroundOverlay><name>Scan</name><LatLonBox>${box}</LatLonBox></GroundOverlay>`;
    expect(parseContent(createPlacemark("A") + overlay)).toMatchObject({
      features: [{ properties: { name: "A" } }],
      skipped: [{ name: "Scan", reason: "imageOverlay" }],
    });
  });

  test("a second KML file in an archive is reported", () => {
    const archive = zipSync({ "more.kml": Buffer.from(KML), "doc.kml": Buffer.from(KML) });
    expect(parseOverlayFile(archive).skipped).toEqual([{ name: "more.kml", reason: "otherFile" }]);
  });

  test("a placemark in a comment becomes no zone", () => {
    const content = `${createPlacemark("A")}<!-- ${createPlacemark("B")} -->`;
    expect(parseContent(content).features).toHaveLength(1);
  });
});

describe("zone classes", () => {
  const createStyle = (color) =>
    `<Style id="zone"><PolyStyle><color>${color}</color></PolyStyle></Style>`;

  test.each([
    ["7f0000ff", "noOverflight", false],
    ["4d00eaff", "noLanding", false],
    ["7fff0000", "noOverflight", true],
    ["7fffffff", "noOverflight", true],
  ])("the fill %s gives %s", (color, zoneClass, isClassAssumed) => {
    const { features } = parseContent(createPlacemark("A", createStyle(color) + createPolygon()));
    expect(features[0].properties).toMatchObject({ zoneClass, isClassAssumed });
  });

  test("an invisible fill leaves the class to the outline", () => {
    const style = `<Style><PolyStyle><color>0000ffff</color></PolyStyle>
      <LineStyle><color>ff0000ff</color></LineStyle></Style>`;
    const { features } = parseContent(createPlacemark("A", style + createPolygon()));
    expect(features[0].properties.zoneClass).toBe("noOverflight");
  });

  test("a style map refers to its normal style", () => {
    const pair = "<Pair><key>normal</key><styleUrl>#zone</styleUrl></Pair>";
    const placemark = createPlacemark("A", `<styleUrl>#map</styleUrl>${createPolygon()}`);
    const content = `<StyleMap id="map">${pair}</StyleMap>${createStyle("ff00ffff")}${placemark}`;
    expect(parseContent(content).features[0].properties.zoneClass).toBe("noLanding");
  });

  test("a style of Google Earth on the web is found by its wrapper's id", () => {
    const wrapper = `<gx:CascadingStyle kml:id="web" xmlns:gx="http://www.google.com/kml/ext/2.2"
      xmlns:kml="http://www.opengis.net/kml/2.2">${createStyle("ff00ffff")}</gx:CascadingStyle>`;
    const placemark = createPlacemark("A", `<styleUrl>#web</styleUrl>${createPolygon()}`);
    expect(parseContent(wrapper + placemark).features[0].properties.zoneClass).toBe("noLanding");
  });
});

test("progress follows the parsed part of the text", () => {
  const fractions = [];
  const bytes = Buffer.from(createKml(createPlacemark("A").repeat(100)));
  runTask(createOverlayParseTask(bytes, (fraction) => fractions.push(fraction)));
  expect([fractions[0], fractions[50], fractions[99]]).toEqual(
    [0, 0.5, 0.99].map((expected) => expect.closeTo(expected, 1))
  );
});

test("an HTML description becomes plain text", () => {
  const html = "<b>Horses</b> &amp; cattle<br>Stay &gt; 500&nbsp;ft<script>alert(1)</script>";
  const description = `<description><![CDATA[${html}]]></description>`;
  const { features } = parseContent(createPlacemark("A", description + createPolygon()));
  expect(features[0].properties.description).toBe("Horses & cattle\nStay > 500 ft");
});

describe("refusals", () => {
  const nestedPolygon = `${"<MultiGeometry>".repeat(40)}${createPolygon()}${"</MultiGeometry>".repeat(40)}`;

  test.each([
    ["fileTooLarge", () => new Uint8Array(5 * 1024 * 1024 + 1)],
    ["archiveTooLarge", () => zipSync({ "doc.kml": new Uint8Array(21 * 1024 * 1024) })],
    ["archiveDamaged", () => zipSync({ "doc.kml": Buffer.from(KML) }).subarray(0, 80)],
    ["archiveWithoutKml", () => zipSync({ "notes.txt": Buffer.from("text") })],
    ["wrongEncoding", () => Buffer.from(KML, "latin1")],
    ["malformedXml", () => Buffer.from(KML.slice(0, -30))],
    ["notKml", () => Buffer.from("<html><body>Sign in</body></html>")],
    ["tooComplex", () => Buffer.from(createKml(createPlacemark("A", nestedPolygon)))],
    ["noFeatures", () => Buffer.from(createKml(createPlacemark("A", "")))],
  ])("%s", (code, createBytes) => {
    expect(() => parseOverlayFile(createBytes())).toThrow(errorWithCode(code));
  });

  test("a KMZ that declares less than it expands to is too large", () => {
    const archive = Buffer.from(zipSync({ "doc.kml": new Uint8Array(21 * 1024 * 1024) }));
    const declaredSizeOffset = archive.lastIndexOf("PK\x01\x02") + 24;
    archive.writeUInt32LE(1000, declaredSizeOffset);
    expect(() => parseOverlayFile(archive)).toThrow(errorWithCode("archiveTooLarge"));
  });

  test("a file with a part cut out parses or fails with a named cause", () => {
    const offsets = fc.nat(KML.length);
    fc.assert(
      fc.property(offsets, fc.nat(40), (offset, length) => {
        const bytes = Buffer.from(KML.slice(0, offset) + KML.slice(offset + length));
        try {
          return parseOverlayFile(bytes).features.length === 1;
        } catch (error) {
          return error instanceof OverlayFileError;
        }
      }),
      { seed: 1, numRuns: 500 }
    );
  });
});
