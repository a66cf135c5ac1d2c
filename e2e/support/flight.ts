import { expect } from "./fixtures";
import type { Phone } from "./phone";

export async function startRecording(phone: Phone) {
  await phone.openTab("Fly");
  await phone.tap("Start recording");
  await expect(phone.getText(/^Recording \d/)).toBeVisible();
}

/** Flies the simulated balloon for `durationMin` at once, toward `heightM` above the ground. */
export function flyBalloon(phone: Phone, heightM: number, durationMin: number) {
  return phone.run("flyBalloon", { durationMin, heightM });
}

/** Descends from up to 300 m and rests, until the app asks whether the balloon has landed. */
export async function landBalloon(phone: Phone) {
  await flyBalloon(phone, 0, 6);
  await expect(phone.getText("Have you landed?")).toBeVisible();
}

/** Records and lands a flight of about 18 minutes, and leaves it waiting to be saved. */
export async function recordFlight(phone: Phone) {
  await startRecording(phone);
  await flyBalloon(phone, 0, 1);
  await flyBalloon(phone, 500, 8);
  await flyBalloon(phone, 250, 7);
  await landBalloon(phone);
  await phone.tap("Confirm landing");
  await expect(phone.getButton("Save flight")).toBeVisible();
}

export function getInstrument(phone: Phone, label: string) {
  return phone.page.getByRole("group", { name: new RegExp(`^${label}:`) }).last();
}
