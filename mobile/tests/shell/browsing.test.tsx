import { launch, press } from "./harness";
import { act, screen } from "@testing-library/react-native";
import { currentApp } from "../support/app";
import { aVenue } from "../support/fixtures";

const venues = [
  ...["Kordon Meze", "İmbat", "Asma Altı", "Yakamoz"].map((name, index) =>
    aVenue({ name, ranks: { trend: null, all_time: index < 3 ? index + 1 : null } })
  ),
  aVenue({ name: "Gevrek", category: "breakfast" }),
];
const launchRanked = () => launch({ venues });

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

it("gives each category with venues its leader and the user's progress", async () => {
  await launchRanked();
  await act(() => currentApp().user.vote(venues[1], "skip"));
  await press("Categories");
  expect(screen.getAllByTestId(/^category-/).map(({ props }) => props.accessibilityLabel)).toEqual([
    "Breakfast, Needs votes, 0 of 1 voted",
    "Meyhane, #1 Kordon Meze, 1 of 4 voted",
  ]);
});
