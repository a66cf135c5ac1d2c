import { expect, test } from "./support/fixtures";
import { addBalloon, addPlan, enterLaunchPoint, getMarkerPosition } from "./support/plan";
import { enterUniformSounding } from "./support/winds";

const METERS_PER_DEGREE = 111_195;

test("acceptance 3: an hour in 270° at 5 m/s lands 18 km east", async ({ phone }) => {
  await phone.start();
  await phone.longPressMap();
  await phone.openTab("Plan");
  await phone.tap("Winds: Forecast");
  await phone.tap("Type winds");
  await enterUniformSounding(phone, { directionDeg: 270, speedMs: 5 });

  await expect(phone.getButton("Duration: 1 h")).toBeVisible();
  await expect(phone.getText("Lands 18.0 km east")).toBeVisible();

  await phone.tap("Show on map");
  await expect(phone.page.getByRole("group", { name: "Distance: 18.0 km" })).toBeVisible();
  const launch = await getMarkerPosition(phone, "planned-balloon");
  const landing = await getMarkerPosition(phone, "landing-marker");
  const eastM =
    (landing.lon - launch.lon) * METERS_PER_DEGREE * Math.cos((launch.lat * Math.PI) / 180);
  expect(eastM).toBeCloseTo(18_000, -2);
  expect(landing.lat).toBeCloseTo(launch.lat, 3);
});

test("a profile is created, kept over a restart, edited and deleted", async ({ phone }) => {
  await phone.start({ route: "/balloons" });
  await phone.tap("Create profile");
  await phone.getField("Name").fill("D-OTTO");
  await phone.getField(/^Envelope volume/).fill("3.000");
  await phone.getField(/^Tank 1/).fill("forty");
  await phone.getField(/^Fuel use/).fill("32,5");
  await phone.tap("Save profile");
  await expect(phone.getText("Enter a number, such as 12.5")).toBeVisible();

  await phone.getField(/^Tank 1/).fill("40");
  await phone.tap("Add tank");
  await phone.tap("Save profile");
  await expect(phone.getText(/3,000 m³\s80 kg in 2 tanks/)).toBeVisible();

  await phone.restart("/balloons");
  await phone.tap("Edit D-OTTO");
  await expect(phone.getField(/^Fuel use/)).toHaveValue("32.5");
  await phone.tap("Remove tank 2");
  await phone.tap("Save profile");
  await expect(phone.getText(/40 kg in 1 tank/)).toBeVisible();

  await phone.tap("Edit D-OTTO");
  await phone.tap("Delete profile");
  await phone.tap(/^Delete$/);
  await expect(phone.getText("No balloons yet")).toBeVisible();
});

test("a free pilot gets the track without ellipses, and the Paywall for steps", async ({
  phone,
}) => {
  await phone.start();
  await addPlan(phone);
  await expect(phone.page.getByTestId("predicted-track")).toBeAttached();
  await expect(phone.page.getByTestId("nominal-ellipse")).toHaveCount(0);

  await phone.openTab("Plan");
  await phone.tap("Add step");

  await expect(phone.getButton("Subscribe")).toBeVisible();
});

test("dragging a step changes the landing, and the scrubber moves the balloon", async ({
  phone,
}) => {
  const { page } = phone;
  await phone.start({ isPremium: true, route: "/plan" });
  await addPlan(phone);
  const coordinates = page.getByTestId("landing-coordinates");
  const handle = page.getByRole("slider", { name: "Step 2 altitude" });
  await expect(handle).toHaveAttribute("aria-valuenow", "500");
  const coordinatesBefore = await coordinates.innerText();

  await handle.hover();
  const { x, y } = await handle.boundingBox();
  await page.mouse.down();
  await page.mouse.move(x + 24, y + 84, { steps: 4 });
  await page.mouse.up();

  expect(Number(await handle.getAttribute("aria-valuenow"))).toBeLessThan(400);
  await expect(coordinates).not.toHaveText(coordinatesBefore);

  await phone.tap("Show on map");
  const launch = await getMarkerPosition(phone, "planned-balloon");
  await page.getByRole("slider", { name: "Time into the flight" }).click();
  await expect
    .poll(async () => (await getMarkerPosition(phone, "planned-balloon")).lon)
    .toBeGreaterThan(launch.lon);
});

test("removing the first step starts the next one at launch", async ({ phone }) => {
  await phone.start({ isPremium: true, route: "/plan" });
  await addPlan(phone);
  await phone.tap(/^Duration:/);

  await phone.tap("Remove step 1");

  await expect(phone.getField(/^Step 1 from/)).toHaveValue("0");
  await phone.tap("Done");
  const handle = phone.page.getByRole("slider", { name: "Step 1 altitude" });
  await expect(handle).toHaveAttribute("aria-valuenow", "500");
});

test("a failed check leads to its fix", async ({ phone }) => {
  await phone.start({ route: "/plan" });
  await addPlan(phone, { durationMin: 120 });

  await phone.tap(/^Problem: Fuel for 2 h 22 min/);
  await phone.tap("Change duration or altitude");
  await phone.getField(/^Duration/).fill("90");
  await phone.tap("Done");

  await expect(phone.getButton(/^OK: Fuel for 2 h 22 min. Lands with 52 min/)).toBeVisible();
});

