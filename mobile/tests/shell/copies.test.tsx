import { go, launch, press } from "./harness";
import { isoTime, MINUTE } from "@pulse/domain/rules/time";
import { act, screen } from "@testing-library/react-native";
import { formatMoment } from "@/i18n/format";
import { currentApp, setOnline, settle } from "../support/app";
import { aVenue } from "../support/fixtures";
import { open } from "../support/standIn";

afterEach(() => jest.useRealTimers());

it("says when a Top 10 was counted and that my vote waits, and follows the next count", async () => {
  jest.useFakeTimers({
    doNotFake: ["setImmediate", "nextTick", "queueMicrotask", "setTimeout", "clearTimeout"],
  });
  const venue = aVenue();
  const countedAt = Date.now() - 5 * MINUTE;
  const list = {
    computed_at: isoTime(countedAt),
    entries: [],
    venue_count: 1,
    ranked_counts: { trend: 0, all_time: 0 },
    contenders: [{ distinct_voters: 1, venue }],
  };
  await launch({ venues: [venue], routes: { "GET /top10": open(() => list) } });
  await act(() => currentApp().user.vote(venue, "like"));
  await press("Top 10", "tab");
  const [last, next] = [0, 15].map((minutes) => formatMoment(countedAt + minutes * MINUTE, "en"));
  expect(screen.getByText(`Counted ${last} · Next count ${next}`)).toBeOnTheScreen();
  expect(screen.getByText("Your vote is waiting for the next count.")).toBeOnTheScreen();
  expect(screen.getByTestId("contender-row")).toHaveTextContent(/yours is waiting1 of 5 people/i);

  list.computed_at = isoTime(Date.now() + 1);
  list.contenders[0].distinct_voters = 2;
  act(() => jest.advanceTimersByTime(30_000));
  await settle();
  expect(screen.getByText(/2 of 5 people$/)).toBeOnTheScreen();
  expect(screen.queryByText(/is waiting/)).toBeNull();
});

it("says that a vote is waiting also when its venue is not on the list", async () => {
  const [venue, other] = [aVenue(), aVenue({ category: "kebab" })];
  const list = {
    computed_at: null,
    entries: [],
    contenders: [],
    venue_count: 1,
    ranked_counts: {},
  };
  await launch({ venues: [venue, other], routes: { "GET /top10": open(() => list) } });
  for (const one of [venue, other]) await act(() => currentApp().user.vote(one, "like"));
  await press("Top 10", "tab");
  expect(screen.getByText("Your vote is waiting for the next count.")).toBeOnTheScreen();
});

it("dates a venue's page that could not be refreshed", async () => {
  const venue = aVenue({ ranks: { trend: 2, all_time: 2 } });
  const server = await launch({ venues: [venue] });
  await go("Venue", { id: venue.id });
  expect(screen.queryByTestId("stale-note")).toBeNull();
  await press("Back");
  await setOnline(server, false);
  await go("Venue", { id: venue.id });
  expect(screen.getByTestId("stale-note")).toHaveTextContent(/^Updated \d\d:\d\d · Could not be/);
});

it("remembers that a link is dead, through a restart without a connection", async () => {
  const server = await launch();
  const { lists } = currentApp().user;
  const id = await act(() => lists.create("Tour"));
  await act(() => lists.share(id));
  const token = server.user.lists[0].share_token;
  await go("SharedList", { token });
  expect(screen.getByText("Tour")).toBeOnTheScreen();
  await press("Back");
  await act(() => lists.stopSharing(id));
  await go("SharedList", { token });

  server.fate = () => "lost";
  screen.unmount();
  await launch({ server });
  await go("SharedList", { token });
  expect(screen.getByText("This list is no longer shared")).toBeOnTheScreen();
  expect(screen.queryByText("Tour")).toBeNull();
});
