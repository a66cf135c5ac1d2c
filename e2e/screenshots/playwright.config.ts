import { defineConfig } from "@playwright/test";
import { baseConfiguration } from "../support/configuration";

export default defineConfig({
  ...baseConfiguration,
  testMatch: "*.shots.ts",
  timeout: 900_000,
  use: { ...baseConfiguration.use, deviceScaleFactor: Number(process.env.SCREENSHOT_SCALE ?? 2) },
});
