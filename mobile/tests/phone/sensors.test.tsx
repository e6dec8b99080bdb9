import * as Location from "expo-location";
import { Linking, Platform } from "react-native";
import { locate, locateIfAllowed, watchPosition } from "@/platform/location";
import { openRoute } from "@/platform/mapApp";

jest.mock("expo-location", () => ({
  Accuracy: {},
  requestForegroundPermissionsAsync: jest.fn(),
  getForegroundPermissionsAsync: jest.fn(),
  watchPositionAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(async () => ({
    coords: { latitude: 38.4, longitude: 27.1, accuracy: 9 },
  })),
}));

it("takes an approximate position for the map, and not for a check-in", async () => {
  const rough = Platform.select({
    ios: { ios: { accuracy: "reduced" } },
    android: { android: { accuracy: "coarse" } },
  });
  Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted: true, ...rough });
  expect(await locate({ precise: true })).toEqual({ status: "approximate" });
  expect(await locate()).toEqual({
    status: "found",
    position: { lat: 38.4, lng: 27.1, accuracyM: 9, isMocked: false },
  });
});

// expo-location's LocationModule.kt raises Android's dialog unless it is told not to.
it("raises neither a prompt nor the system's dialog unless the user asked", async () => {
  jest.clearAllMocks();
  Location.getForegroundPermissionsAsync.mockResolvedValue({ granted: false });
  expect(await locateIfAllowed()).toEqual({ status: "denied" });
  expect(Location.getCurrentPositionAsync).not.toHaveBeenCalled();

  Location.getForegroundPermissionsAsync.mockResolvedValue({ granted: true });
  expect(await locateIfAllowed()).toMatchObject({ status: "found" });
  await watchPosition(() => {});
  for (const read of [Location.getCurrentPositionAsync, Location.watchPositionAsync])
    expect(read.mock.lastCall[0].mayShowUserSettingsDialog).toBe(false);
  expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
});

it("hands a place to the phone's own map app, with its name as plain text", async () => {
  const openURL = jest.spyOn(Linking, "openURL").mockResolvedValue();
  const place = { lat: 38.4, lng: 27.1, name: "Çay & Simit (Konak)" };
  expect(await openRoute(place)).toBe(true);
  expect(openURL).toHaveBeenCalledWith(
    Platform.select({
      ios: "https://maps.apple.com/?daddr=38.4,27.1",
      android: "geo:38.4,27.1?q=38.4,27.1(%C3%87ay%20%26%20Simit%20Konak)",
    })
  );
  openURL.mockRejectedValue(new Error("No activity found to handle the intent"));
  expect(await openRoute(place)).toBe(false);
});
