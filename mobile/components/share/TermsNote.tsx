import { useTranslation } from "react-i18next";
import { Linking } from "react-native";
import { API_URL } from "@/api/address";
import { Tappable } from "@/components/common/Tappable";
import { Text } from "@/components/common/Text";
import { useLanguage } from "@/i18n";
import { pressedLook, TOUCH_TARGET } from "@/theme/tokens";

/** For wherever a user makes their own words public. The whole line opens the terms. */
export function TermsNote() {
  const { t } = useTranslation();
  const language = useLanguage();
  return (
    <Tappable
      role="link"
      onPress={() => void Linking.openURL(`${API_URL}/terms?lang=${language}`)}
      style={({ pressed }) => [
        { minHeight: TOUCH_TARGET, justifyContent: "center" },
        pressed && pressedLook,
      ]}
    >
      <Text variant="caption" tone="primary" centered style={{ textDecorationLine: "underline" }}>
        {t("saved.share.terms")}
      </Text>
    </Tappable>
  );
}
