import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Sheet } from "@/components/common/Sheet";
import { CityList } from "./CityList";
import { Pill } from "./Pill";
import { useCity } from "./useCity";

export function CityPill({ compact }: { compact: boolean }) {
  const { t } = useTranslation();
  const name = useCity()?.name;
  const [isOpen, setIsOpen] = useState(false);
  const close = () => setIsOpen(false);
  return (
    <>
      <Pill
        text={name}
        label={t("city.change", { name })}
        icon={compact ? undefined : "location-outline"}
        onPress={() => setIsOpen(true)}
      />
      <Sheet visible={isOpen} title={t("city.choose")} onClose={close}>
        <CityList onChosen={close} />
      </Sheet>
    </>
  );
}
