import { expect } from "./fixtures";
import type { Phone } from "./phone";

export async function fillSoundingRow(phone: Phone, rowNumber: number, cells: (number | string)[]) {
  const labels = ["Height", "(From|To)", "Speed"];
  for (const [index, cell] of cells.entries()) {
    await phone.getField(new RegExp(`^${labels[index]} ${rowNumber},`)).fill(String(cell));
  }
}

/** Saves one wind for all heights. Starts on the Sounding screen, and ends on the screen behind it. */
export async function enterUniformSounding(phone: Phone, { directionDeg, speedMs }) {
  await phone.choose("m/s");
  await fillSoundingRow(phone, 1, [0, directionDeg, speedMs]);
  await phone.tap("Save sounding");
  await expect(phone.getText("Your plan now uses this sounding")).toBeVisible();
}

export async function fillPibalReading(
  phone: Phone,
  time: string,
  azimuth: number,
  elevation: number
) {
  await phone.getField(`Azimuth at ${time}`).fill(String(azimuth));
  await phone.getField(`Elevation at ${time}`).fill(String(elevation));
}

export async function openWindEntry(phone: Phone, title: string) {
  await phone.tap("Add winds");
  await phone.page.getByRole("dialog").getByRole("button", { name: title }).click();
}

export const SAMPLE_BULLETIN = [
  "VALID 011800Z   FOR USE 1400-2100Z. TEMPS NEG ABV 24000",
  "FT  3000    6000    9000",
  ...["ABI", "ABR", "ALB", "AMA", "ATL", "BOI", "BOS", "DEN", "ELP"].map(
    (station) => `${station} 2410 2515+10 2620+04`
  ),
  "ABQ              3023-04",
].join("\n");
