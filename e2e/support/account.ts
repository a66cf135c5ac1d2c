import { SERVER_URL } from "./configuration";
import { expect } from "./fixtures";
import type { Phone } from "./phone";

export function createEmail() {
  return `${crypto.randomUUID().slice(0, 8)}@example.com`;
}

/** Returns the calendar date `dayOffset` days from today, in the test phones' time zone. */
export function getDate(dayOffset: number) {
  const today = new Date().toLocaleDateString("en-CA", { timeZone: "Europe/Berlin" });
  return new Date(Date.parse(today) + dayOffset * 86_400_000).toISOString().slice(0, 10);
}

export async function callServer(
  token: string | null,
  method: string,
  path: string,
  body?: unknown
) {
  const response = await fetch(SERVER_URL + path, {
    body: body === undefined ? undefined : JSON.stringify(body),
    headers: {
      "Content-Type": "application/json",
      ...(token && { Authorization: `Bearer ${token}` }),
    },
    method,
  });
  const text = await response.text();
  expect(response.ok, `${method} ${path}: ${text}`).toBe(true);
  return text ? JSON.parse(text) : null;
}

/** Signs the phone in to a new account, and returns `{ account, token }`. */
export function signIn(phone: Phone, displayName: string) {
  return phone.run("signInForTest", { displayName, email: createEmail() });
}

/** Completes the open sign-in form with the code that the server mailed to `email`. */
export async function signInWithCode(phone: Phone, email: string, typedEmail = email) {
  await phone.getField("Email address").fill(typedEmail);
  await phone.tap("Send code");
  await expect(phone.getText("Check your email")).toBeVisible();
  const { code } = await callServer(null, "GET", `/dev/codes?email=${email}`);
  await phone.getField("Code").fill(code);
  await phone.tap(/^Sign in$/);
}

/** Taps `label` in the open confirmation dialog. */
export function confirmDialog(phone: Phone, label: string) {
  return phone.page.getByRole("alertdialog").getByRole("button", { name: label }).click();
}

/** Creates a premium account that has no phone. */
export function createUser(displayName: string, mode = "hotAir") {
  return callServer(null, "POST", "/dev/logins", {
    displayName,
    email: createEmail(),
    mode,
    premium: true,
  });
}

export async function createGroup(owner, name: string, fields = {}) {
  const id = crypto.randomUUID();
  const dates = { endDate: getDate(30), startDate: getDate(-30), timeZone: "Europe/Berlin" };
  await callServer(owner.token, "POST", "/groups", { id, name, type: "team", ...dates, ...fields });
  return callServer(owner.token, "GET", `/groups/${id}`);
}

export function requestMembership(user, group) {
  return callServer(user.token, "POST", `/invites/${group.invite.code}/join`);
}

export async function addMember(owner, group, user) {
  await requestMembership(user, group);
  await callServer(owner.token, "POST", `/groups/${group.id}/members/${user.account.id}/approve`);
}

/** Picks `date` in an open calendar that shows the month of `shownDate`. */
export async function pickDate(phone: Phone, shownDate: string, date: string) {
  const getMonthIndex = (text: string) => 12 * Number(text.slice(0, 4)) + Number(text.slice(5, 7));
  const monthCount = getMonthIndex(date) - getMonthIndex(shownDate);
  for (let index = 0; index < Math.abs(monthCount); index += 1) {
    await phone.tap(monthCount < 0 ? "Previous month" : "Next month");
  }
  await phone.page.getByTestId(`calendar.day_${date}`).click();
}
