import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useCategoryLook } from "@/components/categories/useCategoryLook";
import { Icon } from "@/components/common/Icon";
import { IconButton } from "@/components/common/IconButton";
import { Tappable } from "@/components/common/Tappable";
import { Text } from "@/components/common/Text";
import { useDevice, useUser } from "@/data/hooks";
import { useNews } from "@/data/reads/news";
import { pressedLook } from "@/theme/tokens";
import { useStyles } from "./NewsLine.styles";

/** Says that a place which the user liked has entered a Top 10, and leads to that list. */
export function NewsLine({ city }: { city: string }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { setCategory } = useDevice();
  const { dismiss } = useUser().deck.news;
  const news = useNews(city);
  const category = useCategoryLook(news?.venue.category ?? "");
  if (!news) return null;

  const openList = () => {
    dismiss();
    setCategory(city, category.slug, "Top10");
    navigation.navigate("Tabs", { screen: "Top10", params: { view: news.view } });
  };
  return (
    <View testID="news-line" role="status" style={styles.line}>
      <Tappable
        role="button"
        onPress={openList}
        style={({ pressed }) => [styles.link, pressed && pressedLook]}
      >
        <Icon name="trophy" size={16} tone="success" />
        <Text
          variant="label"
          tone="success"
          numberOfLines={2}
          maxFontSizeMultiplier={1.4}
          style={styles.words}
        >
          {t("discover.news", { name: news.venue.name, rank: news.rank, category: category.name })}
        </Text>
        <Icon name="chevron-forward" size={14} tone="success" />
      </Tappable>
      <IconButton icon="close" variant="ghost" label={t("common.close")} onPress={dismiss} />
    </View>
  );
}
