import type { MapRegion } from "@/domain/maps/mapRegion";
import { type EpochMillis, MILLIS_PER_MINUTE, MILLIS_PER_SECOND } from "@/domain/time/epoch";
import { readVersionedFile, writeVersionedFile } from "@/services/flights/versionedFile";
import type { Services } from "@/services/services";
import { cacheByFileStore } from "./cacheByFileStore";
import { fetchRegions } from "./mapServer";

export type MapServices = Pick<Services, "clock" | "files" | "network">;

const REGIONS_PATH = "maps/regions.json";
const REFRESH_INTERVAL_MILLIS = 10 * MILLIS_PER_MINUTE;
const RETRY_INTERVAL_MILLIS = 10 * MILLIS_PER_SECOND;

interface Catalog {
  nextRequestAt: EpochMillis;
  regions: MapRegion[] | null;
  request: Promise<void> | null;
}

const loadCatalog = cacheByFileStore<Catalog>(async (files) => ({
  nextRequestAt: 0,
  // The file is a copy of the server's list, so an unreadable one is fetched again.
  regions: await readVersionedFile<MapRegion[]>(files, REGIONS_PATH).catch(() => null),
  request: null,
}));

async function requestRegions({ clock, files, network }: MapServices, catalog: Catalog) {
  if (!(await network.isConnected())) {
    return;
  }
  try {
    const regions = await fetchRegions(network);
    catalog.nextRequestAt = clock.getTime() + REFRESH_INTERVAL_MILLIS;
    if (JSON.stringify(regions) !== JSON.stringify(catalog.regions)) {
      catalog.regions = regions;
      await writeVersionedFile(files, REGIONS_PATH, regions);
    }
  } catch {
    catalog.nextRequestAt = clock.getTime() + RETRY_INTERVAL_MILLIS;
  }
}

/** Asks the server, unless it was asked recently. Returns null when it has never answered. */
export async function refreshRegions(services: MapServices): Promise<MapRegion[] | null> {
  const catalog = await loadCatalog(services.files);
  const delayMillis = catalog.nextRequestAt - services.clock.getTime();
  // A delay longer than the interval means that the clock was set back.
  if (delayMillis <= 0 || delayMillis > REFRESH_INTERVAL_MILLIS) {
    catalog.request ??= requestRegions(services, catalog).finally(() => {
      catalog.request = null;
    });
  }
  await catalog.request;
  return catalog.regions;
}

/** Returns the last known regions without waiting for the server, which it asks in the background. */
export async function loadRegions(services: MapServices): Promise<MapRegion[] | null> {
  const { regions } = await loadCatalog(services.files);
  const refreshedRegions = refreshRegions(services);
  return regions ?? refreshedRegions;
}
