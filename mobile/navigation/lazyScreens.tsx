import type { ComponentType } from "react";
import { OfflineState } from "@/components/common/EmptyState";
import { onDemand } from "@/components/common/onDemand";
import { SkeletonRows } from "@/components/common/Skeleton";
import { BackHeader } from "@/components/layout/BackHeader";
import { Screen } from "@/components/layout/Screen";
import type * as Entry from "./lazyEntry";

// These screens bring forms, maps or sortable lists, which the web app's first load leaves out.

function lazyScreen<Props extends object>(pick: (entry: typeof Entry) => ComponentType<Props>) {
  return onDemand(() => import("./lazyEntry").then(pick), {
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

export const ListScreen = lazyScreen((entry) => entry.ListScreen);
export const SavedMapScreen = lazyScreen((entry) => entry.SavedMapScreen);
export const CuratorEditorScreen = lazyScreen((entry) => entry.CuratorEditorScreen);
export const SuggestScreen = lazyScreen((entry) => entry.SuggestScreen);
export const EmailScreen = lazyScreen((entry) => entry.EmailScreen);
