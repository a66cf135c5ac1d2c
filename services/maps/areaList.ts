import pLimit from "p-limit";
import type { Tile } from "@/domain/geo/tiles";
import { boundsTouchTile } from "@/domain/maps/mapRegion";
import type { OfflineArea } from "@/domain/maps/offlineArea";
import type { FileStore } from "@/services/files";
import { readVersionedFile, writeVersionedFile } from "@/services/flights/versionedFile";
import { cacheByFileStore } from "./cacheByFileStore";

const AREAS_PATH = "maps/areas.json";

const loadAreaList = cacheByFileStore(async (files) => ({
  areas: (await readVersionedFile<OfflineArea[]>(files, AREAS_PATH)) ?? [],
  runExclusively: pLimit(1),
}));

export async function loadAreas(files: FileStore): Promise<OfflineArea[]> {
  return (await loadAreaList(files)).areas;
}

/** Saves the result of `change`. The list stays as it was when it cannot be read or written. */
export async function updateAreas(
  files: FileStore,
  change: (areas: OfflineArea[]) => OfflineArea[]
): Promise<void> {
  const list = await loadAreaList(files);
  await list.runExclusively(async () => {
    const areas = change(list.areas);
    await writeVersionedFile(files, AREAS_PATH, areas);
    list.areas = areas;
  });
}

export function updateArea(
  files: FileStore,
  id: string,
  changes: Partial<OfflineArea>
): Promise<void> {
  return updateAreas(files, (areas) =>
    areas.map((area) => (area.id === id ? { ...area, ...changes } : area))
  );
}

/** For a list that cannot be read. One that has been loaded stays in memory. */
export function deleteAreaList(files: FileStore): Promise<void> {
  return files.delete(AREAS_PATH);
}

export function isTileInAreas(areas: readonly OfflineArea[], tile: Tile): boolean {
  return areas.some(({ bounds }) => boundsTouchTile(bounds, tile));
}
