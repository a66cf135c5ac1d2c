import { readFileSync } from "node:fs";
import Papa from "papaparse";
import { parseOverlayFile } from "@/domain/overlays/parseOverlayFile";
import { getReferencePath } from "../support/referenceData";

const { data: rows } = Papa.parse(
  readFileSync(getReferencePath("kml", "expected_counts.csv"), "utf8"),
  { header: true, dynamicTyping: true, skipEmptyLines: true }
);
const hasFeatures = (row) => row.polygon_count + row.point_count > 0;
const parseFile = (row) => parseOverlayFile(readFileSync(getReferencePath("kml", row.file)));

function getExpectedErrorCode(row) {
  if (row.status === "malformed") {
    return "malformedXml";
  }
  return row.polygon_count === null ? "archiveWithoutKml" : "noFeatures";
}

test.each(rows.filter(hasFeatures))("$file gives the expected counts", (row) => {
  const geometries = parseFile(row).features.map(({ geometry }) => geometry);
  const filterByType = (expectedType) => geometries.filter(({ type }) => type === expectedType);
  expect({
    polygon_count: filterByType("Polygon").length,
    hole_count: filterByType("Polygon").flatMap(({ coordinates }) => coordinates.slice(1)).length,
    point_count: filterByType("Point").length,
    line_count: filterByType("LineString").length,
  }).toEqual({
    polygon_count: row.polygon_count,
    hole_count: row.hole_count,
    point_count: row.point_count,
    line_count: row.line_count,
  });
});

test.each(rows.filter((row) => !hasFeatures(row)))("$file is refused with its cause", (row) => {
  expect(() => parseFile(row)).toThrow(
    expect.objectContaining({ code: getExpectedErrorCode(row) })
  );
});
