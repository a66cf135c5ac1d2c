import type { Bounds } from "@/domain/geo/position";
import { getTileKey } from "@/domain/geo/tiles";
import { boundsTouchTile, type LayerTile, type MapRegion } from "@/domain/maps/mapRegion";
import { commonText } from "@/i18n/common";
import { type ApiSchemas, createApiClient, unwrapResponse } from "@/services/api/client";
import { ServerUnavailableError } from "@/services/api/errors";
import type { Network } from "@/services/network";

export type AreaListing = ApiSchemas["MapArea"];

const REGIONS_TIMEOUT_MILLIS = 5000;
const HTTP_NOT_FOUND = 404;
const IMAGE_SIGNATURES = {
  "image/jpeg": [0xff, 0xd8, 0xff],
  "image/png": [0x89, 0x50, 0x4e, 0x47],
};

export async function fetchRegions(network: Network): Promise<MapRegion[]> {
  const client = createApiClient(network, { timeoutMillis: REGIONS_TIMEOUT_MILLIS });
  return (await unwrapResponse(client.GET("/maps/regions"))).regions;
}

export async function fetchAreaListing(
  network: Network,
  bounds: Bounds,
  signal?: AbortSignal
): Promise<AreaListing> {
  const listing = await unwrapResponse(
    createApiClient(network).GET("/maps/area", { params: { query: bounds }, signal })
  );
  // An area owns exactly the tiles that touch its bounds, however the server rounds an edge.
  return { ...listing, tiles: listing.tiles.filter((tile) => boundsTouchTile(bounds, tile)) };
}

/** Returns the media type of a PNG or JPEG image, and null for anything else. */
export function getImageType(bytes: Uint8Array): string | null {
  const match = Object.entries(IMAGE_SIGNATURES).find(([, signature]) =>
    signature.every((byte, index) => bytes[index] === byte)
  );
  return match?.[0] ?? null;
}

/** A hotel network answers with its sign-in page, and an undecodable tile crashes Android's map. */
function isTileContent(tile: LayerTile, response: Response, bytes: Uint8Array): boolean {
  if (tile.layer === "ground") {
    return response.headers.get("Content-Type") === "application/octet-stream";
  }
  return getImageType(bytes) !== null;
}

/**
 * Returns null when the server has no such tile. Throws `ServerUnavailableError` otherwise.
 * `version` is part of the URL, so that no HTTP cache answers with a tile of an earlier build.
 */
export async function fetchTile(
  network: Network,
  tile: LayerTile,
  { signal, version }: { signal: AbortSignal; version: string }
): Promise<Uint8Array | null> {
  const directory = tile.layer === "ground" ? "ground" : `tiles/${tile.layer}`;
  const path = `/maps/${directory}/${getTileKey(tile)}?version=${encodeURIComponent(version)}`;
  let response: Response;
  let bytes: Uint8Array;
  try {
    response = await network.fetch(network.serverUrl + path, { signal });
    bytes = new Uint8Array(await response.arrayBuffer());
  } catch (cause) {
    throw new ServerUnavailableError(commonText.serverUnreachable, { cause });
  }
  if (response.status === HTTP_NOT_FOUND) {
    return null;
  }
  if (!(response.ok && isTileContent(tile, response, bytes))) {
    throw new ServerUnavailableError(commonText.serverFailed);
  }
  return bytes;
}
