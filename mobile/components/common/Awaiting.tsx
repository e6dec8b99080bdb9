import type { UseQueryResult } from "@tanstack/react-query";
import { RequestFailed } from "@/api/result";
import { OfflineState } from "./EmptyState";
import { SkeletonRows } from "./Skeleton";

interface AwaitingProps {
  read: Pick<UseQueryResult, "error" | "errorUpdateCount" | "isFetching"> & {
    refetch: () => unknown;
  };
  rows?: number;
  isTerse?: boolean;
}

/** Stands where a list will be, until the device or the server gives it. */
export function Awaiting({ read, rows = 4, isTerse }: AwaitingProps) {
  // A read without data forgets its error while it is tried again.
  if (read.errorUpdateCount === 0) return <SkeletonRows count={rows} />;
  const failure = read.error instanceof RequestFailed ? read.error.failure : undefined;
  return (
    <OfflineState
      isTerse={isTerse}
      failure={failure}
      onRetry={() => void read.refetch()}
      retrying={read.isFetching}
    />
  );
}
