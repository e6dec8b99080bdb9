import { SafeAreaProvider } from "react-native-safe-area-context";
import { enableScreens } from "react-native-screens";
import { App } from "@/App";
import { OfflineState } from "@/components/common/EmptyState";
import { onDemand } from "@/components/common/onDemand";

// Without this, the tabs behind the one in front could still be reached by keyboard.
enableScreens();

const AdminApp = onDemand<object>(async () => (await import("./lazyEntry.web")).AdminApp, {
  failed: (retry) => <OfflineState onRetry={retry} />,
});

function Admin() {
  return (
    <SafeAreaProvider>
      <AdminApp />
    </SafeAreaProvider>
  );
}

/** Without storage each visit would make an identity and lose it. `browser-check.js` tells the user. */
export function Root() {
  try {
    localStorage.getItem("pulse");
  } catch {
    return null;
  }
  return /^\/app\/admin(\/|$)/.test(location.pathname) ? <Admin /> : <App />;
}
