const ES_MODULES = [
  "(jest-)?react-native",
  "@react-native",
  "@react-navigation",
  "@sentry/react-native",
  "expo",
  "@expo",
];

const project = (platform, testMatch) => ({
  preset: `jest-expo/${platform}`,
  testMatch,
  // The contract tests start the real server, and run under Vitest with the server's own.
  testPathIgnorePatterns: ["/node_modules/", "<rootDir>/tests/contract/"],
  transform: {
    "\\.[jt]sx?$": ["babel-jest", { caller: { name: "metro", bundler: "metro", platform } }],
  },
  transformIgnorePatterns: [`/node_modules/(?!${ES_MODULES.join("|")})`],
  resolver: "react-native-worklets/jest/resolver.js",
  moduleNameMapper: { "^@/(.*)$": "<rootDir>/$1" },
  setupFiles: ["react-native-gesture-handler/jestSetup.js"],
  setupFilesAfterEnv: ["<rootDir>/tests/support/setup.ts"],
});

// Component tests (.tsx) run as both phones. The rest do not depend on the platform, and run once.
module.exports = {
  projects: [
    project("ios", ["<rootDir>/**/*.test.{ts,tsx}"]),
    project("android", ["<rootDir>/**/*.test.tsx"]),
  ],
  testTimeout: 60_000,
};
