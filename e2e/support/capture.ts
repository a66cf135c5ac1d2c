import AxeBuilder from "@axe-core/playwright";
import { LARGE_FONT_SIZE, MAX_FONT_SCALE } from "../../constants/Typography";
import { expect } from "./fixtures";
import type { Phone } from "./phone";

const PHONE_SIZE = { width: 390, height: 844 };
const SETTLE_MILLIS = 500;

const VARIANTS = [
  { name: "light", colorScheme: "light", size: PHONE_SIZE, isAudited: true },
  { name: "dark", colorScheme: "dark", size: PHONE_SIZE, isAudited: true },
  { name: "small", colorScheme: "dark", size: { width: 320, height: 568 } },
  { name: "tablet", colorScheme: "light", size: { width: 820, height: 1180 } },
  { name: "large-text", colorScheme: "light", size: PHONE_SIZE, hasLargeText: true },
];

/** Runs in the page. A browser has no system text size, so this applies the app's limits as a phone would. */
function enlargeText({ largeFontSize, scales }) {
  const hasOwnText = (element) =>
    element.matches("input, textarea") ||
    [...element.childNodes].some((node) => node.nodeType === 3);
  const texts = [...document.querySelectorAll(".phone *")]
    .filter(
      (element) =>
        hasOwnText(element) &&
        !element.closest('svg, [role=tablist], [data-testid^="calendar.day"]')
    )
    .map((element) => ({ element, style: { ...getComputedStyle(element) } }))
    .filter(({ style }) => style.fontFamily.startsWith("Inter"));
  const rules = texts.map(({ element, style }, index) => {
    const fontSize = Number.parseFloat(style.fontSize);
    const isCapped =
      fontSize >= largeFontSize ||
      element.closest("[data-testid=compact-text], .leaflet-container");
    const scale = isCapped ? scales.large : scales.body;
    const lineHeight = Number.parseFloat(style.lineHeight) || 1.3 * fontSize;
    element.dataset.textIndex = index;
    return `[data-text-index="${index}"]{font-size:${fontSize * scale}px!important;line-height:${lineHeight * scale}px!important}`;
  });
  document.head.append(
    Object.assign(document.createElement("style"), {
      id: "large-text",
      textContent: rules.join(""),
    })
  );
}

function restoreText() {
  document.getElementById("large-text")?.remove();
  for (const element of document.querySelectorAll("[data-text-index]")) {
    element.removeAttribute("data-text-index");
  }
}

async function waitForTiles(page) {
  await page.waitForTimeout(SETTLE_MILLIS);
  // A new theme or size is rendered in slices, which keep the thread busy until they are committed.
  await page.evaluate(() => window.scheduler.postTask(() => undefined, { priority: "background" }));
  await expect(page.getByTestId("map-loading").filter({ visible: true })).toHaveCount(0);
  await expect(page.locator(".leaflet-tile:not(.leaflet-tile-loaded)")).toHaveCount(0);
}

async function auditAccessibility(phone: Phone, name: string) {
  const { violations } = await new AxeBuilder({ page: phone.page })
    .withTags(["wcag2a", "wcag2aa", "wcag21a", "wcag21aa"])
    .analyze();
  const findings = violations.flatMap(({ id, nodes }) =>
    nodes.map((node) => `${id}: ${node.html.slice(0, 200)}`)
  );
  expect.soft(findings, `axe violations in ${name}`).toEqual([]);
}

/**
 * Saves the current screen as screenshots/NAME.VARIANT.png, and audits it with axe.
 * SCREENSHOT_VARIANTS limits the variants, as in "light,dark".
 */
export async function captureScreen(phone: Phone, name: string) {
  const { page } = phone;
  const selectedNames = process.env.SCREENSHOT_VARIANTS?.split(",");
  await page.mouse.move(0, 0);
  const originalSize = page.viewportSize();
  for (const variant of VARIANTS.filter(
    (candidate) => selectedNames?.includes(candidate.name) ?? true
  )) {
    await page.emulateMedia({ colorScheme: variant.colorScheme });
    await page.setViewportSize(variant.size === PHONE_SIZE ? originalSize : variant.size);
    await phone.setSimulator({ fontScale: variant.hasLargeText ? MAX_FONT_SCALE.body : 1 });
    await waitForTiles(page);
    if (variant.hasLargeText) {
      await page.evaluate(enlargeText, { largeFontSize: LARGE_FONT_SIZE, scales: MAX_FONT_SCALE });
    }
    // The first wait can end before a map has mounted or moved to its subject.
    await waitForTiles(page);
    await page.screenshot({ path: `screenshots/${name}.${variant.name}.png` });
    await page.evaluate(restoreText);
    if (variant.isAudited) {
      await auditAccessibility(phone, `${name}.${variant.name}`);
    }
  }
  await page.emulateMedia({ colorScheme: "light" });
  await page.setViewportSize(originalSize);
  await phone.setSimulator({ fontScale: 1 });
}
