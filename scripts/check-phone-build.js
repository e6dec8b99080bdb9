// Checks what can be checked of the phone app without a phone SDK: the native projects that Expo
// generates, and the iOS and Android bundles.
import { deepStrictEqual, match, ok } from "node:assert";
import { execFileSync } from "node:child_process";
import {
  cpSync,
  existsSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  symlinkSync,
} from "node:fs";
import { createRequire } from "node:module";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { fileURLToPath } from "node:url";

const root = fileURLToPath(new URL("..", import.meta.url));
const mobile = join(root, "mobile");
const scratch = mkdtempSync(join(tmpdir(), "pulse-phone-"));

const SETTINGS = {
  EXPO_PUBLIC_API_URL: "https://api.pulse.example",
  GOOGLE_MAPS_API_KEY: "maps-key-for-this-check",
  EXPO_PUBLIC_SENTRY_DSN: "",
  PULSE_BUILD_NUMBER: "",
};
const ANDROID_PERMISSIONS = [
  "ACCESS_COARSE_LOCATION",
  "ACCESS_FINE_LOCATION",
  "INTERNET",
  "VIBRATE",
];
/** Each usage text, with a word of it in English and in Turkish. */
const IOS_USAGE_TEXTS = {
  NSLocationWhenInUseUsageDescription: { en: "location", tr: "konum" },
  NSMotionUsageDescription: { en: "motion", tr: "hareket" },
};
const COLLECTED_DATA = [
  "DeviceID",
  "EmailAddress",
  "OtherUserContent",
  "PreciseLocation",
  "ProductInteraction",
  "UserID",
];
const LINK_HOST = new URL(SETTINGS.EXPO_PUBLIC_API_URL).host;
const NOT_FOR_PHONES = /\/mobile\/(admin|tests)\/|\/node_modules\/(leaflet|react-native-web|zod)\//;

/** Hermes's compiler has no build for Arm Linux. */
const HERMES_BUILD =
  { darwin: "osx-bin", win32: "win64-bin" }[process.platform] ??
  (process.arch === "x64" && "linux64-bin");

const read = (...path) => readFileSync(join(...path), "utf8");
const filesIn = (folder) =>
  readdirSync(folder, { recursive: true }).map((file) => join(folder, file));

