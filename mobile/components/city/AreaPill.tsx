import type { Area } from "@pulse/domain/rules/area";
import type { City } from "@pulse/domain/schemas/cities";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useDevice } from "@/data/hooks";
import { AreaSheet } from "./AreaSheet";
import { Pill } from "./Pill";
import { districtsOf, useArea } from "./useArea";
import { useAreaDraft } from "./useAreaDraft";
import { useCity } from "./useCity";

/** An area as a pill shows it: "Kadıköy +1", "Near me", or else `whole`. */
export function useAreaWords(area: Area | undefined, whole: string) {
  const { t } = useTranslation();
  const [first, ...others] = districtsOf(area);
  const text = first ?? (area ? t("city.area.near") : whole);
  const suffix = others.length > 0 ? `+${others.length}` : undefined;
  return { text, suffix, name: suffix ? `${text} ${suffix}` : text };
}

/** However it is closed, what was chosen is kept: a position that is still on its way, too. */
function DeckAreaSheet({ city, onClose }: { city: City; onClose: () => void }) {
  const { setArea, notify, preferences } = useDevice();
  const draft = useAreaDraft(city, useArea());
  const { slug, name } = city;

  async function finish(): Promise<void> {
    setArea(slug, draft.area);
    onClose();
    if (!draft.isLocating) return;
    const { area, problem } = await draft.settled();
    if (problem) notify({ key: `city.area.${problem}`, values: { name }, tone: "error" });
    else if (preferences.getState().areaByCity[slug] === draft.area) setArea(slug, area);
  }
  return <AreaSheet isForDeck city={city} draft={draft} onClose={() => void finish()} />;
}

/** Discover's city button, which chooses what is dealt first. */
export function AreaPill({ compact }: { compact: boolean }) {
  const { t } = useTranslation();
  const city = useCity();
  const { name, ...words } = useAreaWords(useArea(), city?.name ?? "");
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Pill
        {...words}
        label={t("city.area.change", { name })}
        icon={compact ? undefined : "location-outline"}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && city && <DeckAreaSheet city={city} onClose={() => setIsOpen(false)} />}
    </>
  );
}
