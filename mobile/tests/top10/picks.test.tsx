import { go, launch, press } from "../shell/harness";
import { act, screen } from "@testing-library/react-native";
import { currentApp, setOnline, settle } from "../support/app";
import { someVenues } from "../support/fixtures";

const venues = someVenues(6);
const [burger, meyhane, winner, other] = venues;
const rows = () => screen.queryAllByTestId("vote-row");
const opinionAt = (server, { id }) => server.user.ballots.get(id).vote?.kind;

async function vote(venue, kind = "like") {
  await act(() => currentApp().user.vote(venue, kind));
  await settle();
}

it("lists likes by category, duel winners first, and no mere save or skip", async () => {
  const server = await launch({ venues });
  for (const venue of [winner, meyhane, burger]) await vote(venue);
  await vote(other, "save");
  await vote(venues[4], "skip");
  server.user.duels.push({ winner_id: winner.id });
  await go("MyPicks");
  expect(screen.getAllByRole("heading").map(({ props }) => props.children)).toEqual([
    "My picks",
    "Burger",
    "Meyhane",
  ]);
  expect(rows()).toHaveLength(3);
  expect(rows()[0]).toHaveTextContent(/Venue 3.*Won 1 duel/s);
  expect(rows()[2]).toHaveTextContent(/Venue 2/);
});

it("changes and withdraws votes, and keeps their rows until it is left", async () => {
  const server = await launch({ venues });
  for (const venue of [burger, meyhane]) await vote(venue);
  await go("MyPicks");
  await press("Like: Venue 1");
  await press("Not for me: Venue 2");
  expect([opinionAt(server, burger), opinionAt(server, meyhane)]).toEqual([undefined, "skip"]);
  expect(rows()[0]).toHaveTextContent(/Like withdrawn/);
  expect(rows()[1]).toHaveTextContent(/Not for me/);
  await press("Back");
  await go("MyPicks");
  expect(screen.getByText("No picks yet")).toBeOnTheScreen();
});

it("follows the outbox offline, and says what it cannot show yet", async () => {
  const server = await launch({ venues });
  await vote(burger);
  await go("MyPicks");
  await press("Back");
  await vote(winner);
  await setOnline(server, false);
  await vote(meyhane);
  await go("MyPicks");
  expect(rows()).toHaveLength(2);
  expect(screen.getByText("One more will show when you are online.")).toBeOnTheScreen();

  await press("Like: Venue 1");
  await setOnline(server, true);
  expect(rows()).toHaveLength(3);
  expect([opinionAt(server, burger), opinionAt(server, meyhane)]).toEqual([undefined, "like"]);
  expect(screen.queryByText(/more will show/)).toBeNull();
});
