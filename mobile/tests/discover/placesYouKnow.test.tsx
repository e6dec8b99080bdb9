import { go, launch, press } from "../shell/harness";
import { fireEvent, screen } from "@testing-library/react-native";
import { navigationRef } from "@/navigation/navigationRef";
import { currentApp, settle } from "../support/app";
import { aVenue, someVenues } from "../support/fixtures";
import { passedOn, rowNames, search, votesSent } from "./support";

async function openOn(params, given) {
  const server = await launch(given);
  await go("PlacesYouKnow", params);
  await screen.findAllByTestId("vote-row");
  return server;
}

it("keeps a category's rows in place while they are voted on, and passes none", async () => {
  const server = await openOn({ category: "meyhane" }, { venues: someVenues(7) });
  await press("Like: Venue 2");
  await press("Not for me: Venue 4");
  await press("Like: Venue 2");
  expect(rowNames()).toEqual(["Venue 2", "Venue 4", "Venue 6"]);
  expect(votesSent(server)).toEqual(["like Venue 2", "skip Venue 4"]);
  expect(server.user.ballots.get(server.venues[1].id).vote).toBeNull();
  expect(passedOn(server)).toEqual([]);
  fireEvent.press(screen.getByText("Venue 6"));
  await settle();
  expect(navigationRef.getCurrentRoute().name).toBe("Venue");
});

it("finds a favourite of another category, though its own has a look-alike", async () => {
  const venues = [aVenue({ name: "Kordon Burger", category: "burger" }), aVenue()];
  await openOn({ category: "burger" }, { venues });
  await search("kordon");
  expect(rowNames()).toEqual(["Kordon Burger", "Kordon Meze"]);
});

it.each([
  [null, "istanbul"],
  ["izmir", "izmir"],
])("opens a linked city's list for someone whose city is %s", async (city, afterwards) => {
  const venues = [aVenue(), aVenue({ name: "Refik", city: "istanbul" })];
  await openOn({ city: "istanbul", category: "meyhane" }, { venues, city });
  expect(rowNames()).toEqual(["Refik"]);
  expect(currentApp().device.preferences.getState().city).toBe(afterwards);
});

it.each([{ city: "atlantis" }, { category: "ambrosia" }])("has a notice for %j", async (params) => {
  await launch();
  await go("PlacesYouKnow", params);
  expect(screen.getByText("There is no such list")).toBeOnTheScreen();
});
