import { go, launch, press } from "./harness";
import { act, fireEvent, screen } from "@testing-library/react-native";
import * as Location from "expo-location";
import { Linking, Platform } from "react-native";
import { PinMap } from "@/components/map/PinMap";
import { VenuePicture } from "@/components/venue/VenuePicture";
import { locate, POSITION_DEADLINE } from "@/platform/location";
import { currentApp, show } from "../support/app";
import { aVenue } from "../support/fixtures";

const venue = aVenue({ from_osm: true, ranks: { trend: 1, all_time: 2 } });

function standAt({ north = 0, accuracy = 20, mocked, permission = { granted: true } } = {}) {
  const coords = { latitude: venue.lat + north / 111_195, longitude: venue.lng, accuracy };
  Location.requestForegroundPermissionsAsync.mockResolvedValue(permission);
  Location.getCurrentPositionAsync.mockResolvedValue({ coords, mocked });
}

async function openVenue() {
  const server = await launch({ venues: [venue] });
  await go("Venue", { id: venue.id });
  return server;
}

describe("the venue screen", () => {
  it("opens from what the row knew while the server is silent", async () => {
    const server = await launch({ venues: [venue] });
    await press("Top 10", "tab");
    server.fate = ({ path }) => (path.includes(venue.id) ? new Promise(() => {}) : "delivered");
    await press(/Kordon Meze/);
    expect(screen.getByText("Meyhane · Alsancak, İzmir")).toBeOnTheScreen();
    expect(screen.getByRole("tab", { name: /All Time/ })).toHaveTextContent(/#2/);
    expect(screen.getByRole("link", { name: /OpenStreetMap/ })).toBeOnTheScreen();
  });

  it("keeps the bookmark through a like, and removes it on a second press", async () => {
    const { user } = await openVenue();
    await press("Save");
    await press("Like");
    expect(screen.getByRole("button", { name: "Save" })).toBeSelected();
    await press("Save");
    expect(user.ballots.get(venue.id)).toMatchObject({ saved: false, vote: { kind: "like" } });
  });

  it("says so when a link names no listed venue", async () => {
    await launch();
    await go("Venue", { id: venue.id });
    expect(screen.getByText("This venue isn't listed")).toBeOnTheScreen();
  });

  it("hands the coordinates to the map app, and says when there is none", async () => {
    await openVenue();
    Linking.openURL.mockRejectedValueOnce(new Error("No activity found"));
    await press("Open route");
    const urls = {
      ios: "https://maps.apple.com/?daddr=38.43,27.14",
      android: "geo:38.43,27.14?q=38.43,27.14(Kordon%20Meze)",
    };
    expect(Linking.openURL).toHaveBeenLastCalledWith(urls[Platform.OS]);
    expect(screen.getByText("No map app could open the route.")).toBeOnTheScreen();
  });
});

describe("checking in", () => {
  it.each([
    [{ north: 400 }, "You are 400 m away. Come within 150 m to check in."],
    [{ north: 150.2 }, /You are 151 m away/],
    [{ accuracy: 101 }, "Low accuracy"],
    [{ accuracy: null }, "Low accuracy"],
    [{ mocked: true }, "Your location is simulated"],
    [{ permission: { granted: true, ios: { accuracy: "reduced" } } }, "Precise location is needed"],
    [{ permission: { granted: true, android: { accuracy: "coarse" } } }, /^Precise location/],
  ])("explains a refusal at %j", async (position, message) => {
    const { user } = await openVenue();
    standAt(position);
    await press("Check in");
    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(user.checkIns).toEqual([]);
  });

  it("leads to Settings when the permission is denied", async () => {
    await openVenue();
    standAt({ permission: { granted: false } });
    await press("Check in");
    await press("Settings");
    expect(Linking.openSettings).toHaveBeenCalled();
  });

  it("counts once when the first answer is lost, and is too soon only after that", async () => {
    const server = await openVenue();
    standAt();
    server.fate = () => "answer_lost";
    await press("Check in");
    expect(screen.getByText("No connection")).toBeOnTheScreen();
    server.fate = () => "delivered";
    await press("Check in");
    expect(screen.getByText("Checked in")).toBeOnTheScreen();
    expect(currentApp().mine.profile.points).toBe(10);
    await press("Check in");
    expect(screen.getByText("Try again later")).toBeOnTheScreen();
    expect(server.user.checkIns).toHaveLength(1);
  });

  it("gives up within 15 seconds on a position that never arrives", async () => {
    standAt();
    Location.getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));
    jest.useFakeTimers();
    const fix = locate();
    await jest.advanceTimersByTimeAsync(Math.min(POSITION_DEADLINE, 15_000));
    jest.useRealTimers();
    expect(await fix).toEqual({ status: "unavailable" });
  });
});

it("drops a broken photo for the drawing, and still tries the next venue's", async () => {
  const picture = (url) => (
    <VenuePicture venue={{ city: "izmir", category: "burger", photo_urls: [url] }} />
  );
  const photo = () => screen.queryByTestId("venue-photo", { includeHiddenElements: true });
  await show(picture("https://example.com/a.jpg"));
  await act(async () => photo().props.onError({ nativeEvent: { error: "404" } }));
  expect(photo()).toBeNull();
  screen.rerender(picture("https://example.com/b.jpg"));
  expect(photo()).not.toBeNull();
});

it("lets pins be pressed, on a map or, on Android without a key, in its place", async () => {
  const pin = { id: "a", label: "İmbat", lat: 38.4, lng: 27.1, onPress: jest.fn() };
  await show(<PinMap label="Map" pins={[pin]} user={{ lat: 38.41, lng: 27.1 }} />);
  fireEvent.press(screen.getByTestId("map-pin"));
  expect(pin.onPress).toHaveBeenCalledTimes(1);
  expect(screen.UNSAFE_queryAllByType("MapView")).toHaveLength(Platform.OS === "ios" ? 1 : 0);
});
