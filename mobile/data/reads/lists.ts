import { fetchCuratorList, fetchCuratorLists, fetchMyCuratorLists } from "@/api/curators";
import { fetchSharedList } from "@/api/lists";
import { useChosenCity } from "../hooks";
import { useRead } from "./useRead";

export const useSharedList = (token: string) =>
  useRead(["shared", token], (api) => fetchSharedList(api, token), { isPrivate: true });

export function useCuratorLists() {
  const city = useChosenCity();
  return useRead(["curator-lists", city], (api) => fetchCuratorLists(api, city));
}

export const useCuratorList = (id: string, enabled: boolean) =>
  useRead(["curator-list", id], (api) => fetchCuratorList(api, id), { enabled });

export const useMyCuratorLists = () =>
  useRead(["my-curator-lists"], fetchMyCuratorLists, { isPrivate: true });
