import { go, launch, press } from "../shell/harness";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { linking } from "@/navigation/linking";
import { locate, locateIfAllowed } from "@/platform/location";
import { currentApp, setOnline, settle } from "../support/app";
import { aVenue, someVenues } from "../support/fixtures";
import { rowNames, search, type } from "./support";

jest.mock("@/platform/location", () => ({ locate: jest.fn(), locateIfAllowed: jest.fn() }));
beforeEach(() => locateIfAllowed.mockResolvedValue({ status: "denied" }));

const ALSANCAK = { lat: 38.43, lng: 27.14 };
const BORNOVA = { lat: 38.47, lng: 27.22 };
const ranked = (all_time) => ({ ranks: { trend: null, all_time } });
const venues = [
  aVenue({ name: "Gevrek", category: "breakfast", lat: 38.431 }),
  aVenue({ name: "İmbat", lat: 38.44, likes: 22, skips: 3, ...ranked(2) }),
  aVenue({ name: "Kordon Meze", district: "Bornova", ...BORNOVA, ...ranked(1) }),
];

function standAt(point) {
  for (const sensor of [locate, locateIfAllowed])
    sensor.mockResolvedValue({ status: "found", position: { ...point, accuracyM: 10 } });
}

async function browse(params, given = { venues }) {
  const server = await launch(given);
  await go("Browse", params);
  await screen.findAllByTestId("vote-row");
  return server;
}

it("shows the best of any kind within 2 km, and leaves the deck's area alone", async () => {
  standAt(ALSANCAK);
  await browse({ near: true });
  expect(screen.getByText("Best within 2 km")).toBeOnTheScreen();
  expect(rowNames()).toEqual(["İmbat", "Gevrek"]);
  expect(screen.getAllByTestId("vote-row")[0]).toHaveTextContent(
    /Meyhane\s· 1.1\skm#2 Meyhane22 of 25 liked it/
  );
  expect(currentApp().device.preferences.getState().areaByCity).toEqual({});
});

it("shows the whole city, and says why, when the location is denied", async () => {
  locate.mockResolvedValue({ status: "denied" });
  await browse({ near: true });
  expect(screen.getByText(/^Location is off/)).toBeOnTheScreen();
  await press("Nearest", "tab");
  expect(screen.getByText(/to see the nearest first/)).toBeOnTheScreen();
  expect(screen.getByText("Best in İzmir")).toBeOnTheScreen();
});

it("starts Nearest again from where the user is when they return", async () => {
  standAt(ALSANCAK);
  const server = await browse();
  await press("Nearest", "tab");
  expect(rowNames()).toEqual(["Gevrek", "İmbat", "Kordon Meze"]);
  standAt(BORNOVA);
  for (const isOnline of [false, true]) await setOnline(server, isOnline);
  await waitFor(() => expect(rowNames()).toEqual(["Kordon Meze", "İmbat", "Gevrek"]));
});

it("searches under All, and returns to the list's category", async () => {
  await browse({ category: "breakfast" });
  await search("imbat");
  expect(rowNames()).toEqual(["İmbat"]);
  await press("Clear");
  expect(rowNames()).toEqual(["Gevrek"]);
});

it("leads from a category's word to its list", async () => {
  await browse();
  await type("kahvaltı");
  fireEvent.press(screen.getByTestId("category-row"));
  await screen.findByText("Gevrek");
  expect(rowNames()).toEqual(["Gevrek"]);
});

it("pages through many results", async () => {
  const server = await browse({}, { venues: someVenues(25) });
  await search("venue");
  await press("Show more");
  expect(server.requests.at(-1).query).toMatchObject({ q: "venue", cursor: expect.any(String) });
  const [list] = screen.UNSAFE_getAllByProps({ stickySectionHeadersEnabled: false });
  expect(list.props.sections[0].data).toHaveLength(25);
  expect(screen.queryByText("Show more")).toBeNull();
});

it("drops a late answer to an earlier query", async () => {
  const server = await browse();
  let deliver;
  const asked = new Promise((resolve) => {
    server.fate = ({ query }) => {
      if (query.q !== "kordon") return "delivered";
      resolve();
      return new Promise((settleFate) => (deliver = settleFate));
    };
  });
  await type("kordon");
  await act(() => asked);
  await search("imbat");
  deliver("delivered");
  await settle();
  expect(rowNames()).toEqual(["İmbat"]);
});

it("shows loading, and of the earlier results only those that still match, while a search is stalled", async () => {
  const server = await browse({}, { venues: someVenues(5) });
  await search("venue");
  server.fate = () => new Promise(() => {});
  await type("venue 3");
  expect(rowNames()).toEqual(["Venue 3"]);
  await type("venue 34");
  expect(rowNames()).toEqual([]);
  expect(screen.getByRole("progressbar")).toBeOnTheScreen();
});

it("gives the true cause after one timeout", async () => {
  const server = await browse();
  const hang = jest.fn(() => "timeout");
  server.fate = ({ query }) => (query.q ? hang() : "delivered");
  await search("kordon", /taking too long/);
  expect(hang).toHaveBeenCalledTimes(1);
});

it.each([
  ["search", undefined],
  ["all/meyhane", { category: "meyhane" }],
])("is where the link %s leads", (path, params) => {
  const { name, ...route } = linking.getStateFromPath(path, linking.config).routes.at(-1);
  expect([name, route.params]).toEqual(["Browse", params]);
});
