import { act, fireEvent, screen, within } from "@testing-library/react-native";
import { Image } from "expo-image";
import { getByGestureTestId } from "react-native-gesture-handler/jest-utils";
import { getAnimatedStyle } from "react-native-reanimated";
import { DiscoverScreen } from "@/screens/DiscoverScreen";
import { currentApp, openApp, setOnline, settle, show } from "../support/app";
import { device } from "../support/device";
import { someVenues } from "../support/fixtures";
import { Refused } from "../support/standIn";
import { button, drag, fling, open, press, topName, votesSent } from "./support";

const prefetch = jest.spyOn(Image, "prefetch").mockResolvedValue(true);

it("votes by drag in each direction, and not by a short one", async () => {
  const server = await open();
  const [first, second, third] = server.venues;
  await drag(first, 30);
  expect(topName()).toBe("Venue 1");
  await drag(first, 200);
  await drag(second, -200);
  await drag(third, 0, -200);
  expect(votesSent(server)).toEqual(["like Venue 1", "skip Venue 2", "save Venue 3"]);
});

it("throws the card off the screen when a button votes on it", async () => {
  await open();
  const card = screen.getByTestId("top-card");
  jest.useFakeTimers({ doNotFake: ["setImmediate", "nextTick"] });
  await press("Skip");
  act(() => jest.advanceTimersByTime(200));
  const [{ translateX }] = getAnimatedStyle(card).transform;
  act(() => jest.advanceTimersByTime(1000));
  jest.useRealTimers();
  expect(translateX).toBeLessThan(-200);
});

it("fires a swipe once, whatever is redrawn or pressed around it", async () => {
  const server = await open();
  const like = button("Like");
  screen.rerender(<DiscoverScreen />);
  await act(async () => {
    const gesture = getByGestureTestId(`drag-${server.venues[0].id}`);
    fling(gesture, 200);
    fling(gesture, 200);
    fireEvent.press(like);
  });
  screen.rerender(<DiscoverScreen />);
  await settle();
  expect(votesSent(server)).toEqual(["like Venue 1"]);
  expect(topName()).toBe("Venue 2");
});

it("gives ten fast taps to the cards that were showing, on a slow disk too", async () => {
  const server = await open();
  const writes = [];
  device.beforeAccess = () => new Promise((resolve) => writes.push(resolve));
  const seen = new Set();
  for (let tap = 1; tap <= 10; tap++) {
    seen.add(`like ${topName()}`);
    await press("Like");
    if (tap % 2 === 0) await act(async () => writes.splice(0).forEach((finish) => finish()));
  }
  device.beforeAccess = null;
  await act(async () => writes.forEach((finish) => finish()));
  await settle();
  expect(seen.size).toBeGreaterThan(1);
  expect(votesSent(server)).toEqual([...seen]);
});

it("keeps the card and its photo through a refill, and fetches photos ahead", async () => {
  const venues = someVenues(90).map((venue, n) => ({ ...venue, photo_urls: [`/p/${n + 1}`] }));
  const server = await open(venues);
  const photo = () =>
    within(screen.getByTestId("top-card")).getByTestId("venue-photo", { hidden: true });
  let deliver;
  const late = new Promise((resolve) => (deliver = resolve));
  server.fate = ({ path }) => (path === "/venues" ? late : "delivered");
  await act(() =>
    Promise.all(venues.slice(30, 55).map((venue) => currentApp().user.vote(venue, "skip")))
  );
  const first = photo();
  await press("Like");
  const second = photo();
  expect(second).not.toBe(first);

  server.venues.reverse();
  await act(async () => deliver("delivered"));
  await settle();
  expect(server.requests.at(-2).path).toBe("/venues");
  expect(photo()).toBe(second);
  expect(JSON.stringify(second.props.source)).toContain('/p/2"');
  await press("Save");
  expect(votesSent(server).at(-1)).toBe("save Venue 2");
  expect(prefetch).toHaveBeenCalledWith("/p/10");
});

