import { act, fireEvent, screen, waitFor, within } from "@testing-library/react-native";
import { State } from "react-native-gesture-handler";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";
import { DiscoverScreen } from "@/screens/DiscoverScreen";
import { openApp, settle, show } from "../support/app";
import { someVenues } from "../support/fixtures";
import { createStandIn } from "../support/standIn";

export async function open(venues = someVenues(12), prepare = () => {}) {
  const server = await openApp({ server: createStandIn({ venues }) });
  await prepare(server);
  await show(<DiscoverScreen />);
  return server;
}

export const topName = () => screen.getByTestId("top-card-name").props.children;
export const button = (name) =>
  screen.getByRole("button", { name: name === "Skip" ? "Skip: Not for me" : name });

export async function press(name, times = 1) {
  for (let done = 0; done < times; done++) {
    fireEvent.press(button(name));
    await settle();
  }
}

/** For tests that swipe past a question card. */
export async function putOffQuestion() {
  if (screen.queryByText("Not now")) await press("Not now");
}

export const rowNames = () =>
  screen.queryAllByTestId("vote-row").map((row) => within(row).getAllByText(/./)[0].props.children);

export async function type(text) {
  fireEvent.changeText(screen.getByPlaceholderText(/^Search /), text);
  await settle();
}

/** Types, and waits for the results, or else for some words. */
export async function search(text, words = /^Not here\?/) {
  await type(text);
  await waitFor(() => screen.getByText(words), { timeout: 10_000 });
}

export function fling(gesture, translationX, translationY = 0) {
  const moved = { translationX, translationY };
  fireGestureHandler(gesture, [{ state: State.BEGAN }, { state: State.ACTIVE }, moved, moved]);
}

export async function drag(venue, ...offset) {
  await act(async () => fling(getByGestureTestId(`drag-${venue.id}`), ...offset));
  await settle();
}

export const votesSent = ({ requests, venues }) =>
  requests
    .filter(({ method, path }) => method === "PUT" && path === "/votes")
    .map(({ body }) => `${body.kind} ${venues.find(({ id }) => id === body.venue_id).name}`);

export const passedOn = ({ user, venues }) =>
  venues.filter(({ id }) => user.passes.get(id)?.isUndone === false).map(({ name }) => name);
