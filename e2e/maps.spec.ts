import { expect, test } from "./support/fixtures";
import {
  CLUB_FILE,
  downloadHomeArea,
  FIESTA_POSITION,
  getDrawnTiles,
  getDrawnZones,
  MALFORMED_FILE,
  NEW_AREA_ROUTE,
  startDownload,
} from "./support/maps";
import { addPlan } from "./support/plan";

const HOUR_MILLIS = 3_600_000;

test("acceptance 11: a malformed KML shows an error, and the fiesta overlay remains", async ({
  phone,
}) => {
  await phone.start({ route: "/overlays", simulator: { position: FIESTA_POSITION } });

  await phone.pickFile("Import KML or KMZ", MALFORMED_FILE);

  await expect(phone.getText("zones.kml wasn’t imported")).toBeVisible();
  await expect(phone.getText(/The file is damaged or cut off/)).toBeVisible();
  await expect(phone.getButton(/Albuquerque fiesta 2026\s5\sred\szones/)).toBeVisible();
  await phone.tap("Back");
  await expect(getDrawnZones(phone).first()).toBeVisible();
  await expect(phone.page.getByTestId("overlay-ring")).toHaveCount(4);
});

test("acceptance 12: in flight mode a downloaded area shows its tiles, and the winds warn of their age", async ({
  phone,
}) => {
  await phone.start();
  await addPlan(phone, { launchTime: null });
  await expect(phone.getText(/^Sample winds · /)).toBeVisible();
  await downloadHomeArea(phone);
  await phone.setSimulator({ isOffline: true });
  await phone.run("advanceTime", HOUR_MILLIS);

  // The dark tiles have never been on screen, so only the download can have stored them.
  await phone.page.emulateMedia({ colorScheme: "dark" });
  await phone.restart();

  await expect(getDrawnTiles(phone, "detail/dark").first()).toBeVisible();
  await expect(phone.getText(/^Offline · Sample winds · 1 h.* old/)).toBeVisible();
});

test("an imported zone is drawn, tells its description when tapped, and keeps an edited rule", async ({
  phone,
}) => {
  await phone.start({ route: "/overlays" });
  await phone.pickFile("Import KML or KMZ", CLUB_FILE);
  await expect(phone.getText("Old orchard: coordinates missing or invalid")).toBeVisible();
  await phone.choose(/^Replace Albuquerque/);
  await phone.tap(/^Replace Albuquerque/);
  await expect(phone.getButton(/^Restore the fiesta overlay/)).toBeVisible();
  await phone.tap("Back");
  await expect(getDrawnZones(phone)).toHaveCount(3);

  const { height, width, x, y } = await getDrawnZones(phone).first().boundingBox();
  await phone.page.mouse.click(x + width / 2, y + height * 0.75);
  await expect(phone.getText("Mares with foals & a riding school.")).toBeVisible();
  await phone.tap("Edit rule");
  await phone.getField(/^Lowest height/).fill("high");
  await phone.tap("Save");
  await expect(phone.getText(/^Enter a number/)).toBeVisible();
  await phone.getField(/^Lowest height/).fill("1,200");
  await phone.choose("Sea level (MSL)");
  await phone.tap("Save");
  await expect(phone.getText(/Stay above 1,200 m MSL/)).toBeVisible();

  await phone.tap("Close");
  await phone.tap("Map layers");
  await phone.page.getByRole("switch", { name: "Prohibited zones" }).click();
  await expect(getDrawnZones(phone)).toHaveCount(0);
});

test("the map says when it has no detail, and loads it once the phone is online", async ({
  phone,
}) => {
  await phone.start({ simulator: { isOffline: true } });
  await expect(getDrawnTiles(phone, "land").first()).toBeVisible();
  await expect(phone.getText("Power lines not shown")).toBeVisible();

  await phone.setSimulator({ isOffline: false });
  await expect(getDrawnTiles(phone, "detail/light").first()).toBeVisible();
  await expect(phone.getText("© OpenStreetMap contributors")).toBeVisible();

  await phone.setSimulator({ position: FIESTA_POSITION });
  await expect(phone.page.getByTestId("user-position")).toHaveAttribute("data-lat", /^35\./);
  await phone.tap("Show my position");
  await expect(getDrawnTiles(phone, "bundle/albuquerque").first()).toBeVisible();
  await expect(phone.getText("Power lines not shown")).toBeVisible();
});

test("a download that fails is resumed, and the area can be deleted", async ({ phone }) => {
  await phone.start({ route: NEW_AREA_ROUTE });
  await phone.page.route("**/maps/tiles/dark/14/**", (route) => route.abort());
  await startDownload(phone);
  await expect(phone.getText("Stopped")).toBeVisible({ timeout: 60_000 });
  await expect(phone.getText(/B of .*B$/)).toBeVisible();

  await phone.page.unrouteAll();
  await phone.tap("Resume Home field");
  await expect(phone.getText("Ready offline")).toBeVisible({ timeout: 60_000 });

  await phone.tap("Delete Home field");
  await phone.tap(/^Delete$/);
  await expect(phone.getText("Take the map with you")).toBeVisible();
});