test("a saved site is offered for the next plan", async ({ phone }) => {
  await phone.start({ route: "/plan" });
  await phone.tap("Choose launch point");
  await phone.getField("Coordinates").fill("53° 32,1' N 13° 10,5' E");
  await phone.getField(/^Elevation/).fill("61");
  await phone.getField(/^Site name/).fill("Mill field");
  await phone.tap("Launch from here");
  await phone.tap(/^Mill field/);
  await phone.tap(/^Use my position/);

  await phone.tap(/^Launch point/);
  await phone.tap(/^Mill field/);

  await expect(phone.getText("61 m MSL · 53.53500, 13.17500")).toBeVisible();
});

test("pasted winds become a saved plan and its briefing", async ({ phone }) => {
  await phone.start({ isPremium: true, route: "/plan" });
  await addBalloon(phone);
  await enterLaunchPoint(phone, "53.515, 13.175", "100");
  await phone.tap("Winds: Forecast");
  await phone.tap("Paste or open winds");
  await phone.run("setClipboard", "Height (ft MSL);From (°);Speed (kt)\n350;180;4\n3000;180;4,0");
  await phone.tap(/^Paste$/);
  await phone.tap("Save sounding");
  await expect(phone.getText("Lands 7.4 km north")).toBeVisible();

  await phone.tap(/Load not checked/);
  await phone.getField(/^Air temperature/).fill("14");
  await phone.getField(/^Pilot$/).fill("A & B");
  await phone.getField(/^Pilot’s mass/).fill("82,5");
  await expect(phone.getText(/^Load 463 of 8\d\d kg/)).toBeVisible();
  await phone.tap("Done");

  await phone.tap("Save plan");
  await phone.getField("Plan name").fill("Sunday passengers");
  await phone.tap("Save plan");
  await expect(phone.getText("Sunday passengers")).toBeVisible();

  await phone.restart("/plan/saved");
  await phone.tap("Options for Sunday passengers");
  await phone.tap("Share briefing");
  const [{ content }] = await phone.getOutputs("pdf");
  const paper = await phone.page.context().newPage();
  await paper.setContent(content);
  await expect(paper.getByRole("heading", { name: "Sunday passengers" })).toBeVisible();
  await expect(paper.getByText("53.58162, 13.17500")).toBeVisible();
  await expect(paper.getByText("A & B: 83 kg")).toBeVisible();
  const pdf = await paper.pdf({ format: "Letter" });
  expect(pdf.toString("latin1")).toContain("/Count 1\n");
});

test("the briefing of a rerun plan names the new landing", async ({ phone }) => {
  await phone.start({ isPremium: true, route: "/plan" });
  await addPlan(phone, { windSource: "manual" });
  await phone.run("addSampleWinds", { rows: [[70, 270, 3]] });
  await phone.tap("Save plan");
  await expect(phone.getField("Plan name")).toBeVisible();
  await phone.tap("Save plan");
  await phone.tap(/^West meadow, /);
  await phone.run("advanceTime", 120_000);
  await phone.run("addSampleWinds", { rows: [[70, 180, 3]] });
  await phone.tap("Rerun with fresh winds");
  await expect(phone.getText(/^Now lands/)).toBeVisible();

  await phone.tap(/^Options for/);
  await phone.tap("Share briefing");

  const [{ content }] = await phone.getOutputs("pdf");
  expect(content).toContain("<td>8.1 km north</td>");
});

test("an evening's plan is checked and briefed offline where there is no detailed map", async ({
  phone,
}) => {
  await phone.start({ isPremium: true, preferences: { unitSystem: "imperial" }, route: "/plan" });
  await addPlan(phone, { launch: { elevationM: null, lat: 41.36, lon: -93.52, name: null } });
  await expect(phone.getText("No detailed map here")).toBeVisible();
  const landing = await phone.page.getByTestId("landing-coordinates").innerText();

  await phone.setSimulator({ isOffline: true });
  await phone.restart("/plan");
  await phone.tap("Share briefing");

  await expect.poll(async () => (await phone.getOutputs("pdf")).length).toBe(1);
  const [{ content }] = await phone.getOutputs("pdf");
  expect(content).toContain(landing);
});

test("a saved plan is rerun with fresh winds, duplicated, renamed and deleted", async ({
  phone,
}) => {
  await phone.start({ isPremium: true, route: "/plan" });
  await addPlan(phone);
  await phone.tap("Save plan");
  await phone.getField("Plan name").fill("First");
  await phone.tap("Save plan");

  await phone.tap(/^First/);
  await phone.tap("Rerun with fresh winds");
  await expect(phone.getText(/^Now lands/)).toBeVisible();
  await phone.tap("Keep the new result");
  await expect(phone.getButton("Rerun with fresh winds")).toBeVisible();
  await phone.tap(/^Back/);

  await phone.tap("Options for First");
  await phone.tap("Duplicate");
  await phone.tap("Options for First (copy)");
  await phone.tap("Rename");
  await phone.getField("Plan name").fill("Second");
  await phone.tap(/^Save$/);
  await phone.tap("Options for First");
  await phone.tap(/^Delete$/);
  await phone.tap(/^Delete$/);
  await expect(phone.page.getByRole("button", { name: /^Options for/ })).toHaveCount(1);

  await phone.tap("Options for Second");
  await phone.tap("Edit in Plan");
  await expect(phone.getText("Second is now your plan")).toBeVisible();
});
