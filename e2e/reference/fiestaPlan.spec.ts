import { expect, test } from "../support/fixtures";
import { enterLaunchPoint, FIESTA_FIELD, getMarkerPosition } from "../support/plan";

const LAUNCH_TIME = Date.parse("2023-06-19T13:00Z");

test("a plan from the fiesta field follows the ERA5 winds to an ellipse on the map", async ({
  phone,
}) => {
  const { page } = phone;
  const clockOffsetMillis = LAUNCH_TIME - 3_600_000 - Date.now();
  await phone.start({ isPremium: true, route: "/plan", simulator: { clockOffsetMillis } });
  await enterLaunchPoint(phone, "35.19652, -106.59717", "1547");
  await phone.tap(/^Launch: Now/);
  await phone.getField("Time at the launch site").fill("07:00");
  await phone.tap("Set launch time");
  await phone.tap("Exact values");
  await phone.getField(/^Duration/).fill("30");
  await phone.choose("Sea level (MSL)");
  await phone.getField(/^Step 1 altitude/).fill("2285");
  await phone.tap("Done");
  await phone.tap("Show on map");

  await expect(phone.getText(/^07:00 launch/)).toBeVisible();
  await expect(phone.getText(/^Forecast · /)).toBeVisible();
  await expect(page.getByRole("group", { name: "Flight: 30 min" })).toBeVisible();
  await expect(page.getByTestId("nominal-ellipse")).toBeAttached();
  await expect(page.getByTestId("calibrated-ellipse")).toBeAttached();

  // ERA5 has 269° at 6 m/s at 2,285 m, and 1 to 3 m/s from the south-west in the climb and descent.
  const landing = await getMarkerPosition(phone, "landing-marker");
  const eastKm = (landing.lon - FIESTA_FIELD.lon) * 90.9;
  const northKm = (landing.lat - FIESTA_FIELD.lat) * 111.2;
  expect(eastKm).toBeGreaterThan(6);
  expect(eastKm).toBeLessThan(10);
  expect(Math.abs(northKm)).toBeLessThan(1.5);
});
