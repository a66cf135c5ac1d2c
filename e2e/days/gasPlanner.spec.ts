import moment from "moment-timezone";
import { expect, test } from "../support/fixtures";

const NOON = moment.tz("Europe/Berlin").add(1, "day").startOf("day").hour(12);

test("a gas pilot with location denied plans and saves a two-day flight", async ({ phone }) => {
  await phone.start({
    isPremium: true,
    preferences: { mode: "gas" },
    route: "/plan",
    simulator: { clockOffsetMillis: NOON.valueOf() - Date.now(), permission: "denied" },
  });
  await phone.tap("Choose launch point");
  await phone.getField("Coordinates").fill("48,4512 10,8712");
  await phone.getField(/^Elevation/).fill("460");
  await phone.tap("Launch from here");

  await phone.tap(/Load and fuel not checked/);
  await phone.getField("Name").fill("D-OWNT");
  await phone.getField(/^Envelope volume/).fill("1.000");
  await phone.getField(/^Ballast/).fill("650");
  await phone.tap("Save profile");

  await phone.tap(/^Duration/);
  await phone.getField(/^Duration/).fill("48");
  await phone.choose("Sea level (MSL)");
  await phone.getField(/^Step 1 altitude/).fill("3.000");
  await phone.tap("Done");

  // 244 kg for the climb from 460 m, 100 kg for each sunset, and 65 kg for the landing.
  await expect(phone.getButton(/^OK: Needs 509 of 650 kg ballast.*2 sunsets/)).toBeVisible();
  await phone.tap(/Sunrise.*in the dark/);
  await expect(phone.getText("Sunset where you land")).toBeVisible();
  await phone.tap("Close");

  await phone.tap("Compare");
  await expect(phone.page.getByRole("radio", { name: /^Profile B, 1,460 m MSL/ })).toBeVisible();
  await phone.tap("Keep my plan");

  await phone.tap("Save plan");
  await phone.getField("Plan name").fill("Eastward");
  await phone.tap("Save plan");
  await expect(phone.getButton(/^Eastward.*48 h/)).toBeVisible();
});
