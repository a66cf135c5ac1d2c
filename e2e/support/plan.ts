import { expect } from "./fixtures";
import type { Phone } from "./phone";

export const FIESTA_FIELD = { elevationM: 1547, lat: 35.196_52, lon: -106.597_17, name: null };

/** Adds "Blue Heron" (three 30 kg tanks), or "Night Owl" for `{ type: "gas" }`, with `changes` applied. */
export function addBalloon(phone: Phone, changes = {}) {
  return phone.run("addSampleBalloon", changes);
}

/** Adds a balloon and a 45 min plan for 09:00 tomorrow in the demo region, with `changes` to its draft. */
export function addPlan(phone: Phone, changes = {}) {
  return phone.run("addSamplePlan", changes);
}

/** Types a launch point. Starts and ends on the Plan tab, which has no launch point yet. */
export async function enterLaunchPoint(phone: Phone, coordinates: string, elevation = "") {
  await phone.tap("Choose launch point");
  await phone.getField("Coordinates").fill(coordinates);
  await phone.getField(/^Elevation/).fill(elevation);
  await phone.tap("Launch from here");
  await expect(phone.getText("Before you fly")).toBeVisible();
}

export async function getMarkerPosition(phone: Phone, testId: string) {
  const marker = phone.page.getByTestId(testId).filter({ visible: true }).last();
  return {
    lat: Number(await marker.getAttribute("data-lat")),
    lon: Number(await marker.getAttribute("data-lon")),
  };
}
