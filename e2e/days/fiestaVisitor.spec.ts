import { expect, test } from "../support/fixtures";
import { flyBalloon, startRecording } from "../support/flight";
import { createFiestaFile, FIESTA_POSITION, getDrawnTiles, getDrawnZones } from "../support/maps";

test("a visiting pilot prepares the fiesta map at the hotel, and flies without a signal", async ({
  phone,
}) => {
  await phone.start({
    preferences: { unitSystem: "imperial" },
    simulator: { position: FIESTA_POSITION },
  });
  await expect(phone.getText("Unofficial zones")).toBeVisible();

  await test.step("learn that the built-in map needs no download", async () => {
    await phone.tap("Map layers");
    await phone.tap(/^Offline maps/);
    await phone.tap("Download an area");
    await expect(phone.getText(/already works offline/)).toBeVisible();
    await phone.tap("Back");
    await phone.tap("Back");
  });

  await test.step("import the organiser's zones, and then their update", async () => {
    await phone.tap("Map layers");
    await phone.tap(/^Overlays/);
    await phone.pickFile("Import KML or KMZ", createFiestaFile(5));
    await phone.tap("Replace Albuquerque fiesta 2026");
    await expect(phone.getButton(/^Official zones 5\sred/)).toBeVisible();
    await phone.pickFile("Import KML or KMZ", createFiestaFile(6));
    await phone.tap("Replace Official zones");
    await expect(phone.getButton(/^Official zones 6\sred/)).toBeVisible();
  });

  await test.step("open the map in flight mode", async () => {
    await phone.setSimulator({ isOffline: true });
    await phone.restart();
    await expect(getDrawnTiles(phone, "bundle/albuquerque").first()).toBeVisible();
    await expect(getDrawnZones(phone)).toHaveCount(6);
    await expect(phone.page.getByTestId("overlay-ring")).toHaveCount(4);
    await expect(phone.getText("Unofficial zones")).toBeHidden();
  });

  await test.step("be warned about an imported zone", async () => {
    await startRecording(phone);
    await flyBalloon(phone, 0, 1);
    await flyBalloon(phone, 60, 1);
    await expect(phone.getText(/PZ 1/)).toBeVisible();
  });
});
