import { HOUR } from "@pulse/domain/rules/time";
import type { District, Outline } from "@pulse/domain/schemas/districts";
import { fetchDistricts } from "@/api/directory";
import { useCopy } from "./useRead";

export type OutlinedDistrict = District & { outline: Outline };

/** Every picture of a venue asks for these, and outlines seldom change. */
export const useDistricts = (city: string) =>
  useCopy(["districts", city], (api) => fetchDistricts(api, city), { staleTime: HOUR });

export function useOutlinedDistricts(city: string): OutlinedDistrict[] {
  const districts = useDistricts(city).data?.districts ?? [];
  return districts.filter((district): district is OutlinedDistrict => district.outline !== null);
}
