import { NEAR_RADIUS_M, roundedPosition, type Area } from "@pulse/domain/rules/area";
import { isWithinReach } from "@pulse/domain/rules/cities";
import { distanceMetres, type Point } from "@pulse/domain/rules/geo";
import { useEffect } from "react";
import { useChosenCity, useDevice, usePreferences } from "@/data/hooks";
import { usePosition } from "@/data/position";
import { useDistricts } from "@/data/reads/districts";
import { useCity } from "./useCity";

/** A shorter walk leaves the cards in hand as they are. */
const MOVED_M = NEAR_RADIUS_M / 2;

export const useArea = (): Area | undefined =>
  usePreferences(({ city, areaByCity }) => areaByCity[city ?? ""]);

export const districtsOf = (area?: Area): readonly string[] =>
  area && "districts" in area ? area.districts : [];

export const positionOf = (area?: Area): Point | undefined =>
  area && "near" in area ? area.near : undefined;

export const areaOf = (districts: readonly string[]): Area | undefined =>
  districts.length > 0 ? { districts } : undefined;

/** Keeps the remembered area true: Near me follows the user in the city, and a gone district leaves. */
export function useAreaUpkeep(): void {
  const { setArea, notify } = useDevice();
  const slug = useChosenCity();
  const city = useCity();
  const area = useArea();
  const position = usePosition();
  const districts = useDistricts(slug).data?.districts;

  useEffect(() => {
    if (!area || !city) return;
    if ("districts" in area) {
      const left = area.districts.filter((name) => districts?.some((one) => one.name === name));
      if (districts && left.length < area.districts.length) setArea(slug, areaOf(left));
    } else if (position && !isWithinReach(city, position)) {
      setArea(slug, undefined);
      notify({ key: "city.area.left", values: { name: city.name } });
    } else if (position) {
      const near = roundedPosition(position);
      if (distanceMetres(near, area.near) > MOVED_M) setArea(slug, { near });
    }
  }, [area, city, districts, notify, position, setArea, slug]);
}
