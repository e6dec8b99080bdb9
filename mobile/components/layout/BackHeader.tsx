import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { IconButton } from "@/components/common/IconButton";
import { Text } from "@/components/common/Text";
import { styles } from "./Header.styles";

export function BackButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const goBack = () => (navigation.canGoBack() ? navigation.goBack() : navigation.navigate("Tabs"));
  return <IconButton icon="chevron-back" label={t("common.back")} onPress={goBack} />;
}

interface BackHeaderProps {
  title?: string;
  subtitle?: string;
  /** Icon buttons on the right. */
  actions?: ReactNode;
}

export function BackHeader({ title, subtitle, actions }: BackHeaderProps) {
  return (
    <View style={styles.header}>
      <BackButton />
      <View style={styles.titles}>
        {title ? (
          <Text variant="title" role="heading" numberOfLines={2}>
            {title}
          </Text>
        ) : null}
        {subtitle ? (
          <Text variant="caption" tone="muted" numberOfLines={1}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {actions}
    </View>
  );
}
