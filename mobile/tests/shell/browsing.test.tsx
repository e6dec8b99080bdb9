import { go, launch, press } from "./harness";
import { act, fireEvent, screen, within } from "@testing-library/react-native";
import { currentApp, setOnline, settle } from "../support/app";
import { aVenue, someVenues } from "../support/fixtures";
import { open } from "../support/standIn";

const [first, second, third, contender] = ["Kordon Meze", "İmbat", "Asma Altı", "Yakamoz"].map(
  (name, index) => aVenue({ name, ranks: { trend: null, all_time: index < 3 ? index + 1 : null } })
);
const venues = [first, second, third, contender, aVenue({ name: "Gevrek", category: "breakfast" })];
const top10 = open(() => ({
  computed_at: null,
  entries: [first, second, third].map((venue, index) => ({
    rank: index + 1,
    movement: [2, -1, "new"][index],
    distinct_voters: 9 - index,
    venue,
  })),
  contenders: [{ distinct_voters: 4, venue: contender }],
}));
const launchRanked = () => launch({ venues, routes: { "GET /top10": top10 } });

describe("first launch", () => {
  it("offers the live cities, only announces the others, and opens the tabs", async () => {
    await launch({ city: null, isSample: true });
    expect(screen.getByText("Antalya")).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: "Antalya" })).toBeNull();
    await press("İzmir");
    expect(currentApp().device.preferences.getState().city).toBe("izmir");
    expect(screen.getByRole("tab", { name: "Discover" })).toBeSelected();
    expect(screen.getByRole("tab", { name: "Experience, Coming soon" })).toBeDisabled();
    expect(screen.getByText("Sample data")).toBeOnTheScreen();
  });

  it("asks again when the stored city is not live on this server", async () => {
    await launch({ city: "antalya" });
    expect(screen.getByText("Choose your city")).toBeOnTheScreen();
  });

  it("switches language with the preference", async () => {
    await launch();
    await act(async () => currentApp().device.preferences.setState({ language: "tr" }));
    expect(screen.getByRole("tab", { name: "İlk 10" })).toBeOnTheScreen();
  });
});

describe("Top 10", () => {
  it("shows movement in Trend only", async () => {
    await launchRanked();
    await press("Top 10", "tab");
    expect(screen.getByLabelText("Up 2 places")).toBeOnTheScreen();
    expect(screen.getByLabelText("Down 1 place")).toBeOnTheScreen();
    expect(screen.getByText("New")).toBeOnTheScreen();
    await press("All Time", "tab");
    expect(screen.getAllByTestId("top10-row")).toHaveLength(3);
    expect(screen.queryByLabelText(/^(Up|Down) /)).toBeNull();
    expect(screen.queryByText("New")).toBeNull();
  });

  it("leads from a contender to a vote, and marks it on return", async () => {
    await launchRanked();
    await press("Top 10", "tab");
    await press(/4 of 5 people/);
    await press("Like");
    await press("Back");
    const row = within(screen.getByTestId("contender-row"));
    expect(row.getByLabelText("You liked this")).toBeOnTheScreen();
  });

  it("leads from an empty list to swiping that category", async () => {
    await launch();
    await press("Top 10", "tab");
    await press("Start swiping");
    expect(screen.getByRole("tab", { name: "Discover" })).toBeSelected();
    expect(currentApp().device.preferences.getState().categoryByCity.izmir).toBe("burger");
  });

  it("offers Retry for a list that was never loaded", async () => {
    const server = await launchRanked();
    await setOnline(server, false);
    await press("Top 10", "tab");
    expect(screen.getByText("Connect to load venues")).toBeOnTheScreen();
    server.fate = () => "delivered";
    await press("Retry");
    expect(screen.getAllByTestId("top10-row")).toHaveLength(3);
  });

  it("asks for a suggestion in a city without venues", async () => {
    await launchRanked();
    await press("Top 10", "tab");
    await press("İzmir, change city");
    await press("İstanbul");
    expect(screen.getByText("No venues here yet")).toBeOnTheScreen();
  });
});

it("gives each category with venues its leader and the user's progress", async () => {
  await launchRanked();
  await act(() => currentApp().user.vote(second, "skip"));
  await press("Categories");
  expect(screen.getAllByTestId(/^category-/).map(({ props }) => props.accessibilityLabel)).toEqual([
    "Breakfast, Needs votes, you voted on 0 of 1",
    "Meyhane, #1 Kordon Meze, you voted on 1 of 4",
  ]);
});

describe("search", () => {
  const type = (text) => fireEvent.changeText(screen.getByPlaceholderText(/^Venue or/), text);

  it("pages through many results", async () => {
    await launch({ venues: someVenues(25) });
    await go("Search");
    type("venue");
    expect(await screen.findAllByTestId("venue-row", {}, { timeout: 10_000 })).toHaveLength(20);
    await press("Show more");
    await screen.findByText("Venue 25", {}, { timeout: 10_000 });
    expect(screen.queryByText("Show more")).toBeNull();
  });

  it("drops a late answer to an earlier query", async () => {
    const server = await launchRanked();
    await go("Search");
    let deliver;
    const asked = new Promise((resolve) => {
      server.fate = ({ query }) => {
        if (query.q !== "kordon") return "delivered";
        resolve();
        return new Promise((settleFate) => (deliver = settleFate));
      };
    });
    type("kordon");
    await act(() => asked);
    type("imbat");
    await screen.findByTestId("venue-row", {}, { timeout: 10_000 });
    deliver("delivered");
    await settle();
    expect(screen.getByTestId("venue-row")).toHaveTextContent(/İmbat/);
  });
});
