import { captureScreen } from "../support/capture";
import { expect, test } from "../support/fixtures";
import {
  CLUB_FILE,
  createFiestaFile,
  FIESTA_POSITION,
  getDrawnTiles,
  MALFORMED_FILE,
  NEW_AREA_ROUTE,
  startDownload,
} from "../support/maps";

test("map and overlays", async ({ phone }) => {
  await phone.start();
  await expect(getDrawnTiles(phone, "detail").first()).toBeVisible();
  await captureScreen(phone, "map-detail");
  await phone.tap("Map layers");
  await captureScreen(phone, "map-layers");
  await phone.tap(/^Overlays/);
  await captureScreen(phone, "overlays");
  await phone.pickFile("Import KML or KMZ", MALFORMED_FILE);
  await expect(phone.getText("zones.kml wasn’t imported")).toBeVisible();
  await captureScreen(phone, "overlays-import-failed");
  await phone.pickFile("Import KML or KMZ", CLUB_FILE);
  await expect(phone.getText("Check the import")).toBeVisible();
  await captureScreen(phone, "overlays-preview");
  await phone.getField("Name").scrollIntoViewIfNeeded();
  await captureScreen(phone, "overlays-preview-options");
  await phone.tap("Add overlay");
  await captureScreen(phone, "overlays-imported");
  await phone.tap(/^Club zones/);
  await captureScreen(phone, "overlays-detail");
  await phone.tap(/^Stud farm Red zone/);
  await captureScreen(phone, "overlays-zone");
  await phone.tap("Edit rule");
  await captureScreen(phone, "overlays-zone-rule");
  await phone.tap("Close");
  await phone.tap("Rename");
  await captureScreen(phone, "overlays-rename");
  await phone.tap("Close");
  await phone.tap("Delete overlay");
  await phone.tap(/^Delete$/);
  await phone.tap(/^Albuquerque fiesta/);
  await captureScreen(phone, "overlays-fiesta");
  await phone.tap("Delete overlay");
  await phone.tap(/^Delete$/);
  await expect(phone.getText("No overlays")).toBeVisible();
  await captureScreen(phone, "overlays-empty");
});

test("fiesta map", async ({ phone }) => {
  await phone.start({
    preferences: { unitSystem: "imperial" },
    simulator: { position: FIESTA_POSITION },
  });
  await expect(getDrawnTiles(phone, "bundle/albuquerque").first()).toBeVisible();
  await captureScreen(phone, "map-fiesta");
  await phone.openRoute("/offline-areas/new");
  await expect(phone.getText(/No detailed map here/)).toBeVisible();
  await captureScreen(phone, "offline-new-no-detail");
  await phone.openRoute("/overlays");
  await phone.pickFile("Import KML or KMZ", createFiestaFile(8));
  await expect(phone.getText("Check the import")).toBeVisible();
  await captureScreen(phone, "overlays-preview-replace");
});

test("overview map", async ({ phone }) => {
  await phone.start({ simulator: { position: { altitudeM: 450, lat: 47.72, lon: 9.25 } } });
  await expect(phone.getText("Konstanz")).toBeVisible();
  await captureScreen(phone, "map-overview");
  for (const name of ["map-overview-district", "map-overview-country"]) {
    await phone.page.mouse.move(180, 330);
    await phone.page.mouse.wheel(0, 190);
    await captureScreen(phone, name);
  }
});

test("region edge", async ({ phone }) => {
  await phone.start();
  await expect(getDrawnTiles(phone, "detail").first()).toBeVisible();
  await phone.page.mouse.move(180, 330);
  await phone.page.mouse.wheel(0, 400);
  await captureScreen(phone, "map-region-edge");
});

test("build without a map key", async ({ phone }) => {
  await phone.start({ simulator: { hasMapKey: false } });
  await expect(phone.getText("No map in this build")).toBeVisible();
  await expect(phone.getButton(/^Plan a flight/)).toBeVisible();
  await captureScreen(phone, "map-no-key");
});

test("offline areas", async ({ phone }) => {
  await phone.start({ route: "/offline-areas" });
  await captureScreen(phone, "offline-empty");
  await phone.openRoute(NEW_AREA_ROUTE);
  await expect(phone.getButton(/^Download .*B$/)).toBeVisible();
  await captureScreen(phone, "offline-new");
  await phone.setSimulator({ isOffline: true });
  await captureScreen(phone, "offline-new-offline");
  await phone.setSimulator({ isOffline: false });
  // Requests for dark tiles of the last zoom get no answer, which holds the download part way.
  await phone.page.route("**/maps/tiles/dark/14/**", () => undefined);
  await startDownload(phone);
  await expect(phone.getText(/[1-9]\d*% of/)).toBeVisible();
  await captureScreen(phone, "offline-downloading");
  await phone.tap("Cancel Home field");
  await expect(phone.getText("Incomplete")).toBeVisible();
  await captureScreen(phone, "offline-incomplete");
  await phone.page.unrouteAll();
  await phone.setSimulator({ isDiskFull: true });
  await phone.tap("Resume Home field");
  await expect(phone.getText("Stopped")).toBeVisible();
  await captureScreen(phone, "offline-disk-full");
  await phone.setSimulator({ isDiskFull: false });
  await phone.tap("Resume Home field");
  await expect(phone.getText("Ready offline")).toBeVisible();
  await captureScreen(phone, "offline-ready");
  await phone.run("outdateOfflineAreas");
  await expect(phone.getText("Update available")).toBeVisible();
  await captureScreen(phone, "offline-outdated");
});

test("unreadable lists", async ({ phone }) => {
  await phone.start();
  await phone.run("damageMapLists");
  await phone.restart("/offline-areas");
  await expect(phone.getText("Your offline areas can’t be read")).toBeVisible();
  await captureScreen(phone, "offline-unreadable");
  await phone.openRoute("/overlays");
  await expect(phone.getText("Your overlays can’t be read")).toBeVisible();
  await captureScreen(phone, "overlays-unreadable");
});
