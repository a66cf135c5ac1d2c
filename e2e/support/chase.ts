import { addMember, createGroup, signIn } from "./account";
import { expect } from "./fixtures";
import type { Phone } from "./phone";

export const DRIVER_POSITION = { altitudeM: 60, lat: 53.512, lon: 13.2 };

/** Starts a pilot and a driver in one group. */
export async function startCrew(pilotPhone: Phone, driverPhone: Phone) {
  await pilotPhone.start({ isPremium: true });
  await driverPhone.start({
    preferences: { mode: "driver" },
    route: "/chase",
    simulator: { position: DRIVER_POSITION },
  });
  const pilot = await signIn(pilotPhone, "Test Pilot");
  const driver = await signIn(driverPhone, "Test Driver");
  const group = await createGroup(pilot, "Morning crew");
  await addMember(pilot, group, driver);
  return { driver, group, pilot };
}

export async function askDriver(pilotPhone: Phone) {
  await pilotPhone.openRoute("/crew");
  await pilotPhone.tap(/Choose a driver/);
  await pilotPhone.tap(/Test Driver/);
  await expect(pilotPhone.getText("Waiting for Test Driver")).toBeVisible();
}

/** Ends with the pilot on the home map and the driver on the chase map. */
export async function acceptChase(pilotPhone: Phone, driverPhone: Phone) {
  await driverPhone.tap("Accept");
  await expect(pilotPhone.getButton("End chase")).toBeVisible();
  await pilotPhone.tap("Back");
}

export function getPartnerMarker(phone: Phone) {
  return phone.page.getByTestId("partner-marker").last();
}
