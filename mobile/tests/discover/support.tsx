import { act, fireEvent, screen } from "@testing-library/react-native";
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
