import type { Client } from "@/api/client";
import { fetchCategories } from "@/api/directory";
import { useChosenCity } from "../hooks";
import { useCopy, useRead } from "./useRead";

function useCategoriesQuery() {
  const city = useChosenCity();
  return [["categories", city] as unknown[], (api: Client) => fetchCategories(api, city)] as const;
}

export const useCategories = () => useRead(...useCategoriesQuery());

/** Whether a category that a link names turns out not to exist. */
export function useIsUnknownCategory(wanted: string | undefined): boolean {
  const categories = useCategories().data?.categories;
  return wanted !== undefined && categories?.some(({ slug }) => slug === wanted) === false;
}

/** Every screen names categories, and a link may open any of them first. */
export const useLiveCategories = () => useCopy(...useCategoriesQuery(), { isLive: true }).data;

/** The chosen city's categories as last read, the empty ones included. It asks for nothing. */
export const useKnownCategories = () =>
  useCopy(...useCategoriesQuery(), { enabled: false }).data?.categories;
