import { execFileSync } from "node:child_process";
import { mkdtempSync, readdirSync, readFileSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { parseTileKey } from "@/domain/geo/tiles";
import { type GroundTile, openGroundTile } from "@/domain/terrain/groundTile";
import { PYTHON_PATH, SERVER_DIRECTORY } from "./pythonEnvironment";

const REGION_FILES = {
  bayreuth: ["north_bayreuth.osm.pbf", "srtm_3arcsec.tif"],
  leipzig: ["leipzig.osm.pbf", "srtm30_30arcsec.tif"],
};

export type ReferenceRegion = keyof typeof REGION_FILES;

/** Returns the paths of a region's OpenStreetMap extract and elevation grid. */
export function getRegionPaths(referenceDirectory: string, region: ReferenceRegion): string[] {
  return REGION_FILES[region].map((name) =>
    path.resolve(referenceDirectory, "regions", region, name)
  );
}

/** Runs the server's encoder on a region of the reference data. Leipzig takes about a minute. */
export function buildGroundTiles(
  referenceDirectory: string,
  region: ReferenceRegion
): GroundTile[] {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), "driftline-ground-"));
  try {
    execFileSync(
      PYTHON_PATH,
      ["-m", "dev.ground_tiles", ...getRegionPaths(referenceDirectory, region), outputDirectory],
      { cwd: SERVER_DIRECTORY }
    );
    return readdirSync(outputDirectory).map((name) =>
      openGroundTile(
        parseTileKey(name.replaceAll("_", "/")),
        readFileSync(path.join(outputDirectory, name))
      )
    );
  } finally {
    rmSync(outputDirectory, { recursive: true });
  }
}
