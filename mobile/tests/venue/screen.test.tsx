import { go, launch, press } from "../shell/harness";
import { Standing } from "@pulse/domain/rules/weight";
import { act, screen } from "@testing-library/react-native";
import * as Location from "expo-location";
import { Linking, Platform, Share } from "react-native";
import { i18n } from "@/i18n";
import { locate, POSITION_DEADLINE } from "@/platform/location";
import { currentApp, setOnline } from "../support/app";
import { aVenue } from "../support/fixtures";

const venue = aVenue({ from_osm: true, ranks: { trend: 1, all_time: 2 } });

function standAt({ north = 0, accuracy = 20, mocked, permission = { granted: true } } = {}) {
  const coords = { latitude: venue.lat + north / 111_195, longitude: venue.lng, accuracy };
  Location.requestForegroundPermissionsAsync.mockResolvedValue(permission);
  Location.getCurrentPositionAsync.mockResolvedValue({ coords, mocked });
}

async function openVenue(fields, options) {
  const server = await launch({ venues: [{ ...venue, ...fields }], ...options });
  await go("Venue", { id: venue.id });
  return server;
}

describe("the venue screen", () => {
  it("opens from what the row knew while the server is silent", async () => {
    const server = await launch({ venues: [venue] });
    await press("Top 10", "tab");
    server.fate = ({ path }) => (path.includes(venue.id) ? new Promise(() => {}) : "delivered");
    await press(/Kordon Meze/);
    expect(screen.getByText("Meyhane · Alsancak")).toBeOnTheScreen();
    expect(screen.getByTestId("venue-ranks")).toHaveTextContent("#1 Trend#2 All Time");
    expect(screen.getByRole("link", { name: /OpenStreetMap/ })).toBeOnTheScreen();
  });

  it.each([
    ["Trend", "Why it is #1", /half its worth every 3 days/],
    ["All Time", "Why it is #2", /nothing fades with age/],
  ])("explains %s when opened from it", async (view, heading, age) => {
    await launch({ venues: [venue] });
    await press("Top 10", "tab");
    await press(view, "tab");
    await press(/Kordon Meze/);
    expect(screen.getByText(heading)).toBeOnTheScreen();
    expect(screen.getByText(age)).toHaveTextContent(/guest's vote weighs less/);
  });

  it("says where and when, and links the website", async () => {
    await openVenue({
      address: "Gül Sokak 4",
      neighbourhood: "Kültür",
      opening_hours: "Mo-Su 12:00-01:00",
      website: "https://www.kordon.example/menu",
      tags: ["live_music"],
    });
    for (const text of ["Gül Sokak 4, Kültür, Alsancak", "Every day 12:00–01:00", "Live music"])
      expect(screen.getByText(text)).toBeOnTheScreen();
    await press("Website: kordon.example", "link");
    expect(Linking.openURL).toHaveBeenLastCalledWith("https://www.kordon.example/menu");
  });

  it.each(["javascript:alert(1)", "tel:+905550000000"])("makes no link of %s", async (website) => {
    await openVenue({ website });
    expect(screen.queryByRole("link", { name: /Website/ })).toBeNull();
  });

  it("names the city and category of a venue elsewhere, and shares its page", async () => {
    const server = await openVenue({}, { city: "istanbul" });
    expect(screen.getByText("Meyhane · Alsancak, İzmir")).toBeOnTheScreen();
    expect(server.requests).toContainEqual(
      expect.objectContaining({ path: "/districts", query: { city: "izmir" } })
    );
    const share = jest.spyOn(Share, "share").mockResolvedValue({ action: Share.sharedAction });
    await press("Share");
    expect(JSON.stringify(share.mock.lastCall)).toContain(`https://pulse.example/v/${venue.id}`);
  });

  it("follows a vote with its words, until the vote is counted", async () => {
    const server = await openVenue({ ranks: { trend: null, all_time: null } });
    expect(screen.getByText(/Yours can be the first/)).toBeOnTheScreen();
    server.fate = () => "lost";
    await press("Like");
    expect(
      screen.getByText("You liked this. Your vote counts within 15 minutes.")
    ).toBeOnTheScreen();
    expect(screen.queryByText(/Yours can be the first/)).toBeNull();
    await setOnline(server, true);
    expect(await screen.findByText("You liked this.")).toBeOnTheScreen();

    await act(() => i18n.changeLanguage("tr"));
    expect(screen.getByText("Henüz sıralamada değil")).toBeOnTheScreen();
    expect([
      i18n.t("venue.lines.skip", { count: 3 }),
      i18n.t("venue.lines.save", { count: 1 }),
    ]).toEqual(["3 kişi beğenmedi", "1 kişi kaydetti"]);
  });

  it("keeps the bookmark through a like, and removes it on a second press", async () => {
    const { user } = await openVenue();
    await press("Save");
    await press("Like");
    expect(screen.getByRole("button", { name: "Save" })).toBeSelected();
    await press("Save");
    expect(user.ballots.get(venue.id)).toMatchObject({ saved: false, vote: { kind: "like" } });
  });

  it("keeps the heart lit under a save, and withdraws only the like", async () => {
    const { user } = await openVenue();
    await press("Like");
    await press("Save");
    expect(screen.getByRole("button", { name: "Like" })).toBeSelected();
    expect(screen.getByText(/^You liked this. You saved this./)).toBeOnTheScreen();
    await press("Like");
    expect(screen.getByRole("button", { name: "Like" })).not.toBeSelected();
    expect(user.ballots.get(venue.id)).toMatchObject({ vote: { kind: "save" }, beforeSave: null });
  });

  it("says that a vote past the day's limit doesn't count, when it is read from the server", async () => {
    const { user } = await openVenue();
    await press("Like");
    user.ballots.get(venue.id).vote.standing = Standing.void;
    await act(() => currentApp().user.refresh());
    expect(screen.getByText(/so it doesn't count/)).toBeOnTheScreen();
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

  it.each([
    [false, "+10 points"],
    [true, "+10 points, and your vote here now weighs more."],
  ])("stays on the screen, and speaks of a vote only if there is one: %s", async (votes, toast) => {
    await openVenue();
    standAt();
    if (votes) await press("Like");
    await press("Check in");
    expect(screen.getByText(toast)).toBeOnTheScreen();
    expect(screen.getByText(/^You checked in: \d\d:\d\d$/)).toBeOnTheScreen();
    expect(screen.getByText(/^Next check-in from .*\d\d:\d\d$/)).toBeOnTheScreen();
  });

  it("gives one distance from just too far, in a refusal that can be closed", async () => {
    await openVenue();
    standAt({ north: 161 });
    await press("Check in");
    expect(screen.getByText(/m away/)).toHaveTextContent(/161 m/);
    await press("Close");
    expect(screen.getByText(/m away/)).toHaveTextContent(/200\sm/);
  });

  it("stops saying that it failed once the venue shows the check-in", async () => {
    const server = await openVenue();
    standAt();
    server.fate = ({ path }) => (path === "/checkins" ? "answer_lost" : "delivered");
    await press("Check in");
    expect(await screen.findByText(/^You checked in/)).toBeOnTheScreen();
    expect(screen.queryByText("No connection")).toBeNull();
    expect(currentApp().mine.profile.points).toBe(10);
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
