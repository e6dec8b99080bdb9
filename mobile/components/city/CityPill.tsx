import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Icon } from "@/components/common/Icon";
import { Sheet } from "@/components/common/Sheet";
import { Tappable } from "@/components/common/Tappable";
import { Text } from "@/components/common/Text";
import { pressedLook } from "@/theme/tokens";
import { CityList } from "./CityList";
import { useStyles } from "./CityPill.styles";
import { useCity } from "./useCity";

export function CityPill({ compact }: { compact: boolean }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const name = useCity()?.name;
  const [isOpen, setIsOpen] = useState(false);
  const close = () => setIsOpen(false);
  return (
    <>
      <Tappable
        role="button"
        aria-label={t("city.change", { name })}
        onPress={() => setIsOpen(true)}
        style={({ pressed }) => [styles.pill, pressed && pressedLook]}
      >
        {!compact && <Icon name="location-outline" size={16} />}
        <Text variant="strong" numberOfLines={1} maxFontSizeMultiplier={1.3} style={styles.name}>
          {name}
        </Text>
        <Icon name="chevron-down" size={14} />
      </Tappable>
      <Sheet visible={isOpen} title={t("city.choose")} onClose={close}>
        <CityList onChosen={close} />
      </Sheet>
    </>
  );
}
