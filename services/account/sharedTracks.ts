import { getRecordedTimes } from "@/domain/recording/flight";
import type { TrackPoint } from "@/domain/recording/trackPoint";
import { commonText } from "@/i18n/common";
import { groupsText } from "@/i18n/groups";
import { type ApiSchemas, unwrapResponse } from "@/services/api/client";
import { ApiRefusalError, ServerUnavailableError } from "@/services/api/errors";
import { readSavedFlight } from "@/services/flights/savedFlights";
import { readTrack } from "@/services/flights/trackFile";
import { type Connection, getMediaPath, readMedia, uploadMedia } from "./media";

/** Keeps a track file small enough to write and read without blocking: 5.5 h at a fix every 2 s. */
const MAX_SHARED_POINT_COUNT = 10_000;

function thinTrack(points: TrackPoint[]): TrackPoint[] {
  const stride = Math.ceil(points.length / MAX_SHARED_POINT_COUNT);
  return points.filter((_, index) => index % stride === 0 || index === points.length - 1);
}

async function uploadTrack(connection: Connection, points: TrackPoint[]): Promise<string> {
  const { createId, files } = connection.services;
  const id = createId();
  const trackFile: ApiSchemas["TrackFile"] = { points: thinTrack(points), version: 1 };
  await files.write(getMediaPath(id), JSON.stringify(trackFile)).catch(() => {
    throw new ApiRefusalError(507, "storage_full", groupsText.sharing.storageFull);
  });
  try {
    await uploadMedia(connection, { id, kind: "track" });
  } finally {
    await files.delete(getMediaPath(id));
  }
  return id;
}

/** Puts a logbook flight on the server, without its notes. The track is uploaded once. */
export async function publishFlight(connection: Connection, flightId: string): Promise<void> {
  const { api, services } = connection;
  const savedFlight = await readSavedFlight(services.files, flightId);
  if (!savedFlight || savedFlight.summary.pointCount === 0) {
    throw new ApiRefusalError(404, "flight_without_track", groupsText.sharing.noTrack);
  }
  const { flight, summary } = savedFlight;
  const params = { path: { flightId } };
  const shares = await unwrapResponse(api.GET("/flights/{flightId}/shares", { params }));
  const trackId =
    shares.trackId ?? (await uploadTrack(connection, await readTrack(services.files, flight)));
  const { balloonName, balloonType, distanceM, maxAltitudeM, name } = summary;
  // Members replay the track between these times, so they are never the corrected ones.
  const { landedAt, takeoffAt } = getRecordedTimes(flight);
  const body = {
    balloonName,
    balloonType,
    distanceM,
    endedAt: landedAt,
    maxAltitudeM,
    name,
    startedAt: takeoffAt,
    trackId,
  };
  await unwrapResponse(api.PUT("/flights/{flightId}", { body, params }));
}

/** Updates the server's copy of a flight, unless no group has the flight any longer. */
export async function republishFlight(connection: Connection, flightId: string): Promise<void> {
  const { groupIds } = await unwrapResponse(
    connection.api.GET("/flights/{flightId}/shares", { params: { path: { flightId } } })
  );
  if (groupIds.length > 0) {
    await publishFlight(connection, flightId);
  }
}

export async function readSharedTrack(
  connection: Connection,
  trackId: string
): Promise<TrackPoint[]> {
  const text = new TextDecoder().decode(await readMedia(connection, trackId));
  try {
    return (JSON.parse(text) as ApiSchemas["TrackFile"]).points;
  } catch (cause) {
    // A truncated file, or a captive portal's page, must not stay cached as the track.
    await connection.services.files.delete(getMediaPath(trackId));
    throw new ServerUnavailableError(commonText.serverFailed, { cause });
  }
}
