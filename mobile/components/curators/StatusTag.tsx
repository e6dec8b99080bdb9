import type { CuratorList } from "@pulse/domain/schemas/curators";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Tag } from "@/components/common/Tag";

const TONES = { draft: "neutral", published: "success", takenDown: "warning" } as const;

export function StatusTag({ list }: { list?: CuratorList }) {
  const { t } = useTranslation();
  const status = list?.taken_down ? "takenDown" : (list?.status ?? "draft");
  return (
    <View>
      <Tag label={t(`curators.status.${status}`)} tone={TONES[status]} />
    </View>
  );
}
