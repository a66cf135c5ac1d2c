import { expect, test } from "../support/fixtures";
import { flyBalloon, startRecording } from "../support/flight";
import { addBalloon } from "../support/plan";

const HOUR_MILLIS = 3_600_000;

test("a gas pilot flies two days through lost GPS, a restart and a clock change", async ({
  phone,
}) => {
  test.slow();
  await phone.start({ isPremium: true, preferences: { mode: "gas" } });
  await addBalloon(phone, { type: "gas" });
  await startRecording(phone);
  await flyBalloon(phone, 300, 10);
  await phone.tap("Log ballast");
  await phone.tap("Log 50 kg used");

  await test.step("a night without GPS or a connection", async () => {
    await phone.run("setBalloon", { hasSignal: false });
    await phone.setSimulator({ isOffline: true });
    await flyBalloon(phone, 300, 12 * 60);
    await expect(phone.getText(/No GPS for 12 h/)).toBeVisible();
    await phone.tap("Log ballast");
    await phone.getField("Other amount").fill("100");
    await phone.tap("Log this amount");
    // 150 kg in 12 h 10 min leave 500 kg for 40 h 33 min.
    await expect(phone.getText(/^40 h [34]\d min/)).toBeVisible();
  });

  await test.step("the app is ended, and opened a day later", async () => {
    await phone.run("advanceTime", 24 * HOUR_MILLIS);
    await phone.setSimulator({ isOffline: false });
    await phone.restart("/fly");
    await phone.run("setBalloon", { hasSignal: true });
    await flyBalloon(phone, 300, 2);
    await expect(phone.getText(/No GPS/)).toBeHidden();
    await expect(phone.getButton("Ballast, 500 kg left")).toBeVisible();
    await expect(phone.getText(/^Aloft 36:1\d:/)).toBeVisible();
  });

  await test.step("the pilot sets the clock back an hour at a border", async () => {
    await phone.run("changeClock", -HOUR_MILLIS);
    await flyBalloon(phone, 300, 10);
    await expect(phone.getText(/^Aloft 36:2\d:/)).toBeVisible();
    await phone.tap(/^Gas,/);
    await phone.tap("Log 20 m³ used");
  });

  await flyBalloon(phone, 0, 5);
  await phone.tap(/^(Mark|Confirm) landing$/);
  await phone.tap("Save flight");
  await expect(
    phone.page.getByRole("group", { name: /^Duration: 36:[23]\d h/ }).last()
  ).toBeVisible();
  await expect(phone.page.getByTestId("track-gap").filter({ visible: true })).toHaveCount(1);
  await expect(phone.getText(/^150 kg used$/)).toBeVisible();
  await expect(phone.getText("Gas: 20 m³ used")).toBeVisible();
});
