import { useEffect, useState } from "react";
import { http, type Result } from "@/api/client";
import { read, useChanges } from "./requests";

interface Options {
  query?: object;
  /** For data that others stand on: a failed refresh leaves the last answer in place. */
  keepsLast?: boolean;
}

/** Undefined while it first loads. It is read again after each write, and stays on show meanwhile. */
export function useResource<T>(
  path: string,
  { query, keepsLast }: Options = {}
): Result<T> | undefined {
  const url = http.getUri({ baseURL: "", url: path, params: query });
  const changes = useChanges();
  const [latest, setLatest] = useState<{ url: string; result: Result<T> }>();

  useEffect(() => {
    let isWanted = true;
    void read<T>(url).then((result) => {
      if (!isWanted) return;
      setLatest((last) => (keepsLast && last?.result.ok && !result.ok ? last : { url, result }));
    });
    return () => {
      isWanted = false;
    };
  }, [url, changes, keepsLast]);

  return latest?.url === url ? latest.result : undefined;
}
