import { createElement, useEffect, useState, type ComponentType, type ReactNode } from "react";
import { reloadIfOutdated } from "@/platform/release";

interface StandIns<Props> {
  loading?: ReactNode;
  /** For when the code cannot be fetched, as in a browser that has gone offline. */
  failed: (retry: () => void, props: Props) => ReactNode;
}

/**
 * A component whose code the web build fetches when it is first shown.
 * Unlike `React.lazy`, it does not remember a failure, so it works again once the network is back.
 */
export function onDemand<Props extends object>(
  load: () => Promise<ComponentType<Props>>,
  { loading = null, failed }: StandIns<Props>
): ComponentType<Props> {
  const cache: { component?: ComponentType<Props> } = {};
  return function OnDemand(props: Props) {
    const [component, setComponent] = useState(() => cache.component);
    const [hasFailed, setHasFailed] = useState(false);
    useEffect(() => {
      if (component || hasFailed) return;
      load().then(
        (loaded) => {
          cache.component = loaded;
          setComponent(() => loaded);
        },
        () => {
          setHasFailed(true);
          void reloadIfOutdated();
        }
      );
    }, [component, hasFailed]);
    if (component) return createElement(component, props);
    return hasFailed ? failed(() => setHasFailed(false), props) : loading;
  };
}
