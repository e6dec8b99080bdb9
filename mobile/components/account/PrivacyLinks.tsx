import { useTranslation } from "react-i18next";
import { Linking, View } from "react-native";
import { API_URL } from "@/api/address";
import { Button } from "@/components/common/Button";
import { useLanguage } from "@/i18n";

const PAGES = { privacy: "/privacy", terms: "/terms", deletion: "/delete-account" };

/** The server's legal pages. */
export function PrivacyLinks() {
  const { t } = useTranslation();
  const language = useLanguage();
  return (
    <View style={{ flexDirection: "row", flexWrap: "wrap", justifyContent: "center" }}>
      {Object.entries(PAGES).map(([name, path]) => (
        <Button
          key={name}
          label={t(`account.page.${name}`)}
          variant="ghost"
          size="sm"
          onPress={() => void Linking.openURL(`${API_URL}${path}?lang=${language}`)}
        />
      ))}
    </View>
  );
}
