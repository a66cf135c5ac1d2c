import type { Page } from "@playwright/test";
import { SERVER_URL } from "./configuration";

const ONE_YEAR_MILLIS = 365 * 86_400_000;

export interface StartOptions {
  isFreshInstall?: boolean;
  isPremium?: boolean;
  preferences?: Record<string, unknown>;
  route?: string;
  simulator?: Record<string, unknown>;
}

/** One simulated phone: a browser context that runs the development entry. */
export class Phone {
  readonly page: Page;

  constructor(page: Page) {
    this.page = page;
  }

  /** Opens the app, by default past onboarding with location allowed. */
  async start({
    isFreshInstall = false,
    isPremium = false,
    preferences = {},
    route = "/",
    simulator = {},
  }: StartOptions = {}) {
    const premiumUntil = Date.now() + ONE_YEAR_MILLIS;
    const subscription = isPremium
      ? { premiumUntil, receipt: `dev:${premiumUntil}:${crypto.randomUUID()}` }
      : null;
    const permission = isFreshInstall ? "undetermined" : "granted";
    const storedValues = {
      simulator: { state: { permission, subscription, ...simulator }, version: 0 },
      ...(isFreshInstall
        ? {}
        : {
            "store/entitlement": { state: { purchase: subscription }, version: 1 },
            "store/preferences": {
              state: { hasCompletedOnboarding: true, ...preferences },
              version: 1,
            },
          }),
    };
    await this.page.addInitScript(
      ([values, serverUrl]) => {
        if (localStorage.getItem("serverUrl") === null) {
          localStorage.setItem("serverUrl", serverUrl);
          for (const [key, value] of Object.entries(values)) {
            localStorage.setItem(key, JSON.stringify(value));
          }
        }
      },
      [storedValues, SERVER_URL] as const
    );
    await this.load(route);
  }

  /** Ends the process and starts it again on `route`, with the stored data. */
  async restart(route = "/") {
    await this.run("saveAllData");
    await this.load(route);
  }

  /** Calls a function that a module in dev/commands exports. */
  run(name: string, argument?: unknown) {
    return this.page.evaluate(
      ([commandName, value]) => window.runCommand(commandName, value),
      [name, argument]
    );
  }

  setSimulator(changes: Record<string, unknown>) {
    return this.run("setSimulator", changes);
  }

  openRoute(route: string) {
    return this.run("openRoute", route);
  }

  async getOutputs(kind: string) {
    return (await this.run("getOutputs")).filter((output) => output.kind === kind);
  }

  /** Screens behind the current one stay mounted, so every locator keeps to what is visible. */
  getText(text: string | RegExp) {
    // Playwright normalises no-break spaces for a string, but not for a regular expression.
    const matcher =
      typeof text === "string" ? text : new RegExp(text.source.replaceAll(" ", "\\s"), text.flags);
    return this.page.getByText(matcher).filter({ visible: true }).first();
  }

  getButton(name: string | RegExp) {
    return this.page.getByRole("button", { name }).last();
  }

  getField(label: string | RegExp) {
    return this.page.getByRole("textbox", { name: label }).last();
  }

  tap(name: string | RegExp) {
    return this.getButton(name).click();
  }

  choose(name: string | RegExp) {
    return this.page.getByRole("radio", { name }).last().click();
  }

  openTab(name: string) {
    return this.page.getByRole("tab", { name }).click();
  }

  longPressMap(position = { x: 150, y: 300 }) {
    return this.page
      .getByTestId("map")
      .filter({ visible: true })
      .last()
      .click({ button: "right", position });
  }

  /** Taps `buttonName` and answers the picker that opens with `file`. */
  async pickFile(
    buttonName: string | RegExp,
    file: { buffer: Buffer; mimeType: string; name: string }
  ) {
    const chooser = this.page.waitForEvent("filechooser");
    await this.tap(buttonName);
    await (await chooser).setFiles(file);
  }

  private async load(route: string) {
    await this.page.goto(route, { timeout: 170_000 });
    await this.page.getByRole("button").first().waitFor({ timeout: 90_000 });
  }
}
