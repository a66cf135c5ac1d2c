import type { Phone } from "./phone";
import { addBalloon, addPlan } from "./plan";

/** Adds a 72 h plan at 1,500 m for the sample gas balloon. */
export async function addGasPlan(phone: Phone) {
  await addPlan(phone, { altitudeSteps: [{ altitudeM: 1500, fromMin: 0 }], durationMin: 72 * 60 });
  await addBalloon(phone, { type: "gas" });
}

/** The list row, whose label goes on after the field's name. The map marker's label ends there. */
export function getFieldRow(phone: Phone, rank: number) {
  return phone.getButton(new RegExp(`^Field ${rank}: .*Descend`));
}
