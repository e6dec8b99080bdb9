import { OfflineState } from "@/components/common/EmptyState";
import { SkeletonRows } from "@/components/common/Skeleton";
import type { CachedResource } from "@/hooks/useCachedResource";

/** Stands where a list will be, until the device or the server gives it. */
export function Awaiting({ resource }: { resource: CachedResource<unknown> }) {
  if (!resource.failure) return <SkeletonRows count={4} />;
  return <OfflineState onRetry={resource.refresh} retrying={resource.isRefreshing} />;
}
