import { useTranslation } from "react-i18next";
import { Tappable } from "@/components/common/Tappable";
import { Text } from "@/components/common/Text";
import { useOpenLegalPage } from "@/components/common/useOpenLegalPage";
import { pressedLook, TOUCH_TARGET } from "@/theme/tokens";

/** For wherever a user makes their own words public. The whole line opens the terms. */
export function TermsNote() {
  const { t } = useTranslation();
  const open = useOpenLegalPage();
  return (
    <Tappable
      role="link"
      onPress={() => open("terms")}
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