it("takes swipes back in turn, with their points and bookmarks", async () => {
  const server = await open();
  expect(button("Undo")).toBeDisabled();
  await press("Like");
  await press("Save");
  expect(screen.getByTestId("reward")).toHaveTextContent("+2Total 3");
  await press("Undo");
  expect(topName()).toBe("Venue 2");
  await press("Undo");
  expect(topName()).toBe("Venue 1");
  expect(button("Undo")).toBeDisabled();
  const undone = { vote: null, saved: false, points: 0 };
  expect([...server.user.ballots.values()]).toMatchObject([undone, undone]);
});

it("lets go of a venue voted on elsewhere, and of the Undo from before that vote", async () => {
  const server = await open();
  await press("Like");
  await act(() => currentApp().user.vote(server.venues[1], "like"));
  expect(topName()).toBe("Venue 3");
  expect(button("Undo")).toBeDisabled();
});

it("gives a screen reader the top card only, with its answers", async () => {
  const server = await open(someVenues(3, { ranks: { trend: 4, all_time: 11 } }));
  const card = screen.getByLabelText(/^Venue \d/);
  expect(card).toHaveAccessibleName("Venue 1, Burger · Alsancak, #4 Trend");
  fireEvent(card, "accessibilityAction", { nativeEvent: { actionName: "save" } });
  await settle();
  expect(votesSent(server)).toEqual(["save Venue 1"]);
});

it("leads with the name, then says where the venue is and what marks it", async () => {
  const where = { address: "Moda Caddesi 42", neighbourhood: "Caferağa", district: "Kadıköy" };
  await open(someVenues(1, { ...where, tags: ["turkish_coffee"] }));
  expect(screen.getByTestId("top-card")).toHaveTextContent(
    /Venue 1Moda Caddesi 42 · CaferağaBurger · KadıköyTurkish coffee$/
  );
});

it("shows the hint until the first swipe", async () => {
  await open();
  expect(screen.getByText(/^Swipe right/)).toBeOnTheScreen();
  await press("Skip");
  expect(screen.queryByText(/^Swipe right/)).toBeNull();
});

it("keeps the card when its vote cannot be stored", async () => {
  const server = await open();
  device.isDiskFull = true;
  await drag(server.venues[0], 200);
  expect(topName()).toBe("Venue 1");
  device.isDiskFull = false;
  await drag(server.venues[0], 200);
  expect(votesSent(server)).toEqual(["like Venue 1"]);
});

it("counts what waits while offline", async () => {
  const server = await open();
  await setOnline(server, false);
  await press("Like");
  await press("Skip");
  expect(screen.getByText("2 votes are waiting to be sent")).toBeOnTheScreen();
  await setOnline(server, true);
  expect(screen.queryByTestId("waiting-line")).toBeNull();
});

it("offers Retry when there are no cards and no connection", async () => {
  const server = await openApp();
  await setOnline(server, false);
  await show(<DiscoverScreen />);
  expect(screen.getByText("Connect to load venues")).toBeOnTheScreen();
  server.fate = () => "delivered";
  await press("Retry");
  expect(topName()).toBe("Venue 1");
});

it.each([
  ["a fault", "delivered", /problem on its side/],
  ["a hang", "timeout", /taking too long/],
])("gives the true cause at the first try when the first cards meet %s", async (_, fate, cause) => {
  const server = await openApp();
  server.routes["GET /venues"] = () => {
    throw new Refused(500, "internal_error");
  };
  const dealing = jest.fn(() => fate);
  server.fate = ({ path }) => (path === "/venues" ? dealing() : "delivered");
  await show(<DiscoverScreen />);
  expect(screen.getByText(cause)).toBeOnTheScreen();
  expect(button("Retry")).toBeEnabled();
  expect(dealing).toHaveBeenCalledTimes(1);
});

it("falls back to All when the remembered category has no venues any more", async () => {
  await openApp();
  currentApp().device.setCategory("izmir", "breakfast");
  await show(<DiscoverScreen />);
  expect(topName()).toBe("Venue 1");
});
