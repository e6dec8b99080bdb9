import { act, screen } from "@testing-library/react-native";
import Constants from "expo-constants";
import { Appearance, Platform } from "react-native";
import { PinMap } from "@/components/map/PinMap";
import { openApp, settle, show } from "../support/app";
import { aVenue } from "../support/fixtures";
import { createStandIn } from "../support/standIn";
import { HIDDEN, layOutMap, OUTLINES } from "./support";

jest.mock("expo-constants", () => ({ __esModule: true, default: { expoConfig: { extra: {} } } }));
jest.mock("react-native-maps", () => ({ __esModule: true, default: "MapView", Marker: "Marker" }));
jest.mock("react-native/Libraries/Utilities/Appearance", () => ({
  getColorScheme: () => "light",
  addChangeListener: jest.fn(),
}));

const pins = [38.43, 38.4301].map((lat) => ({ id: `${lat}`, label: "İmbat", lat, lng: 27.14 }));
const mapView = () => screen.UNSAFE_getByType("MapView");

async function showMap({ hasGoogleMapsKey }) {
  Constants.expoConfig.extra = { hasGoogleMapsKey };
  await openApp({
    server: createStandIn({ venues: [aVenue()], outlines: OUTLINES }),
  });
  await show(<PinMap label="Map" city="izmir" pins={pins} user={pins[0]} interactive={false} />);
  layOutMap();
  await settle();
}

it("draws the outlines on Android without a key, where Google's map would crash", async () => {
  await showMap({ hasGoogleMapsKey: false });
  const drawn = [screen.UNSAFE_queryAllByType("MapView"), screen.queryAllByTestId("land", HIDDEN)];
  expect(drawn.map(({ length }) => length)).toEqual(Platform.OS === "ios" ? [1, 0] : [0, 1]);
});

// react-native-maps' MapViewManager.java reads the scheme once, and only without a `liteMode` key.
it("makes the map anew for dark mode, and never passes liteMode", async () => {
  await showMap({ hasGoogleMapsKey: true });
  const light = mapView();
  await act(async () => {
    for (const [listener] of Appearance.addChangeListener.mock.calls)
      listener({ colorScheme: "dark" });
  });
  expect(mapView() === light).toBe(false);
  expect(mapView().props.userInterfaceStyle).toBe("dark");
  expect(mapView().props).not.toHaveProperty("liteMode");
});

it("keeps React Native from flattening a marker's own view", async () => {
  await showMap({ hasGoogleMapsKey: true });
  const views = screen.UNSAFE_getAllByType("Marker").map((marker) => marker.findByType("View"));
  expect(views.map(({ props }) => props.collapsable)).toEqual([false, false]);
});

it("parts close pins as the user zooms in", async () => {
  await showMap({ hasGoogleMapsKey: true });
  expect(screen.getAllByTestId("map-pin")).toHaveLength(1);
  const region = {
    latitude: 38.43,
    longitude: 27.14,
    latitudeDelta: 0.0005,
    longitudeDelta: 0.0005,
  };
  await act(async () => mapView().props.onRegionChangeComplete(region));
  expect(screen.getAllByTestId("map-pin")).toHaveLength(2);
});
