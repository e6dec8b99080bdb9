import { notifyManager } from "@tanstack/react-query";
import { wipeDevice } from "./device";

jest.mock("@react-native-async-storage/async-storage", () => require("./device").asyncStorage);
jest.mock("@react-native-community/netinfo", () => require("./device").netInfo);
jest.mock("expo-secure-store", () => require("./device").secureStore);
jest.mock("expo-crypto", () => ({ getRandomValues: require("node:crypto").randomFillSync }));
jest.mock("expo-localization", () => {
  const locales = () => [{ languageCode: "de" }, { languageCode: "en" }];
  return { getLocales: locales, useLocales: locales };
});
jest.mock("expo-haptics", () => ({
  selectionAsync: jest.fn(async () => {}),
  impactAsync: jest.fn(async () => {}),
  notificationAsync: jest.fn(async () => {}),
  ImpactFeedbackStyle: {},
  NotificationFeedbackType: {},
}));
// The real one loads its font and then sets state, outside any test's `act`.
jest.mock("@expo/vector-icons/Ionicons", () => "Ionicons");
jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default
);

// So that a test need not wait on a timer for an answer to be drawn.
notifyManager.setScheduler(queueMicrotask);

beforeEach(wipeDevice);
