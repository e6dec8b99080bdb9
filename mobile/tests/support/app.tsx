import { NavigationContainer } from "@react-navigation/native";
import { QueryClientProvider } from "@tanstack/react-query";
import { act, render } from "@testing-library/react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { AppContext, DeviceContext, UserContext } from "@/data/hooks";
import { i18n } from "@/i18n";
import { announceNetwork } from "./device";
import { currentApp, restartApp } from "./restart";
import { createStandIn } from "./standIn";

export { currentApp };

/** Lets everything finish that waits on the disk or the stand-in, but on no timer. */
export const settle = () => act(() => new Promise((resolve) => setImmediate(resolve)));

/** Starts the app's data on a stand-in, which it returns. */
export async function openApp({ server = createStandIn(), city = "izmir" } = {}) {
  await i18n.changeLanguage("en");
  (await restartApp(server)).device.preferences.setState({ city });
  return server;
}

export async function setOnline(server, isOnline) {
  server.fate = () => (isOnline ? "delivered" : "lost");
  await act(async () => announceNetwork(isOnline));
  await settle();
}

/** Renders a screen or component inside the providers that the app gives it. */
export async function show(element) {
  if (!currentApp()) await openApp();
  const app = currentApp();
  const wrapper = ({ children }) => (
    <AppContext value={app}>
      <DeviceContext value={app.device}>
        <UserContext value={app.user}>
          <QueryClientProvider client={app.queries}>
            <GestureHandlerRootView>
              <NavigationContainer>{children}</NavigationContainer>
            </GestureHandlerRootView>
          </QueryClientProvider>
        </UserContext>
      </DeviceContext>
    </AppContext>
  );
  const view = render(element, { wrapper });
  await settle();
  return view;
}
