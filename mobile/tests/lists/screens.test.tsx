import { go, launch, press } from "../shell/harness";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { Share } from "react-native";
import { configureReanimatedLogger, ReanimatedLogLevel } from "react-native-reanimated";
import { currentApp, settle } from "../support/app";

// Jest cannot run the `import()` that fetches these screens on demand.
jest.mock("@/navigation/lazyScreens", () => ({
  ...jest.requireActual("@/navigation/lazyScreens"),
  ...require("@/screens/ListScreen"),
  ...require("@/screens/SavedMapScreen"),
}));

// No view is mounted natively here, which the sortable list would warn about for each test.
configureReanimatedLogger({ level: ReanimatedLogLevel.error });

async function openList() {
  const server = await launch();
  let id;
  await act(async () => {
    id = await currentApp().user.lists.create("Burger tour");
    for (const venue of server.venues.slice(0, 3)) await currentApp().user.lists.add(id, venue);
  });
  await go("List", { id });
  await screen.findByText("Venue 1");
  return server;
}

it("hands the link to the phone's share sheet, and shows it too", async () => {
  const share = jest.spyOn(Share, "share").mockResolvedValue({ action: "sharedAction" });
  const { user } = await openList();
  await press("Share");
  await press("Send link");
  const url = `https://pulse.example/s/${user.lists[0].share_token}`;
  expect(screen.getByText(url)).toBeOnTheScreen();
  expect(share).toHaveBeenCalledWith({ title: "Burger tour", message: `Burger tour\n${url}` });
});

it("lets a screen reader move a venue, but not past either end", async () => {
  const { user, venues } = await openList();
  for (const [name, actionName] of [
    ["Venue 1", "moveUp"],
    ["Venue 3", "moveDown"],
    ["Venue 1", "moveDown"],
    ["Venue 3", "moveUp"],
  ]) {
    const handle = screen.getByLabelText(`Reorder ${name}`);
    fireEvent(handle, "accessibilityAction", { nativeEvent: { actionName } });
    await settle();
  }
  expect(user.lists[0].venue_ids).toEqual([1, 2, 0].map((index) => venues[index].id));
});

it("draws a route through ten pins at most, in the order pressed", async () => {
  const server = await launch();
  server.venues.forEach((venue, index) => (venue.lat = 38 + index));
  await act(async () => {
    const id = await currentApp().user.lists.create("Tour");
    for (const venue of server.venues) await currentApp().user.lists.add(id, venue);
  });
  await go("SavedMap");
  await screen.findAllByTestId("map-pin");
  for (let index = 0; index < 11; index++) {
    fireEvent.press(screen.getAllByTestId("map-pin")[index]);
    await settle();
  }
  const { stops } = server.requests.findLast(({ path }) => path === "/route").query;
  expect(stops.split(";").map(parseFloat)).toEqual([49, 48, 47, 46, 45, 44, 43, 42, 41, 40]);
  expect(screen.getByText(/^10 stops/)).toBeOnTheScreen();
  expect(screen.getAllByText("A route has up to 10 stops.")).not.toHaveLength(0);
});
