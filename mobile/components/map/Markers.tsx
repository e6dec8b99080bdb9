import type { TFunction } from "i18next";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Tappable } from "@/components/common/Tappable";
import { Text } from "@/components/common/Text";
import { pressedLook } from "@/theme/tokens";
import { useStyles } from "./Markers.styles";
import { pinName, type PinGroup } from "./pinGroups";
import type { PinMapProps } from "./types";

export function groupName({ pins }: PinGroup, t: TFunction): string {
  const name = pinName(pins[0]);
  return pins.length === 1 ? name : t("venue.pins.group", { name, count: pins.length });
}

/** A drop that points at the middle of its lower edge, with a count of the pins under it. */
export function Drop({ group: { pins } }: { group: PinGroup }) {
  const styles = useStyles();
  const [{ order }, ...others] = pins;
  return (
    <View style={styles.pin}>
      <View style={[styles.drop, order !== undefined && styles.chosen]} />
      <View style={styles.face}>
        {order === undefined ? (
          <View style={styles.eye} />
        ) : (
          <Text variant="label" tone="onFill" allowFontScaling={false}>
            {order}
          </Text>
        )}
      </View>
      {others.length > 0 && (
        <View style={styles.others}>
          <Text variant="label" allowFontScaling={false} style={styles.count}>
            +{others.length}
          </Text>
        </View>
      )}
    </View>
  );
}

export function Caption({ group }: { group: PinGroup }) {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.caption}>
      {group.isNamed && (
        <Text variant="label" numberOfLines={1} allowFontScaling={false} style={styles.name}>
          {group.pins[0].label}
        </Text>
      )}
    </View>
  );
}

/** For the maps that the app draws itself. Only the drop takes presses, and its name hangs below. */
export function PinMarker({ group, onPress }: Pick<PinMapProps, "onPress"> & { group: PinGroup }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const named = { testID: "map-pin", "aria-label": groupName(group, t) };
  return (
    <>
      {onPress ? (
        <Tappable
          {...named}
          role="button"
          onPress={() => onPress(group.pins)}
          style={({ pressed }) => [styles.pressable, pressed && pressedLook]}
        >
          <Drop group={group} />
        </Tappable>
      ) : (
        <View {...named} accessible role="img">
          <Drop group={group} />
        </View>
      )}
      <View style={styles.below}>
        <Caption group={group} />
      </View>
    </>
  );
}

export function UserDot() {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <View
      testID="map-user-dot"
      collapsable={false}
      accessible
      role="img"
      aria-label={t("common.youAreHere")}
      style={styles.halo}
    >
      <View style={styles.dot} />
    </View>
  );
}
