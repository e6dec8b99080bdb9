import type { ExpoConfig } from "expo/config";

const config: ExpoConfig = {
  name: "Pulse",
  slug: "pulse",
  scheme: "pulse",
  version: "0.1.0",
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  web: { output: "single", bundler: "metro" },
  experiments: { baseUrl: "/app", reactCompiler: true },
};

export default config;
