import { NavigationContainer } from "@react-navigation/native";
import { act, render } from "@testing-library/react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { i18n } from "@/i18n";
import { startSync, stopSync } from "@/services/sync";
import { refreshCategories } from "@/stores/catalogue";
import { useNotices } from "@/stores/notices";
import { usePreferences } from "@/stores/preferences";
import { flushOutbox, retry, startApp } from "@/stores/session";
import { announceNetwork } from "./device";
import { plugIn } from "./network";
import { createStandIn } from "./standIn";

afterEach(stopSync);

/** Lets everything finish that waits on the disk or the stand-in, but on no timer. */
export const settle = () => act(() => new Promise((resolve) => setImmediate(resolve)));

/**
 * Starts the app's stores as a new user of a new stand-in, which it returns. Each stand-in is
 * another database, so no test sees what the one before it stored.
 */
export async function openApp({ server = createStandIn(), city = "izmir" } = {}) {
  plugIn(server);
  useNotices.setState({ notices: [] });
  await i18n.changeLanguage("en");
  await usePreferences.update(() => ({ ...usePreferences.getInitialState(), city }));
  await startApp();
  await retry();
  startSync();
  await Promise.all([refreshCategories(), flushOutbox()]);
  return server;
}

export async function setOnline(server, isOnline) {
  server.fate = () => (isOnline ? "delivered" : "lost");
  await act(async () => announceNetwork(isOnline));
  await settle();
}

/** Renders a screen or component inside the providers that the app gives it. */
export async function show(element) {
  const wrapper = ({ children }) => (
    <GestureHandlerRootView>
      <NavigationContainer>{children}</NavigationContainer>
    </GestureHandlerRootView>
  );
  const view = render(element, { wrapper });
  await settle();
  return view;
}
