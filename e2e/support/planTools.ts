import { expect } from "./fixtures";
import type { Phone } from "./phone";
import { addPlan, getMarkerPosition } from "./plan";

/** Starts with Premium and the sample plan, and returns where that plan lands. */
export async function startWithPlan(phone: Phone) {
  await phone.start({ isPremium: true });
  await addPlan(phone);
  await expect(phone.page.getByTestId("landing-marker")).toBeVisible();
  const landing = await getMarkerPosition(phone, "landing-marker");
  await phone.openTab("Plan");
  return landing;
}

export async function typeTarget(phone: Phone, { lat, lon }: { lat: number; lon: number }) {
  await phone.tap("Type coordinates");
  await phone.getField("Coordinates").fill(`${lat.toFixed(5)}, ${lon.toFixed(5)}`);
  await phone.tap("Set the target");
}
