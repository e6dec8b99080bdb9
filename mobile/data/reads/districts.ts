import { HOUR } from "@pulse/domain/rules/time";
import { fetchDistricts } from "@/api/directory";
import { useCopy } from "./useRead";

/** Every picture of a venue asks for these, and outlines seldom change. */
export const useDistricts = (city: string) =>
  useCopy(["districts", city], (api) => fetchDistricts(api, city), { staleTime: HOUR });
