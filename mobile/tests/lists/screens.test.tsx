import { go, launch, press } from "../shell/harness";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { Share } from "react-native";
import { configureReanimatedLogger, ReanimatedLogLevel } from "react-native-reanimated";
import { currentApp, settle } from "../support/app";
import { aVenue, someVenues } from "../support/fixtures";

// Jest cannot run the `import()` that fetches these screens on demand.
jest.mock("@/navigation/lazyScreens", () => ({
  ...jest.requireActual("@/navigation/lazyScreens"),
  ...require("@/screens/ListScreen"),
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
  expect(share).toHaveBeenCalledWith({
    title: "Burger tour",
    message: `Burger tour\n${url}?lang=en`,
  });
});

it.each([
  ["there is no connection", { fate: () => "lost" }],
  ["the server answers 503", { handle: () => ({ status: 503, headers: {}, body: {} }) }],
])("says that a deleted list's link still works while %s", async (_, trouble) => {
  const server = await launch();
  const { fate, handle } = server;
  const { lists, sync } = currentApp().user;
  const id = await act(() => lists.create("Tour"));
  await act(() => lists.share(id));
  Object.assign(server, trouble);
  await act(() => lists.delete(id));
  await press("Saved", "tab");
  expect(screen.getByText(/The link to “Tour” works until/)).toBeOnTheScreen();
  Object.assign(server, { fate, handle });
  await act(sync);
  expect(screen.queryByText(/The link to/)).toBeNull();
  expect(server.user.lists[0].share_token).toBeNull();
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

it.each([
  ["a list", (id) => id],
  ["All saved", () => "all"],
])(
  "puts a venue that was removed from %s back in its place, with its vote",
  async (where, idOf) => {
    const { user, venues } = await openList();
    const [{ id, venue_ids }] = structuredClone(user.lists);
    await act(() => currentApp().user.vote(venues[1], "like"));
    await go("List", { id: idOf(id) });
    await press("Remove Venue 2");
    if (where === "All saved") await press("Remove");
    expect(user.lists[0].venue_ids).not.toContain(venues[1].id);
    await press("Undo");
    expect(user.lists[0].venue_ids).toEqual(venue_ids);
    expect(user.ballots.get(venues[1].id)).toMatchObject({ saved: true, vote: { kind: "like" } });
  }
);

it("offers every saved venue, and searches the list's own city", async () => {
  const [held, other] = ["Çiya", "Kanaat"].map((name) => aVenue({ name, city: "istanbul" }));
  const server = await launch({ venues: [...someVenues(55), held, other] });
  const id = await act(async () => {
    const { vote, lists } = currentApp().user;
    for (const venue of server.venues.slice(0, 55)) await vote(venue, "save");
    const made = await lists.create("Trip");
    await lists.add(made, held);
    return made;
  });
  await go("List", { id });
  await press("Add venues");
  await press("Show more");
  expect(screen.getAllByTestId("picker-row")).toHaveLength(56);
  fireEvent.changeText(screen.getByLabelText("Search İstanbul"), "kanaat");
  expect(await screen.findByText("Kanaat", {}, { timeout: 10_000 })).toBeOnTheScreen();
});
