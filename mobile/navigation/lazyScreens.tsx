import type { ComponentType } from "react";
import { OfflineState } from "@/components/common/EmptyState";
import { onDemand } from "@/components/common/onDemand";
import { SkeletonRows } from "@/components/common/Skeleton";
import { BackHeader } from "@/components/layout/BackHeader";
import { Screen } from "@/components/layout/Screen";

// These screens bring forms, maps or sortable lists, which the web app's first load leaves out.

function lazyScreen<Props extends object>(load: () => Promise<ComponentType<Props>>) {
  return onDemand(load, {
    loading: (
      <Screen header={<BackHeader />}>
        <SkeletonRows count={3} />
      </Screen>
    ),
    failed: (retry) => (
      <Screen header={<BackHeader />}>
        <OfflineState onRetry={retry} />
      </Screen>
    ),
  });
}

export const ListScreen = lazyScreen(async () => (await import("./sortableScreens")).ListScreen);
export const SavedMapScreen = lazyScreen(
  async () => (await import("@/screens/SavedMapScreen")).SavedMapScreen
);
export const CuratorEditorScreen = lazyScreen(
  async () => (await import("./sortableScreens")).CuratorEditorScreen
);
export const SuggestScreen = lazyScreen(
  async () => (await import("@/screens/SuggestScreen")).SuggestScreen
);
export const EmailScreen = lazyScreen(
  async () => (await import("@/screens/EmailScreen")).EmailScreen
);
