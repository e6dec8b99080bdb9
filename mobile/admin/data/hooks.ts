import { useQuery, type QueryKey, type UseQueryResult } from "@tanstack/react-query";
import { createContext, use } from "react";
import { useStore } from "zustand";
import { dataOf, type RequestFailed, type Result } from "@/api/result";
import type { Admin } from "./admin";

export const AdminContext = createContext<Admin | null>(null);

export const useAdmin = (): Admin => use(AdminContext)!;

export const useSession = () => useStore(useAdmin().session.state);

export type Read<T> = UseQueryResult<T, RequestFailed>;

/** It is read again after each write, and stays on show meanwhile. */
export function useRead<T>(queryKey: QueryKey, call: () => Promise<Result<T>>): Read<T> {
  return useQuery({ queryKey, queryFn: async () => dataOf(await call()) });
}
