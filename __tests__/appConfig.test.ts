import { execFileSync } from "node:child_process";

const { android, ios } = JSON.parse(
  execFileSync("npx", ["expo", "config", "--type", "introspect", "--json"], {
    encoding: "utf8",
    env: { ...process.env, EXPO_NO_TELEMETRY: "1", EXPO_OFFLINE: "1" },
  })
)._internal.modResults;

test("iOS runs in the background for location only", () => {
  expect(ios.infoPlist.UIBackgroundModes).toEqual(["location"]);
});

test("iOS needs no push entitlement", () => {
  expect(ios.entitlements).not.toHaveProperty("aps-environment");
});

test("iOS backs up the key-value storage", () => {
  expect(ios.infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(false);
});

test("Android may run a location foreground service", () => {
  expect(android.manifest.manifest["uses-permission"]).toContainEqual({
    $: { "android:name": "android.permission.FOREGROUND_SERVICE_LOCATION" },
  });
});

test("Android's manifest names the backup rules", () => {
  expect(android.manifest.manifest.application[0].$).toMatchObject({
    "android:dataExtractionRules": "@xml/data_extraction_rules",
    "android:fullBackupContent": "@xml/backup_rules",
  });
});
