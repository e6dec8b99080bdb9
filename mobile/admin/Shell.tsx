import type { CitiesAnswer } from "@pulse/domain/schemas/cities";
import type { ReviewedCategories } from "@pulse/domain/schemas/review-catalogue";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, useWindowDimensions, View } from "react-native";
import { Button } from "@/components/common/Button";
import { Dialog } from "@/components/common/Dialog";
import { DirectoryContext } from "./data/directory";
import { signOut } from "./data/requests";
import { useAdminSession } from "./data/session";
import { useResource } from "./data/useResource";
import { useCurrentPage } from "./pages";
import { FormHost } from "./parts/FormDialog";
import { Loaded } from "./parts/Loaded";
import { useStyles } from "./Shell.styles";
import { Sidebar } from "./Sidebar";
import { SignIn } from "./SignIn";

const NARROW_BELOW = 800;

export function Shell() {
  const styles = useStyles();
  const { t } = useTranslation();
  const isNarrow = useWindowDimensions().width < NARROW_BELOW;
  const hasEnded = useAdminSession((session) => session.hasEnded);
  const { name, Content } = useCurrentPage();
  const citiesResult = useResource<CitiesAnswer>("/cities", { keepsLast: true });
  const categoriesResult = useResource<ReviewedCategories>("/review/categories", {
    keepsLast: true,
  });

  useEffect(() => {
    document.title = `${t(`admin.${name}.title`)} · ${t("admin.shell.name")}`;
  }, [name, t]);

  return (
    <View style={[styles.shell, !isNarrow && styles.beside]}>
      <Sidebar isNarrow={isNarrow} />
      <ScrollView
        key={name}
        role="main"
        tabIndex={0}
        style={styles.main}
        contentContainerStyle={[styles.content, isNarrow && styles.narrowContent]}
      >
        <Loaded result={citiesResult}>
          {({ cities }) => (
            <Loaded result={categoriesResult}>
              {({ categories }) => (
                <DirectoryContext value={{ cities, categories }}>
                  <Content />
                </DirectoryContext>
              )}
            </Loaded>
          )}
        </Loaded>
      </ScrollView>
      <FormHost />
      <Dialog visible={hasEnded} title={t("admin.shell.signInAgain")} onClose={() => {}}>
        <SignIn />
        <Button label={t("account.signOut.action")} variant="outline" onPress={signOut} />
      </Dialog>
    </View>
  );
}
