import { expect, test } from "../support/fixtures";
import { flyBalloon, landBalloon, startRecording } from "../support/flight";
import { addPlan } from "../support/plan";

test("a subscription that lapses in flight interrupts nothing and loses nothing", async ({
  phone,
}) => {
  await phone.start({ isPremium: true });
  await addPlan(phone);

  await test.step("saves a plan", async () => {
    await phone.openTab("Plan");
    await phone.tap("Save plan");
    await phone.getField("Plan name").fill("Club morning");
    await phone.tap("Save plan");
    await expect(phone.getButton(/^Club morning/)).toBeVisible();
    await phone.tap("Back");
  });

  await test.step("keeps the landing assessment until the flight ends", async () => {
    await startRecording(phone);
    await flyBalloon(phone, 0, 1);
    await flyBalloon(phone, 250, 5);
    await phone.run("lapseSubscription");
    await flyBalloon(phone, 250, 1);
    await phone.openTab("Map");
    await phone.tap("Assess landing area");
    await expect(phone.getText("If you descend now")).toBeVisible();
    await phone.tap(/^Back/);
    await phone.openTab("Fly");
    await landBalloon(phone);
    await phone.tap("Confirm landing");
    await phone.tap("Save flight");
    await expect(phone.getButton(/Export GPX/)).toBeVisible();
    await phone.tap("Back");
  });

  await test.step("reads the saved plan, and meets the Paywall on a premium action", async () => {
    await phone.openTab("Plan");
    await phone.tap("Saved plans");
    await phone.tap(/^Club morning/);
    await phone.tap("Rerun with fresh winds");
    await expect(phone.getText(/Your Premium ended on/)).toBeVisible();
  });

  await test.step("renews, and the action resumes", async () => {
    await phone.tap("Subscribe");
    await expect(phone.getButton("Keep the new result")).toBeVisible();
  });
});
