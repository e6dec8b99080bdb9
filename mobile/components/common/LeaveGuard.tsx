import { useNavigation, usePreventRemove, type NavigationAction } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { Platform } from "react-native";
import { DiscardDialog } from "./DiscardDialog";

/** Asks before its screen, or the browser's tab, is closed on unsaved work. */
export function LeaveGuard({ hasChanges }: { hasChanges: boolean }) {
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction | null>(null);
  usePreventRemove(hasChanges, ({ data }) => setLeaving(data.action));
  useEffect(() => {
    if (!hasChanges || Platform.OS !== "web") return;
    const ask = (event: BeforeUnloadEvent) => event.preventDefault();
    window.addEventListener("beforeunload", ask);
    return () => window.removeEventListener("beforeunload", ask);
  }, [hasChanges]);

  const leave = () => {
    setLeaving(null);
    if (leaving) navigation.dispatch(leaving);
  };
  return <DiscardDialog visible={!!leaving} onDiscard={leave} onKeep={() => setLeaving(null)} />;
}
