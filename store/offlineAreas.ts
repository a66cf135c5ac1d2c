import type { Bounds } from "@/domain/geo/position";
import type { OfflineArea } from "@/domain/maps/offlineArea";
import type { FileStore } from "@/services/files";
import { loadAreas, updateAreas } from "@/services/maps/areaList";
import { getCacheSizeBytes, trimCache } from "@/services/maps/cacheIndex";
import type { AreaListing } from "@/services/maps/mapServer";
import {
  deleteArea,
  deleteUnreadableAreas,
  downloadArea,
  measureArea,
  NoDetailError,
  StorageFullError,
  summarizeListing,
} from "@/services/maps/offlineAreas";
import type { MapServices } from "@/services/maps/regionCatalog";
import type { Services } from "@/services/services";
import { incrementRevision } from "./useMapDataStore";
import {
  type AreaActivity,
  type DownloadFailure,
  useOfflineAreaStore,
} from "./useOfflineAreaStore";

type DownloadServices = MapServices & Pick<Services, "createId" | "lifecycle">;

const downloads = new Map<string, { controller: AbortController; done: Promise<void> }>();

function setActivity(id: string, activity?: AreaActivity): void {
  useOfflineAreaStore.setState(({ activities }) => ({
    activities: { ...activities, [id]: activity },
  }));
}

export async function loadOfflineAreas(files: FileStore): Promise<void> {
  try {
    useOfflineAreaStore.setState({ areas: await loadAreas(files), status: "ready" });
  } catch {
    useOfflineAreaStore.setState({ status: "failed" });
  }
}

async function updateUsage(files: FileStore, area: OfflineArea): Promise<void> {
  // An area that cannot be measured is shown without a stored size.
  const usage = await measureArea(files, area).catch(() => undefined);
  useOfflineAreaStore.setState(({ usages }) => ({ usages: { ...usages, [area.id]: usage } }));
}

async function updateCacheSize(files: FileStore): Promise<void> {
  useOfflineAreaStore.setState({ cacheByteCount: await getCacheSizeBytes(files) });
}

/** Reads the areas, and then what each of them and the cache have on the disk. */
export async function measureOfflineStorage(files: FileStore): Promise<void> {
  await loadOfflineAreas(files);
  await updateCacheSize(files);
  for (const area of useOfflineAreaStore.getState().areas) {
    await updateUsage(files, area);
  }
}

function getFailure(error: unknown): DownloadFailure {
  if (error instanceof StorageFullError) {
    return "storageFull";
  }
  return error instanceof NoDetailError ? "noDetail" : "connection";
}

async function runDownload(services: DownloadServices, area: OfflineArea, signal: AbortSignal) {
  const onProgress = (storedFraction: number): void =>
    setActivity(area.id, { kind: "downloading", storedFraction });
  // A locked phone suspends the app, and with it the download.
  const allowScreenSleep = services.lifecycle.keepScreenAwake();
  let outcome: AreaActivity | undefined;
  try {
    onProgress((area.downloadedTileCount % area.tileCount) / area.tileCount);
    await downloadArea(services, area, { onProgress, signal });
  } catch (error) {
    outcome = signal.aborted ? undefined : { failure: getFailure(error), kind: "failed" };
  }
  allowScreenSleep();
  incrementRevision("detailRevision");
  await updateUsage(services.files, area);
  await updateCacheSize(services.files);
  await loadOfflineAreas(services.files);
  setActivity(area.id, outcome);
}

/** Starts, resumes or updates a download. The outcome goes to the store, so this never rejects. */
export function startAreaDownload(services: DownloadServices, area: OfflineArea): Promise<void> {
  const runningDownload = downloads.get(area.id);
  if (runningDownload) {
    return runningDownload.done;
  }
  const controller = new AbortController();
  const done = runDownload(services, area, controller.signal).finally(() =>
    downloads.delete(area.id)
  );
  downloads.set(area.id, { controller, done });
  return done;
}

/** Keeps the tiles that have arrived, so that the download can be resumed. */
export async function stopAreaDownload(id: string): Promise<void> {
  const download = downloads.get(id);
  download?.controller.abort();
  await download?.done;
}

/** Saves a new area and starts its download. Rejects when the area cannot be saved. */
export async function createOfflineArea(
  services: DownloadServices,
  { bounds, listing, name }: { bounds: Bounds; listing: AreaListing; name: string }
): Promise<void> {
  const area: OfflineArea = {
    ...summarizeListing(listing),
    bounds,
    downloadedTileCount: 0,
    id: services.createId(),
    name,
    updatedAt: services.clock.getTime(),
  };
  await updateAreas(services.files, (areas) => [area, ...areas]);
  await loadOfflineAreas(services.files);
  startAreaDownload(services, area);
}

export async function deleteOfflineArea(files: FileStore, area: OfflineArea): Promise<void> {
  await stopAreaDownload(area.id);
  setActivity(area.id, { kind: "deleting" });
  try {
    await deleteArea(files, area);
  } finally {
    incrementRevision("detailRevision");
    await measureOfflineStorage(files);
    setActivity(area.id);
  }
}

/** Starts again with no areas, after their list could not be read. */
export async function resetOfflineAreas(files: FileStore): Promise<void> {
  await deleteUnreadableAreas(files);
  incrementRevision("detailRevision");
  await measureOfflineStorage(files);
}

/** Deletes the tiles that were cached while browsing. Offline areas keep theirs. */
export async function clearTileCache(files: FileStore): Promise<void> {
  await trimCache(files, 0);
  incrementRevision("detailRevision");
  await updateCacheSize(files);
}
