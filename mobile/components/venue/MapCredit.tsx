import { creditLine, type Credited } from "@pulse/domain/rules/credits";
import { Pressable } from "react-native";
import { Text } from "@/components/common/Text";
import { useOpenLegalPage } from "@/components/common/useOpenLegalPage";
import { useLanguage } from "@/i18n";
import { pressedLook, TOUCH_TARGET } from "@/theme/tokens";

/** Names the maps that the venues came from, if any, and leads to their licences. */
export function MapCredit({ venues }: { venues: readonly Credited[] }) {
  const open = useOpenLegalPage();
  const credit = creditLine(venues, useLanguage());
  if (!credit) return null;
  return (
    <Pressable
      role="link"
      onPress={() => open("credits")}
      style={({ pressed }) => [
        { minHeight: TOUCH_TARGET, justifyContent: "center" },
        pressed && pressedLook,
      ]}
    >
      <Text variant="caption" tone="muted" centered>
        {credit}
      </Text>
    </Pressable>
  );
}
