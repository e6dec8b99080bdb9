import { useIsFocused } from "@react-navigation/native";
import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import type { Client } from "@/api/client";
import { dataOf, type RequestFailed, type Result } from "@/api/result";
import { RETRY_INTERVAL } from "../app";
import { useUser } from "../hooks";

/** Its `data` is null for what the server has declared gone, which the device remembers too. */
export type Read<T> = UseQueryResult<T | null, RequestFailed>;

interface Options {
  /** Wiped with the identity, and read again after its actions: the answer is about the user. */
  isPrivate?: boolean;
  /** Read again every 30 seconds while it is on screen. A failed read always is. */
  isLive?: boolean;
  /** For how long a copy is shown without being read again. */
  staleTime?: number;
  enabled?: boolean;
}

type Load<T> = (api: Client) => Promise<Result<T>>;

/** An answer that is kept on the device. `name` must hold all that `load` depends on. */
export function useCopy<T>(name: unknown[], load: Load<T>, options: Options): Read<T> {
  const { api, prefixes } = useUser();
  const { isPrivate, isLive, ...rest } = options;
  return useQuery({
    ...rest,
    queryKey: [isPrivate ? prefixes.identity : prefixes.public, ...name],
    async queryFn({ client, queryKey }) {
      const hasCopy = client.getQueryData(queryKey) !== undefined;
      const result = await load(hasCopy ? api : api.impatient());
      return !result.ok && result.failure.kind === "refused" ? null : dataOf(result);
    },
    refetchInterval: ({ state }) => (isLive || state.error ? RETRY_INTERVAL : false),
  });
}

/** The stored copy shows at once, and is refreshed behind it whenever its screen gains focus. */
export const useRead = <T>(
  name: unknown[],
  load: Load<T>,
  { enabled = true, ...options }: Options = {}
) => useCopy(name, load, { ...options, enabled: useIsFocused() && enabled });
