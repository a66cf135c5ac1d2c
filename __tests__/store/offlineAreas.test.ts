import { isAreaDownloaded } from "@/domain/maps/offlineArea";
import { fetchAreaListing } from "@/services/maps/mapServer";
import {
  createOfflineArea,
  deleteOfflineArea,
  measureOfflineStorage,
  resetOfflineAreas,
  startAreaDownload,
  stopAreaDownload,
} from "@/store/offlineAreas";
import { useOfflineAreaStore } from "@/store/useOfflineAreaStore";
import { createMapSetup, REGION_BOUNDS } from "../support/mapServer";

const getArea = () => useOfflineAreaStore.getState().areas[0];
const getActivity = () => useOfflineAreaStore.getState().activities[getArea().id];
const getUsage = () => useOfflineAreaStore.getState().usages[getArea().id];

async function downloadNewArea(services, bounds = REGION_BOUNDS) {
  const listing = await fetchAreaListing(services.network, bounds);
  await createOfflineArea(services, { bounds, listing, name: "Lake" });
  await startAreaDownload(services, getArea());
  return getArea();
}

/** Calls `onRequest` for every tile request after the first `requestCount`. */
function interruptAfter(state, requestCount, onRequest) {
  state.onTileRequest = () => (state.tileRequests.length > requestCount ? onRequest() : undefined);
}

const failRequest = () => Promise.reject(new TypeError("Network request failed"));

test("a download stores every listed tile", async () => {
  const area = await downloadNewArea(createMapSetup().services);
  expect(isAreaDownloaded(area)).toBe(true);
  expect(getUsage()).toEqual({ byteCount: area.byteCount, tileCount: area.tileCount });
});

test("a lost connection is reported and leaves the area incomplete", async () => {
  const { services, state } = createMapSetup();
  interruptAfter(state, 60, failRequest);
  const area = await downloadNewArea(services);
  expect(getActivity()).toEqual({ kind: "failed", failure: "connection" });
  expect(isAreaDownloaded(area)).toBe(false);
});

test("a single dropped request does not stop the download", async () => {
  const { services, state } = createMapSetup();
  state.onTileRequest = () => (state.tileRequests.length === 30 ? failRequest() : undefined);
  expect(isAreaDownloaded(await downloadNewArea(services))).toBe(true);
});

test("a sign-in page in the middle of a download is reported as a connection failure", async () => {
  const { services, state } = createMapSetup();
  interruptAfter(state, 30, () => new Response("<html>Hotel Wi-Fi</html>"));
  await downloadNewArea(services);
  expect(getActivity()).toEqual({ kind: "failed", failure: "connection" });
});

test("after a restart, a download resumes at its last finished batch", async () => {
  const { contents, services, state } = createMapSetup();
  interruptAfter(state, 60, failRequest);
  await downloadNewArea(services);
  const restarted = createMapSetup(contents);
  await measureOfflineStorage(restarted.services.files);
  await startAreaDownload(restarted.services, getArea());
  expect(restarted.state.tileRequests).toHaveLength(getArea().tileCount - 48);
  expect(getUsage().tileCount).toBe(getArea().tileCount);
});

test("a cancelled download is no failure and keeps its tiles", async () => {
  const { services, state } = createMapSetup();
  interruptAfter(state, 30, () => {
    stopAreaDownload(getArea().id);
  });
  const area = await downloadNewArea(services);
  expect(getActivity()).toBeUndefined();
  expect(getUsage().tileCount).toBeGreaterThanOrEqual(30);
  expect(isAreaDownloaded(area)).toBe(false);
});

test("a full disk is named as the cause", async () => {
  const { services, state } = createMapSetup();
  interruptAfter(state, 30, () => {
    state.isDiskFull = true;
  });
  await downloadNewArea(services);
  expect(getActivity()).toEqual({ kind: "failed", failure: "storageFull" });
});

test("a tile that has vanished from the disk is counted and fetched again", async () => {
  const { contents, listTilePaths, services, state } = createMapSetup();
  const area = await downloadNewArea(services);
  contents.delete(listTilePaths()[5]);
  await measureOfflineStorage(services.files);
  expect(getUsage().tileCount).toBe(area.tileCount - 1);
  await startAreaDownload(services, area);
  expect(state.tileRequests).toHaveLength(area.tileCount + 1);
});

test("an interrupted update keeps the earlier tiles", async () => {
  const { services, state } = createMapSetup();
  const area = await downloadNewArea(services);
  state.region.version = "2";
  interruptAfter(state, area.tileCount + 30, failRequest);
  await startAreaDownload(services, area);
  expect(getUsage().tileCount).toBe(area.tileCount);
  expect(isAreaDownloaded(getArea())).toBe(false);
});

test("deleting an area keeps exactly the tiles of an overlapping one", async () => {
  const { listTilePaths, services } = createMapSetup();
  const smallArea = await downloadNewArea(services, { ...REGION_BOUNDS, east: 13.2 });
  await deleteOfflineArea(services.files, await downloadNewArea(services));
  expect(listTilePaths()).toHaveLength(smallArea.tileCount);
  expect(getUsage().tileCount).toBe(smallArea.tileCount);
});

test("an unreadable list of areas is never overwritten", async () => {
  const { services } = createMapSetup();
  await services.files.write("maps/areas.json", "{");
  await expect(downloadNewArea(services)).rejects.toThrow();
  expect(await services.files.readText("maps/areas.json")).toBe("{");
});

test("a reset after an unreadable list leaves no area and no tile", async () => {
  const { contents, services } = createMapSetup();
  await downloadNewArea(services);
  await services.files.write("maps/areas.json", "{");
  const restarted = createMapSetup(contents);
  await resetOfflineAreas(restarted.services.files);
  expect(useOfflineAreaStore.getState()).toMatchObject({ areas: [], status: "ready" });
  expect(restarted.listTilePaths()).toEqual([]);
});
