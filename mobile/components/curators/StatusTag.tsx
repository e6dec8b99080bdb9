import type { CuratorList } from "@pulse/domain/schemas/curators";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Tag } from "@/components/common/Tag";

export function StatusTag({ status }: Pick<CuratorList, "status">) {
  const { t } = useTranslation();
  const tone = status === "published" ? "success" : "neutral";
  return (
    <View>
      <Tag label={t(`curators.status.${status}`)} tone={tone} />
    </View>
  );
}
