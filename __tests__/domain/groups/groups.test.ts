import fc from "fast-check";
import { filterByName } from "@/domain/groups/filterByName";
import { getExpiryTime } from "@/domain/groups/groupDates";
import { formatInviteCode, parseInviteCode } from "@/domain/groups/inviteCode";

test("a group expires at the end of its last day in its own time zone", () => {
  expect(getExpiryTime("2026-10-11", "America/Denver")).toBe(Date.parse("2026-10-12T06:00Z"));
});

test.each([
  "ABCDE23456",
  " abcde-23456 ",
  "https://example.com/api/join/ABCDE23456?from=mail",
  "driftline://join/ABCDE23456",
  "driftline:///join/ABCDE23456",
])("finds the invite code in %p", (text) => {
  expect(parseInviteCode(text)).toBe("ABCDE23456");
});

test.each(["", "ABCDE", "https://example.com/menu/ABCDE23456", "WIFI:S:field;;"])(
  "finds no invite code in %p",
  (text) => {
    expect(parseInviteCode(text)).toBeNull();
  }
);

test("a displayed code parses back to itself", () => {
  fc.assert(
    fc.property(fc.stringMatching(/^[A-Z0-9]{10}$/), (code) => {
      expect(parseInviteCode(formatInviteCode(code))).toBe(code);
    }),
    { seed: 1 }
  );
});

test("a name search ignores case, accents and surrounding spaces", () => {
  const people = [{ displayName: "Café Pilot" }, { displayName: "Test Driver" }];
  expect(filterByName(people, " CAFE ")).toEqual([people[0]]);
});
