import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, ScrollView, View } from "react-native";
import { Button } from "@/components/common/Button";
import { Icon } from "@/components/common/Icon";
import { IconButton } from "@/components/common/IconButton";
import { Text } from "@/components/common/Text";
import { useLanguage } from "@/i18n";
import { pressedLook } from "@/theme/tokens";
import { useAdmin, useSession } from "./data/hooks";
import { PAGES, useCurrentPage, type AdminPage } from "./pages";
import { useStyles } from "./Shell.styles";

function PageLink({ page, onFollow }: { page: AdminPage; onFollow: () => void }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const isCurrent = useCurrentPage() === page;
  // On the web an href makes a real link, which React Native's types do not know.
  const link = { href: `#${page.name}`, "aria-current": isCurrent ? "page" : undefined };
  return (
    <Pressable
      {...link}
      onPress={onFollow}
      style={({ pressed }) => [styles.link, isCurrent && styles.current, pressed && pressedLook]}
    >
      <Icon name={page.icon} tone={isCurrent ? "primary" : "muted"} />
      <Text variant={isCurrent ? "strong" : "body"} tone={isCurrent ? "primary" : "neutral"}>
        {t(`admin.${page.name}.title`)}
      </Text>
    </Pressable>
  );
}

/** In a narrow window it is a bar at the top, which opens into the same menu. */
export function Sidebar({ isNarrow }: { isNarrow: boolean }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const otherLanguage = useLanguage() === "tr" ? "en" : "tr";
  const { device, session } = useAdmin();
  const email = useSession().reviewer?.email;
  const [isOpen, setIsOpen] = useState(false);
  return (
    <ScrollView
      role="navigation"
      style={[styles.bar, isNarrow ? styles.topBar : styles.sidebar]}
      contentContainerStyle={styles.barContent}
    >
      <View style={styles.brand}>
        <Text variant="title">{t("admin.shell.name")}</Text>
        {isNarrow && (
          <IconButton
            icon={isOpen ? "close" : "menu"}
            label={t("admin.shell.menu")}
            aria-expanded={isOpen}
            onPress={() => setIsOpen(!isOpen)}
          />
        )}
      </View>
      {(isOpen || !isNarrow) && (
        <>
          <View>
            {PAGES.map((page) => (
              <PageLink key={page.name} page={page} onFollow={() => setIsOpen(false)} />
            ))}
          </View>
          <View style={styles.account}>
            <Text variant="caption" tone="muted" numberOfLines={1} centered>
              {email}
            </Text>
            <Button
              label={t("admin.shell.language", { lng: otherLanguage })}
              variant="outline"
              size="sm"
              onPress={() => device.preferences.setState({ language: otherLanguage })}
            />
            <Button
              label={t("account.signOut.action")}
              variant="outline"
              size="sm"
              onPress={session.signOut}
            />
          </View>
        </>
      )}
    </ScrollView>
  );
}
