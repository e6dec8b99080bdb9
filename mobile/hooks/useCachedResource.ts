import { NavigationContext } from "@react-navigation/native";
import { useContext, useEffect, useEffectEvent } from "react";
import type { Result } from "@/api/client";
import { scopePrefix, useOwner } from "@/services/scope";
import { onInterval, onWake } from "@/services/sync";
import {
  refreshResource,
  resourceKey,
  UNLOADED,
  useResources,
  type Resource,
  type ResourceScope,
} from "@/stores/resources";

export interface CachedResource<T> extends Resource<T> {
  refresh: () => Promise<void>;
}

/**
 * A server answer that is kept on the device: the stored copy shows at once, and is refreshed
 * behind it whenever its screen gains focus or the app wakes. `name` must hold everything that
 * `load` depends on; null loads nothing.
 */
export function useCachedResource<T>(
  name: string | null,
  load: () => Promise<Result<T>>,
  scope: ResourceScope = "public"
): CachedResource<T> {
  const navigation = useContext(NavigationContext);
  const prefix = useOwner((owner) => scopePrefix(scope, owner));
  const key = prefix && name && resourceKey(prefix, name);
  const resource = useResources((all) => (key && all[key]) || UNLOADED) as Resource<T>;

  const refresh = async (): Promise<void> => {
    if (name) await refreshResource(scope, name, load);
  };
  const refreshLatest = useEffectEvent(refresh);

  useEffect(() => {
    if (!key) return;
    const state = () => useResources.getState()[key];
    const refreshIfShown = () => (navigation?.isFocused() ?? true) && refreshLatest();
    void refreshLatest();
    const stops = [
      navigation?.addListener("focus", () => void (state()?.isRefreshing || refreshLatest())),
      onWake(refreshIfShown),
      onInterval(() => state()?.failure && !state()?.isRefreshing && refreshIfShown()),
    ];
    return () => stops.forEach((stop) => stop?.());
  }, [key, navigation]);

  return { ...resource, refresh };
}
