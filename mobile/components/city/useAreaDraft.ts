import { MAX_AREA_DISTRICTS, roundedPosition, type Area } from "@pulse/domain/rules/area";
import { isWithinReach } from "@pulse/domain/rules/cities";
import type { City } from "@pulse/domain/schemas/cities";
import { useState } from "react";
import { useAskPosition } from "@/data/position";
import { areaOf, districtsOf, useArea } from "./useArea";

interface Draft {
  area: Area | undefined;
  isLocating?: boolean;
  /** Why the last tap changed nothing. */
  problem?: "full" | "denied" | "unavailable" | "elsewhere";
}

/** The area as it is being chosen. */
export function useAreaDraft(city: City) {
  const askPosition = useAskPosition();
  const [draft, setDraft] = useState<Draft>({ area: useArea() });
  const { area } = draft;
  const chosen = districtsOf(area);

  function toggle(name: string): void {
    if (chosen.includes(name)) setDraft({ area: areaOf(chosen.filter((one) => one !== name)) });
    else if (chosen.length < MAX_AREA_DISTRICTS) setDraft({ area: areaOf([...chosen, name]) });
    else setDraft({ area, problem: "full" });
  }

  async function findNear(): Promise<Draft> {
    const fix = await askPosition();
    if (fix.status !== "found")
      return { area, problem: fix.status === "denied" ? "denied" : "unavailable" };
    if (!isWithinReach(city, fix.position)) return { area, problem: "elsewhere" };
    return { area: { near: roundedPosition(fix.position) } };
  }

  async function chooseNear(): Promise<void> {
    const waiting = { area, isLocating: true };
    setDraft(waiting);
    const found = await findNear();
    // A district that was ticked during the wait stays.
    setDraft((now) => (now === waiting ? found : now));
  }

  return { ...draft, chosen, toggle, chooseNear, clear: () => setDraft({ area: undefined }) };
}
