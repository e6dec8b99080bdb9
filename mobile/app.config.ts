import type { ExpoConfig } from "expo/config";

const BRAND = "#0a7ea4";
const LOCATION_PURPOSE = {
  en: "Pulse uses your location to confirm a check-in and to show you on the map.",
  tr: "Pulse, check-in'ini doğrulamak ve seni haritada göstermek için konumunu kullanır.",
};

const appId = process.env.PULSE_APP_ID || "app.pulse.guide";
const googleMapsKey = process.env.GOOGLE_MAPS_API_KEY;

const config: ExpoConfig = {
  name: "Pulse",
  slug: "pulse",
  scheme: "pulse",
  version: "0.1.0",
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  icon: "./assets/icon.png",
  locales: {
    en: { ios: { NSLocationWhenInUseUsageDescription: LOCATION_PURPOSE.en } },
    tr: { ios: { NSLocationWhenInUseUsageDescription: LOCATION_PURPOSE.tr } },
  },
  ios: { bundleIdentifier: appId, config: { usesNonExemptEncryption: false } },
  android: {
    package: appId,
    adaptiveIcon: {
      foregroundImage: "./assets/mark.png",
      monochromeImage: "./assets/mark.png",
      backgroundColor: BRAND,
    },
    blockedPermissions: [
      "android.permission.READ_EXTERNAL_STORAGE",
      "android.permission.WRITE_EXTERNAL_STORAGE",
      "android.permission.SYSTEM_ALERT_WINDOW",
    ],
  },
  web: { output: "single", bundler: "metro", favicon: "./assets/icon.png" },
  plugins: [
    ["expo-splash-screen", { image: "./assets/mark.png", imageWidth: 220, backgroundColor: BRAND }],
    [
      "expo-location",
      {
        locationWhenInUsePermission: LOCATION_PURPOSE.en,
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    ["expo-secure-store", { faceIDPermission: false }],
    ["expo-localization", { supportedLocales: Object.keys(LOCATION_PURPOSE) }],
    ["react-native-maps", { androidGoogleMapsApiKey: googleMapsKey }],
  ],
  extra: { hasGoogleMapsKey: Boolean(googleMapsKey) },
  experiments: { baseUrl: "/app", reactCompiler: true },
};

export default config;
