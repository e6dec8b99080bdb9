import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { Chip } from "@/components/common/Chip";
import { Icon } from "@/components/common/Icon";
import { Text } from "@/components/common/Text";
import { pinName } from "./framing";
import { useStyles } from "./PinMap.styles";
import type { Pin } from "./types";

/** Stands where a map cannot be drawn. Pins that can be pressed become chips, so routes still work. */
export function NoMap({ pins }: { pins: readonly Pin[] }) {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <ScrollView contentContainerStyle={styles.noMap}>
      <Icon name="map-outline" size={26} tone="muted" />
      <Text variant="caption" tone="muted" centered>
        {t("common.noMap")}
      </Text>
      <View style={styles.choices}>
        {pins
          .filter((pin) => pin.onPress)
          .map((pin) => (
            <Chip
              key={pin.id}
              testID="map-pin"
              label={pinName(pin)}
              selected={pin.order !== undefined}
              onPress={pin.onPress}
            />
          ))}
      </View>
    </ScrollView>
  );
}
