import { QueryClientProvider } from "@tanstack/react-query";
import * as SplashScreen from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { useEffect, useState } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";
import { useStore } from "zustand";
import { SessionEndedDialog } from "@/components/account/SessionEndedDialog";
import { ErrorBoundary } from "@/components/common/ErrorBoundary";
import { ToastHost } from "@/components/common/ToastHost";
import { AppFrame } from "@/components/layout/AppFrame";
import { CrashScreen } from "@/components/layout/CrashScreen";
import { usePreferredLanguage } from "@/components/layout/usePreferredLanguage";
import { createApp, type App as AppData } from "@/data/app";
import { AppContext, DeviceContext, UserContext, useApp } from "@/data/hooks";
import { RootNavigator } from "@/navigation/RootNavigator";
import { startCrashReports } from "@/platform/crashReports";
import { FirstLaunchScreen } from "@/screens/FirstLaunchScreen";

/** Outside the safe area, which mounts its children late: the outbox may have things to say by then. */
function Language() {
  usePreferredLanguage();
  return null;
}

function Content() {
  const user = useStore(useApp().session.state, (state) => state.user);
  const [firstUserId, setFirstUserId] = useState(user?.id);
  if (user && !firstUserId) setFirstUserId(user.id);
  if (!user) return <FirstLaunchScreen />;
  return (
    <UserContext value={user}>
      <RootNavigator isFirstUser={user.id === firstUserId} />
    </UserContext>
  );
}

/** Draws an app's data, which its caller starts and stops. */
export function AppView({ app }: { app: AppData }) {
  return (
    <AppContext value={app}>
      <DeviceContext value={app.device}>
        <Language />
        <QueryClientProvider client={app.queries}>
          <GestureHandlerRootView>
            <SafeAreaProvider initialMetrics={initialWindowMetrics}>
              <StatusBar style="auto" />
              <AppFrame>
                <ErrorBoundary fallback={(retry) => <CrashScreen onRetry={retry} />}>
                  <Content />
                  <SessionEndedDialog />
                  <ToastHost />
                </ErrorBoundary>
              </AppFrame>
            </SafeAreaProvider>
          </GestureHandlerRootView>
        </QueryClientProvider>
      </DeviceContext>
    </AppContext>
  );
}

export function App() {
  const [app] = useState(createApp);
  useEffect(() => {
    startCrashReports();
    void app.start(SplashScreen.hide);
    return app.stop;
  }, [app]);
  return <AppView app={app} />;
}
