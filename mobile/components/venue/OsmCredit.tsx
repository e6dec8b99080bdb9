import type { Venue } from "@pulse/domain/schemas/venues";
import { useTranslation } from "react-i18next";
import { Linking, Pressable } from "react-native";
import { Text } from "@/components/common/Text";
import { pressedLook, TOUCH_TARGET } from "@/theme/tokens";

const LICENCE_URL = "https://www.openstreetmap.org/copyright";

/** Shows only if one of the venues came from OpenStreetMap. */
export function OsmCredit({ venues }: { venues: readonly Pick<Venue, "from_osm">[] }) {
  const { t } = useTranslation();
  if (!venues.some((venue) => venue.from_osm)) return null;
  return (
    <Pressable
      role="link"
      onPress={() => void Linking.openURL(LICENCE_URL)}
      style={({ pressed }) => [
        { minHeight: TOUCH_TARGET, justifyContent: "center" },
        pressed && pressedLook,
      ]}
    >
      <Text variant="caption" tone="muted" centered>
        {t("common.osmCredit")}
      </Text>
    </Pressable>
  );
}
