import { launch, press } from "../shell/harness";
import { screen, within } from "@testing-library/react-native";
import { Share } from "react-native";
import { navigationRef } from "@/navigation/navigationRef";
import { locate } from "@/platform/location";
import { currentApp, setOnline } from "../support/app";
import { aVenue } from "../support/fixtures";
import { open } from "../support/standIn";

jest.mock("@/platform/location", () => ({
  locate: jest.fn(),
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
    saves: 2,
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

it("crowns the first, counts likes and saves, and tells branches apart", async () => {
  await openList();
  const [first, second, third] = screen.getAllByTestId("top10-row");
  expect(first).toHaveTextContent(/NUMBER ONE.*Kordon Meze.*11 likes and saves/);
  expect(within(second).getByLabelText("10 likes and saves")).toBeOnTheScreen();
  expect(second).toHaveTextContent(/Gül Sokak 3 · Alsancak/);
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

it("leads from a contender to a vote, and marks it on return", async () => {
  await openList();
  await press(/4 of 5 people/);
  await press("Like");
  await press("Back");
  const row = within(screen.getByTestId("contender-row"));
  expect(row.getByLabelText("You liked this.")).toBeOnTheScreen();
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
    await press(/^Places you know/);
    expect(screen.getByRole("heading", { name: "Places you know" })).toBeOnTheScreen();
    expect(navigationRef.getCurrentRoute().params).toEqual({ category: "meyhane" });
  });

  it.each([[[]], [LIST.entries]])("points from a quiet Trend to All Time", async (entries) => {
    await openList({ entries, ranked_counts: { trend: entries.length, all_time: 12 } });
    await press(/^See All Time/);
    expect(screen.getByRole("tab", { name: "All Time" })).toBeSelected();
  });

  it("says that nothing is above zero", async () => {
    await openList({ ...NOTHING_RANKED, voted_down_count: 14 });
    expect(screen.getByText("No venue is above zero yet")).toBeOnTheScreen();
  });

  it("leads to swiping its category while nobody has voted", async () => {
    await openList(NOTHING_RANKED);
    expect(screen.getByText("This list is yours to start")).toBeOnTheScreen();
    await press("Start swiping");
    expect(screen.getByRole("tab", { name: "Discover" })).toBeSelected();
    expect(currentApp().device.preferences.getState().categoryByCity.izmir).toBe("meyhane");
  });
});

it("lists the whole category by rank, and nearest first once a tap has found the user", async () => {
  const rows = () => screen.getAllByTestId("venue-row");
  await openList();
  await press("All 5 venues");
  expect(locate).not.toHaveBeenCalled();
  expect(rows()[0]).toHaveTextContent(/Kordon Meze.*#1/);
  expect(rows()[3]).toHaveTextContent(/Asma Altı.*#37/);

  locate.mockResolvedValueOnce({ status: "denied" });
  await press("Nearest", "tab");
  expect(screen.getByText(/^Location is off/)).toBeOnTheScreen();
  expect(screen.getByRole("tab", { name: "Best ranked" })).toBeSelected();

  const position = { lat: 38.4, lng: 27.14, accuracyM: 10 };
  locate.mockResolvedValueOnce({ status: "found", position });
  await press("Nearest", "tab");
  expect(rows()[0]).toHaveTextContent(/Yakamoz.*100\sm/);
  expect(rows()[1]).toHaveTextContent(/İmbat.*1\.1\skm.*#3/);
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
