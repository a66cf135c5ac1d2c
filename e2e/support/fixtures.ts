import { test as base, expect as baseExpect, type Page } from "@playwright/test";
import { Phone } from "./phone";

/** The browser logs every refused or failed request, which the app handles as part of its job. */
const NETWORK_LOG = /^Failed to load resource|^WebSocket connection to/;

/** react-native-svg's web build sets this attribute for every gauge. The phone has no DOM. */
const SVG_ATTRIBUTE_LOG = /^Invalid DOM property.*transform-origin/;

function preparePage(page: Page, problems: string[]) {
  // Interception starts asynchronously, so a listener added just before a tap can miss its picker.
  page.on("filechooser", () => undefined);
  page.on("pageerror", (error) => problems.push(error.stack ?? error.message));
  page.on("console", (message) => {
    if (
      message.type() === "error" &&
      !NETWORK_LOG.test(message.text()) &&
      !SVG_ATTRIBUTE_LOG.test(message.text())
    ) {
      problems.push(message.text());
    }
  });
  page.on("request", (request) => {
    const { hostname, protocol } = new URL(request.url());
    if (protocol.startsWith("http") && hostname !== "localhost") {
      problems.push(`Request to an external host: ${request.url()}`);
    }
  });
  return new Phone(page);
}

export const expect = baseExpect;

/** `phone` and `secondPhone` are separate installs. A console error or a crash on either fails the test. */
export const test = base.extend<{ phone: Phone; secondPhone: Phone }>({
  phone: async ({ page }, use) => {
    const problems: string[] = [];
    await use(preparePage(page, problems));
    expect(problems).toEqual([]);
  },
  secondPhone: async ({ browser }, use) => {
    const problems: string[] = [];
    const context = await browser.newContext();
    await use(preparePage(await context.newPage(), problems));
    await context.close();
    expect(problems).toEqual([]);
  },
});
