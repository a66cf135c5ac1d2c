import { defineConfig } from "@playwright/test";
import { baseConfiguration } from "./e2e/support/configuration";

export default defineConfig({
  ...baseConfiguration,
  projects: [
    { name: "app", testDir: "e2e", testIgnore: "reference/**" },
    { name: "reference", testDir: "e2e/reference" },
  ],
});
