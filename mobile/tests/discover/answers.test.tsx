import { SWIPES_PER_DAY } from "@pulse/domain/rules/limits";
import { calendarDay } from "@pulse/domain/rules/time";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";
import { DOUBLE_TAP_MS } from "@pulse/domain/rules/taps";
import { i18n } from "@/i18n";
import { currentApp, setOnline, settle } from "../support/app";
import { someVenues } from "../support/fixtures";
import { button, drag, open, passedOn, press, topName, votesSent } from "./support";

const mockOpenVenue = jest.fn();
jest.mock("@/components/venue/useOpenVenue", () => ({ useOpenVenue: () => mockOpenVenue }));

describe("Haven't been", () => {
  it("comes by drag, button and screen reader, and is no vote", async () => {
    const server = await open();
    await drag(server.venues[0], 0, 200);
    await press("Haven't been");
    const nativeEvent = { actionName: "pass" };
    fireEvent(screen.getByTestId("top-card"), "accessibilityAction", { nativeEvent });
    await settle();
    expect(passedOn(server)).toEqual(["Venue 1", "Venue 2", "Venue 3"]);
    expect(votesSent(server)).toEqual([]);
    expect(screen.getByText("8 votes to a duel")).toBeOnTheScreen();
  });

  it("works offline and is undone in turn with votes, of which only votes are said to wait", async () => {
    const server = await open();
    await setOnline(server, false);
    for (const name of ["Haven't been", "Like", "Haven't been", "Save", "Undo", "Undo"])
      await press(name);
    expect(topName()).toBe("Venue 3");
    expect(screen.getByText("1 vote is waiting to be sent")).toBeOnTheScreen();
    await setOnline(server, true);
    expect(passedOn(server)).toEqual(["Venue 1"]);
  });
});

describe("a double tap", () => {
  const tap = async (element, pageX = 100) => {
    fireEvent.press(element, { nativeEvent: { pageX, pageY: 600 } });
    await settle();
  };
  const wait = (ms) => act(() => jest.advanceTimersByTime(ms));
  beforeEach(() =>
    jest.useFakeTimers({ doNotFake: ["setImmediate", "nextTick", "queueMicrotask"] })
  );
  afterEach(() => {
    wait(DOUBLE_TAP_MS);
    jest.useRealTimers();
  });

  it("casts one vote, and the button answers again after 300 ms", async () => {
    const server = await open();
    await tap(button("Like"));
    wait(DOUBLE_TAP_MS - 1);
    await tap(button("Like"), 110);
    expect(topName()).toBe("Venue 2");
    wait(1);
    await tap(button("Like"));
    expect(votesSent(server)).toEqual(["like Venue 1", "like Venue 2"]);
  });

  it("delays no drag, no screen reader and no tap elsewhere", async () => {
    const server = await open();
    await tap(button("Like"));
    await drag(server.venues[1], 200);
    await press("Like");
    await tap(button("Skip"), 250);
    expect(topName()).toBe("Venue 5");
  });

  it("on a duel does not open the card that comes after it", async () => {
    const server = await open(someVenues(14));
    await press("Haven't been", 5);
    await press("Not now");
    await press("Skip", 8);
    await tap(screen.getByTestId("duel-left"));
    const tapCard = () =>
      act(async () => {
        const gesture = getByGestureTestId(`tap-${server.venues[13].id}`);
        fireGestureHandler(gesture, [{ absoluteX: 100, absoluteY: 600 }]);
      });
    await tapCard();
    expect(mockOpenVenue).not.toHaveBeenCalled();
    wait(DOUBLE_TAP_MS);
    await tapCard();
    expect(mockOpenVenue).toHaveBeenCalledWith(server.venues[13]);
  });
});

describe("the day's allowance", () => {
  const notices = () =>
    currentApp()
      .device.notices.getState()
      .map(({ key, values }) => i18n.t(key, values).split("\n")[0]);
  const openWith = (left) =>
    open(someVenues(12), async ({ user }) => {
      user.swipes.push(...Array(SWIPES_PER_DAY - left).fill(calendarDay(Date.now())));
      await currentApp().user.refresh();
    });

  it("is first mentioned with 20 votes left", async () => {
    await openWith(22);
    await press("Like");
    expect(notices()).toEqual([]);
    await press("Like");
    expect(notices()).toEqual(["20 votes left today"]);
  });

  it("is counted down wherever votes are cast, and its end stays on the cards", async () => {
    const server = await openWith(2);
    await act(() => currentApp().user.vote(server.venues[5], "like"));
    expect(notices()).toEqual(["1 vote left today"]);
    await press("Haven't been");
    expect(screen.queryByTestId("votes-spent")).toBeNull();
    await press("Like");
    expect(notices()).toEqual(["Today's 300 votes are used"]);
    expect(screen.getByTestId("votes-spent")).toHaveTextContent(/weigh less/);
  });
});
