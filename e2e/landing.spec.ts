import { expect, test } from "./support/fixtures";
import { flyBalloon, startRecording } from "./support/flight";
import { addGasPlan, getFieldRow } from "./support/landing";
import { addBalloon, addPlan } from "./support/plan";

async function openAssessment(phone, planChanges = {}) {
  await phone.start({ isPremium: true });
  await addPlan(phone, planChanges);
  await phone.tap("Assess landing area");
  await expect(phone.getButton("Back, Landing area")).toBeVisible();
}

test("a plan in the demo region leads to an intended field, which survives a restart offline", async ({
  phone,
}) => {
  await openAssessment(phone);
  await expect(phone.getText(/^Forest \d+%$/)).toBeVisible();

  await getFieldRow(phone, 2).click();
  await expect(phone.page.getByLabel("Crew access point")).toBeVisible();
  await expect(phone.getText(/along the wind/)).toBeVisible();
  await expect(phone.getText("Slope unknown")).toBeVisible();
  await phone.tap("Aim for field 2");
  await expect(phone.getText("Your intended field")).toBeVisible();

  await phone.setSimulator({ isOffline: true });
  await phone.restart("/landing");
  await expect(phone.getButton(/^Field \d: .*Intended field/)).toBeVisible();
});

test("a place to avoid takes its field out of the ranking", async ({ phone }) => {
  await openAssessment(phone);
  await getFieldRow(phone, 1).click();
  await phone.tap("Aim for field 1");
  await phone.tap("Save as a place");
  await phone.choose("Avoid");
  await phone.getField("Name").fill("Stud farm");
  await phone.tap("Save place");
  await expect(phone.getText("Your intended field no longer fits")).toBeVisible();
});

test("without a detailed map the ground is not assessed, and the rest still is", async ({
  phone,
}) => {
  await openAssessment(phone, { launch: { elevationM: 100, lat: 48.5, lon: 1.5, name: null } });
  await expect(phone.getText("Ground not assessed")).toBeVisible();
  await expect(phone.getText(/^Landing wind/)).toBeVisible();
  await expect(phone.getText(/^Lands with .* of fuel/)).toBeVisible();
  await expect(phone.getText("No power line mapped")).toBeHidden();
});

test("a 72 h gas plan is assessed without suggesting a field", async ({ phone }) => {
  await phone.start({ isPremium: true });
  await addGasPlan(phone);
  await phone.openRoute("/landing");
  await expect(phone.getText("Too far ahead to choose a field")).toBeVisible();
  await expect(phone.getText(/kg of ballast|^Ballast runs out/)).toBeVisible();
});

test("in flight, a prediction without a newer fix is marked as out of date", async ({ phone }) => {
  await phone.start({ isPremium: true });
  await addBalloon(phone);
  await startRecording(phone);
  await flyBalloon(phone, 300, 6);
  await phone.openRoute("/landing?source=flight");
  await expect(phone.getText("If you descend now")).toBeVisible();

  await phone.run("setBalloon", { hasSignal: false });
  await phone.run("advanceTime", 120_000);

  await expect(phone.getText(/^Out of date · no fix for/)).toBeVisible();
});

test("a free pilot is offered Premium instead of the assessment", async ({ phone }) => {
  await phone.start({ route: "/landing" });
  await phone.tap("See Premium");
  await expect(phone.getButton("Subscribe")).toBeVisible();
});

test("a place needs coordinates, and its deletion can be undone", async ({ phone }) => {
  await phone.start({ route: "/places" });
  await phone.tap("Add a place");
  await phone.getField("Name").fill("Mill meadow");
  await phone.tap("Save place");
  await expect(phone.getText(/^Enter a latitude and a longitude/)).toBeVisible();
  await phone.getField("Coordinates").fill("53.55, 13.35");
  await phone.tap("Save place");

  await phone.tap(/Mill meadow/);
  await phone.tap("Delete place");
  await expect(phone.getText("Remember where you’re welcome")).toBeVisible();
  await phone.tap("Undo");
  await expect(phone.getButton(/Mill meadow/)).toBeVisible();
});
