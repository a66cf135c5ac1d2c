import { createGroup, signIn } from "../support/account";
import { captureScreen } from "../support/capture";
import { expect, test } from "../support/fixtures";
import { flyBalloon, landBalloon, startRecording } from "../support/flight";
import { createGpxFile, tapReplayChart } from "../support/logbook";
import { addBalloon, addPlan } from "../support/plan";

const SAMPLE_FLIGHTS = [
  { ageDays: 2.1, bearingDeg: 30, durationMin: 75, name: "Lake crossing" },
  { ageDays: 5.7, bearingDeg: 80, durationMin: 48, name: "" },
  {
    ageDays: 40,
    bearingDeg: 0,
    durationMin: 65,
    name: "Anniversary flight with the whole family and two guests",
  },
];

test("list and import", async ({ phone }) => {
  await phone.start({ route: "/logbook" });
  await captureScreen(phone, "logbook-empty");
  await phone.tap("Import GPX");
  await captureScreen(phone, "logbook-import");
  const file = createGpxFile("Mass ascension", '<trkpt lat="35" lon="-106"/>');
  await phone.pickFile("Choose a file", { ...file, buffer: file.buffer.subarray(0, 500) });
  await captureScreen(phone, "logbook-import-refused");
  await phone.pickFile("Choose another file", file);
  await expect(phone.getText("1 flight added")).toBeVisible();
  await captureScreen(phone, "logbook-import-report");
  await phone.tap("Close");
  for (const flight of SAMPLE_FLIGHTS) {
    await phone.run("addSampleFlight", flight);
  }
  await captureScreen(phone, "logbook-list");
  await phone.getField("Search flights").fill("zeppelin");
  await captureScreen(phone, "logbook-no-match");
  await phone.openRoute("/logbook/unknown");
  await captureScreen(phone, "logbook-missing-flight");
});

test("flight detail", async ({ phone }) => {
  await phone.start({ isPremium: true, route: "/fly" });
  await addPlan(phone);
  await phone.page.getByRole("switch", { name: "Fly the plan" }).click();
  await startRecording(phone);
  for (const heightM of [150, 600, 250]) {
    await flyBalloon(phone, heightM, 12);
    await phone.tap("Log fuel");
    await phone.tap("Log 5 kg used");
  }
  await landBalloon(phone);
  await phone.tap("Confirm landing");
  await phone.tap("Save flight");
  await tapReplayChart(phone, 0.55);
  await expect(phone.getButton("Undo")).toBeHidden();
  await captureScreen(phone, "logbook-flight");
  await phone.tap("Edit flight");
  await phone
    .getField("Notes")
    .fill("Calm launch, a good right turn above 500 m. Stand-up landing on stubble.");
  await captureScreen(phone, "logbook-edit");
  await phone.tap("Save");
  await phone.getText(/^Notes$/).evaluate((element) => element.scrollIntoView());
  await captureScreen(phone, "logbook-flight-plan-and-fuel");
  await phone.getButton("Delete flight").scrollIntoViewIfNeeded();
  await captureScreen(phone, "logbook-flight-winds");
  await phone.tap("Delete flight");
  await captureScreen(phone, "logbook-delete");
});

test("gas flight", async ({ phone }) => {
  await phone.start({ isPremium: true, preferences: { mode: "gas" } });
  await addBalloon(phone, { type: "gas" });
  await startRecording(phone);
  for (const [supply, amount] of [
    ["Ballast", "15 kg"],
    ["Ballast", "50 kg"],
    ["Gas", "20 m³"],
  ]) {
    await flyBalloon(phone, 300, 30);
    await phone.tap(new RegExp(`^${supply},`));
    await phone.tap(`Log ${amount} used`);
  }
  await landBalloon(phone);
  await phone.tap("Confirm landing");
  await phone.tap("Save flight");
  await phone.getText(/^Notes$/).evaluate((element) => element.scrollIntoView());
  await captureScreen(phone, "logbook-flight-ballast");
});

test("shared flight", async ({ phone }) => {
  await phone.start({
    isPremium: true,
    preferences: { unitSystem: "imperial" },
    route: "/logbook",
  });
  const pilot = await signIn(phone, "Test Pilot");
  await createGroup(pilot, "Club");
  const flightId = await phone.run("addSampleFlight", SAMPLE_FLIGHTS[0]);
  await phone.restart(`/share-flight?flightId=${flightId}`);
  await phone.page.getByRole("switch", { name: "Club" }).click();
  await expect(phone.getText(/^Shared$/)).toBeVisible();
  await phone.openRoute(`/shared-flight?pilotId=${pilot.account.id}&flightId=${flightId}`);
  await tapReplayChart(phone, 0.4);
  await captureScreen(phone, "logbook-shared-flight");
});

test("three-day flight, and a flight without a track", async ({ phone }) => {
  await phone.start({ route: "/logbook" });
  await phone.run("addSampleFlight", { ageDays: 9, durationMin: 72 * 60, name: "Distance race" });
  await phone.tap(/Distance race/);
  await tapReplayChart(phone, 0.6);
  await captureScreen(phone, "logbook-long-flight");
  await phone.tap("Back");

  await phone.run("setBalloon", { hasSignal: false });
  await startRecording(phone);
  await phone.tap("Stop recording");
  await phone.tap("Save flight");
  await expect(phone.getText("No track to replay")).toBeVisible();
  await captureScreen(phone, "logbook-no-track");
});
