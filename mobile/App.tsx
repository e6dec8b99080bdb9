import * as SplashScreen from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { useEffect } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";
import { SessionEndedDialog } from "@/components/account/SessionEndedDialog";
import { useCity } from "@/components/city/useCity";
import { ErrorBoundary } from "@/components/common/ErrorBoundary";
import { ToastHost } from "@/components/common/ToastHost";
import { AppFrame } from "@/components/layout/AppFrame";
import { CrashScreen } from "@/components/layout/CrashScreen";
import { usePreferredLanguage } from "@/hooks/usePreferredLanguage";
import { RootNavigator } from "@/navigation/RootNavigator";
import { FirstLaunchScreen } from "@/screens/FirstLaunchScreen";
import { startCrashReports } from "@/services/crashReports";
import { usePreferences } from "@/stores/preferences";
import { startApp, useSession } from "@/stores/session";

void SplashScreen.preventAutoHideAsync();

function Content() {
  const hasIdentity = useSession(({ status }) => status === "ready" || status === "expired");
  const city = useCity();
  return hasIdentity && city ? <RootNavigator /> : <FirstLaunchScreen />;
}

export function App() {
  usePreferredLanguage();
  useEffect(() => {
    startCrashReports();
    void startApp();
    // The splash screen covers the moment in which the language is not yet known.
    void usePreferences.loaded().then(SplashScreen.hide);
  }, []);

  return (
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
  );
}
