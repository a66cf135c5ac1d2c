import { commonText } from "@/i18n/common";
import { createResponseError, isTemporaryError } from "@/services/api/errors";

const OUTAGE = { code: "mail_unavailable", message: "The email could not be sent." };

test("an outage that the server explains keeps its message", () => {
  expect(createResponseError(503, OUTAGE).message).toBe(OUTAGE.message);
});

test("an outage is temporary", () => {
  expect(isTemporaryError(createResponseError(503, OUTAGE))).toBe(true);
});

test("a proxy's error page is never shown to the user", () => {
  expect(createResponseError(502, "<h1>Bad gateway</h1>").message).toBe(commonText.serverFailed);
});

test("a refusal is not temporary", () => {
  const refusal = createResponseError(409, { code: "group_expired", message: "It has ended." });
  expect(isTemporaryError(refusal)).toBe(false);
});
