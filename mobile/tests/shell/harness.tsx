import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { AppView } from "@/App";
import { navigationRef } from "@/navigation/navigationRef";
import { currentApp, openApp, settle } from "../support/app";
import { createStandIn } from "../support/standIn";

jest.mock("expo-splash-screen", () => ({ preventAutoHideAsync() {}, hide() {} }));
jest.mock("expo-location", () => ({
  Accuracy: {},
  requestForegroundPermissionsAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
}));
jest.mock("react-native-maps", () => ({
  __esModule: true,
  default: "MapView",
  Marker: "Marker",
  Polyline: "Polyline",
}));

/** Renders the whole app on a new stand-in, which it returns. */
export async function launch({ city = "izmir", routes = {}, server: given, ...fields } = {}) {
  const server = given ?? createStandIn(fields);
  Object.assign(server.routes, routes);
  await openApp({ server, city });
  render(<AppView app={currentApp()} />);
  await settle();
  return server;
}

export async function press(name, role = "button") {
  fireEvent.press(screen.getByRole(role, { name: name === "Skip" ? "Skip: Not for me" : name }));
  await settle();
  // The tab navigator sets state from a short timer after each switch.
  await act(() => new Promise((resolve) => setTimeout(resolve, 50)));
}

export async function go(route, params) {
  await act(async () => navigationRef.navigate(route, params));
  await settle();
}