function expo(cwd, ...args) {
  const env = { ...process.env, ...SETTINGS, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", CI: "1" };
  const cli = join(root, "node_modules/expo/bin/cli");
  execFileSync(process.execPath, [cli, ...args], {
    cwd,
    env,
    stdio: ["ignore", "ignore", "inherit"],
  });
}

/** Prebuild rewrites package.json, so it works on a copy. */
function prebuild() {
  const copy = join(scratch, "app");
  for (const entry of ["package.json", "app.config.ts", "index.ts", "assets"]) {
    cpSync(join(mobile, entry), join(copy, entry), { recursive: true });
  }
  symlinkSync(join(root, "node_modules"), join(copy, "node_modules"), "junction");
  symlinkSync(join(root, "domain"), join(scratch, "domain"), "junction");
  expo(copy, "prebuild", "--no-install");
  return copy;
}

function checkAndroid(project) {
  const main = join(project, "android/app/src/main");
  const manifest = read(main, "AndroidManifest.xml");
  const permissions = manifest
    .match(/<uses-permission [^>]*>/g)
    .filter((tag) => !tag.includes('tools:node="remove"'))
    .map((tag) => /permission\.(\w+)/.exec(tag)[1]);
  deepStrictEqual(permissions.sort(), ANDROID_PERMISSIONS);
  ok(manifest.includes('android:scheme="pulse"'), "Android lacks the pulse:// links");
  const [appLinks] = /<intent-filter[^>]*autoVerify="true".*?<\/intent-filter>/s.exec(manifest) ?? [
    "",
  ];
  for (const path of ["/s/", "/t/", "/v/"]) {
    match(appLinks, RegExp(`android:host="${LINK_HOST}" android:pathPrefix="${path}"`));
  }
  ok(manifest.includes(SETTINGS.GOOGLE_MAPS_API_KEY), "Android lacks the Google Maps key");
  match(read(main, "res/values/strings.xml"), /name="app_name">Pulse</);
  for (const picture of ["ic_launcher_foreground", "splashscreen_logo"]) {
    ok(
      filesIn(main).some((file) => file.includes(picture)),
      `Android lacks ${picture}`
    );
  }
}

function checkIos(project) {
  const app = join(project, "ios/Pulse");
  const info = read(app, "Info.plist");
  deepStrictEqual(info.match(/NS\w+UsageDescription/g).sort(), Object.keys(IOS_USAGE_TEXTS));
  for (const [key, words] of Object.entries(IOS_USAGE_TEXTS)) {
    for (const [language, word] of Object.entries(words)) {
      match(read(app, `Supporting/${language}.lproj/InfoPlist.strings`), RegExp(`${key}.*${word}`));
    }
  }
  ok(info.includes("<string>pulse</string>"), "iOS lacks the pulse:// links");
  ok(
    read(app, "Pulse.entitlements").includes(`applinks:${LINK_HOST}`),
    "iOS lacks universal links"
  );
  // With the first alone, the app would start to a black screen.
  match(info, /UIApplicationSceneManifest.*EXExpoAppSceneDelegate/s);
  match(read(app, "AppDelegate.swift"), /class AppDelegate:.*ExpoReactNativeFactoryProvider/);
  const privacy = read(app, "PrivacyInfo.xcprivacy");
  const declared = privacy.match(/(?<=<string>NSPrivacyCollectedDataType)(?!Purpose)\w+/g);
  deepStrictEqual(declared.sort(), COLLECTED_DATA);
  match(privacy, /NSPrivacyTracking<\/key>\s*<false/);
  for (const picture of ["AppIcon.appiconset", "SplashScreenLogo.imageset"]) {
    ok(existsSync(join(app, "Images.xcassets", picture)), `iOS lacks ${picture}`);
  }
}

function checkBuildNumbers(project) {
  const [, ios] = /CFBundleVersion<\/key>\s*<string>(\d+)</.exec(
    read(project, "ios/Pulse/Info.plist")
  );
  const [, android] = /versionCode (\d+)/.exec(read(project, "android/app/build.gradle"));
  ok(ios > 1 && android > 1, `The build numbers are ${ios} and ${android}`);
}

/** `npm run phone` tells the app where the server is, and must find the computer as Expo does. */
function checkAddressLibrary() {
  const resolve = (from, name) => createRequire(from).resolve(name);
  const cli = resolve(resolve(import.meta.url, "expo/package.json"), "@expo/cli/package.json");
  deepStrictEqual(resolve(import.meta.url, "lan-network"), resolve(cli, "lan-network"));
}

/** Fails on syntax and regular expressions that the phones' engine does not know. */
function compileForHermes(script) {
  const compiler = join(root, "node_modules/hermes-compiler/hermesc", HERMES_BUILD, "hermesc");
  execFileSync(compiler, ["-w", "-O0", "-emit-binary", "-out", `${script}.hbc`, script]);
}

function checkBundle(output, platform) {
  const files = filesIn(join(output, "_expo/static/js", platform));
  const sources = files
    .filter((file) => file.endsWith(".map"))
    .flatMap((map) => JSON.parse(read(map)).sources);
  ok(
    sources.some((file) => file.endsWith("/mobile/App.tsx")),
    `${platform}: no app in the bundle`
  );
  deepStrictEqual(
    sources.filter((file) => NOT_FOR_PHONES.test(file)),
    []
  );
  const scripts = files.filter((file) => file.endsWith(".js"));
  if (HERMES_BUILD) scripts.forEach(compileForHermes);
  const code = scripts.map((file) => read(file)).join("");
  ok(code.includes(SETTINGS.EXPO_PUBLIC_API_URL), `${platform}: the API address was not built in`);
  console.log(`${platform}: ${sources.length} modules, ${(code.length / 1e6).toFixed(1)} MB`);
}

try {
  const project = prebuild();
  checkAndroid(project);
  checkIos(project);
  checkBuildNumbers(project);
  checkAddressLibrary();
  console.log("Native projects: name, pictures, links, permissions and declarations are right.");

  const output = join(scratch, "bundles");
  // Bytecode would hide the strings checked here.
  const flags = ["--no-bytecode", "--source-maps", "--output-dir", output];
  expo(mobile, "export", "-p", "ios", "-p", "android", ...flags);
  for (const platform of ["ios", "android"]) checkBundle(output, platform);
} finally {
  rmSync(scratch, { recursive: true, force: true });
}
