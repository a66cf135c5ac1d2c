import { execSync } from "node:child_process";
import path from "node:path";

const SERVER_PORT = Number(process.env.SERVER_PORT ?? 8010);
const APP_PORT = Number(process.env.APP_PORT ?? 8091);
const REPOSITORY_ROOT = process.cwd();

export const SERVER_URL = `http://localhost:${SERVER_PORT}`;

function findChromium() {
  return (
    process.env.CHROMIUM_PATH ??
    execSync(
      "command -v chromium-headless-shell || command -v chromium || command -v chromium-browser || command -v google-chrome || echo",
      { encoding: "utf8" }
    ).trim()
  );
}

const referenceDirectory = process.env.REFERENCE_DATA_DIRECTORY;

/** Builds the development entry and starts a server with an empty database, unless both already run. */
export const baseConfiguration = {
  expect: { timeout: 20_000 },
  forbidOnly: true,
  fullyParallel: true,
  outputDir: path.join(REPOSITORY_ROOT, "test-results"),
  reporter: "list",
  // A shared build machine can stall a browser. A test that needs its retry is reported as flaky.
  retries: process.env.CI ? 1 : 0,
  timeout: 180_000,
  use: {
    actionTimeout: 30_000,
    baseURL: `http://localhost:${APP_PORT}`,
    launchOptions: {
      args: ["--disable-background-networking", "--disable-component-update", "--disable-gpu"],
      executablePath: findChromium() || undefined,
    },
    locale: "en-GB",
    reducedMotion: "reduce",
    screenshot: "only-on-failure",
    timezoneId: "Europe/Berlin",
    viewport: { width: 390, height: 844 },
  },
  webServer: [
    {
      command: `rm -rf data/e2e && .venv/bin/python -m dev --port ${SERVER_PORT} --data-directory data/e2e`,
      cwd: path.join(REPOSITORY_ROOT, "server"),
      env: referenceDirectory
        ? { FORECAST_DIRECTORY: path.resolve(referenceDirectory, "wind") }
        : {},
      reuseExistingServer: !process.env.CI,
      timeout: 120_000,
      url: `${SERVER_URL}/health`,
    },
    {
      command: `expo export --platform web --source-maps --output-dir build && sirv build --single --quiet --port ${APP_PORT}`,
      cwd: path.join(REPOSITORY_ROOT, "dev"),
      env: {
        EXPO_NO_TELEMETRY: "1",
        EXPO_OFFLINE: "1",
        PATH: `${path.join(REPOSITORY_ROOT, "node_modules/.bin")}:${process.env.PATH}`,
      },
      port: APP_PORT,
      reuseExistingServer: !process.env.CI,
      timeout: 900_000,
    },
  ],
};
