import { useEffect } from "react";
import { useDevice } from "@/data/hooks";
import { navigationRef } from "@/navigation/navigationRef";

/** Takes someone whose app was restarted while they fetched a code back to its field. */
export function useResumeCode(): void {
  const { awaitedCode } = useDevice();
  useEffect(() => {
    const resume = () => {
      const mode = awaitedCode.current()?.purpose;
      const isAtStart = navigationRef.getCurrentRoute()?.name === "Discover";
      if (mode && mode !== "admin" && isAtStart) navigationRef.navigate("Email", { mode });
    };
    if (navigationRef.isReady()) resume();
    else return navigationRef.addListener("ready", resume);
  }, [awaitedCode]);
}
