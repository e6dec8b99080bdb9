import type { ExpoConfig } from "expo/config";
import sharedPages from "../domain/rules/shared-pages.json";

const BRAND = "#0a7ea4";
const USAGE_TEXTS = {
  en: {
    NSLocationWhenInUseUsageDescription:
      "Pulse uses your location to confirm a check-in, to find venues near you and to show you on the map.",
    // expo-location links CoreMotion, and the App Store refuses such an upload without a text.
    NSMotionUsageDescription: "Pulse does not read your motion or fitness activity.",
  },
  tr: {
    NSLocationWhenInUseUsageDescription:
      "Pulse, check-in'ini doğrulamak, yakınındaki mekânları bulmak ve seni haritada göstermek için konumunu kullanır.",
    NSMotionUsageDescription: "Pulse, hareket ve fitness verilerini okumaz.",
  },
};

const appId = process.env.PULSE_APP_ID || "app.pulse.guide";
const googleMapsKey = process.env.GOOGLE_MAPS_API_KEY;

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
const linkHosts = apiUrl?.startsWith("https://") ? [new URL(apiUrl).hostname] : [];

/** The stores want each upload's to be higher than the last, which a count of minutes always is. */
function buildNumber(): number {
  const given = process.env.PULSE_BUILD_NUMBER;
  if (!given) return Math.floor((Date.now() - Date.UTC(2026, 0)) / 60_000);
  if (/^[1-9]\d{0,8}$/.test(given)) return Number(given);
  throw new Error("PULSE_BUILD_NUMBER must be a whole number from 1 to 999999999.");
}
const build = buildNumber();

function collected(type: string, { isLinked = true, alsoFor = [] as string[] } = {}) {
  return {
    NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${type}`,
    NSPrivacyCollectedDataTypeLinked: isLinked,
    NSPrivacyCollectedDataTypeTracking: false,
    NSPrivacyCollectedDataTypePurposes: ["AppFunctionality", ...alsoFor].map(
      (purpose) => `NSPrivacyCollectedDataTypePurpose${purpose}`
    ),
  };
}

/** As docs/privacy.md has it. */
const COLLECTED_DATA = [
  collected("EmailAddress"),
  collected("UserID"),
  collected("DeviceID"),
  collected("PreciseLocation"),
  collected("OtherUserContent"),
  collected("ProductInteraction", { alsoFor: ["Analytics"] }),
  ...(process.env.EXPO_PUBLIC_SENTRY_DSN ? [collected("CrashData", { isLinked: false })] : []),
];

const config: ExpoConfig = {
  name: "Pulse",
  slug: "pulse",
  scheme: "pulse",
  version: "0.3.0",
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  icon: "./assets/icon.png",
  locales: { en: { ios: USAGE_TEXTS.en }, tr: { ios: USAGE_TEXTS.tr } },
  ios: {
    bundleIdentifier: appId,
    buildNumber: String(build),
    associatedDomains: linkHosts.map((host) => `applinks:${host}`),
    config: { usesNonExemptEncryption: false },
    privacyManifests: { NSPrivacyTracking: false, NSPrivacyCollectedDataTypes: COLLECTED_DATA },
  },
  android: {
    package: appId,
    versionCode: build,
    intentFilters: linkHosts.map((host) => ({
      action: "VIEW",
      autoVerify: true,
      category: ["BROWSABLE", "DEFAULT"],
      data: Object.values(sharedPages).map((pathPrefix) => ({ scheme: "https", host, pathPrefix })),
    })),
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
  web: { output: "single", bundler: "metro" },
  plugins: [
    // Built with Xcode 27, an app without the scene life cycle crashes at launch.
    ["expo-build-properties", { ios: { enableSceneSupport: true } }],
    ["expo-splash-screen", { image: "./assets/mark.png", imageWidth: 220, backgroundColor: BRAND }],
    [
      "expo-location",
      {
        locationWhenInUsePermission: USAGE_TEXTS.en.NSLocationWhenInUseUsageDescription,
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: USAGE_TEXTS.en.NSMotionUsageDescription,
      },
    ],
    ["expo-secure-store", { faceIDPermission: false }],
    ["expo-localization", { supportedLocales: Object.keys(USAGE_TEXTS) }],
    ["react-native-maps", { androidGoogleMapsApiKey: googleMapsKey }],
  ],
  extra: { hasGoogleMapsKey: Boolean(googleMapsKey) },
  experiments: { baseUrl: "/app", reactCompiler: true },
};

export default config;
