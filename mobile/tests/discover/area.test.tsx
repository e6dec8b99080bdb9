import { launch } from "../shell/harness";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { locate, locateIfAllowed } from "@/platform/location";
import { currentApp, setOnline, settle } from "../support/app";
import { aVenue, someVenues } from "../support/fixtures";
import { open, press, topName } from "./support";

jest.mock("@/platform/location", () => ({ locate: jest.fn(), locateIfAllowed: jest.fn() }));
beforeEach(() => locateIfAllowed.mockResolvedValue({ status: "denied" }));

const BORNOVA = { district: "Bornova", lat: 38.47, lng: 27.22 };
const OTHERS = ["Buca", "Konak", "Urla", "Çeşme"];
const town = (inAlsancak) => [
  ...someVenues(inAlsancak),
  ...["Küçükpark", "Büyükpark"].map((name) => aVenue({ name, ...BORNOVA })),
  ...OTHERS.map((district) => aVenue({ name: `In ${district}`, district })),
];
const found = ({ lat, lng }) => ({ status: "found", position: { lat, lng, accuracyM: 10 } });
const areaIn = (city) => currentApp().device.preferences.getState().areaByCity[city];

const openSheet = () => press(/change area or city$/);
async function tick(...names) {
  for (const name of names) await press(name);
}
async function choose(...names) {
  await openSheet();
  await tick(...names);
  await press("Done");
}

it("changes the very next card, and is remembered for its city", async () => {
  await open(town(100));
  await choose("Bornova", "Urla");
  expect(topName()).toBe("Küçükpark");
  await press("Bornova +1, change area or city");
  await press("İzmir, change city");
  await press("İstanbul");
  expect(screen.getByText("No venues here yet")).toBeOnTheScreen();
  expect([areaIn("izmir"), areaIn("istanbul")]).toEqual([
    { districts: ["Bornova", "Urla"] },
    undefined,
  ]);
});

it("puts the area's cards first offline, and then goes on with the others", async () => {
  await setOnline(await open(town(20)), false);
  await choose("Bornova");
  expect(topName()).toBe("Küçükpark");
  await press("Haven't been", 2);
  expect(topName()).toBe("Venue 1");
  await openSheet();
  await press("Whole city");
  await press("Done");
  expect(areaIn("izmir")).toBeUndefined();
});

it("takes five districts, and says why not a sixth", async () => {
  await open(town(2));
  await openSheet();
  await tick("Bornova", ...OTHERS, "Alsancak");
  expect(screen.getByText(/^Up to 5 districts/)).toBeOnTheScreen();
  await press("Done");
  expect(areaIn("izmir")).toEqual({ districts: ["Bornova", ...OTHERS] });
});

it("still deals when a chosen district no longer exists, and forgets it", async () => {
  const server = await launch({ venues: town(100) });
  await choose("Urla", "Bornova");
  server.venues.find(({ district }) => district === "Urla").district = "Konak";
  fireEvent.press(screen.getByTestId("chip-meyhane"));
  await settle();
  await act(() => new Promise((resolve) => setTimeout(resolve)));
  expect(areaIn("izmir")).toEqual({ districts: ["Bornova"] });
  expect(topName()).toBe("Küçükpark");
});

it("sends a district's comma as a space, which the server ignores", async () => {
  const server = await open([...someVenues(2), aVenue({ district: "Foça, Eski" })]);
  await choose("Foça, Eski", "Alsancak");
  expect(server.requests.map(({ query }) => query.districts)).toContain("Foça  Eski,Alsancak");
});

describe("Near me", () => {
  it("asks only when tapped, sends a rounded position, and gives cards their distance", async () => {
    const server = await open(town(100));
    await openSheet();
    expect(locate).not.toHaveBeenCalled();
    locate.mockResolvedValue(found({ lat: 38.474_567, lng: 27.220_123 }));
    await press("Near me");
    await press("Done");
    expect(server.requests.findLast(({ path }) => path === "/venues").query.near).toBe(
      "38.475,27.22"
    );
    expect(await screen.findByTestId("top-card")).toHaveTextContent(/Küçükpark.*500\sm away/);
  });

  it.each([
    [{ status: "denied" }, /^Location is off/],
    [{ status: "unavailable" }, /^Your location could not be found/],
    [found({ lat: 52.5, lng: 13.4 }), /^You are not in İzmir/],
  ])("leaves the districts to choose from after %j", async (fix, message) => {
    await open(town(2));
    locate.mockResolvedValue(fix);
    await openSheet();
    await tick("Urla");
    await press("Near me");
    expect(screen.getByText(message)).toBeOnTheScreen();
    await press("Done");
    expect(topName()).toBe("In Urla");
  });

  it("does not replace a district that was ticked while the location was silent", async () => {
    await open(town(2));
    let answer;
    locate.mockReturnValue(new Promise((resolve) => (answer = resolve)));
    await openSheet();
    await press("Near me");
    await tick("Urla");
    await act(async () => answer(found(BORNOVA)));
    await press("Done");
    expect(areaIn("izmir")).toEqual({ districts: ["Urla"] });
  });

  it.each([
    [found(BORNOVA), "Küçükpark", []],
    [{ status: "denied" }, "Venue 1", [expect.stringMatching(/^Location is off/)]],
  ])("still has its outcome when the sheet is closed first: %j", async (fix, top, said) => {
    await open(town(2));
    let answer;
    locate.mockReturnValue(new Promise((resolve) => (answer = resolve)));
    await openSheet();
    await press("Near me");
    await press("Done");
    await act(async () => answer(fix));
    await settle();
    expect([topName(), currentApp().said]).toEqual([top, said]);
  });

  it("says so, and ends, when the user is in another city", async () => {
    locateIfAllowed.mockResolvedValue(found({ lat: 41, lng: 29 }));
    await launch({ venues: town(2) });
    await act(async () => currentApp().device.setArea("izmir", { near: BORNOVA }));
    await screen.findByText(/^You are far from İzmir/);
    expect(areaIn("izmir")).toBeUndefined();
  });

  it("follows the user to another part of the city", async () => {
    locateIfAllowed.mockResolvedValue(found(BORNOVA));
    await launch({ venues: town(100) });
    await act(async () =>
      currentApp().device.setArea("izmir", { near: { lat: 38.43, lng: 27.14 } })
    );
    await act(() => new Promise((resolve) => setTimeout(resolve)));
    expect(topName()).toBe("Küçükpark");
  });
});
