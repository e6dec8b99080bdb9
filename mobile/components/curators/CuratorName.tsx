import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Icon } from "@/components/common/Icon";
import { Text } from "@/components/common/Text";
import { space } from "@/theme/tokens";

export function CuratorName({ name }: { name: string | null }) {
  const { t } = useTranslation();
  return (
    <View style={{ flexDirection: "row", alignItems: "center", gap: space.xs }}>
      <Text variant="label" tone="primary" style={{ flexShrink: 1 }}>
        {name}
      </Text>
      <View accessible role="img" aria-label={t("curators.verified")}>
        <Icon name="checkmark-circle" size={16} tone="primary" />
      </View>
    </View>
  );
}
