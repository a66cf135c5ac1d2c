import { START_TIME } from "./flightTracks";

const PILOT = { displayName: "Test Pilot", id: "pilot" };
const DRIVER = { displayName: "Test Driver", id: "driver" };

export const ACCOUNT = {
  ...PILOT,
  email: "pilot@example.com",
  mode: "hotAir",
  premium: true,
  premiumUntil: Date.UTC(2100, 0),
  theme: "system",
  units: "metric",
};

const GROUP = {
  endDate: "2026-07-10",
  expiresAt: Date.UTC(2026, 6, 11),
  flightCount: 1,
  id: "group",
  imageId: null,
  invite: { code: "ABCD2345", url: "https://example.com/join/ABCD2345" },
  memberCount: 2,
  name: "Summer meet",
  owner: PILOT,
  requestCount: 0,
  role: "owner",
  startDate: "2026-07-01",
  state: "active",
  status: "active",
  timeZone: "Europe/Berlin",
  type: "event",
};

const TRACK = {
  flight: {
    balloonName: null,
    balloonType: "hotAir",
    distanceM: 7000,
    endedAt: START_TIME - 3_600_000,
    id: "shared",
    maxAltitudeM: 900,
    name: "Shared flight",
    pilot: PILOT,
    startedAt: START_TIME - 7_200_000,
    trackId: "track",
  },
  outline: [
    { lat: 50, lon: 11.5 },
    { lat: 50, lon: 11.6 },
  ],
};

const MEMBERS = [
  { displayName: PILOT.displayName, isDriver: false, role: "owner", userId: PILOT.id },
  { displayName: DRIVER.displayName, isDriver: true, role: "member", userId: DRIVER.id },
].map((member) => ({ ...member, state: "active" }));

const createPage = (items) => ({ items, nextOffset: null, totalCount: items.length });

/** Answers the reads of one account with one group. Every other request fails as it does offline. */
export function fetchAccountData(request) {
  const { pathname, searchParams } = new URL(request.url ?? request);
  const body = {
    "/chase/candidates": createPage([{ ...DRIVER, groupName: GROUP.name, isDriver: true }]),
    "/groups": createPage([GROUP]),
    "/groups/group/members": createPage(searchParams.get("state") === "active" ? MEMBERS : []),
    "/groups/group/tracks": createPage([TRACK]),
    "/users/me": ACCOUNT,
  }[pathname];
  return body
    ? Promise.resolve(Response.json(body))
    : Promise.reject(new TypeError("Network request failed"));
}
