import { acceptChase, askDriver, startCrew } from "../support/chase";
import { expect, test } from "../support/fixtures";
import { flyBalloon, startRecording } from "../support/flight";
import { getFieldRow } from "../support/landing";
import { addPlan } from "../support/plan";

test("a pilot assesses the plan's landing area, then picks a field offline and sends it to the crew", async ({
  phone: pilot,
  secondPhone: driver,
}) => {
  test.slow();
  await startCrew(pilot, driver);
  await addPlan(pilot);
  await askDriver(pilot);
  await acceptChase(pilot, driver);

  await test.step("assess the plan", async () => {
    await pilot.tap("Assess landing area");
    await expect(pilot.getText(/^Forest \d+%$/)).toBeVisible();
    await pilot.choose("Timeline");
    await expect(pilot.getText("Landing 45 min")).toBeVisible();
    await pilot.choose("Reasons");
    await expect(pilot.getText("Lands in daylight")).toBeVisible();
    await pilot.tap("Back, Landing area");
  });

  await test.step("pick a field in flight without a connection", async () => {
    await startRecording(pilot);
    await flyBalloon(pilot, 0, 1);
    await flyBalloon(pilot, 300, 4);
    await pilot.setSimulator({ isOffline: true });
    await pilot.openRoute("/landing?source=flight");
    await getFieldRow(pilot, 1).click();
    await pilot.tap(/^Send .*field.* to crew$/);
    await expect(pilot.getText("Goes to Test Driver once you have a connection")).toBeVisible();
  });

  await test.step("the driver gets its access point", async () => {
    await pilot.setSimulator({ isOffline: false });
    await expect(pilot.getText("Shared with Test Driver")).toBeVisible();
    await driver.tap("Navigate to field access");
    await pilot.tap("Share coordinates");
    const [directions] = await driver.getOutputs("directions");
    const [message] = await pilot.getOutputs("text");
    const coordinates = directions.summary.split(",").map((value) => Number(value).toFixed(5));
    expect(message.summary).toContain(`Drive to: ${coordinates.join(", ")}`);
  });
});
