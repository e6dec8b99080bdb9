import { MAX_AREA_DISTRICTS, roundedPosition, type Area } from "@pulse/domain/rules/area";
import { isWithinReach } from "@pulse/domain/rules/cities";
import type { City } from "@pulse/domain/schemas/cities";
import { useRef, useState } from "react";
import { useAskPosition } from "@/data/position";
import { areaOf, districtsOf } from "./useArea";

interface Draft {
  area: Area | undefined;
  isLocating?: boolean;
  /** Why the last tap changed nothing. */
  problem?: "full" | "denied" | "unavailable" | "elsewhere";
}

/** An area as it is being chosen. */
export function useAreaDraft(city: City, first?: Area) {
  const askPosition = useAskPosition();
  const [draft, setDraft] = useState<Draft>({ area: first });
  const outcome = useRef<Draft | Promise<Draft>>(draft);
  const { area } = draft;
  const chosen = districtsOf(area);

  function change(to: Draft): void {
    outcome.current = to;
    setDraft(to);
  }

  function toggle(name: string): void {
    if (chosen.includes(name)) change({ area: areaOf(chosen.filter((one) => one !== name)) });
    else if (chosen.length < MAX_AREA_DISTRICTS) change({ area: areaOf([...chosen, name]) });
    else change({ area, problem: "full" });
  }

  async function findNear(): Promise<Draft> {
    const fix = await askPosition();
    if (fix.status !== "found")
      return { area, problem: fix.status === "denied" ? "denied" : "unavailable" };
    if (!isWithinReach(city, fix.position)) return { area, problem: "elsewhere" };
    return { area: { near: roundedPosition(fix.position) } };
  }

  /** Resolves to the area around the user, unless there is none or they chose another meanwhile. */
  async function chooseNear(): Promise<Area | undefined> {
    const finding = findNear();
    outcome.current = finding;
    setDraft({ area, isLocating: true });
    const found = await finding;
    if (outcome.current !== finding) return undefined;
    change(found);
    return found.problem ? undefined : found.area;
  }

  return {
    ...draft,
    chosen,
    toggle,
    chooseNear,
    choose: (to: Area | undefined) => change({ area: to }),
    /** The draft, once a position that is on its way has come. */
    settled: async (): Promise<Draft> => outcome.current,
  };
}

export type AreaDraft = ReturnType<typeof useAreaDraft>;
