import { launch, press } from "../shell/harness";
import { act, screen, within } from "@testing-library/react-native";
import { Share } from "react-native";
import { navigationRef } from "@/navigation/navigationRef";
import { currentApp, setOnline } from "../support/app";
import { aVenue } from "../support/fixtures";
import { open } from "../support/standIn";

jest.mock("@/platform/location", () => ({
  locate: async () => ({ status: "denied" }),
  locateIfAllowed: async () => ({ status: "denied" }),
}));

const ranked = (name, rank, fields) =>
  aVenue({ name, ranks: { trend: null, all_time: rank }, ...fields });
const contender = ranked("Yakamoz", null, { lat: 38.401 });
const leaders = [
  ranked("Kordon Meze", 1),
  ranked("İmbat", 2, { address: "Gül Sokak 3", lat: 38.42 }),
  ranked("İmbat", 3, { near_neighbourhood: "Kültür", lat: 38.41 }),
];
const venues = [contender, ranked("Asma Altı", 37, { lat: 38.5 }), ...leaders];
const LIST = {
  computed_at: null,
  entries: leaders.map((venue, index) => ({
    rank: index + 1,
    movement: [2, -1, "new"][index],
    distinct_voters: 78,
    likes: 9 - index,
    skips: 2,
    score: 8.44 - index,
    venue,
  })),
  contenders: [{ distinct_voters: 4, venue: contender }],
  venue_count: 5,
  ranked_counts: { trend: 3, all_time: 3 },
  voted_down_count: 0,
  url: "https://pulse.example/t/izmir/meyhane/trend",
};
const NOTHING_RANKED = { entries: [], ranked_counts: { trend: 0, all_time: 0 } };

async function openList(changes) {
  const routes = { "GET /top10": open(() => ({ ...LIST, ...changes })) };
  const server = await launch({ venues, routes });
  await press("Top 10", "tab");
  return server;
}

it("crowns the first, gives Pulse and likes, and tells branches apart", async () => {
  await openList();
  const [first, second, third] = screen.getAllByTestId("top10-row");
  expect(first).toHaveTextContent(/NUMBER ONE.*Kordon Meze.*8.4 Pulse · 9 of 11 liked it/);
  expect(within(second).getByLabelText("7.4 Pulse")).toBeOnTheScreen();
  expect(second).toHaveTextContent(/Gül Sokak 3 · Alsancak.*8 of 10 liked it/);
  expect(third).toHaveTextContent(/near Kültür · Alsancak/);
});

it("shows movement in Trend only, and keeps its view across tabs", async () => {
  await openList();
  expect(screen.getByLabelText("Up 2 places")).toBeOnTheScreen();
  expect(screen.getByLabelText("Down 1 place")).toBeOnTheScreen();
  expect(screen.getByText("New")).toBeOnTheScreen();
  await press("All Time", "tab");
  await press("Saved", "tab");
  await press("Top 10", "tab");
  expect(screen.getAllByTestId("top10-row")).toHaveLength(3);
  expect(screen.queryByLabelText(/^(Up|Down) /)).toBeNull();
  expect(screen.queryByText("New")).toBeNull();
});

it("keeps its category apart from Discover's", async () => {
  await launch();
  await press("Top 10", "tab");
  await press("Meyhane");
  const { categoryByCity, top10CategoryByCity } = currentApp().device.preferences.getState();
  expect([categoryByCity.izmir, top10CategoryByCity.izmir]).toEqual([undefined, "meyhane"]);
});

it("leads from a contender to a vote, and counts the user as waiting only once", async () => {
  await openList();
  await press(/4 of 5 people/);
  await press("Like");
  await press("Back");
  const row = within(screen.getByTestId("contender-row"));
  expect(row.getByLabelText("You liked this.")).toBeOnTheScreen();
  expect(row.getByText("yours is waiting")).toBeOnTheScreen();

  await act(() => currentApp().user.vote(contender, "save"));
  expect(row.queryByText("yours is waiting")).toBeNull();
});

it("shares its page in the user's language, and shows a link that could not be sent", async () => {
  const share = jest.spyOn(Share, "share").mockResolvedValueOnce({}).mockRejectedValue(new Error());
  await openList();
  await press("Share");
  const link = `${LIST.url}?lang=en`;
  expect(share.mock.calls[0][0].message).toBe(`İzmir Meyhane Top\u00a010\n${link}`);
  expect(screen.queryByText(link)).toBeNull();
  await press("Share");
  expect(screen.getByText(link)).toBeOnTheScreen();
});

describe("a short list", () => {
  it("leads to Places you know, in its category", async () => {
    await openList();
    await press("Vote on this list");
    expect(screen.getByRole("heading", { name: "Places you know" })).toBeOnTheScreen();
    expect(navigationRef.getCurrentRoute().params).toEqual({ city: "izmir", category: "meyhane" });
  });

  it.each([[[]], [LIST.entries]])(
    "opens All Time if Trend is quieter, and points back there",
    async (entries) => {
      await openList({ entries, ranked_counts: { trend: entries.length, all_time: 12 } });
      expect(screen.getByRole("tab", { name: "All Time" })).toBeSelected();
      await press("Trend", "tab");
      await press(/^See All Time/);
      expect(screen.getByRole("tab", { name: "All Time" })).toBeSelected();
    }
  );

  it("says that nothing is above zero", async () => {
    await openList({ ...NOTHING_RANKED, voted_down_count: 14 });
    expect(screen.getByText("No venue is above zero yet")).toBeOnTheScreen();
  });

  it("invites a vote while nobody has voted", async () => {
    await openList(NOTHING_RANKED);
    expect(screen.getByText("This list is yours to start")).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Vote on this list" })).toBeOnTheScreen();
  });
});

it.each([
  ["Best near you", { near: true }],
  ["All 5 venues", { category: "meyhane" }],
])("opens Browse from %s", async (button, params) => {
  await openList();
  await press(button);
  expect(navigationRef.getCurrentRoute()).toMatchObject({ name: "Browse", params });
});

it("offers Retry for a list that was never loaded", async () => {
  const server = await launch({ venues, routes: { "GET /top10": open(() => LIST) } });
  await setOnline(server, false);
  await press("Top 10", "tab");
  expect(screen.queryByTestId("top10-row")).toBeNull();
  server.fate = () => "delivered";
  await press("Retry");
  expect(screen.getAllByTestId("top10-row")).toHaveLength(3);
});

it("asks for a suggestion in a city without venues", async () => {
  await launch({ city: "istanbul" });
  await press("Top 10", "tab");
  expect(screen.getByText("No venues here yet")).toBeOnTheScreen();
});
