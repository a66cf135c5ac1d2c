import { createMemoryServices } from "@/dev/createMemoryServices";
import { createMemoryFiles } from "@/dev/standIns/memoryFiles";
import { listTiles } from "@/domain/geo/tiles";
import { getTileVersion } from "@/domain/maps/mapRegion";

export const REGION_BOUNDS = { west: 13.1, south: 53.45, east: 13.4, north: 53.6 };
export const TILE_BYTE_COUNT = 100;

function createTileBytes(version) {
  const bytes = new Uint8Array(TILE_BYTE_COUNT);
  bytes.set([0x89, 0x50, 0x4e, 0x47, Number(version)]);
  return bytes;
}

function listArea(region, query) {
  const bounds = Object.fromEntries([...query].map(([name, value]) => [name, Number(value)]));
  const tiles = ["light", "dark", "ground"]
    .flatMap((layer) =>
      [11, 12, 13].flatMap((z) => listTiles(bounds, z).map((tile) => ({ ...tile, layer })))
    )
    .filter((tile) => getTileVersion([region], tile));
  return {
    tiles,
    byteCount: tiles.length * TILE_BYTE_COUNT,
    coveredFraction: 1,
    regions: [region],
  };
}

/** A phone and an in-memory map server with one region. Tests change `state` to cause faults. */
export function createMapSetup(contents = new Map()) {
  const state = {
    isConnected: true,
    isDiskFull: false,
    now: 0,
    /** Called before each tile is served. It can throw, or return another response. */
    onTileRequest: () => undefined,
    region: {
      id: "lake",
      name: "Lake",
      attribution: "Test data",
      bounds: REGION_BOUNDS,
      hasGround: true,
      minZoom: 11,
      maxZoom: 13,
      version: "1",
    },
    tileRequests: [],
  };

  async function answerRequest(input, { signal }) {
    signal.throwIfAborted();
    const url = new URL(input.url ?? input);
    if (url.pathname === "/maps/regions") {
      return Response.json({ regions: [state.region] });
    }
    if (url.pathname === "/maps/area") {
      return Response.json(listArea(state.region, url.searchParams));
    }
    state.tileRequests.push(url.pathname);
    const type = url.pathname.includes("ground") ? "application/octet-stream" : "image/png";
    return (
      (await state.onTileRequest()) ??
      new Response(createTileBytes(state.region.version), { headers: { "Content-Type": type } })
    );
  }

  const defaults = createMemoryServices();
  const services = {
    ...defaults,
    clock: { getTime: () => state.now },
    files: createMemoryFiles({ contents, isDiskFull: () => state.isDiskFull }),
    network: {
      ...defaults.network,
      fetch: answerRequest,
      isConnected: () => Promise.resolve(state.isConnected),
    },
  };
  const listTilePaths = () =>
    [...contents.keys()].filter((path) => path.startsWith("maps/detail/"));
  return { contents, listTilePaths, services, state };
}
