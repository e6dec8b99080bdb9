import { navigationRef } from "@/navigation/navigationRef";
import { launch, press } from "../shell/harness";
import { act, screen } from "@testing-library/react-native";
import { Linking } from "react-native";
import { currentApp, settle } from "../support/app";
import { aVenue, someVenues } from "../support/fixtures";
import { open } from "../support/standIn";

jest.mock("@/api/address", () => ({
  ...jest.requireActual("@/api/address"),
  API_URL: "https://pulse.example",
}));

const venue = aVenue({ name: "Turna", city: "istanbul", ranks: { trend: null, all_time: 1 } });
const venues = [...someVenues(2), aVenue({ city: "istanbul", category: "burger" }), venue];
const routes = { "GET /shared/:token": open(() => ({ title: "Moda turu", venues: [venue] })) };
const chosenCity = () => currentApp().device.preferences.getState().city;
const LIST = "https://pulse.example/t/istanbul/meyhane/all_time";

async function arrive(link, city = null) {
  Linking.getInitialURL.mockResolvedValueOnce(link);
  await launch({ venues, routes, city });
  await act(() => new Promise((resolve) => setTimeout(resolve, 50)));
  await settle();
}

it.each([
  [`https://pulse.example/v/${venue.id}?lang=tr.`, "Turna"],
  [`pulse://venue/${venue.id}/`, "Turna"],
  ["https://pulse.example/s/a-token).", "Moda turu"],
  [`${LIST}.`, "NUMBER ONE"],
  ["pulse://top10?city=izmir&city=istanbul&category=meyhane&view=all_time", "NUMBER ONE"],
])("takes a newcomer from %s to that thing, in its city", async (link, text) => {
  await arrive(link);
  expect(screen.getAllByText(text)[0]).toBeOnTheScreen();
  expect(chosenCity()).toBe("istanbul");
});

it("lets a newcomer sign in before choosing a city", async () => {
  await arrive("pulse://email/sign_in");
  expect(navigationRef.getCurrentRoute()).toMatchObject({ params: { mode: "sign_in" } });
  expect(screen.queryByText("Choose your city")).toBeNull();
  await press("Back");
  expect(screen.getByText("Choose your city")).toBeOnTheScreen();
});

it("shows another city's list, and changes the city only when asked", async () => {
  await arrive(LIST, "izmir");
  expect(screen.getByTestId("top10-row")).toHaveTextContent(/Turna/);
  expect(chosenCity()).toBe("izmir");
  await press("Switch to İstanbul");
  expect(chosenCity()).toBe("istanbul");
  expect(screen.getByRole("tab", { name: "Top 10" })).toBeSelected();
  expect(screen.getByTestId("top10-row")).toHaveTextContent(/Turna/);
});

it("keeps the user's city under another city's venue", async () => {
  await arrive(`pulse://venue/${venue.id}`, "izmir");
  expect(screen.getByRole("heading", { name: "Turna" })).toBeOnTheScreen();
  expect(chosenCity()).toBe("izmir");
});

it("does not open the starting link again after a sign-out", async () => {
  await arrive(`pulse://venue/${venue.id}`);
  Linking.getInitialURL.mockClear();
  const { session } = currentApp();
  await act(async () => session.state.setState({ user: null }));
  await act(() => session.startAfresh());
  await settle();
  expect(screen.getByRole("tab", { name: "Discover" })).toBeSelected();
  expect(Linking.getInitialURL).not.toHaveBeenCalled();
});

it("follows a link that comes while the app is open", async () => {
  await launch({ venues, city: "istanbul" });
  const [, listener] = Linking.addEventListener.mock.calls.findLast(([type]) => type === "url");
  await act(async () => listener({ url: LIST }));
  await press("Top 10", "tab");
  expect(screen.getByTestId("top10-row")).toHaveTextContent(/Turna/);
});

it.each([
  ["pulse://top10?city=atlantis&category=%25&view=x", null, "There is no such list"],
  ["pulse://t/antalya/meyhane/trend", "izmir", "There is no such list"],
  ["pulse://t/izmir/nonsense/nonsense", "izmir", "There is no such list"],
  ["pulse://top10?category=nonsense", "izmir", "There is no such list"],
  ["pulse://t/izmir/breakfast", "izmir", "No venue of this kind is listed yet"],
  ["pulse://t/istanbul/Non%20sense", "izmir", "There is no such list"],
  ["pulse://all/nonsense", "izmir", "There is no such list"],
  ["pulse://my-picks", null, "Choose your city"],
])("has a way on from %s", async (link, city, text) => {
  await arrive(link, city);
  expect(screen.getByText(text)).toBeOnTheScreen();
  expect(chosenCity()).toBe(city);
});
