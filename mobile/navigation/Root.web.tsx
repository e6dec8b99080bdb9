import { SafeAreaProvider } from "react-native-safe-area-context";
import { enableScreens } from "react-native-screens";
import { App } from "@/App";
import { OfflineState } from "@/components/common/EmptyState";
import { onDemand } from "@/components/common/onDemand";

// Without this, the tabs behind the one in front could still be reached by keyboard.
enableScreens();

// Only this web twin names the admin, which keeps it out of the phone bundles.
const AdminApp = onDemand<object>(async () => (await import("@/admin/AdminApp")).default, {
  failed: (retry) => <OfflineState onRetry={retry} />,
});

function Admin() {
  return (
    <SafeAreaProvider>
      <AdminApp />
    </SafeAreaProvider>
  );
}

export const Root = /^\/app\/admin(\/|$)/.test(location.pathname) ? Admin : App;
