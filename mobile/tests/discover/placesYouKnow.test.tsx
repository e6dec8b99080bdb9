import { fireEvent, screen, within } from "@testing-library/react-native";
import { navigationRef } from "@/navigation/navigationRef";
import { go, launch, press } from "../shell/harness";
import { setOnline, settle } from "../support/app";
import { aVenue, someVenues } from "../support/fixtures";
import { passedOn, votesSent } from "./support";

const names = () =>
  screen.getAllByTestId("known-row").map((row) => within(row).getAllByText(/./)[0].props.children);
const numbered = (...numbers) => numbers.map((number) => `Venue ${number}`);

async function openBurgers(count) {
  const venues = [...someVenues(count, { category: "burger" }), aVenue({ name: "Kordon Meze" })];
  const server = await launch({ venues });
  await press("Places you know");
  return server;
}

it("keeps voted rows in place, passes the rest in one request, and can take that back", async () => {
  const server = await openBurgers(16);
  const page = numbered(1, 2, 3, 4, 5, 6, 7);
  expect(server.requests.findLast(({ path }) => path === "/venues").query.order).toBe("known");
  await press("Like: Venue 2");
  await press("Not for me: Venue 3");
  expect(names()).toEqual(page);
  await press("Haven't been to the other 5");
  expect(votesSent(server)).toEqual(["like Venue 2", "skip Venue 3"]);
  expect(passedOn(server)).toEqual(numbered(1, 4, 5, 6, 7));
  expect(server.requests.filter(({ body }) => body?.venue_ids)).toHaveLength(1);
  expect(names()[0]).toBe("Venue 8");

  await press("Undo");
  expect(names()).toEqual(page);
  expect(passedOn(server)).toEqual([]);
  await press("Like: Venue 2");
  expect(screen.getByText("Haven't been to the other 6")).toBeOnTheScreen();
});

it("goes through a whole category, offline too, and ends at its full list", async () => {
  const server = await openBurgers(16);
  await setOnline(server, false);
  for (let page = 0; page < 3; page++) await press("Haven't been to any of these");
  await setOnline(server, true);
  expect(passedOn(server)).toHaveLength(16);
  await press("See the full list");
  expect(navigationRef.getCurrentRoute()).toMatchObject({
    name: "AllVenues",
    params: { category: "burger" },
  });
});

it("finds a favourite, in another category too, and opens a row's venue", async () => {
  const server = await openBurgers(16);
  fireEvent.changeText(screen.getByLabelText("Search for your favourites"), "kordon");
  fireEvent.press(await screen.findByLabelText("Like: Kordon Meze", {}, { timeout: 5000 }));
  await settle();
  expect(votesSent(server)).toEqual(["like Kordon Meze"]);
  fireEvent.press(within(screen.getByTestId("known-row")).getByText("Kordon Meze"));
  await settle();
  expect(navigationRef.getCurrentRoute().name).toBe("Venue");
});

it("opens on the category that a link names", async () => {
  await launch({ venues: someVenues(5) });
  await go("PlacesYouKnow", { category: "meyhane" });
  expect(names()).toEqual(numbered(2, 4));
});
