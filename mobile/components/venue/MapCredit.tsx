import { creditLine, CREDITS_PATH, type Credited } from "@pulse/domain/rules/credits";
import { Linking, Pressable } from "react-native";
import { API_URL } from "@/api/address";
import { Text } from "@/components/common/Text";
import { useLanguage } from "@/i18n";
import { pressedLook, TOUCH_TARGET } from "@/theme/tokens";

/** Names the maps that the venues came from, if any, and leads to their licences. */
export function MapCredit({ venues }: { venues: readonly Credited[] }) {
  const language = useLanguage();
  const credit = creditLine(venues, language);
  if (!credit) return null;
  return (
    <Pressable
      role="link"
      onPress={() => void Linking.openURL(`${API_URL}${CREDITS_PATH}?lang=${language}`)}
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
