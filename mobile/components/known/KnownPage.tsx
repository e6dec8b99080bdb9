import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { Button } from "@/components/common/Button";
import { EmptyState, OfflineState } from "@/components/common/EmptyState";
import { IconButton } from "@/components/common/IconButton";
import { SkeletonRows } from "@/components/common/Skeleton";
import { useStyles as useScreenStyles } from "@/components/layout/Screen.styles";
import type { Filter } from "@/data/deck/hands";
import { useUser } from "@/data/hooks";
import { Favourites } from "./Favourites";
import { styles } from "./Known.styles";
import { KnownRows } from "./KnownRows";
import { usePage } from "./usePage";

interface KnownPageProps {
  filter: Filter & { category: string };
  /** While there is one, its results stand in for the page, which waits as it is. */
  query: string;
}

export function KnownPage({ filter, query }: KnownPageProps) {
  const screen = useScreenStyles();
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { deck } = useUser();
  const { rows, rest, lack, passRest, undo } = usePage(filter);

  function content() {
    if (query) return <Favourites city={filter.city} category={filter.category} query={query} />;
    if (rows.length > 0) return <KnownRows venues={rows} />;
    if (lack === "loading") return <SkeletonRows count={7} />;
    if (lack === "offline") return <OfflineState onRetry={() => void deck.prepare(filter)} />;
    const seeAll = () => navigation.navigate("AllVenues", { category: filter.category });
    return (
      <EmptyState
        icon="checkmark-done"
        title={t("known.finished")}
        action={{ label: t("discover.seeAll"), onPress: seeAll }}
      />
    );
  }
  const passLabel = rest.length === rows.length ? "known.passAll" : "known.passRest";

  return (
    <>
      <ScrollView
        key={query ? "search" : rows[0]?.id}
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[screen.scrolled, screen.padded]}
      >
        {content()}
      </ScrollView>
      {!query && (rows.length > 0 || undo) && (
        <View style={[screen.footer, styles.footer]}>
          {undo && (
            <IconButton icon="arrow-undo-outline" label={t("discover.undo")} onPress={undo} />
          )}
          {rows.length > 0 && (
            <Button
              label={t(rest.length > 0 ? passLabel : "known.next", { count: rest.length })}
              onPress={() => void passRest()}
              style={styles.main}
            />
          )}
        </View>
      )}
    </>
  );
}
