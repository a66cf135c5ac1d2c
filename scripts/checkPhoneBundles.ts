// Exports the iOS and Android bundles of the phone entry, and fails if one holds development code.
import { execSync } from "node:child_process";
import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

const OUTPUT_DIRECTORY = "build/phone";
const DEVELOPMENT_SOURCE =
  /^\/?(dev|e2e|scripts|__tests__)\/|node_modules\/(leaflet|react-leaflet|react-native-web|idb-keyval|jsqr)\//;

execSync(
  `expo export --platform ios --platform android --source-maps --output-dir ${OUTPUT_DIRECTORY}`,
  {
    env: { ...process.env, EXPO_NO_TELEMETRY: "1", EXPO_OFFLINE: "1" },
    stdio: "inherit",
  }
);

for (const platform of ["ios", "android"]) {
  const directory = path.join(OUTPUT_DIRECTORY, "_expo/static/js", platform);
  const sources: string[] = readdirSync(directory)
    .filter((name) => name.endsWith(".map"))
    .flatMap((name) => JSON.parse(readFileSync(path.join(directory, name), "utf8")).sources);
  if (!sources.includes("/index.tsx")) {
    throw new Error(
      `The ${platform} source map does not list "/index.tsx", so its paths cannot be checked.`
    );
  }
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE.test(source));
  if (developmentSources.length > 0) {
    throw new Error(
      `The ${platform} bundle contains development code: ${developmentSources.join(", ")}`
    );
  }
  console.log(`${platform}: ${sources.length} modules, none of them development code`);
}
