import { createMemoryServices } from "@/dev/createMemoryServices";
import { createMemoryFiles } from "@/dev/standIns/memoryFiles";
import { FIESTA_OVERLAY } from "@/domain/overlays/fiestaOverlay";
import {
  deleteOverlay,
  importOverlay,
  loadZones,
  recoverOverlays,
  restoreFiestaOverlay,
  setZoneRule,
  updateOverlay,
} from "@/store/overlays";
import { useOverlayStore } from "@/store/useOverlayStore";

const CLUB_OVERLAY = { name: "Club", features: FIESTA_OVERLAY.features.slice(0, 2) };
const FIRST_ZONE = { overlayId: "fiesta", featureIndex: 0 };
const YELLOW_RULE = { zoneClass: "noLanding", floor: { altitudeM: 100, datum: "agl" } };

const startApp = (contents, isDiskFull) =>
  createMemoryServices({ files: createMemoryFiles({ contents, isDiskFull }) });
const getOverlays = () => useOverlayStore.getState().overlays;

test("a fresh install has the five fiesta zones", async () => {
  expect((await loadZones(startApp())).zones).toHaveLength(5);
});

test("an added overlay survives a restart", async () => {
  const contents = new Map();
  await importOverlay(startApp(contents), CLUB_OVERLAY, null);
  expect((await loadZones(startApp(contents))).zones).toHaveLength(7);
});

test("an overlay that replaces the fiesta keeps its rings", async () => {
  await importOverlay(startApp(), CLUB_OVERLAY, "fiesta");
  expect(getOverlays()).toMatchObject([{ name: "Club", ringRadiiM: FIESTA_OVERLAY.ringRadiiM }]);
});

test("a replacement that cannot be saved changes nothing", async () => {
  const contents = new Map();
  const services = startApp(contents, () => contents.size > 0);
  await expect(importOverlay(services, CLUB_OVERLAY, "fiesta")).rejects.toThrow(/No space/);
  expect(getOverlays().map(({ id }) => id)).toEqual(["fiesta"]);
  expect(contents.size).toBe(0);
});

test("an overlay that is switched off has no zones", async () => {
  const services = startApp();
  await updateOverlay(services, "fiesta", { isVisible: false });
  expect((await loadZones(services)).zones).toEqual([]);
});

test("an edited rule survives a restart", async () => {
  const contents = new Map();
  await setZoneRule(startApp(contents), FIRST_ZONE, YELLOW_RULE);
  expect((await loadZones(startApp(contents))).zones[0]).toMatchObject(YELLOW_RULE);
});

test("restoring the fiesta overlay undoes edits", async () => {
  const services = startApp();
  await setZoneRule(services, FIRST_ZONE, YELLOW_RULE);
  await restoreFiestaOverlay(services);
  expect(getOverlays()).toMatchObject([FIESTA_OVERLAY]);
});

test("deleting an overlay deletes its file", async () => {
  const contents = new Map();
  const services = startApp(contents);
  await importOverlay(services, CLUB_OVERLAY, null);
  await deleteOverlay(services, getOverlays()[0].id);
  expect([...contents.keys()]).toEqual(["overlays/index.json"]);
});

test("an overlay with a damaged file is marked, and the others load", async () => {
  const contents = new Map();
  const services = startApp(contents);
  await importOverlay(services, CLUB_OVERLAY, null);
  await services.files.write(`overlays/${getOverlays()[0].featuresFileId}.json`, "{");
  await loadZones(startApp(contents));
  expect(getOverlays().map(({ isUnreadable }) => isUnreadable)).toEqual([true, false]);
});

test("an unreadable index is never overwritten", async () => {
  const services = startApp();
  await services.files.write("overlays/index.json", "{");
  await expect(importOverlay(services, CLUB_OVERLAY, null)).rejects.toThrow();
  expect(await services.files.readText("overlays/index.json")).toBe("{");
});

test("after an unreadable index, recovery brings back the imported zones", async () => {
  const contents = new Map();
  await importOverlay(startApp(contents), CLUB_OVERLAY, null);
  const services = startApp(contents);
  await services.files.write("overlays/index.json", "{");
  await recoverOverlays(services);
  expect(getOverlays()).toMatchObject([{ features: CLUB_OVERLAY.features }, { id: "fiesta" }]);
});
