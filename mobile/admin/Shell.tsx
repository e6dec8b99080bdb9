import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, useWindowDimensions, View } from "react-native";
import { Button } from "@/components/common/Button";
import { Dialog } from "@/components/common/Dialog";
import { DirectoryContext } from "./data/directory";
import { useAdmin, useRead, useSession } from "./data/hooks";
import { FormHost } from "./forms/FormHost";
import { useCurrentPage } from "./pages";
import { Loaded, StaleNote } from "./parts/Loaded";
import { useStyles } from "./Shell.styles";
import { Sidebar } from "./Sidebar";
import { SignIn } from "./SignIn";

const NARROW_BELOW = 800;

export function Shell() {
  const styles = useStyles();
  const { t } = useTranslation();
  const isNarrow = useWindowDimensions().width < NARROW_BELOW;
  const { api, session, reload } = useAdmin();
  const { hasEnded } = useSession();
  const { name, Content } = useCurrentPage();
  const citiesRead = useRead(["cities"], api.cities.list);
  const categoriesRead = useRead(["categories"], api.categories.list);
  // An import changes the counts, so they are read for each page, and on coming back to the window.
  useEffect(() => {
    void reload();
    window.addEventListener("focus", reload);
    return () => window.removeEventListener("focus", reload);
  }, [name, reload]);

  useEffect(() => {
    document.title = `${t(`admin.${name}.title`)} · ${t("admin.shell.name")}`;
  }, [name, t]);

  return (
    <View style={[styles.shell, !isNarrow && styles.beside]}>
      <Sidebar isNarrow={isNarrow} />
      <DirectoryContext
        value={{
          cities: citiesRead.data?.cities ?? [],
          categories: categoriesRead.data?.categories ?? [],
        }}
      >
        <FormHost>
          <ScrollView
            key={name}
            role="main"
            tabIndex={0}
            style={styles.main}
            contentContainerStyle={[styles.content, isNarrow && styles.narrowContent]}
          >
            <StaleNote />
            <Loaded read={citiesRead}>
              {() => <Loaded read={categoriesRead}>{() => <Content />}</Loaded>}
            </Loaded>
          </ScrollView>
        </FormHost>
      </DirectoryContext>
      <Dialog visible={hasEnded} title={t("admin.shell.signInAgain")} onClose={() => {}}>
        <SignIn />
        <Button label={t("account.signOut.action")} variant="outline" onPress={session.signOut} />
      </Dialog>
    </View>
  );
}
