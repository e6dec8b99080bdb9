import { act, fireEvent, screen } from "@testing-library/react-native";
import { StyleSheet } from "react-native";
import { passOf } from "@/data/user/actions";
import { currentApp, setOnline, settle } from "../support/app";
import { someVenues } from "../support/fixtures";
import { button, open, press, putOffQuestion, topName } from "./support";

const dueDuel = () => currentApp().user.deck.duels.round.getState().due;

it("takes the cards' place after the 8th vote, and its pick ends Undo's run", async () => {
  const server = await open(someVenues(12, { address: "Gazi Kadınlar Sokağı 4" }));
  await press("Save", 8);
  expect(screen.getByText("Which is better?")).toBeOnTheScreen();
  expect(screen.queryByTestId("top-card-name")).toBeNull();
  expect(screen.queryByRole("button", { name: "Like" })).toBeNull();
  const { name, id } = dueDuel().right;
  await press(`${name}, Gazi Kadınlar Sokağı 4 · Alsancak`);
  expect(server.user.duels).toMatchObject([{ winner_id: id }]);
  await press("Not now");
  expect(topName()).toBe("Venue 9");
  expect(button("Undo")).toBeDisabled();
});

it("leaves the waiting cards their native views, without which iOS attaches no gesture", async () => {
  await open();
  await press("Skip", 8);
  const waiting = screen.getAllByLabelText(/^Venue (9|10|11), .* · /, { hidden: true });
  const cards = waiting.filter(({ props }) => props.role === "group");
  expect(cards).toHaveLength(3);
  for (const card of cards) {
    expect(StyleSheet.flatten(card.props.style)).toMatchObject({ opacity: 0 });
    for (let view = card; view; view = view.parent)
      expect(StyleSheet.flatten(view.props.style)?.display).not.toBe("none");
  }
});

it("is drawn one vote ahead, where nobody can see or reach it", async () => {
  await open();
  await press("Skip", 7);
  expect(screen.getByText("Can't decide", { hidden: true })).not.toBeVisible();
  expect(screen.queryByRole("button", { name: "Can't decide" })).toBeNull();
  await press("Skip");
  expect(screen.getByRole("button", { name: "Can't decide" })).toBeVisible();
});

it.each(["burger", "meyhane"])("gives way to a tap on the %s chip", async (slug) => {
  await open(someVenues(30), () => currentApp().device.setCategory("izmir", "burger"));
  await press("Skip", 8);
  await act(() => currentApp().device.setCategory("izmir", "meyhane", "Top10"));
  expect(screen.getByTestId("duel")).toBeOnTheScreen();
  fireEvent.press(screen.getByTestId(`chip-${slug}`));
  await settle();
  expect(topName()).toBe(slug === "burger" ? "Venue 17" : "Venue 2");
});

it.each([
  ["online, among many passes", true, 4],
  ["offline", false, 0],
])("pairs two venues that the user voted on, %s", async (_, isOnline, passesBetween) => {
  const server = await open(someVenues(100));
  await setOnline(server, isOnline);
  const voted = [];
  for (let round = 0; round < (isOnline ? 1 : 3); round++) {
    for (let votes = 0; votes < 8; votes++) {
      for (let passes = 0; passes < passesBetween; passes++) {
        await press("Haven't been");
        await putOffQuestion();
      }
      voted.push(topName());
      await press(votes % 2 ? "Like" : "Skip");
    }
    expect(voted).toEqual(expect.arrayContaining([dueDuel().left.name, dueDuel().right.name]));
    await press("Can't decide");
  }
});

it("goes when one of its venues is passed elsewhere", async () => {
  const server = await open(someVenues(20));
  await act(async () => {
    for (let swipes = 0; swipes < 8; swipes++)
      currentApp().user.deck.duels.countSwipe({ city: "izmir", category: null });
  });
  const { left } = dueDuel();
  await setOnline(server, false);
  await act(() => currentApp().user.act(() => passOf([left])));
  expect(screen.queryByTestId("duel")).toBeNull();
  expect(currentApp().user.deck.duels.venues()).not.toContainEqual(left);
});
