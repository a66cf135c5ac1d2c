import type { ExpoConfig } from "expo/config";

const LOCATION_PURPOSE =
  "Driftline shows your position, records your flight and shares it with the crew you choose.";
const BRAND_COLOR = "#1463b8";
const androidGoogleMapsApiKey = process.env.GOOGLE_MAPS_ANDROID_API_KEY;

const config: ExpoConfig = {
  name: "Driftline",
  slug: "driftline",
  scheme: "driftline",
  version: "1.0.0",
  platforms: ["ios", "android"],
  icon: "./assets/images/icon.png",
  orientation: "default",
  userInterfaceStyle: "automatic",
  experiments: { reactCompiler: true, typedRoutes: true },
  extra: {
    hasAndroidMapKey: Boolean(androidGoogleMapsApiKey),
    serverUrl: process.env.DRIFTLINE_SERVER_URL ?? "http://localhost:8000",
  },
  ios: {
    bundleIdentifier: "app.driftline",
    config: { usesNonExemptEncryption: false },
    // Flights start at dawn, when the Sleep focus would silence an ordinary notification.
    entitlements: { "com.apple.developer.usernotifications.time-sensitive": true },
    // By default AsyncStorage is left out of backups, and a new phone would have no balloons or places.
    infoPlist: { RCTAsyncStorageExcludeFromBackup: false },
    supportsTablet: true,
  },
  android: {
    package: "app.driftline",
    adaptiveIcon: {
      backgroundColor: BRAND_COLOR,
      foregroundImage: "./assets/images/adaptive-icon.png",
      monochromeImage: "./assets/images/monochrome-icon.png",
    },
    // The system pickers and the share sheet need no storage permission.
    blockedPermissions: [
      "android.permission.READ_EXTERNAL_STORAGE",
      "android.permission.SYSTEM_ALERT_WINDOW",
      "android.permission.WRITE_EXTERNAL_STORAGE",
    ],
    permissions: ["android.permission.SCHEDULE_EXACT_ALARM"],
  },
  plugins: [
    // Mods run in reverse order, so this one sees what the other plugins add.
    "./plugins/withoutUnusedCapabilities.js",
    "./plugins/withAndroidBackupRules.js",
    "expo-router",
    "expo-asset",
    "expo-font",
    "expo-localization",
    ["react-native-maps", { androidGoogleMapsApiKey }],
    [
      "expo-splash-screen",
      {
        backgroundColor: "#ffffff",
        dark: { backgroundColor: "#0b131b" },
        image: "./assets/images/splash.png",
        imageWidth: 160,
      },
    ],
    [
      "expo-location",
      {
        isAndroidForegroundServiceEnabled: true,
        isIosBackgroundLocationEnabled: true,
        locationAlwaysAndWhenInUsePermission: LOCATION_PURPOSE,
        locationAlwaysPermission: LOCATION_PURPOSE,
        locationWhenInUsePermission: LOCATION_PURPOSE,
        // expo-location links the motion activity API, so App Store Connect requires this key.
        motionUsagePermission: "Driftline does not read your motion or fitness activity.",
      },
    ],
    [
      "expo-notifications",
      {
        color: BRAND_COLOR,
        icon: "./assets/images/notification-icon.png",
        sounds: ["./assets/sounds/alert.wav"],
      },
    ],
    [
      "expo-camera",
      {
        cameraPermission: "Driftline uses the camera to scan a group’s invite code.",
        microphonePermission: false,
        recordAudioAndroid: false,
      },
    ],
    [
      "expo-image-picker",
      {
        microphonePermission: false,
        photosPermission: "Driftline uses the photo you choose as your group’s picture.",
      },
    ],
    [
      "expo-audio",
      { enableBackgroundPlayback: false, microphonePermission: false, recordAudioAndroid: false },
    ],
  ],
};

export default config;
