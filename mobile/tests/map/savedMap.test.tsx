import { go, launch, press } from "../shell/harness";
import { act, fireEvent, screen } from "@testing-library/react-native";
import * as sensor from "@/platform/locationSensor";
import { valuesUnder } from "@/platform/storage";
import { currentApp, settle } from "../support/app";
import { someVenues } from "../support/fixtures";
import { layOutMap } from "./support";

jest.mock("@/platform/locationSensor", () => ({
  hasAccess: jest.fn(),
  requestAccess: jest.fn(),
  readPosition: async () => ({ lat: 38.43456, lng: 27.14, accuracyM: 10 }),
  watchPosition: jest.fn(),
}));
// Jest cannot run the `import()` that fetches this screen on demand.
jest.mock("@/navigation/lazyScreens", () => ({
  ...jest.requireActual("@/navigation/lazyScreens"),
  ...require("@/screens/SavedMapScreen"),
}));

const stopWatching = jest.fn();

beforeEach(() => {
  jest.clearAllMocks();
  sensor.hasAccess.mockResolvedValue(false);
  sensor.requestAccess.mockResolvedValue("precise");
  sensor.watchPosition.mockResolvedValue(stopWatching);
});

async function openMap(venues) {
  const server = await launch({ venues });
  await act(async () => {
    for (const venue of venues) await currentApp().user.vote(venue, "save");
  });
  await go("SavedMap");
  layOutMap();
  await settle();
  return server;
}

async function pressPin(name) {
  fireEvent.press(screen.getByLabelText(name));
  await settle();
}

it("asks for the position only on a tap, follows it while shown, and never stores it", async () => {
  await openMap(someVenues(1));
  expect(sensor.requestAccess).not.toHaveBeenCalled();
  expect(screen.queryByTestId("map-user-dot")).toBeNull();
  await press("Show my location");
  expect(screen.getByTestId("map-user-dot")).toBeOnTheScreen();

  await pressPin("Venue 1");
  expect(screen.getByText(/Alsancak · 500\sm$/)).toBeOnTheScreen();
  const [onMove] = sensor.watchPosition.mock.lastCall;
  await act(async () => onMove({ lat: 38.43123, lng: 27.14, accuracyM: 10 }));
  expect(screen.getByText(/Alsancak · 150\sm$/)).toBeOnTheScreen();

  await press(/^Burger · Alsancak/);
  expect(screen.getByText(/150\sm away$/)).toBeOnTheScreen();
  expect(stopWatching).toHaveBeenCalledTimes(1);
  expect(JSON.stringify(await valuesUnder(""))).not.toMatch(/38\.43(456|123)/);
});

it("shows the dot at once where location is allowed, without asking", async () => {
  sensor.hasAccess.mockResolvedValue(true);
  await openMap(someVenues(1));
  expect(screen.getByTestId("map-user-dot")).toBeOnTheScreen();
  expect(sensor.requestAccess).not.toHaveBeenCalled();
});

it("opens pins at one address as a list, which leads to each venue", async () => {
  await openMap(someVenues(3));
  await pressPin(/^3 venues: /);
  await press("Add Venue 2 to the route");
  expect(screen.getByRole("button", { name: "Take Venue 2 off the route" })).toBeOnTheScreen();
  await press("Venue 3");
  expect(screen.getByRole("heading", { name: "Venue 3" })).toBeOnTheScreen();
});

it("routes through 10 stops in the order chosen, and says so at the 11th", async () => {
  const venues = someVenues(11).map((venue, index) => ({ ...venue, lat: 38 + index }));
  const server = await openMap(venues);
  await press("All on this map");
  for (let number = 11; number > 0; number--) await press(`Add Venue ${number} to the route`);
  const { stops } = server.requests.findLast(({ path }) => path === "/route").query;
  expect(stops.split(";").map(parseFloat)).toEqual([48, 47, 46, 45, 44, 43, 42, 41, 40, 39]);
  expect(screen.getAllByText("A route has up to 10 stops.")).not.toHaveLength(0);
});
