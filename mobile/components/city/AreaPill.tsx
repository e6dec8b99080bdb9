import { useState } from "react";
import { useTranslation } from "react-i18next";
import { AreaSheet } from "./AreaSheet";
import { Pill } from "./Pill";
import { districtsOf, useArea } from "./useArea";
import { useCity } from "./useCity";

/** Discover's city button: "İstanbul", "Kadıköy +1" or "Near me". */
export function AreaPill({ compact }: { compact: boolean }) {
  const { t } = useTranslation();
  const city = useCity();
  const area = useArea();
  const [isOpen, setIsOpen] = useState(false);
  const [first, ...others] = districtsOf(area);
  const text = first ?? (area ? t("city.area.near") : city?.name);
  const suffix = others.length > 0 ? `+${others.length}` : undefined;
  return (
    <>
      <Pill
        text={text}
        suffix={suffix}
        label={t("city.area.change", { name: suffix ? `${text} ${suffix}` : text })}
        icon={compact ? undefined : "location-outline"}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <AreaSheet onClose={() => setIsOpen(false)} />}
    </>
  );
}
