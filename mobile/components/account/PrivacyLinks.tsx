import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "@/components/common/Button";
import { useOpenLegalPage } from "@/components/common/useOpenLegalPage";

const PAGES = ["privacy", "terms", "deletion"] as const;

export function PrivacyLinks() {
  const { t } = useTranslation();
  const open = useOpenLegalPage();
  return (
    <View style={{ flexDirection: "row", flexWrap: "wrap", justifyContent: "center" }}>
      {PAGES.map((name) => (
        <Button
          key={name}
          label={t(`account.page.${name}`)}
          variant="ghost"
          size="sm"
          onPress={() => open(name)}
        />
      ))}
    </View>
  );
}
