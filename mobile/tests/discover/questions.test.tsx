import { launch, press as tap } from "../shell/harness";
import { act, fireEvent, screen, within } from "@testing-library/react-native";
import { navigationRef } from "@/navigation/navigationRef";
import { locate, locateIfAllowed } from "@/platform/location";
import { currentApp, setOnline, settle } from "../support/app";
import { aVenue, someVenues } from "../support/fixtures";
import { button, open, press, rowNames, search, topName, votesSent } from "./support";

jest.mock("@/platform/location", () => ({ locate: jest.fn(), locateIfAllowed: jest.fn() }));
beforeEach(() => locateIfAllowed.mockResolvedValue({ status: "denied" }));

const BORNOVA = { district: "Bornova", lat: 38.47, lng: 27.22 };
const twoDistricts = () => [...someVenues(100), aVenue({ name: "Küçükpark", ...BORNOVA })];
const areaNow = () => currentApp().device.preferences.getState().areaByCity.izmir;

describe("Where do you go out?", () => {
  async function ask() {
    await open(twoDistricts());
    await press("Haven't been", 2);
    expect(screen.getByTestId("area-card")).toBeOnTheScreen();
  }

  it("stands in a card's place, and the very next card is from there", async () => {
    await ask();
    expect(screen.queryByTestId("top-card-name")).toBeNull();
    expect(screen.queryByRole("button", { name: "Like" })).toBeNull();
    await press("Bornova");
    await press("Show me places there");
    expect(topName()).toBe("Küçükpark");
    expect(screen.getByText("8 votes to a duel")).toBeOnTheScreen();
  });

  it("takes one tap for Near me, and stays usable when that is denied", async () => {
    await ask();
    locate.mockResolvedValue({ status: "denied" });
    await press("Near me");
    expect(screen.getByText(/^Location is off/)).toBeOnTheScreen();
    locate.mockResolvedValue({ status: "found", position: BORNOVA });
    await press("Near me");
    expect(topName()).toBe("Küçükpark");
  });

  it("ends with Not now while the location is silent, and does not return", async () => {
    await ask();
    let answer;
    locate.mockReturnValue(new Promise((resolve) => (answer = resolve)));
    await press("Near me");
    await press("Not now");
    await act(async () => answer({ status: "found", position: BORNOVA }));
    await press("Like", 4);
    expect([topName(), areaNow()]).toEqual(["Venue 7", undefined]);
  });

  it("waits while the server cannot be reached, and for a duel", async () => {
    const server = await open(twoDistricts());
    await setOnline(server, false);
    await press("Haven't been", 2);
    await press("Like", 7);
    await setOnline(server, true);
    await press("Like");
    expect(screen.queryByTestId("area-card")).toBeNull();
    await press("Can't decide");
    expect(screen.getByTestId("area-card")).toBeOnTheScreen();
  });

  it("gives way to a chip", async () => {
    await ask();
    fireEvent.press(screen.getByTestId("chip-meyhane"));
    await settle();
    expect(topName()).toBe("Venue 4");
  });
});

describe("Name a place you love", () => {
  const FAVOURITES = [aVenue(), aVenue({ name: "Gevrek Evi", category: "breakfast" })];
  const card = () => within(screen.getByTestId("favourites-card"));

  async function ask(given) {
    const server = await launch({ venues: [...someVenues(20), ...FAVOURITES], server: given });
    await press("Haven't been", given ? 3 : 5);
    await card().findAllByTestId("vote-row");
    return server;
  }

  it("likes a result with one tap, clears the field, and can take that back", async () => {
    const server = await ask();
    expect(card().getByText(/The \w+ list is short of votes/)).toBeOnTheScreen();
    await search("gevrek");
    fireEvent.press(card().getByText("Gevrek Evi"));
    await settle();
    expect(screen.getByLabelText("Search İzmir")).toHaveDisplayValue("");
    await search("kordon");
    await press("Like: Kordon Meze");
    expect(votesSent(server)).toEqual(["like Gevrek Evi", "like Kordon Meze"]);
    expect(card().getByText("2 OF 3")).toBeOnTheScreen();

    await press("Gevrek Evi, take back your like");
    expect(server.user.ballots.get(FAVOURITES[1].id).vote).toBeNull();
    await press("Back to the cards");
    expect(topName()).toBe("Venue 6");
  });

  it("keeps its rows in place through votes and a reconnection", async () => {
    const server = await ask();
    const rows = rowNames();
    await setOnline(server, false);
    await press("Like: Venue 6");
    await press("Not for me: Venue 7");
    await setOnline(server, true);
    expect(rowNames()).toEqual(rows);
    await press("Not now");
    expect(topName()).toBe("Venue 8");
  });

  it("loses no like to a restart while offline, and does not open the app", async () => {
    const server = await ask();
    await setOnline(server, false);
    await press("Like: Venue 9");
    screen.unmount();
    server.fate = () => "delivered";
    await ask(server);
    expect(votesSent(server)).toEqual(["like Venue 9"]);
    expect(card().getByText("1 OF 3")).toBeOnTheScreen();
  });

  it("offers Retry when a search fails, and Suggest when it finds nothing", async () => {
    const server = await ask();
    await setOnline(server, false);
    fireEvent(screen.getByLabelText("Search İzmir"), "focus");
    await search("Yok Böyle", "Retry");
    expect(button("Not now")).toBeEnabled();
    server.fate = () => "delivered";
    await press("Retry");
    await screen.findByText("No venue by that name");
    await tap("Suggest “Yok Böyle”");
    expect(navigationRef.getCurrentRoute()).toMatchObject({ params: { name: "Yok Böyle" } });
  });
});
