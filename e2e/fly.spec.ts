import { expect, test } from "./support/fixtures";
import { flyBalloon, getInstrument, landBalloon, startRecording } from "./support/flight";
import { addBalloon, addPlan } from "./support/plan";

const ERROR_COLOR = "rgb(198, 40, 40)";

test("acceptance 2: 35 kg from a 40 kg tank shows 5 kg in red and fires an alert", async ({
  phone,
}) => {
  await phone.start();
  await addBalloon(phone, { tanks: [{ capacityKg: 40, id: "tank" }] });
  await startRecording(phone);

  await phone.tap("Log fuel");
  await phone.getField("Other amount").fill("35");
  await phone.tap("Log this amount");

  const gauge = phone.getButton("Tank 1 · Critical, 5 kg left");
  await expect(gauge.getByText("5", { exact: true })).toHaveCSS("color", ERROR_COLOR);
  await expect(gauge.locator("path").last()).toHaveCSS("stroke", ERROR_COLOR);
  expect(await phone.getOutputs("sound")).toHaveLength(1);
  expect(await phone.getOutputs("notification")).toMatchObject([
    { summary: "Fuel is critically low" },
  ]);
});

test("acceptance 5: with location denied, Start recording shows a banner and creates no flight", async ({
  phone,
}) => {
  await phone.start({ route: "/fly", simulator: { permission: "denied" } });

  await phone.tap("Start recording");

  await expect(phone.getText("Recording didn’t start")).toBeVisible();
  await expect(phone.getText("Location access is denied")).toBeVisible();
  await phone.tap("Open settings");
  expect(await phone.getOutputs("settings")).toHaveLength(1);
  await phone.restart("/fly");
  await expect(phone.getButton("Start recording")).toBeVisible();
});

test("fuel is logged in two taps, refused above the remainder, and undone", async ({ phone }) => {
  await phone.start();
  await addBalloon(phone);
  await startRecording(phone);

  await phone.tap("Tank 2, 30 kg left");
  await phone.tap("Log 10 kg used");
  await phone.tap("Tank 2, 20 kg left");
  await phone.getField("Other amount").fill("20,5");
  await phone.tap("Log this amount");
  await expect(phone.getText("Tank 2 has only 20 kg left")).toBeVisible();

  await phone.tap("Undo last entry");
  await phone.choose("Amount left");
  await phone.choose("%");
  await phone.tap("Log 80% left");
  await expect(phone.getButton("Tank 2, 80% left")).toBeVisible();
});

test("a flight is predicted live, survives a restart, and is saved at its touchdown", async ({
  phone,
}) => {
  await phone.start({ isPremium: true });
  await addBalloon(phone);
  await startRecording(phone);
  await phone.tap(/Set field elevation/);
  await phone.getField("Field elevation MSL").fill("70");
  await phone.tap("Set altitude");
  await expect(getInstrument(phone, "Altitude MSL")).toHaveAccessibleName("Altitude MSL: 70 m");

  await flyBalloon(phone, 300, 10);
  await phone.tap(/Descend now: land in/);
  await expect(phone.page.getByTestId("flown-track")).toHaveCount(1);
  await phone.tap("Start down in 15 min");
  await expect(phone.getText(/Descend in 1\d min/)).toBeVisible();

  await phone.openRoute("/winds");
  await phone.choose("Measured");
  await expect(phone.getText("Flight track")).toBeVisible();
  await phone.openRoute("/");

  await phone.run("setBalloon", { hasSignal: false });
  await flyBalloon(phone, 300, 2);
  await expect(phone.getText(/No GPS for \d min/)).toBeVisible();
  await phone.restart();
  await phone.run("setBalloon", { hasSignal: true });
  await expect(phone.page.getByTestId("track-gap")).toHaveCount(1);

  await landBalloon(phone);
  await phone.tap("Confirm landing");
  await phone.tap("Save flight");
  await expect(phone.page).toHaveURL(/\/logbook\/[\w-]+$/);
});

test("a lapse in flight leaves the winds at every height open", async ({ phone }) => {
  await phone.start({ isPremium: true });
  await addPlan(phone);
  await startRecording(phone);
  await flyBalloon(phone, 300, 5);

  await phone.run("lapseSubscription");
  await phone.openRoute("/winds");

  await expect(phone.getText(/^Steering/)).toBeVisible();
});
